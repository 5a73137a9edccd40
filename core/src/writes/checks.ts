import { Refusal } from '../refusal';
import type { WriteTarget } from '../schemas/write';
import { addDays } from '../time/calendar';

export const invalid = (field: string, problem: string) =>
  new Refusal('invalid', `${field}: ${problem}`);

export function refuseFuture(
  field: string,
  date: string | null | undefined,
  latest: string,
) {
  if (date && date > latest) {
    throw invalid(field, 'must not be in the future');
  }
}

/** The day of a write. A phone's clock or zone may be a day ahead of ours. */
export function typedDay(typedOn: string | undefined, today: string): string {
  if (typedOn && typedOn > today) {
    refuseFuture('typedOn', typedOn, addDays(today, 1));
  }
  return typedOn ?? today;
}

export const recordOf = (target: WriteTarget) =>
  target.holding ?? target.series ?? target.payment;

export function refuseOutdated(
  target: WriteTarget,
  baseRevision: number | undefined,
) {
  const current = recordOf(target) ?? target.settings;
  if (
    current &&
    baseRevision !== undefined &&
    baseRevision !== current.revision
  ) {
    const message = 'This was changed elsewhere since you opened it.';
    throw new Refusal('conflict', message, target);
  }
}
