import type { PlannedRow, ReviewPlan } from '@pit/core/imports/review';
import { LIMITS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';
import { isTradable } from '@pit/core/schemas/holding';
import { Failure } from './controls/Failure';
import { counted } from './words';

/** Empty when nothing would be saved. */
export const summaryOf = ({ counts }: ReviewPlan, dividends: number): string =>
  [
    counts.add && counted(counts.add, 'new holding'),
    counts.update && counted(counts.update, 'updated holding'),
    dividends && counted(dividends, 'dividend'),
  ]
    .filter(Boolean)
    .join(', ');

function explained(error: Error | null): Error | null {
  const code = error instanceof Refusal && error.code;
  if (code === 'conflict' || code === 'deleted') {
    return new Error(
      'Your records changed on another device, so nothing was saved. Check the list and import again.',
    );
  }
  return code === 'unavailable'
    ? new Error(`${error?.message} Nothing is saved twice.`)
    : error;
}

interface Props {
  plan: ReviewPlan;
  dividends: number;
  saving: boolean;
  error: Error | null;
  onSkip(ids: string[]): void;
  onConfirm(): void;
}

export function ConfirmBar({
  plan,
  dividends,
  saving,
  error,
  onSkip,
  onConfirm,
}: Props) {
  const { counts, overLimit, freeSlots, addedTradables } = plan;
  const summary = summaryOf(plan, dividends);
  const idsOf = (wanted: (planned: PlannedRow) => boolean) =>
    plan.rows.filter(wanted).map(({ row }) => row.id);
  const skipIncomplete = () =>
    onSkip(idsOf(({ outcome }) => outcome === 'incomplete'));
  const skipExcess = () =>
    onSkip(
      idsOf(
        ({ outcome, row }) => outcome === 'add' && isTradable(row.type),
      ).slice(-overLimit),
    );

  return (
    <div className="card confirm stack">
      {counts.incomplete > 0 && (
        <div className="notice spread">
          <p>
            Complete or untick the {counted(counts.incomplete, 'row')} marked in
            red.
          </p>
          <button onClick={skipIncomplete}>Untick incomplete rows</button>
        </div>
      )}
      {overLimit > 0 && (
        <div className="notice spread">
          <p>
            The free plan holds {LIMITS.freeTradables} stocks, funds and coins.
            You have room for {freeSlots} and this adds {addedTradables}. Untick{' '}
            {overLimit}, or get Pro in the app. Cash, deposits and property are
            unlimited.
          </p>
          <button onClick={skipExcess}>Untick the last {overLimit}</button>
        </div>
      )}
      <Failure error={explained(error)} />
      <div className="spread">
        <p role="status">
          {summary ||
            (counts.unchanged > 0
              ? 'Everything ticked is already up to date.'
              : 'Nothing to import.')}
        </p>
        <button
          className="primary"
          disabled={!summary || counts.incomplete + overLimit > 0}
          onClick={onConfirm}>
          {saving ? 'Importing…' : 'Import'}
        </button>
      </div>
    </div>
  );
}
