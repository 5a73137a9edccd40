import { seriesBookings } from '../income/reconcile';
import { roundMoney, sameFigure } from '../money/decimal';
import type { LedgerChanges } from '../portfolio';
import { revised, stampAfter } from '../records';
import {
  RECURRING_KINDS,
  type Payment,
  type PaymentInput,
  type Series,
} from '../schemas/payment';
import { earlierOf, monthOf } from '../time/calendar';
import { invalid, typedDay } from './checks';
import type { WriteContext } from './holdingWrites';

/** A series' past terms after an edit that applies from `month` on. */
function earlierTerms(stored: Series, input: PaymentInput, month: string) {
  const { amount, currency, payDate, earlier } = stored;
  if (
    sameFigure(amount, input.amount) &&
    currency === input.currency &&
    payDate === input.payDate
  ) {
    return earlier;
  }
  const past = earlier.filter(({ until }) => until < month);
  const latest = earlier[past.length] ?? { amount, currency, payDate };
  return past.length > 0 || monthOf(latest.payDate) < month
    ? [...past, { ...latest, until: month }]
    : past;
}

function putSeries(
  { ledger, time }: WriteContext,
  id: string,
  input: PaymentInput,
): Partial<LedgerChanges> {
  const stored = ledger.series.get(id);
  const oneOff = stored ? undefined : ledger.payments.get(id);
  const kind = RECURRING_KINDS.find(name => name === input.kind);
  if (!kind) {
    throw invalid('kind', 'only rent, pension and other income can repeat');
  }
  const typedOn = earlierOf(typedDay(input.typedOn, time.today), time.today);
  const holdingId = input.holdingId ?? null;
  const series: Series = {
    ...stampAfter(stored ?? oneOff, id, time.at),
    holdingId,
    kind,
    name: input.name ?? null,
    amount: input.amount,
    currency: input.currency,
    payDate: input.payDate,
    endDate: input.endDate ?? null,
    recurring: true,
    earlier: stored ? earlierTerms(stored, input, monthOf(typedOn)) : [],
  };
  const occurrences = ledger.payments.under(id);
  const relinked = occurrences
    .filter(paid => paid.holdingId !== holdingId)
    .map(paid => revised(paid, time.at, { holdingId }));
  const rebooked = seriesBookings(series, occurrences, time);
  return {
    series: [series],
    payments: [
      ...(oneOff ? [removed(oneOff, time.at)] : []),
      ...relinked,
      ...rebooked.map(paid => ({ ...paid, holdingId })),
    ],
  };
}

/** An automatic Payment keeps what ties it to its cause. */
function edited(stored: Payment, input: PaymentInput, at: string): Payment {
  if (input.kind !== stored.kind) {
    throw invalid('kind', 'cannot be changed on an automatic payment');
  }
  if (input.holdingId && input.holdingId !== stored.holdingId) {
    throw invalid('holdingId', 'cannot be changed on an automatic payment');
  }
  return revised(stored, at, {
    name: input.name ?? null,
    amount: roundMoney(input.amount, input.currency),
    currency: input.currency,
    payDate: input.payDate,
    payDateAssumed: stored.payDateAssumed && input.payDate === stored.payDate,
    edited: true,
  });
}

export function putPayment(
  context: WriteContext,
  id: string,
  input: PaymentInput,
): Partial<LedgerChanges> {
  const { ledger, time } = context;
  const amount = roundMoney(input.amount, input.currency);
  if (Number(amount) === 0) {
    throw invalid('amount', `is less than the smallest ${input.currency} unit`);
  }
  const stored = ledger.payments.get(id);
  if (stored && stored.origin !== 'manual') {
    return { payments: [edited(stored, input, time.at)] };
  }
  if (input.holdingId) {
    const holding = ledger.holdings.get(input.holdingId);
    if (!holding || holding.mistake) {
      throw invalid('holdingId', 'is not one of your holdings');
    }
    if (holding.deletedAt && input.recurring) {
      throw invalid('holdingId', 'a deleted holding has no recurring income');
    }
  }
  if (input.recurring) {
    return putSeries(context, id, input);
  }
  if (ledger.series.get(id)) {
    throw invalid('recurring', 'to stop a recurring entry, set its end date');
  }
  const payment: Payment = {
    ...stampAfter(stored, id, time.at),
    holdingId: input.holdingId ?? null,
    seriesId: null,
    kind: input.kind,
    name: input.name ?? null,
    amount,
    currency: input.currency,
    payDate: input.payDate,
    exDate: input.exDate ?? null,
    payDateAssumed: false,
    recurring: false,
    endDate: null,
    origin: 'manual',
    edited: Boolean(stored),
  };
  return { payments: [payment] };
}

export const removed = (payment: Payment, at: string): Payment =>
  revised(payment, at, { deletedAt: at, edited: true });

/** Books what is due first, since a deleted series keeps its past. */
export const deleteSeries = (
  { ledger, time }: WriteContext,
  series: Series,
): Partial<LedgerChanges> => ({
  series: [revised(series, time.at, { deletedAt: time.at })],
  payments: seriesBookings(series, ledger.payments.under(series.id), time),
});
