import { Dec } from '@pit/core/money/decimal';
import { readTypedNumber, type DecimalMark } from '@pit/core/money/typedNumber';
import { Refusal } from '@pit/core/refusal';
import { unitOf } from './currencies';

const MAX_CHARACTERS = 60;
const BLANK = /^([-–—]*|n\/?a|null|none)$/i;
const COUNTED_IN = /^(%|shares?|shs|units?|pcs|stk|st|stück|股|份)?$/i;
const PARTS =
  /^([^\d.,]*)([.,]?\d(?:[\d.,'’\s]*\d)?)(?:e([+-]?\d{1,2}))?(\D*)$/i;

export const isBlank = (cell: string): boolean => BLANK.test(cell);

/** A cell's digits apart from its sign, brackets, currency and unit. */
function partsOf(cell: string) {
  const match =
    cell.length <= MAX_CHARACTERS && PARTS.exec(cell.normalize('NFKC'));
  if (!match) {
    return null;
  }
  const [, before = '', digits = '', exponent = '0', after = ''] = match;
  const known = [before, after]
    .map(side => side.replace(/[-−–+().\s]/g, ''))
    .every(word => COUNTED_IN.test(word) || unitOf(word));
  const negative = /[-−–(]/.test(before) || /^\s*[-−–]/.test(after);
  return known ? { digits, exponent, negative } : null;
}

export const isNumber = (cell: string): boolean =>
  /\p{N}/u.test(cell) &&
  readTypedNumber(partsOf(cell)?.digits ?? '').status !== 'invalid';

/** The decimal mark that these cells prove, unless they prove both or neither. */
export function provenMark(cells: Iterable<string>): DecimalMark | undefined {
  const marks = new Set<DecimalMark>();
  for (const cell of cells) {
    const number = readTypedNumber(partsOf(cell)?.digits ?? '');
    if (number.status === 'read' && number.proves) {
      marks.add(number.proves);
    }
  }
  return marks.size === 1 ? [...marks][0] : undefined;
}

/** Null for a cell that holds no number. One with two readings is refused. */
export function readNumber(
  cell: string,
  mark: DecimalMark | undefined,
  line: number,
): Dec | null {
  const parts = partsOf(cell);
  const number = readTypedNumber(parts?.digits ?? '', mark);
  if (!parts || number.status === 'invalid') {
    return null;
  }
  if (number.status === 'ambiguous') {
    const [grouped, decimal] = ['', '.'].map(to =>
      parts.digits.replace(/[.,]/, to),
    );
    throw new Refusal(
      'unreadable',
      `The number format is ambiguous: “${cell}” in row ${line} could be ${grouped} or ${decimal}. Choose the file’s decimal mark.`,
    );
  }
  const size = new Dec(`${number.value}e${parts.exponent}`);
  return parts.negative ? size.neg() : size;
}

/** As a holding stores it. */
export const figureOf = (value: Dec): string =>
  value.toDecimalPlaces(18).toFixed();
