import { placesOf, type Currency } from './currencies';
import { Dec, sum } from './decimal';

/**
 * Rounds parts so that they add up to their rounded total: each is cut, and the
 * units left over go to the largest remainders.
 */
export function apportion(
  parts: readonly Dec[],
  places: number,
  total: Dec = sum(parts),
): string[] {
  const unit = new Dec(`1e-${places}`);
  const cut = parts.map(part => part.toDecimalPlaces(places, Dec.ROUND_FLOOR));
  const spare = total.toDecimalPlaces(places).minus(sum(cut)).div(unit);
  parts
    .map((part, index) => ({ index, rest: part.minus(cut[index]!).toNumber() }))
    .sort((left, right) => right.rest - left.rest)
    .slice(0, Math.max(0, spare.toNumber()))
    .forEach(({ index }) => (cut[index] = cut[index]!.plus(unit)));
  return cut.map(part => part.toFixed(places));
}

export const apportionMoney = (
  parts: readonly Dec[],
  currency: Currency,
  total?: Dec,
): string[] => apportion(parts, placesOf(currency), total);
