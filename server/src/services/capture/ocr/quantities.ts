import { guessInstrument } from '@pit/core/imports/guessInstrument';
import type { Cell, Line } from './cells';
import { crossCheck, decimalMarkOf, NUMBER, readFigure } from './figures';

/** A quantity on the screen. Each one stands for a holding. */
export interface FoundQuantity {
  cell: Cell;
  written: string;
  /** The quantity with its unit or label, as it stands in the cell. */
  phrase: string;
  /** The ticker that serves as its unit, as in "0.5 BTC". */
  coin?: string;
  /** Its place in the column leaves open whether it is the quantity. */
  misplaced?: boolean;
}

// The English model has no ü, and reads it as u, i or ii.
const UNIT =
  'shares?|shrs?|shs?|units?|pcs|st[uüi]{1,2}ck|stk|anteile?|actions?|acciones|azioni|aandelen';
const LABEL =
  'qty|quantity|shares|units|anzahl|menge|aantal|quantit[eé]|cantidad|数量|持仓|持有|持股|份额';

const PHRASES = [
  `(${NUMBER}) ?(?:(?:${UNIT})(?![a-z])\\.?|[股份](?!\\p{sc=Han})|@|[x×](?= ?\\W?\\d))`,
  `(?:${LABEL}|^[x×])[.:： ]*(${NUMBER})(?![\\d.,]*%)`,
].map(source => new RegExp(source, 'iu'));
const COINS = new RegExp(`(${NUMBER}) ?([A-Z]{3,4})$`);

const HEADING = new RegExp(
  `^(# ?|no\\.? of |total )?(${LABEL}|${UNIT}|position|pos|holdings?|股数|股票余额)(数量|份额|股数| held| owned| #)?\\.?$`,
  'i',
);

function inPhrase(cell: Cell): FoundQuantity[] {
  for (const pattern of PHRASES) {
    const [phrase, written] = pattern.exec(cell.text) ?? [];
    if (phrase && written) {
      return [{ cell, phrase, written }];
    }
  }
  const [phrase, written, coin] = COINS.exec(cell.text) ?? [];
  const isCoin = coin && guessInstrument({ symbol: coin }).type === 'crypto';
  return phrase && written && isCoin ? [{ cell, phrase, written, coin }] : [];
}

/** How far a cell is from a heading, under any alignment. */
const offset = (cell: Cell, heading: Cell) =>
  Math.min(
    Math.abs(cell.left - heading.left),
    Math.abs(cell.right - heading.right),
    Math.abs(cell.left + cell.right - heading.left - heading.right) / 2,
  );

const isHeadingLine = (line?: Line): line is Line =>
  line !== undefined &&
  line.cells.length > 1 &&
  !line.cells.some(cell => /\d/.test(cell.text));

/** Lines that are closer than this, in text heights, belong together. */
export const STACKED = 2.6;

/** The quantity's heading, and its place where a column stacks two figures. */
function columnOf(lines: Line[], index: number) {
  const line = lines[index];
  if (!isHeadingLine(line)) {
    return undefined;
  }
  const partsOf = (cell: Cell) => cell.text.split('/').map(part => part.trim());
  const heading = line.cells.find(cell =>
    partsOf(cell).some(part => HEADING.test(part)),
  );
  if (!heading) {
    return undefined;
  }
  const stacked = (other?: Line) =>
    isHeadingLine(other) &&
    Math.abs(other.level - line.level) < STACKED &&
    other.cells.some(cell => offset(cell, heading) < 20)
      ? ['']
      : [];
  const parts = [
    ...stacked(lines[index - 1]),
    ...partsOf(heading),
    ...stacked(lines[index + 1]),
  ];
  const place = parts.findIndex(part => HEADING.test(part));
  return { line, heading, place, depth: parts.length };
}

function inColumn(lines: Line[], index: number): FoundQuantity[] {
  const column = columnOf(lines, index);
  if (!column) {
    return [];
  }
  const { line, heading, place, depth } = column;
  const next = lines.findIndex((_, at) => at > index && columnOf(lines, at));
  const figures = lines
    .slice(index + 1, next < 0 ? undefined : next)
    .flatMap(({ cells, level }) => {
      const cell = cells.find(
        candidate =>
          /^\W?\d\S*( \d\S*)*( ?\D{1,6})?$/.test(candidate.text) &&
          line.cells.every(
            other => offset(candidate, other) >= offset(candidate, heading),
          ),
      );
      return cell ? [{ cell, level }] : [];
    });
  const stacks: (typeof figures)[] = [];
  for (const figure of figures) {
    const stack = stacks.at(-1) ?? [];
    const distance = figure.level - (stack.at(-1)?.level ?? -Infinity);
    if (stack.length < depth && distance < STACKED) {
      stack.push(figure);
    } else {
      stacks.push([figure]);
    }
  }
  return stacks.flatMap(stack => {
    const { cell } = stack[place] ?? stack[0] ?? {};
    const written = cell?.text.replace(/ ?\D+$/, '') ?? '';
    const misplaced = stack.length !== depth;
    return cell ? [{ cell, written, phrase: cell.text, misplaced }] : [];
  });
}

/** With no heading, a first figure that turns a price into a value may be one. */
function byArithmetic({ cells }: Line): FoundQuantity[] {
  const texts = cells.map(cell => cell.text);
  const mark = decimalMarkOf(texts);
  const at = texts.findIndex(
    (text, index) => index > 0 && /^[\d.,]+$/.test(text),
  );
  const [cell, written = ''] = [cells[at], texts[at]];
  const { value } = readFigure(written, mark);
  return cell && value && crossCheck(value, texts.slice(at + 1), mark).confirmed
    ? [{ cell, written, phrase: written, misplaced: true }]
    : [];
}

/** Those under a table's heading, or else those that a list names as such. */
export function findQuantities(lines: Line[]) {
  const phrased = lines.flatMap(line => line.cells.flatMap(inPhrase)[0] ?? []);
  const tabled = lines.flatMap((_, index) => inColumn(lines, index));
  const headings = lines.filter((_, index) => columnOf(lines, index));
  const named = tabled.length > phrased.length * 2 ? tabled : phrased;
  const quantities = named.length > 0 ? named : lines.flatMap(byArithmetic);
  return { quantities, headings };
}
