import type { Portfolio } from '@pit/core/portfolio';
import { Refusal } from '@pit/core/refusal';
import type { Tier } from '@pit/core/schemas/account';
import { parseInput } from '@pit/core/schemas/parse';
import type { Settings } from '@pit/core/schemas/settings';
import { writeSchema, type Write } from '@pit/core/schemas/write';
import { dayIn } from '@pit/core/time/calendar';
import { draftFor } from './draftFor';
import { keyOf, type Entry } from './entry';
import type { Revisions } from './revisions';
import { factsOf } from './targets';

interface Situation {
  /** What the screens show. */
  portfolio: Portfolio;
  entries: readonly Entry[];
  revisions: Revisions;
  tier: Tier;
  now: Date;
  newId: () => string;
}

/** Fixes what the server would otherwise take from the moment of arrival. */
function stamped(write: Write, settings: Settings, now: Date): Write {
  const today = dayIn(now, settings.timeZone);
  const dated = <Part extends { typedOn?: string }>(part: Part) => ({
    ...part,
    typedOn: part.typedOn ?? today,
  });
  switch (write.op) {
    case 'putHolding':
      return { ...write, input: dated(write.input) };
    case 'putPayment':
      return { ...write, input: dated(write.input) };
    case 'deleteHolding':
      return dated(write);
    case 'patchSettings': {
      const { input } = write;
      const spendingCurrency =
        input.spendingCurrency ?? input.baseCurrency ?? settings.baseCurrency;
      return input.monthlySpending && spendingCurrency
        ? { ...write, input: { ...input, spendingCurrency } }
        : write;
    }
    default:
      return write;
  }
}

/** A double tap: the record's latest write, still waiting, says the same. */
function repeats(entries: readonly Entry[], write: Write): boolean {
  const latest = entries
    .filter(entry => keyOf(entry.write) === keyOf(write))
    .pop();
  return (
    latest?.status === 'waiting' &&
    JSON.stringify(latest.write) === JSON.stringify(write)
  );
}

/** Checks writes by the server's own rules, and makes their queue entries. */
export function prepare(writes: readonly Write[], situation: Situation) {
  const { portfolio, revisions, tier, now, newId } = situation;
  const draft = draftFor(portfolio, writes, tier);

  const entries: Entry[] = [];

  for (const given of writes) {
    const bare = { ...given, mutationId: undefined, baseRevision: undefined };
    // The trip through JSON drops undefined fields, as storing it would.
    const write = parseInput(
      writeSchema,
      JSON.parse(JSON.stringify(stamped(bare, portfolio.settings, now))),
    );
    if (entries.length === 0 && repeats(situation.entries, write)) {
      continue;
    }
    const { base, outdated } = revisions.baseFor(
      keyOf(write),
      given.baseRevision,
    );
    const seen = outdated
      ? { settings: revisions.settingsAt(base) }
      : draft.targetOf(write);
    try {
      draft.apply(write, now);
    } catch (error) {
      // Deleted elsewhere while the form was open: the user will get to choose.
      if (!(outdated && error instanceof Refusal && error.status === 409)) {
        throw error;
      }
    }
    entries.push({
      id: newId(),
      write,
      base,
      savedAt: now.toISOString(),
      seen: factsOf(write, seen),
      status: 'waiting',
    });
  }
  return entries;
}
