import { groupBy } from '@pit/core/collections';
import { ZERO, type Dec } from '@pit/core/money/decimal';
import type { Currency } from '@pit/core/money/currencies';
import type { DecimalMark } from '@pit/core/money/typedNumber';
import type { CsvOptions, ImportedPayment } from '@pit/core/schemas/csvImport';
import type { ReviewRow } from '@pit/core/schemas/review';
import { v5 as uuidFrom } from 'uuid';
import { currencyOf, unitOf } from './currencies';
import { provenOrder, readDate } from './dates';
import { factOf, type Entry, type Sections } from './ibkrSections';
import { figureOf, readNumber } from './numbers';
import { shortened, type Outcome } from './outcome';

/** The signed rows of one instrument, day and currency, added up. */
interface Booking {
  line: number;
  symbol: string;
  isin: string;
  currency: Currency;
  payDate: string;
  amount: Dec;
  withheld: Dec;
}

interface Reading {
  mark: DecimalMark;
  dateOrder: CsvOptions['dateOrder'];
  outcome: Outcome;
}

const instrumentOf = ({ isin, symbol, currency }: Booking) =>
  `${isin || symbol} ${currency}`;

function bookingsOf(
  entries: Entry[],
  { mark, dateOrder, outcome }: Reading,
): Booking[] {
  const bookings = new Map<string, Booking>();
  // A total has no date.
  for (const entry of entries.filter(row => row.need('date'))) {
    const { line } = entry;
    const description = entry.need('description');
    const currency = currencyOf(unitOf(entry.need('currency')));
    const payDate = readDate(entry.get('date'), dateOrder, line);
    const amount = readNumber(entry.need('amount'), mark, line);
    if (!currency) {
      outcome.skip(line, description, 'currency');
    } else if (!payDate || !amount) {
      outcome.skip(
        line,
        description,
        'unreadable',
        'Its date or amount cannot be read.',
      );
    } else {
      const [, symbol = description, isin = ''] =
        /^([^(]{1,40}?) ?\((\w+)\)/.exec(description) ?? [];
      const booking = {
        line,
        symbol,
        isin,
        currency,
        payDate,
        amount,
        withheld: ZERO,
      };
      const key = `${instrumentOf(booking)} ${payDate}`;
      booking.amount = amount.plus(bookings.get(key)?.amount ?? 0);
      bookings.set(key, booking);
    }
  }
  return [...bookings.values()]
    .filter(({ amount }) => !amount.isZero())
    .sort((left, right) => left.payDate.localeCompare(right.payDate));
}

/** Dividends net of reversals, each with the tax that was withheld from it. */
export function readDividends(
  sections: Sections,
  /** By the broker's symbol and by ISIN. */
  rows: Map<string, ReviewRow>,
  reading: Reading,
): ImportedPayment[] {
  const dates = [...sections.dividends, ...sections.tax].map(entry =>
    entry.get('date'),
  );
  const settled = {
    ...reading,
    dateOrder: reading.dateOrder ?? provenOrder(dates),
  };
  const bookings = bookingsOf(sections.dividends, settled);
  const paid = groupBy(
    bookings.filter(({ amount }) => amount.gt(0)),
    instrumentOf,
  );
  const correct = (
    correction: Booking,
    name: 'amount' | 'withheld',
    change: Dec,
  ) => {
    const dividend = paid
      .get(instrumentOf(correction))
      ?.findLast(({ payDate }) => payDate <= correction.payDate);
    if (dividend?.[name].plus(change).gte(0)) {
      dividend[name] = dividend[name].plus(change);
    } else {
      reading.outcome.skip(correction.line, correction.symbol, 'correction');
    }
  };
  bookings
    .filter(({ amount }) => amount.lt(0))
    .forEach(reversal => correct(reversal, 'amount', reversal.amount));
  bookingsOf(sections.tax, settled).forEach(tax =>
    correct(tax, 'withheld', tax.amount.neg()),
  );

  const account = factOf(sections.account, /^(Account|Сч[её]т)$/);
  return bookings
    .filter(({ amount }) => amount.gt(0))
    .map(booking => ({
      // The amount is left out, so that a later correction is no second payment.
      id: uuidFrom(
        `ibkr ${account} ${instrumentOf(booking)} ${booking.payDate}`,
        uuidFrom.URL,
      ),
      holdingId:
        (rows.get(booking.symbol) ?? rows.get(booking.isin))?.id ?? null,
      kind: 'dividend',
      name: shortened(booking.symbol) || 'Dividend',
      amount: figureOf(booking.amount),
      withheld: figureOf(booking.withheld),
      currency: booking.currency,
      payDate: booking.payDate,
      saved: false,
    }));
}
