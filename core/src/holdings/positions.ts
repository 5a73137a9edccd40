/** The position log, in the order typed. Its first entry opens the holding. */
import { Dec, ZERO } from '../money/decimal';
import type { Holding, PositionEntry } from '../schemas/holding';
import type { Split } from '../schemas/market';
import { LATEST, quantityIn, storable, unitsAtOpen } from './units';

/** An entry as the user gave it: the new total, in the units of `typedOn`. */
export interface TypedTotal {
  date: string;
  total: Dec;
  typedOn: string;
}

export const openedOn = (holding: Holding): string =>
  holding.heldSince ?? holding.addedOn;

export const totalIn = (
  entry: TypedTotal | undefined,
  day: string,
  splits: readonly Split[],
): Dec =>
  entry ? storable(quantityIn(entry.total, entry.typedOn, day, splits)) : ZERO;

export function typedTotals({ positions, splits }: Holding): TypedTotal[] {
  let previous: TypedTotal | undefined;
  return positions.map(({ date, change, typedOn }) => {
    const total = totalIn(previous, typedOn, splits).plus(change);
    previous = { date, total, typedOn };
    return previous;
  });
}

/**
 * The log and the quantity that typed totals stand for. Totals outrank changes,
 * so a split that is learned late never multiplies what was typed after it.
 */
export function logOf(
  totals: readonly TypedTotal[],
  splits: readonly Split[],
): { positions: PositionEntry[]; quantity: string } {
  const positions = totals.map(({ date, total, typedOn }, index) => ({
    date,
    change: total.minus(totalIn(totals[index - 1], typedOn, splits)).toFixed(),
    typedOn,
  }));
  return {
    positions,
    quantity: totalIn(totals.at(-1), LATEST, splits).toFixed(),
  };
}

/**
 * Gives the quantity when a day opens, before its trades and splits. Before the
 * holding opens it is the opening quantity, on which the day-one estimate rests.
 */
export function quantitiesAtOpen(holding: Holding, splits: readonly Split[]) {
  const changes: Dec[] = [];
  return (day: string): Dec => {
    if (holding.deletedOn && holding.deletedOn < day) {
      return ZERO;
    }
    const units = unitsAtOpen(day, splits);
    let total: Dec | undefined;
    holding.positions.forEach(({ date, change, typedOn }, index) => {
      if (!total || date < day) {
        const typed = (changes[index] ??= new Dec(change));
        const part = quantityIn(typed, typedOn, units, splits);
        total = total ? total.plus(part) : part;
      }
    });
    return total ?? ZERO;
  };
}
