import type { DecimalMark } from '@pit/core/money/typedNumber';
import { currencyIn } from '../currencyWords';
import type { Reading } from '../reading';
import { isSure, linesOf, type Line, type Word } from './cells';
import { crossCheck, decimalMarkOf, readFigure } from './figures';
import { identify } from './identity';
import { findQuantities, STACKED, type FoundQuantity } from './quantities';

const BALANCE =
  /^(cash( balance)?|(checking|current|savings) account|checking|savings|guthaben|girokonto|tagesgeld|现金|活期存款)$/i;

/** The lines of one row: those up to the widest gap on the way to the next. */
function linesAround(
  lines: Line[],
  own: number,
  neighbour: number | undefined,
  step: 1 | -1,
): Line[] {
  const path: { line: Line; gap: number }[] = [];
  for (let at = own + step; at !== (neighbour ?? NaN) + step; at += step) {
    const [line, before] = [lines[at], lines[at - step]];
    if (!line || !before) {
      break;
    }
    path.push({ line, gap: Math.abs(line.level - before.level) });
  }
  const widest = Math.max(...path.map(({ gap }) => gap));
  const end = path.findIndex(
    ({ gap }) => gap > STACKED || (neighbour !== undefined && gap === widest),
  );
  return path.slice(0, Math.min(2, end < 0 ? 2 : end)).map(({ line }) => line);
}

function readPosition(
  quantity: FoundQuantity,
  row: Line[],
  mark: DecimalMark | undefined,
): Reading {
  const cells = row.flatMap(line => line.cells);
  const { symbol, symbolIsSure, name, nameIsSure } = identify(cells, quantity);
  const { value, sure } = readFigure(quantity.written, mark);
  const others = cells.map(cell =>
    (cell === quantity.cell
      ? cell.text.replace(quantity.phrase, ' ')
      : cell.text
    )
      .split(' ')
      .filter(word => word !== symbol)
      .join(' '),
  );
  const check = value ? crossCheck(value, others, mark) : undefined;
  const legible =
    sure &&
    isSure(quantity.cell, quantity.written) &&
    !quantity.written.includes(' ');
  const quantityIsSure =
    !quantity.misplaced &&
    (check?.confirmed || (legible && !check?.contradicted));
  const amounts = others.filter(text => /\d/.test(text) && text !== name);
  return {
    symbol,
    name,
    quantity: value,
    currency: currencyIn(amounts.join(' '))?.currency,
    manualValue: check?.price,
    doubts: [
      ...(symbolIsSure ? [] : ['symbol' as const]),
      ...(nameIsSure ? [] : ['name' as const]),
      ...(quantityIsSure ? [] : ['quantity' as const]),
    ],
  };
}

function readBalance(
  { cells }: Line,
  mark: DecimalMark | undefined,
): Reading[] {
  const label = cells.find(cell => BALANCE.test(cell.text));
  const cell = cells.at(-1);
  const written = cell && /^[^\d+\-−(]*(\d[\d.,' ]*)\D*$/.exec(cell.text)?.[1];
  if (!label || !written) {
    return [];
  }
  const { value, sure } = readFigure(written, mark);
  const legible = sure && isSure(cell, cell.text);
  return [
    {
      type: 'cash',
      name: label.text,
      manualValue: value,
      currency: currencyIn(cell.text)?.currency,
      doubts: legible ? [] : ['manualValue'],
    },
  ];
}

/** The holdings of a plain list or table, from its recognised words. */
export function readScreen(words: Word[][]): Reading[] {
  const lines = linesOf(words);
  const mark = decimalMarkOf(words.flat().map(word => word.text));
  const { quantities, headings } = findQuantities(lines);
  const isBalance = (line?: Line) => line && readBalance(line, mark).length > 0;
  const positions = quantities.flatMap((quantity, index) => {
    const at = quantity.cell.line;
    const row = [
      ...lines.slice(at, at + 1),
      ...linesAround(lines, at, quantities[index - 1]?.cell.line, -1),
      ...linesAround(lines, at, quantities[index + 1]?.cell.line, 1),
    ].filter(line => !headings.includes(line));
    const isSum = /^(sub)?total\b|^(合计|总计|summe)/i.test(
      row[0]?.cells[0]?.text ?? '',
    );
    const reading = readPosition(quantity, row, mark);
    const named = reading.symbol ?? reading.name;
    return (isSum && !reading.symbol) || isBalance(row[0]) || !named
      ? []
      : [reading];
  });
  return [...positions, ...lines.flatMap(line => readBalance(line, mark))];
}
