import { v5 as uuidFrom } from 'uuid';
import { countTradables } from '../holdings/freeLimit';
import { inputOf } from '../holdings/toInput';
import { LIMITS } from '../limits';
import { sameFigure } from '../money/decimal';
import type { Tier } from '../schemas/account';
import {
  holdingInputSchema,
  isTradable,
  type Holding,
  type HoldingFields,
  type HoldingInput,
} from '../schemas/holding';
import type { ReviewRow } from '../schemas/review';
import type { Write } from '../schemas/write';
import { matchRows } from './matching';

/** `update` adds a row that matches nothing. An unticked row is `skip`. */
export type Choice = 'update' | 'add' | 'skip';

/** Messages by field, such as `{quantity: 'is required'}`. */
type Problems = Partial<Record<keyof HoldingFields, string>>;

export interface PlannedRow {
  row: ReviewRow;
  choice: Choice;
  /** The existing holding that the row describes, whatever the choice. */
  match: Holding | null;
  outcome: 'add' | 'update' | 'unchanged' | 'skip' | 'incomplete';
  problems: Problems;
  /** The holding that stands for this row once it is confirmed. */
  holdingId: string | null;
  /** What is saved, for `add` and `update`. */
  input: HoldingInput | null;
}

export interface ReviewPlan {
  rows: PlannedRow[];
  counts: Record<PlannedRow['outcome'], number>;
  addedTradables: number;
  /** How many stocks, funds and coins the tier has room for; null on Pro. */
  freeSlots: number | null;
  /** How many of `addedTradables` the free limit would refuse. */
  overLimit: number;
}

const FIGURES = [
  'quantity',
  'manualValue',
  'cost',
  'rate',
  'withholdingPercent',
] as const;
const TEXTS = ['name', 'manualValueOn', 'maturity', 'heldSince'] as const;

const changesNothing = (input: HoldingInput, before: HoldingInput) =>
  FIGURES.every(name => sameFigure(input[name], before[name])) &&
  TEXTS.every(name => (input[name] ?? null) === (before[name] ?? null));

/** The holding with what the row carries. What it is stays as it was. */
function updated(holding: Holding, row: ReviewRow): Partial<HoldingInput> {
  const before = inputOf(holding);
  // A price in another currency would relabel the ones that the holding has.
  const priced = !row.currency || row.currency === holding.currency;
  const outdated =
    row.manualValueOn &&
    holding.manualValueOn &&
    row.manualValueOn < holding.manualValueOn;
  const price = priced && !outdated ? row.manualValue : null;
  const repriced =
    price && (row.manualValueOn || price !== holding.manualValue);
  const named = row.name !== row.symbol && !row.doubts.includes('name');
  return {
    ...before,
    name: named ? row.name : before.name,
    // A row with no size must not pass as a confirmation of the old one.
    ...(isTradable(holding.type) && { quantity: row.quantity }),
    ...(!isTradable(holding.type) && !row.manualValue && { manualValue: null }),
    ...(repriced && { manualValue: price, manualValueOn: row.manualValueOn }),
    cost: (priced ? row.cost : null) ?? before.cost,
    rate: row.rate ?? before.rate,
    maturity: row.maturity ?? before.maturity,
    heldSince: row.heldSince ?? before.heldSince,
    withholdingPercent: row.withholdingPercent ?? before.withholdingPercent,
  };
}

function check(fields: Partial<HoldingInput>) {
  // With no currency the schema would stop before it names what else is missing.
  const { currency = 'USD' } = fields;
  const result = holdingInputSchema.safeParse({ ...fields, currency });
  const problems: Problems = fields.currency ? {} : { currency: 'is required' };
  for (const { path, message } of result.error?.issues ?? []) {
    problems[path[0] as keyof Problems] ??= message;
  }
  return { input: (fields.currency && result.data) ?? null, problems };
}

function planRow(
  row: ReviewRow,
  choice: Choice,
  match: Holding | null,
): PlannedRow {
  // A match with the row's own id is an earlier confirmation of this list.
  const target = choice !== 'add' || match?.id === row.id ? match : null;
  const { input, problems } = check(target ? updated(target, row) : row);
  const held = { row, choice, match, problems, input: null };
  if (choice === 'skip' || !input) {
    const outcome = choice === 'skip' ? 'skip' : 'incomplete';
    return { ...held, outcome, holdingId: match?.id ?? null };
  }
  if (!target) {
    return { ...held, outcome: 'add', holdingId: row.id, input };
  }
  return changesNothing(input, inputOf(target))
    ? { ...held, outcome: 'unchanged', holdingId: target.id }
    : { ...held, outcome: 'update', holdingId: target.id, input };
}

/** What confirming would do. A row with no entry in `choices` is `update`. */
export function planReview(
  rows: readonly ReviewRow[],
  choices: Readonly<Record<string, Choice>>,
  { holdings, tier }: { holdings: readonly Holding[]; tier: Tier },
): ReviewPlan {
  const matches = matchRows(rows, holdings);
  const planned = rows.map(row =>
    planRow(row, choices[row.id] ?? 'update', matches.get(row.id) ?? null),
  );
  const counts = { add: 0, update: 0, unchanged: 0, skip: 0, incomplete: 0 };
  planned.forEach(({ outcome }) => counts[outcome]++);
  const addedTradables = planned.filter(
    ({ outcome, row }) => outcome === 'add' && isTradable(row.type),
  ).length;
  const freeSlots =
    tier === 'pro'
      ? null
      : Math.max(0, LIMITS.freeTradables - countTradables(holdings));
  return {
    rows: planned,
    counts,
    addedTradables,
    freeSlots,
    overLimit: Math.max(0, addedTradables - (freeSlots ?? Infinity)),
  };
}

export const mutationIdOf = (...content: unknown[]): string =>
  uuidFrom(JSON.stringify(content), uuidFrom.URL);

/** The same plan always gives the same writes, so a resend is a replay. */
export function writesOf(plan: ReviewPlan): Write[] {
  return plan.rows.flatMap(({ row, match, outcome, holdingId, input }) => {
    if (!input || !holdingId) {
      return [];
    }
    const baseRevision = outcome === 'update' && match ? match.revision : 0;
    const mutationId = mutationIdOf(row.id, holdingId, baseRevision, input);
    return { op: 'putHolding', id: holdingId, mutationId, baseRevision, input };
  });
}
