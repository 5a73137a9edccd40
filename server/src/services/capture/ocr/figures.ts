import { Dec } from '@pit/core/money/decimal';
import { readTypedNumber, type DecimalMark } from '@pit/core/money/typedNumber';

/** A number as a screen shows it, for use inside a pattern. */
export const NUMBER =
  "(?<![\\d.,'$€£¥])(?:[1-9]\\d{0,2}(?: \\d{3})+(?:[.,]\\d+)?(?!\\d)|\\d(?:[\\d.,']*\\d)?)";

/** Leaves out percentages and signed figures, which are gains and losses. */
const UNSIGNED =
  /(?<![+\-−][^\d\s]{0,3}|[\d.,])\d(?:[\d.,']*\d)?(?![\d.,]* ?%)/g;

/** The decimal mark that most of a screen's numbers prove, if any does. */
export function decimalMarkOf(texts: string[]): DecimalMark | undefined {
  const proofs = texts
    .flatMap(text => text.match(/\d[\d.,]*\d/g) ?? [])
    .map(written => readTypedNumber(written))
    .map(number => (number.status === 'read' ? number.proves : null));
  const count = (mark: DecimalMark) =>
    proofs.filter(proof => proof === mark).length;
  if (count('.') === count(',')) {
    return undefined;
  }
  return count('.') > count(',') ? '.' : ',';
}

/** `sure` is false if the mark was a guess, or is not the screen's own. */
export function readFigure(written: string, mark: DecimalMark | undefined) {
  const alone = readTypedNumber(written);
  const number = readTypedNumber(written, mark ?? '.');
  if (number.status !== 'read') {
    return { value: undefined, sure: false };
  }
  const sure = mark
    ? (number.proves ?? mark) === mark
    : alone.status === 'read';
  return { value: number.value, sure };
}

/**
 * Checks a quantity against its row's other figures. If it turns one into
 * another, those are the price and the value; if it does so but for a power of
 * ten, a decimal mark was lost somewhere.
 */
export function crossCheck(
  quantity: string,
  texts: string[],
  mark: DecimalMark | undefined,
) {
  const figures = texts
    .flatMap(text => text.match(UNSIGNED) ?? [])
    .flatMap(written => readFigure(written, mark).value ?? [])
    .filter(value => value !== '0');
  const pricesAt = (scale: number) =>
    figures.filter((price, index) => {
      const product = new Dec(quantity).times(price).times(scale);
      return figures.some(
        (value, other) =>
          other !== index &&
          product.minus(value).abs().lte(product.div(2000).plus('0.005')),
      );
    });
  const [price, ...rivals] = new Set(pricesAt(1));
  return {
    confirmed: price !== undefined,
    price: rivals.length === 0 ? price : undefined,
    contradicted:
      !price &&
      [0.001, 0.01, 0.1, 10, 100, 1000].some(
        scale => pricesAt(scale).length > 0,
      ),
  };
}
