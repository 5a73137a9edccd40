import { overlaid } from '../src/collections';
import { takeSnapshot } from '../src/history/snapshot';
import { instrumentKey } from '../src/holdings/symbols';
import { dueBookings } from '../src/income/bookings';
import type { Currency } from '../src/money/currencies';
import { computeNumbers } from '../src/numbers/numbers';
import { summarize } from '../src/numbers/summary';
import type { Portfolio } from '../src/portfolio';
import type { Tier } from '../src/schemas/account';
import type { HoldingInput } from '../src/schemas/holding';
import { MARKETS, type Instrument } from '../src/schemas/market';
import type { PaymentInput } from '../src/schemas/payment';
import { DEFAULT_SETTINGS, type SettingsPatch } from '../src/schemas/settings';
import type { Snapshot } from '../src/schemas/snapshot';
import { writeSchema, type Write } from '../src/schemas/write';
import { compareDates } from '../src/time/calendar';
import { openDraft } from '../src/writes/draft';
import { idNumber } from './inputs';
import { instrumentOn, noonOf, quoteOn, ratesOn } from './market';

export const emptyPortfolio = (): Portfolio => ({
  settings: { ...DEFAULT_SETTINGS, baseCurrency: 'EUR' },
  holdings: [],
  payments: [],
  series: [],
  market: { instruments: {}, rates: null, quotedMarkets: MARKETS },
});

/** One user in euros, with a market and a calendar that a test moves. */
export class TestAccount {
  portfolio = emptyPortfolio();
  snapshots: Snapshot[] = [];
  tier: Tier = 'pro';
  today: string;
  private ids = 0;

  constructor(today: string) {
    this.today = today;
  }

  get now() {
    return noonOf(this.today);
  }

  get summary() {
    return summarize(this.portfolio, this.now);
  }

  get numbers() {
    return computeNumbers(this.portfolio, this.now);
  }

  /** The undeleted Payments, oldest first. */
  get payments() {
    return this.portfolio.payments
      .filter(({ deletedAt }) => !deletedAt)
      .sort((left, right) => compareDates(left.payDate, right.payDate));
  }

  get paidLines() {
    return this.payments.map(({ payDate, amount }) => `${payDate} ${amount}`);
  }

  on(today: string) {
    this.today = today;
    return this;
  }

  write(write: Write) {
    const draft = openDraft(this.portfolio, { tier: this.tier });
    const reply = draft.apply(writeSchema.parse(write), this.now);
    this.portfolio = { ...this.portfolio, ...draft.ledger() };
    return reply;
  }

  put(input: HoldingInput, id = idNumber(++this.ids)) {
    return this.write({ op: 'putHolding', id, input }).holding!;
  }

  pay(input: PaymentInput, id = idNumber(++this.ids)) {
    this.write({ op: 'putPayment', id, input });
    return id;
  }

  set(input: SettingsPatch) {
    return this.write({ op: 'patchSettings', input }).settings!;
  }

  feed(changes: Partial<Instrument>) {
    const { market = 'US', symbol = 'ACME' } = changes;
    const key = instrumentKey(market, symbol);
    const known = this.portfolio.market.instruments;
    const before = known[key] ?? instrumentOn(this.today, symbol);
    const instruments = { ...known, [key]: { ...before, ...changes } };
    this.portfolio.market = { ...this.portfolio.market, instruments };
    return this;
  }

  price(price: string, currency?: Currency, more: Partial<Instrument> = {}) {
    return this.feed({ quote: quoteOn(this.today, price, currency), ...more });
  }

  rates(euros: Partial<Record<Currency, string>>) {
    const rates = ratesOn(this.today, euros);
    this.portfolio.market = { ...this.portfolio.market, rates };
    return this;
  }

  /** Does what the daily job does, and returns the Payments that it stored. */
  runJobs() {
    const due = dueBookings(this.portfolio, this.now);
    const payments = overlaid(this.portfolio.payments, due);
    this.portfolio = { ...this.portfolio, payments };
    const taken = takeSnapshot(this.portfolio, this.snapshots.at(-1), this.now);
    if (taken) {
      const older = this.snapshots.filter(({ date }) => date < taken.date);
      this.snapshots = [...older.map(day => ({ ...day, marks: null })), taken];
    }
    return due;
  }
}
