import { instrumentKeyOf } from '../holdings/symbols';
import { knownSplits, priceIn, quoteDay, unitsDay } from '../holdings/units';
import { Dec } from '../money/decimal';
import type { ValuedHolding } from '../numbers/numbers';
import type { Snapshot } from '../schemas/snapshot';
import { laterOf } from '../time/calendar';

export type Mark = NonNullable<Snapshot['marks']>[number];

export function markOf({
  holding,
  instrument,
  price,
}: ValuedHolding): Mark | null {
  const key = instrumentKeyOf(holding);
  return key && instrument && price?.quote
    ? {
        holdingId: holding.id,
        instrument: key,
        quantity: holding.quantity,
        price: price.amount.toFixed(),
        currency: price.currency,
        // A split learned late then makes good the fall that was marked for it.
        unitsOn: instrument.eventsFetchedAt
          ? unitsDay(holding)
          : laterOf(unitsDay(holding), quoteDay(instrument, price.quote)),
      }
    : null;
}

/** What prices did to an earlier mark's quantity. Null without two prices. */
export function moveSince(
  mark: Mark,
  before: Mark | undefined,
  held: ValuedHolding,
) {
  if (
    before?.instrument !== mark.instrument ||
    before.currency !== mark.currency
  ) {
    return null;
  }
  const splits = knownSplits(held.holding, held.instrument);
  return priceIn(new Dec(mark.price), mark.unitsOn, before.unitsOn, splits)
    .minus(before.price)
    .times(before.quantity);
}
