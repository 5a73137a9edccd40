import { isCurrency } from '@pit/core/money/currencies';
import { HAN, isSure, type Cell } from './cells';
import type { FoundQuantity } from './quantities';

const TICKER = /^([A-Z]{2,6}:)?[A-Z][A-Z\d]{0,4}([./-][A-Z]{1,4}){0,2}$/;
const CODE = /^((SH|SZ|BJ|HK)\.?)?\d{4,6}(\.[A-Z]{2})?$/;
const NO_TICKERS =
  /^(ETF|ETC|INC|CORP|PLC|LTD|ADR|REIT|CLASS|TOTAL|CASH|SH|SZ|HK|US)$/;
const SEPARATORS = /\s[-–—«»*+:.]\s|[·•|()（）]|\s*[-–—:]+\s*$|^\s*[-–—:]+/;

/** Capitals that OCR takes for small letters or digits, having their shape. */
const LOOKALIKES = /^[A-Z0ckopsuvwxzl]{1,5}$/;
const asCapitals = (text: string) =>
  text
    .replace(/^([A-Z])(?=.$)(.)/, (both, first: string, second: string) =>
      second === first.toLowerCase() ? first : both,
    )
    .replace(/0/g, 'O')
    .replace(/l/g, 'I')
    .toUpperCase();

interface Piece {
  text: string;
  cell: Cell;
}

const isSymbol = (text: string) =>
  CODE.test(text) ||
  (TICKER.test(text) && !NO_TICKERS.test(text) && !isCurrency(text));

const hasWords = ({ text }: Piece) =>
  (HAN.test(text) || /\p{L}{2}/u.test(text)) && !/\d[.,]\d|[%$€£¥]/.test(text);

/** A small chart to the right of a row's text reads as unsure letters. */
const isDrawing = (cell: Cell, row: Cell[]) =>
  cell.words.every(word => word.confidence < 70 && !HAN.test(word.text)) &&
  row.some(other => other.right < cell.left);

/** From the likeliest symbol to the least: alone, repaired, inside a text. */
function symbolAmong(pieces: Piece[]) {
  const alone = pieces.filter(piece => isSymbol(piece.text));
  // A code is surer than letters, which may be a short name such as "BYD".
  const best = alone.find(piece => CODE.test(piece.text)) ?? alone[0];
  if (best) {
    const sure = alone.every(
      other => other.text === best.text || CODE.test(best.text),
    );
    return { piece: best, written: best.text, symbol: best.text, sure };
  }
  const blurred = pieces.find(piece => LOOKALIKES.test(piece.text));
  if (blurred && isSymbol(asCapitals(blurred.text))) {
    const symbol = asCapitals(blurred.text);
    return { piece: blurred, written: blurred.text, symbol, sure: false };
  }
  for (const piece of pieces) {
    const words = piece.text.split(' ');
    const written = [words[0], words.at(-1)].find(
      (word = '', index) => isSymbol(word) && (index === 0 || word.length > 2),
    );
    if (written) {
      return { piece, written, symbol: written, sure: CODE.test(written) };
    }
  }
  return undefined;
}

/** The symbol and name among a row's cells, which come nearest line first. */
export function identify(cells: Cell[], quantity: FoundQuantity) {
  const pieces = cells
    .filter(cell => !isDrawing(cell, cells))
    .flatMap(cell =>
      cell.text
        .split(cell === quantity.cell ? quantity.phrase : '\n')
        .flatMap(part => part.split(SEPARATORS))
        .map(text => ({ text: text.trim(), cell }))
        // Only at the left of a row is a bare number a code and not a figure.
        .filter(
          ({ text }) =>
            text &&
            (/\p{L}/u.test(text) ||
              cell === quantity.cell ||
              cell.right < quantity.cell.left ||
              cell.left < quantity.cell.left + 20),
        ),
    );
  const found = symbolAmong(pieces);
  const named = pieces
    .map(piece =>
      piece === found?.piece
        ? { ...piece, text: piece.text.replace(found.written, '').trim() }
        : piece,
    )
    .map(piece => ({ ...piece, text: piece.text.replace(/^[^\p{L}\d]+/u, '') }))
    .filter(hasWords)
    .sort((one, other) => one.cell.left - other.cell.left)
    .find(
      ({ text, cell }) => !isCurrency(text) && cell.left <= quantity.cell.right,
    );
  return {
    symbol: quantity.coin ?? found?.symbol,
    symbolIsSure: quantity.coin
      ? isSure(quantity.cell, quantity.coin)
      : Boolean(found?.sure && isSure(found.piece.cell, found.written)),
    name: named?.text,
    nameIsSure: !named || isSure(named.cell, named.text),
  };
}
