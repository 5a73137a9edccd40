import { Dec } from './decimal';

export type DecimalMark = '.' | ',';

export type TypedNumber =
  | {
      status: 'read';
      /** A plain decimal, such as "2500.75". */
      value: string;
      /** The decimal mark that the text itself proves, if it proves one. */
      proves: DecimalMark | null;
    }
  /** Such as "1,234", when the caller stated no decimal mark. */
  | { status: 'ambiguous' }
  | { status: 'invalid' };

const MAX_CHARACTERS = 100;

/** Arabic, Persian and Devanagari keypads type these digits. */
const OTHER_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\u0966-\u096f]/g;
const ZEROS = [0x966, 0x6f0, 0x660];

function plainCharacters(text: string): string {
  return text
    .normalize('NFKC')
    .trim()
    .replace(OTHER_DIGITS, digit => {
      const code = digit.charCodeAt(0);
      return String(code - (ZEROS.find(zero => zero <= code) ?? code));
    })
    .replace(/[\s'\u2019\u066c]/g, ' ')
    .replace(/\u3002/g, '.')
    .replace(/\u2212/g, '-');
}

/** Groups of three, or India's groups of two before a last three. */
function shape(decimal: string, group: string): RegExp {
  const grouped = `[1-9]\\d{0,2}(${group})(?:\\d{3}\\3)*\\d{3}`;
  const indian = `[1-9]\\d?(${group})(?:\\d{2}\\4)+\\d{3}`;
  return new RegExp(
    `^([+-]?)(\\d*|${grouped}|${indian})(?:${decimal}(\\d*))?$`,
  );
}

const SHAPES: Record<DecimalMark, RegExp> = {
  '.': shape('[.\\u066b]', '[, ]'),
  ',': shape('[,\\u066b]', '[. ]'),
};

function readWith(text: string, mark: DecimalMark): string | null {
  const parts = SHAPES[mark].exec(text);
  if (!parts || !/\d/.test(text)) {
    return null;
  }
  const [, sign, whole = '', , , fraction = ''] = parts;
  const size = new Dec(`0${whole.replace(/\D/g, '')}.${fraction}0`);
  return `${sign === '-' && !size.isZero() ? '-' : ''}${size.toFixed()}`;
}

/**
 * Reads a number as people write it. A text with one reading has it under any
 * `decimalMark`, which only decides a text such as "1,234".
 */
export function readTypedNumber(
  text: string,
  decimalMark?: DecimalMark,
): TypedNumber {
  if (text.length > MAX_CHARACTERS) {
    return { status: 'invalid' };
  }
  const plain = plainCharacters(text);
  const withPoint = readWith(plain, '.');
  const withComma = readWith(plain, ',');
  if (withPoint === null) {
    return withComma === null
      ? { status: 'invalid' }
      : { status: 'read', value: withComma, proves: ',' };
  }
  if (withComma === null) {
    return { status: 'read', value: withPoint, proves: '.' };
  }
  if (withPoint !== withComma && !decimalMark) {
    return { status: 'ambiguous' };
  }
  const value = decimalMark === ',' ? withComma : withPoint;
  return { status: 'read', value, proves: null };
}

/** A stored decimal as text to edit, which reads back as the same number. */
export const typedTextOf = (value: string, decimalMark: DecimalMark): string =>
  new Dec(value).toFixed().replace('.', decimalMark);
