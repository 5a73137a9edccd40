import { openedOn, quantitiesAtOpen } from '../holdings/positions';
import { Dec } from '../money/decimal';
import type { Holding } from '../schemas/holding';
import type { DividendEvent, Split } from '../schemas/market';

/** False for a dividend that went ex before the holding opened. */
export const isBookable = (holding: Holding, exDate: string): boolean =>
  exDate > openedOn(holding);

export const afterWithholding = (holding: Holding, amount: Dec): Dec =>
  holding.withholdingPercent === '0'
    ? amount
    : amount.times(new Dec(100).minus(holding.withholdingPercent)).div(100);

/** Gives what an event pays a holding, unrounded. */
export function earningsOf(holding: Holding, splits: readonly Split[]) {
  const quantityAt = quantitiesAtOpen(holding, splits);
  return ({ exDate, amount }: DividendEvent): Dec =>
    afterWithholding(holding, quantityAt(exDate).times(amount));
}
