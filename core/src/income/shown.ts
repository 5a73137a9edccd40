import type { Currency } from '../money/currencies';
import { roundMoney, type Dec } from '../money/decimal';
import { baseOf, type Numbers } from '../numbers/numbers';
import type { Holding } from '../schemas/holding';

/** The user's own label, or else the holding's name. */
export const nameOf = (
  { name, holdingId }: { name: string | null; holdingId: string | null },
  holdings: ReadonlyMap<string, Holding>,
): string | null => name ?? holdings.get(holdingId ?? '')?.name ?? null;

/** An amount in the base currency at today's rate; null without one. */
export function shownValue(
  numbers: Numbers,
  amount: Dec | string,
  currency: Currency,
): string | null {
  const factor = numbers.convert(currency);
  return factor && roundMoney(factor.times(amount), baseOf(numbers));
}
