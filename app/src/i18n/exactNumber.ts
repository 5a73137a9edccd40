/**
 * Intl on Hermes takes only doubles, which lose digits past the 15th. So it is
 * asked for the layout of a number with as many digits, and the true digits
 * are then put into that layout.
 */

interface Layout {
  /** The text around and between the digits. */
  gaps: string[];
  /** The locale's own digits, 0 to 9. */
  digits: string[];
}

const layouts = new Map<string, Layout>();
const digitSets = new Map<string, string[]>();
const formatters = new Map<string, Intl.NumberFormat>();

function cached<T>(cache: Map<string, T>, key: string, make: () => T): T {
  const value = cache.get(key) ?? make();
  cache.set(key, value);
  return value;
}

const digitsOf = (locale: string) =>
  cached(digitSets, locale, () =>
    Array.from(
      new Intl.NumberFormat(locale, { useGrouping: false }).format(9876543210),
    ).reverse(),
  );

/** Writes a decimal string digit for digit. `unit` is a currency, `%` or ''. */
export function writeExactly(
  decimal: string,
  unit: string,
  locale: string,
): string {
  const sign = decimal.startsWith('-') ? '-' : '';
  const [whole = '', fraction = ''] = decimal.slice(sign.length).split('.');
  const style = `${locale} ${unit} ${fraction.length}`;
  const { gaps, digits } = cached(
    layouts,
    `${style} ${sign}${whole.length}`,
    () => {
      const formatter = cached(
        formatters,
        style,
        () =>
          new Intl.NumberFormat(locale, {
            ...(unit === '%'
              ? { style: 'percent' }
              : unit && { style: 'currency', currency: unit }),
            minimumFractionDigits: fraction.length,
            maximumFractionDigits: fraction.length,
          }),
      );
      const model = Number(sign + '2'.repeat(whole.length));
      const own = digitsOf(locale);
      return {
        digits: own,
        gaps: formatter
          .format(unit === '%' ? model / 100 : model)
          .split(new RegExp(own.join('|'))),
      };
    },
  );
  const figures = whole + fraction;
  return gaps
    .map((gap, at) => gap + (digits[Number(figures[at])] ?? ''))
    .join('')
    .replace('-', '−');
}
