import { knownSplits } from '../holdings/units';
import type { Recall } from '../memory';
import { placesOf, type Currency } from '../money/currencies';
import { Dec } from '../money/decimal';
import type { Portfolio } from '../portfolio';
import type { Holding } from '../schemas/holding';
import type { DividendEvent, Instrument, Split } from '../schemas/market';
import type { Payment, PaymentKind } from '../schemas/payment';
import { matchDividends } from './dividends';
import { earningsOf, isBookable } from './earnings';
import { hasMatured, isRunning, yearlyInterest } from './schedules';
import {
  dividendsByHolding,
  inWindow,
  windowOn,
  type DividendWindow,
} from './window';

/** One source's part in passive income. */
export interface IncomeLine {
  kind: PaymentKind;
  holdingId: string | null;
  seriesId: string | null;
  name: string | null;
  currency: Currency;
  /** For 12 months, in `currency`, so that the total is divided only once. */
  yearly: Dec;
  /** From dividends that went ex before the holding opened. */
  estimated: boolean;
}

/** An undeleted holding with its due splits applied. */
interface Held {
  holding: Holding;
  instrument: Instrument | undefined;
}

function addDividend(
  lines: IncomeLine[],
  holding: Holding | null,
  currency: Currency,
  yearly: Dec,
  estimated = false,
) {
  const line = lines.find(
    other => other.currency === currency && other.estimated === estimated,
  );
  if (line) {
    line.yearly = line.yearly.plus(yearly);
  } else if (!yearly.isZero() && yearly.isPositive()) {
    lines.push({
      kind: 'dividend',
      holdingId: holding?.id ?? null,
      seriesId: null,
      name: holding?.name ?? null,
      currency,
      yearly,
      estimated,
    });
  }
}

const paidIn = (payments: Payment[], { today, yearAgo }: DividendWindow) =>
  payments.filter(
    ({ payDate, deletedAt }) =>
      !deletedAt && payDate > yearAgo && payDate <= today,
  );

function dividendLines(
  holding: Holding,
  events: readonly DividendEvent[],
  splits: readonly Split[],
  payments: readonly Payment[],
  window: DividendWindow,
): IncomeLine[] {
  const lines: IncomeLine[] = [];
  const addPaid = ({ currency, amount }: Payment) =>
    addDividend(lines, holding, currency, new Dec(amount));
  const { feed, loose } = matchDividends(holding, events, payments);
  const earnedBy = earningsOf(holding, splits);
  for (const { event, standIns } of inWindow(feed, window)) {
    if (standIns) {
      standIns.forEach(addPaid);
    } else if (event) {
      const { currency, exDate } = event;
      const earned = earnedBy(event);
      if (isBookable(holding, exDate)) {
        const places = placesOf(currency);
        const booked =
          earned.decimalPlaces() > places
            ? earned.toDecimalPlaces(places)
            : earned;
        addDividend(lines, holding, currency, booked);
      } else {
        addDividend(lines, holding, currency, earned, true);
      }
    }
  }
  paidIn(loose, window).forEach(addPaid);
  return lines;
}

function interestLine(holding: Holding, today: string): IncomeLine[] {
  const { id, name, currency, manualValue, rate } = holding;
  if (!manualValue || !rate || hasMatured(holding, today)) {
    return [];
  }
  const yearly = yearlyInterest(manualValue, rate);
  const line = { holdingId: id, seriesId: null, name, currency, yearly };
  return yearly.isZero()
    ? []
    : [{ kind: 'interest', estimated: false, ...line }];
}

/** The three terms of passive income: dividends, deposits, recurring entries. */
export function incomeLines(
  { payments, series }: Portfolio,
  held: readonly Held[],
  today: string,
  recall: Recall,
): IncomeLine[] {
  const window = recall(windowOn, today);
  const dividends = recall(dividendsByHolding, payments, window);
  const lines: IncomeLine[] = [];
  for (const { currency, amount } of paidIn(dividends.get('') ?? [], window)) {
    addDividend(lines, null, currency, new Dec(amount));
  }
  for (const { holding, instrument } of held) {
    const paid = dividends.get(holding.id) ?? [];
    const events = instrument?.dividends ?? [];
    if (paid.length + events.length > 0) {
      const splits = knownSplits(holding, instrument);
      lines.push(
        ...recall(dividendLines, holding, events, splits, paid, window),
      );
    }
    if (holding.type === 'deposit') {
      lines.push(...recall(interestLine, holding, today));
    }
  }
  for (const entry of series) {
    const { id, kind, holdingId, name, currency } = entry;
    if (isRunning(entry, today)) {
      const yearly = new Dec(entry.amount).times(12);
      const line = { kind, holdingId, name, currency, yearly };
      lines.push({ seriesId: id, estimated: false, ...line });
    }
  }
  return lines;
}
