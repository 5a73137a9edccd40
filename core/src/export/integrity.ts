import { byId } from '../collections';
import { logOf, typedTotals } from '../holdings/positions';
import { normalizeSymbol } from '../holdings/symbols';
import { Dec } from '../money/decimal';
import { isTradable, type Holding } from '../schemas/holding';
import type { Payment, Series } from '../schemas/payment';
import type { Snapshot } from '../schemas/snapshot';
import type { ExportedRecords } from './file';

/** Leaves room in the database's integer for every later edit. */
const MAX_REVISION = 1_000_000_000;

type Flaw = string | false | null | undefined;

const isNegative = (figure: string | null) => figure?.[0] === '-';

const tooEarly = (instant: string | null) =>
  instant !== null && instant < '1900' && 'is dated before 1900';

const stampFlaw = (record: Holding | Series | Payment): Flaw =>
  record.revision < 1 || record.revision > MAX_REVISION
    ? 'has an impossible revision'
    : tooEarly(record.updatedAt) || tooEarly(record.deletedAt);

function holdingFlaw(holding: Holding): Flaw {
  const { type, market, symbol, quantity, manualValue, deletedAt } = holding;
  if ([quantity, manualValue, holding.cost].some(isNegative)) {
    return 'has a negative quantity, value or cost';
  }
  if (!deletedAt !== !holding.deletedOn || (holding.mistake && !deletedAt)) {
    return 'is both deleted and not';
  }
  if (isTradable(type)) {
    if (!market || !symbol || symbol !== normalizeSymbol(market, symbol)) {
      return 'lacks a market or a well-formed symbol';
    }
  } else if (!manualValue || symbol || market || Number(quantity) !== 1) {
    return 'must have an amount, quantity 1 and no symbol';
  }
  if (type === 'deposit' && (!holding.rate || holding.terms.length === 0)) {
    return 'is a deposit with no rate';
  }
  const logged = logOf(typedTotals(holding), holding.splits).quantity;
  return (
    (holding.positions.length === 0 || !new Dec(logged).eq(quantity)) &&
    'has a quantity that its position log does not add up to'
  );
}

function snapshotFlaw(day: Snapshot, before: Snapshot | undefined): Flaw {
  if (before && before.date >= day.date) {
    return 'repeats a day or is out of order';
  }
  if (Object.values(day.rates).some(rate => !(Number(rate) > 0))) {
    return 'has an exchange rate that is not above 0';
  }
  return (
    day.marks?.some(mark => /[^ -~]/.test(mark.instrument)) &&
    'names an impossible instrument'
  );
}

function firstFlaw<Item>(
  list: string,
  items: readonly Item[],
  flawOf: (item: Item, index: number) => Flaw,
): string | null {
  for (let index = 0; index < items.length; index++) {
    const flaw = flawOf(items[index]!, index);
    if (flaw) {
      return `${list}.${index} ${flaw}`;
    }
  }
  return null;
}

function firstRecordFlaw<Item extends { id: string }>(
  list: string,
  records: readonly Item[],
  flawOf: (record: Item) => Flaw,
): string | null {
  const ids = new Set<string>();
  return firstFlaw(list, records, (record, index) =>
    ids.add(record.id).size === index ? 'repeats an id' : flawOf(record),
  );
}

/**
 * The first record that fits its schema but that the product could not have
 * made, and that could give wrong numbers. Null when there is none.
 */
export function findFlaw(file: ExportedRecords): string | null {
  const holdings = byId(file.holdings);
  const series = byId(file.series);

  const incomeFlaw = (income: Series | Payment): Flaw =>
    income.holdingId && !holdings.has(income.holdingId)
      ? 'names a holding that is not in the file'
      : stampFlaw(income);
  const seriesFlaw = (entry: Series): Flaw =>
    !entry.deletedAt && holdings.get(entry.holdingId ?? '')?.deletedAt
      ? 'goes on for a deleted holding'
      : incomeFlaw(entry);
  const paymentFlaw = (payment: Payment): Flaw =>
    (isNegative(payment.amount) && 'has a negative amount') ||
    (payment.seriesId &&
      !series.has(payment.seriesId) &&
      'names a recurring entry that is not in the file') ||
    (!payment.deletedAt &&
      series.has(payment.id) &&
      'repeats the id of a recurring entry') ||
    incomeFlaw(payment);

  if (file.settings.revision > MAX_REVISION) {
    return 'settings has an impossible revision';
  }
  return (
    firstRecordFlaw(
      'holdings',
      file.holdings,
      holding => stampFlaw(holding) || holdingFlaw(holding),
    ) ??
    firstRecordFlaw('series', file.series, seriesFlaw) ??
    firstRecordFlaw('payments', file.payments, paymentFlaw) ??
    firstFlaw('snapshots', file.snapshots, (day, index) =>
      snapshotFlaw(day, file.snapshots[index - 1]),
    ) ??
    firstRecordFlaw('notes', file.notes, note => tooEarly(note.createdAt)) ??
    firstRecordFlaw('questions', file.questions, question =>
      tooEarly(question.createdAt),
    )
  );
}
