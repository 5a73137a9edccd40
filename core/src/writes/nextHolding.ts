import { instrumentOf } from '../holdings/instrument';
import { logOf } from '../holdings/positions';
import { priceAfter, withSplits } from '../holdings/splits';
import { instrumentKeyOf, normalizeSymbol } from '../holdings/symbols';
import { knownSplits, priceIn, storable, unitsDay } from '../holdings/units';
import type { BookingTime } from '../income/reconcile';
import { Dec, sameFigure } from '../money/decimal';
import type { MarketData } from '../portfolio';
import { stampAfter } from '../records';
import {
  isTradable,
  type Holding,
  type HoldingInput,
} from '../schemas/holding';
import { earlierOf, laterOf } from '../time/calendar';
import { refuseFuture, typedDay } from './checks';
import { termsAfter } from './depositTerms';
import {
  refuseNegativePosition,
  resized,
  restated,
  unitsOfInput,
} from './sizeEdit';

/** A PUT of a tradable holding that exists, and the versions it may repeat. */
interface Edit {
  input: HoldingInput;
  typedOn: string;
  stored: Holding;
  shown: Holding;
}

const repeats = (edit: Edit, field: 'cost' | 'manualValue') =>
  sameFigure(edit.input[field], edit.shown[field]) ||
  sameFigure(edit.input[field], edit.stored[field]);

function manualPriceAfter(edit: Edit, fresh: Holding) {
  const { input, shown } = edit;
  // A PUT carries the whole record, so a new price may come with the old date.
  const sameDay =
    !input.manualValueOn || input.manualValueOn === shown.manualValueOn;
  if (sameDay && repeats(edit, 'manualValue')) {
    const { manualValue, manualValueOn } = shown;
    return { manualValue, manualValueOn };
  }
  const day = (sameDay ? null : fresh.manualValueOn) ?? edit.typedOn;
  const price = fresh.manualValue;
  return {
    manualValue: price && priceAfter(price, day, shown.splits),
    manualValueOn: price && day,
  };
}

/** `fresh` is what the PUT would make of a new holding; this adds its past. */
function withHistory(edit: Edit, fresh: Holding, market: MarketData): Holding {
  const { input, typedOn, stored, shown } = edit;
  const instrument = instrumentOf(fresh, market);
  const splits = knownSplits(shown, instrument);
  const units = unitsOfInput(input, typedOn, stored, shown);
  const typed = {
    date: input.effectiveDate ?? typedOn,
    total: new Dec(fresh.quantity),
    typedOn: units,
  };
  const totals = resized(shown, typed, input, splits).map((entry, index) =>
    index === 0 ? { ...entry, date: fresh.heldSince ?? fresh.addedOn } : entry,
  );
  const next = withSplits(
    {
      ...fresh,
      ...logOf(totals, shown.splits),
      ...manualPriceAfter(edit, fresh),
      splits: shown.splits,
    },
    instrument,
  );
  const field = sameFigure(input.quantity, shown.quantity)
    ? 'heldSince'
    : input.correction
      ? 'quantity'
      : 'effectiveDate';
  refuseNegativePosition(next, splits, field);

  const [cost, costUnits] = repeats(edit, 'cost')
    ? [shown.cost, unitsDay(shown)]
    : [fresh.cost, units];
  return {
    ...next,
    cost:
      cost &&
      storable(
        priceIn(new Dec(cost), costUnits, unitsDay(next), splits),
      ).toFixed(),
  };
}

/** The record that a PUT makes of a holding, or of none. */
export function nextHolding(
  id: string,
  stored: Holding | undefined,
  input: HoldingInput,
  market: MarketData,
  { today, at }: BookingTime,
): Holding {
  const typedOn = typedDay(input.typedOn, today);
  for (const field of [
    'effectiveDate',
    'heldSince',
    'manualValueOn',
  ] as const) {
    refuseFuture(field, input[field], laterOf(today, typedOn));
  }
  const tradable = isTradable(input.type);
  const deposit = input.type === 'deposit';
  const addedOn = stored?.addedOn ?? earlierOf(typedOn, today);
  const opensOn = input.heldSince ?? addedOn;
  const quantity = tradable ? new Dec(input.quantity ?? 0).toFixed() : '1';
  const venue = (tradable && input.market) || null;
  const manualValue = input.manualValue ?? null;
  const fresh: Holding = {
    ...stampAfter(stored, id, at),
    type: input.type,
    market: venue,
    symbol: venue && normalizeSymbol(venue, input.symbol ?? ''),
    name: input.name,
    quantity,
    currency: input.currency,
    manualValue,
    manualValueOn: manualValue && (input.manualValueOn ?? typedOn),
    rate: (deposit && input.rate) || null,
    maturity: (deposit && input.maturity) || null,
    cost: input.cost ?? null,
    heldSince: input.heldSince ?? null,
    withholdingPercent: input.withholdingPercent ?? '0',
    source: input.source ?? stored?.source ?? 'manual',
    addedOn,
    deletedOn: null,
    mistake: false,
    positions: [{ date: opensOn, change: quantity, typedOn }],
    splits: [],
    terms: termsAfter(stored, input, opensOn, input.effectiveDate ?? typedOn),
  };
  if (!stored || tradable !== isTradable(stored.type)) {
    return withSplits(fresh, instrumentOf(fresh, market));
  }
  const shown = withSplits(stored, instrumentOf(stored, market));
  if (!tradable) {
    const edit = { input, typedOn, stored, shown };
    return { ...fresh, ...manualPriceAfter(edit, fresh) };
  }
  if (instrumentKeyOf(stored) === instrumentKeyOf(fresh)) {
    return withHistory({ input, typedOn, stored, shown }, fresh, market);
  }
  const moved = restated(shown, typedOn);
  const edit = { input, typedOn, stored: moved, shown: moved };
  return withHistory(edit, fresh, market);
}
