import { byId, overlaid } from '../collections';
import { isAutomatic } from '../income/reconcile';
import { isLive } from '../records';
import type { Holding } from '../schemas/holding';
import type { Payment, Series } from '../schemas/payment';
import type { Settings } from '../schemas/settings';
import type { Snapshot } from '../schemas/snapshot';
import { addDays } from '../time/calendar';
import { ofOtherSymbols } from '../writes/symbolChange';
import type { ExportedRecords } from './file';

type Stamped = Holding | Series | Payment;

/** What a restore needs to know of the account that it goes into. */
export interface RestoreTarget {
  settings: Settings;
  holdings: readonly Holding[];
  series: readonly Series[];
  payments: readonly Payment[];
  /** The first day of the account's own history. */
  historyStart: string | null;
  /** The server's date, in UTC. */
  today: string;
  /** Of its notes and questions. */
  textIds: ReadonlySet<string>;
}

/** The records to store. Nothing else in the account changes. */
export interface RestoreChanges extends Omit<ExportedRecords, 'settings'> {
  settings: Settings | null;
}

/** For two copies of a record, of which the file's is live. */
function fileWins(inFile: Stamped, own: Stamped): boolean {
  const later = Date.parse(inFile.updatedAt) - Date.parse(own.updatedAt);
  return (
    !isLive(own) || later > 0 || (later === 0 && inFile.revision > own.revision)
  );
}

/**
 * The user's own edit outranks what the server booked, whenever either was
 * made. Two booked ones follow the side whose holding or series won.
 */
function paymentWins(inFile: Payment, own: Payment, parentWon: boolean) {
  if (!isAutomatic(inFile)) {
    return isAutomatic(own) || fileWins(inFile, own);
  }
  return (
    isAutomatic(own) &&
    parentWon &&
    (!isLive(own) || inFile.amount !== own.amount)
  );
}

/** Above the account's revision, or phones would keep their copy. */
const over = <Item extends { revision: number }>(inFile: Item, own: Item) => ({
  ...inFile,
  revision: Math.max(inFile.revision, own.revision + 1),
});

function winners<Item extends Stamped>(
  inFile: readonly Item[],
  own: readonly Item[],
  wins: (inFile: Item, own: Item) => boolean = fileWins,
): Item[] {
  const ownById = byId(own);
  return inFile.flatMap(record => {
    const mine = ownById.get(record.id);
    if (!mine) {
      return record;
    }
    return isLive(record) && wins(record, mine) ? over(record, mine) : [];
  });
}

/** An account in use keeps its settings, and gains only those it lacks. */
function settingsOf(inFile: Settings, target: RestoreTarget): Settings | null {
  const own = target.settings;
  const inUse = [target.holdings, target.series, target.payments].some(list =>
    list.some(isLive),
  );
  const [first, second] = inUse ? [own, inFile] : [inFile, own];
  const spending = first.monthlySpending === null ? second : first;
  const merged: Settings = {
    ...first,
    baseCurrency: first.baseCurrency ?? second.baseCurrency,
    monthlySpending: spending.monthlySpending,
    spendingCurrency: spending.spendingCurrency,
    revision: inFile.revision,
  };
  const differs = (Object.keys(merged) as (keyof Settings)[]).some(
    name => name !== 'revision' && merged[name] !== own[name],
  );
  return differs ? over(merged, own) : null;
}

/**
 * Each snapshot's price moves start from the one before it, so two histories
 * cannot be interleaved. The file gives the days before the account's first,
 * and the step between the two reads as the user's own edit.
 */
function historyOf(
  inFile: readonly Snapshot[],
  { historyStart, today }: RestoreTarget,
  leftOut: ReadonlySet<string>,
): Snapshot[] {
  // Some zones are a day ahead. Later days, from a wrong clock, would stop the
  // history from moving on.
  const end = historyStart ?? addDays(today, 2);
  const days = inFile.filter(day => day.date < end);
  return days.map((day, index) => ({
    ...day,
    marks:
      !historyStart && index === days.length - 1 && day.marks
        ? day.marks.filter(mark => !leftOut.has(mark.holdingId))
        : null,
  }));
}

/**
 * Merges a file into an account by id. It deletes nothing, and merging its
 * result again gives no change. `leftOut` names holdings to skip, with their
 * Payments and recurring entries.
 */
export function mergeExport(
  file: ExportedRecords,
  target: RestoreTarget,
  leftOut: ReadonlySet<string>,
): RestoreChanges {
  const holdings = winners(
    file.holdings.filter(({ id }) => !leftOut.has(id)),
    target.holdings,
  );
  // A Payment that was made recurring shares its id with the series. Were both
  // live it would count twice, so the account's form of it stays.
  const ownSeries = byId(target.series);
  const ownPayments = byId(target.payments.filter(isLive));
  const skipped = byId(
    file.series.filter(
      ({ id, holdingId }) =>
        leftOut.has(holdingId ?? '') || ownPayments.has(id),
    ),
  );
  const series = winners(
    file.series.filter(({ id }) => !skipped.has(id)),
    target.series,
  );
  const parents = byId([...holdings, ...series]);
  const merged = byId([...target.holdings, ...holdings]);
  const payments = winners(
    overlaid(file.payments, ofOtherSymbols(file, merged)).filter(
      ({ id, holdingId, seriesId, deletedAt }) =>
        (deletedAt || !merged.get(holdingId ?? '')?.mistake) &&
        !leftOut.has(holdingId ?? '') &&
        !skipped.has(seriesId ?? '') &&
        !ownSeries.has(id),
    ),
    target.payments,
    (inFile, own) =>
      paymentWins(
        inFile,
        own,
        parents.has(inFile.seriesId ?? inFile.holdingId ?? ''),
      ),
  );
  const isNew = ({ id }: { id: string }) => !target.textIds.has(id);
  return {
    settings: settingsOf(file.settings, target),
    holdings,
    series,
    payments: overlaid(
      ofOtherSymbols(target, merged).map(paid => over(paid, paid)),
      payments,
    ),
    snapshots: historyOf(file.snapshots, target, leftOut),
    notes: file.notes.filter(isNew),
    questions: file.questions.filter(isNew),
  };
}
