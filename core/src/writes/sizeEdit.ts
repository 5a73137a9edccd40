import {
  logOf,
  totalIn,
  typedTotals,
  type TypedTotal,
} from '../holdings/positions';
import { LATEST, quantityIn, unitsDay } from '../holdings/units';
import { Dec, sameFigure, ZERO } from '../money/decimal';
import type { Holding, HoldingInput } from '../schemas/holding';
import type { Split } from '../schemas/market';
import { compareDates } from '../time/calendar';
import { invalid } from './checks';

/** What rounding to 18 places can leave behind after a reverse split. */
const DUST = '-1e-15';

/**
 * The day whose units a PUT is in. It is the day typed, unless the PUT repeats
 * the quantity of a screen that a split had not reached yet.
 */
export function unitsOfInput(
  input: HoldingInput,
  typedOn: string,
  stored: Holding,
  shown: Holding,
): string {
  const fromOfflinePhone =
    input.typedOn && !input.effectiveDate && !input.correction;
  const seen = (fromOfflinePhone ? [shown, stored] : [shown]).find(
    view =>
      sameFigure(input.quantity, view.quantity) && unitsDay(view) <= typedOn,
  );
  return seen ? unitsDay(seen) : typedOn;
}

/** A log in today's units, for a holding whose symbol is being changed. */
export function restated(holding: Holding, typedOn: string): Holding {
  const totals = typedTotals(holding).map(entry => ({
    date: entry.date,
    total: totalIn(entry, LATEST, holding.splits),
    typedOn,
  }));
  return { ...holding, ...logOf(totals, []), splits: [] };
}

/** The typed totals after a PUT that gives `typed` as the new total. */
export function resized(
  holding: Holding,
  typed: TypedTotal,
  input: HoldingInput,
  splits: readonly Split[],
): TypedTotal[] {
  const totals = typedTotals(holding);
  const isHeld = () =>
    totalIn(totals.at(-1), typed.typedOn, splits).eq(typed.total);
  if (input.correction && (!isHeld() || input.effectiveDate)) {
    const date = totals.pop()?.date ?? typed.date;
    return isHeld()
      ? totals
      : [...totals, { ...typed, date: input.effectiveDate ?? date }];
  }
  return isHeld() ? totals : [...totals, typed];
}

export function refuseNegativePosition(
  holding: Holding,
  splits: readonly Split[],
  field: string,
) {
  const byDate = [...holding.positions].sort((left, right) =>
    compareDates(left.date, right.date),
  );
  let total = ZERO;
  byDate.forEach(({ date, change, typedOn }, index) => {
    total = total.plus(quantityIn(new Dec(change), typedOn, LATEST, splits));
    if (byDate[index + 1]?.date !== date && total.lt(DUST)) {
      throw invalid(
        field,
        `more would be sold on ${date} than was held then. Check that date and "held since", or fix the size as a mistake`,
      );
    }
  });
}
