import { Dec } from '../money/decimal';
import type { Holding } from '../schemas/holding';
import type { Instrument, Split } from '../schemas/market';
import { earlierOf, laterOf } from '../time/calendar';
import { logOf, typedTotals } from './positions';
import {
  LATEST,
  oldestFirst,
  priceIn,
  quoteDay,
  storable,
  unappliedSplits,
  unitsDay,
} from './units';

/** A unit price of `day`, after those of `splits` that came later. */
export const priceAfter = (
  price: string,
  day: string,
  splits: readonly Split[],
): string => storable(priceIn(new Dec(price), day, LATEST, splits)).toFixed();

const firstTypedOn = (holding: Holding): string =>
  holding.positions.reduce(
    (day, { typedOn }) => earlierOf(day, typedOn),
    LATEST,
  );

/**
 * The holding after every split that is due: one that a price has followed, or
 * that the user has already typed a figure after. The same object if none is.
 */
export function withSplits(
  holding: Holding,
  instrument: Instrument | undefined,
): Holding {
  if (!instrument?.splits.length) {
    return holding;
  }
  const typedOn = firstTypedOn(holding);
  const pricedOn = holding.manualValueOn ?? typedOn;
  const reached = laterOf(
    unitsDay(holding),
    instrument.quote
      ? quoteDay(instrument, instrument.quote)
      : (instrument.eventsFetchedAt?.slice(0, 10) ?? ''),
  );
  const due = unappliedSplits(holding, instrument).filter(
    ({ date }) => date > earlierOf(typedOn, pricedOn) && date <= reached,
  );
  if (due.length === 0) {
    return holding;
  }
  const splits = oldestFirst([...holding.splits, ...due]);
  const { cost, manualValue } = holding;
  return {
    ...holding,
    ...logOf(typedTotals(holding), splits),
    splits,
    cost: cost && priceAfter(cost, typedOn, due),
    manualValue: manualValue && priceAfter(manualValue, pricedOn, due),
  };
}
