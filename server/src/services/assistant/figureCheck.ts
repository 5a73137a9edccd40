import { CURRENCIES } from '@pit/core/money/currencies';
import { Dec } from '@pit/core/money/decimal';
import { readTypedNumber, type DecimalMark } from '@pit/core/money/typedNumber';

/** A number with its sign, which a currency may follow, and its unit. */
const FIGURE =
  /(?:([-+−–])(?:[A-Z]{0,3}\p{Sc}?\s?)??)?(\d+(?:[.,'’]\d+|\s\d{3}(?!\d))*)(\s?(?:%|per ?cent|years?\b)|[a-zA-Z]*)/gu;

const MONTH_AND_YEAR =
  /\b(?:January|February|March|April|May|June|July|August|September|October|November|December) \d{4}\b/g;

/** A figure in words cannot be checked. "One" is left alone, as a pronoun. */
const NUMBER_WORD =
  /\b(?:zero|two|three|four|five|six|seven|eight|nine|ten|eleven|twelve|(?:thir|four|fif|six|seven|eigh|nine)teen|(?:twen|thir|for|fif|six|seven|eigh|nine)ty|(?:hundred|thousand|[mb]illion|trillion|dozen|decade|third|quarter|fifth|tenth)s?|half|halved|twice|(?:doub|trip|quadrup)le[ds]?|one(?= (?:per ?cent|year)))\b/i;

const CURRENCY_WORD = /\b(?:dollar|euro|pound|franc|yen|yuan|rupee|peso)s?\b/i;

const CURRENCY = new RegExp(`\\p{Sc}|\\b(?:${CURRENCIES.join('|')})\\b`, 'gu');

/** Each figure as its value and unit, apart from its sign. */
function figuresIn(text: string, mark: DecimalMark) {
  return [...text.replace(MONTH_AND_YEAR, '').matchAll(FIGURE)].map(
    ([, sign, digits = '', suffix = '']) => {
      const reading = readTypedNumber(digits, mark);
      const value =
        reading.status === 'read' ? new Dec(reading.value).toFixed() : digits;
      const unit = suffix
        .trim()
        .replace(/^per ?cent$/, '%')
        .replace(/^years$/, 'year');
      return {
        figure: `${value} ${unit}`,
        sign: sign && (sign === '+' ? '+' : '-'),
      };
    },
  );
}

/**
 * Whether every figure in a model's reply is one that `facts` states, with the
 * same unit, sign and currency. A figure from the question is not trusted.
 */
export function statesOnly(
  reply: string,
  facts: string,
  locale: string,
): boolean {
  const half = new Intl.NumberFormat(locale, {
    numberingSystem: 'latn',
  }).format(0.5);
  const mark = half.includes(',') ? ',' : '.';
  const known = figuresIn(facts, mark);
  // A list's dash is no minus sign.
  const text = reply.replace(/(^|\s)[-–] /g, '$1');
  const quoted = (pattern: RegExp) =>
    (text.match(pattern) ?? []).every(found => facts.includes(found));
  return (
    !NUMBER_WORD.test(text) &&
    !CURRENCY_WORD.test(text) &&
    !/(?!\d)\p{N}/u.test(text) &&
    quoted(MONTH_AND_YEAR) &&
    quoted(CURRENCY) &&
    figuresIn(text, mark).every(({ figure, sign }) =>
      known.some(
        fact =>
          fact.figure === figure && (!sign || sign === (fact.sign ?? '+')),
      ),
    )
  );
}
