import { randomUUID } from 'node:crypto';
import { LIMITS } from '@pit/core/limits';
import { Refusal } from '@pit/core/refusal';
import type { SkippedRow } from '@pit/core/schemas/csvImport';
import type { ReviewRow } from '@pit/core/schemas/review';

const REASONS: Record<SkippedRow['why'], string> = {
  total: 'A total, not a holding.',
  bond: 'Bonds are not tracked. You can add one as a deposit.',
  derivative:
    'Only stocks, funds and coins are tracked, not this kind of asset.',
  short: 'A short position is not tracked.',
  'zero-quantity': 'Nothing is held.',
  'no-quantity': 'It has no quantity.',
  'no-name': 'It has no symbol, ISIN or name.',
  debt: 'A negative balance is debt, which is not tracked.',
  currency: 'Its currency is not supported.',
  unreadable:
    'It has more cells than there are headings. A number with a comma needs quotation marks.',
  transactions: 'A table of transactions, not of holdings.',
  correction: 'It corrects a dividend that is not in this statement.',
};

export const tooManyHoldings = () =>
  new Refusal(
    'too_large',
    `The file lists more than the limit of ${LIMITS.holdings.toLocaleString('en')} holdings.`,
  );

export type RowFields = Omit<ReviewRow, 'id' | 'source'>;

/** What became of each row of a file. */
export class Outcome {
  readonly rows: ReviewRow[] = [];
  readonly skipped: SkippedRow[] = [];

  add(fields: RowFields): ReviewRow {
    if (this.rows.length === LIMITS.holdings) {
      throw tooManyHoldings();
    }
    const name = shortened(fields.name);
    const row: ReviewRow = { id: randomUUID(), ...fields, name, source: 'csv' };
    this.rows.push(row);
    return row;
  }

  skip(
    line: number,
    what: string,
    why: SkippedRow['why'],
    reason = REASONS[why],
  ): void {
    this.skipped.push({ line, what: shortened(what), why, reason });
  }
}

/** Cut to a name's length, never through a character. */
export const shortened = (text: string): string =>
  text.slice(0, LIMITS.nameCharacters).replace(/[\ud800-\udbff]$/, '');
