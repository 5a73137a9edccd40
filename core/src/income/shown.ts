import type { Currency } from '../money/currencies';
import { roundMoney } from '../money/decimal';
import type { Converter } from '../money/rates';
import type { Holding } from '../schemas/holding';

/** The user's own label, or else the holding's name. */
export const nameOf = (
  { name, holdingId }: { name: string | null; holdingId: string | null },
  holdings: ReadonlyMap<string, Holding>,
): string | null => name ?? holdings.get(holdingId ?? '')?.name ?? null;

/** An amount in the base currency at today's rate; null without one. */
export function shownValue(
  { amount, currency }: { amount: string; currency: Currency },
  convert: Converter,
  base: Currency,
): string | null {
  const factor = convert(currency);
  return factor && roundMoney(factor.times(amount), base);
}
