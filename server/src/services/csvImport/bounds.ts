/** Each step of reading is bounded before it starts, in time and in memory. */
import { LIMITS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';

export const BOUNDS = {
  /** A statement lists trades and accruals beside what is imported. */
  rows: 2 * LIMITS.payments,
  columns: 500,
  'characters in a row': 50_000,
  cells: 2_000_000,
  'quotation marks': 2_000_000,
  'filled cells': 100 * LIMITS.holdings,
  /** Looking a cell up among the headings is the slowest step. */
  'cells in rows of headings or notes': 50_000,
};

export function refusePast(what: keyof typeof BOUNDS, count: number): void {
  if (count > BOUNDS[what]) {
    throw new Refusal(
      'too_large',
      `The file has more than ${BOUNDS[what].toLocaleString('en')} ${what}.`,
    );
  }
}

/** Counts one file's cells as they come to be looked up as headings. */
export function headingCounter(): (cells: readonly string[]) => void {
  let count = 0;
  return cells => {
    count += cells.filter(Boolean).length;
    refusePast('cells in rows of headings or notes', count);
  };
}
