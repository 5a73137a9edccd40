import { instrumentKey } from '../src/holdings/symbols';
import type { Portfolio } from '../src/portfolio';
import type { Instrument } from '../src/schemas/market';
import { addDays, addMonths } from '../src/time/calendar';
import { openDraft } from '../src/writes/draft';
import { emptyPortfolio } from './account';
import { amountOf, depositOf, idNumber, rentOf, shares } from './inputs';
import { dividend, instrumentOn, noonOf, quoteOn, ratesOn } from './market';

const CURRENCIES = ['USD', 'EUR', 'HKD', 'GBP', 'CNY', 'JPY'] as const;
const EUROS = {
  USD: '0.9',
  HKD: '0.115',
  GBP: '1.2',
  CNY: '0.13',
  JPY: '0.0061',
};

/** Beyond the ids that a `TestAccount` gives to its own Payments. */
const RENT_ID = idNumber(1_000_000);

/** Whole numbers below a bound, the same ones for the same seed. */
function randomFrom(seed: number) {
  let state = (Math.abs(seed) % 2147483646) + 1;
  return (bound: number) => {
    state = (state * 48271) % 2147483647;
    return state % bound;
  };
}

export interface LargePortfolioOptions {
  /** The number of stocks, each with four dividends a year. */
  stocks: number;
  today: string;
  seed?: number;
  /** How long the holdings have been held, with their Payments booked. */
  monthsHeld?: number;
  /** Adds cash, a deposit, a flat and its rent. */
  withOthers?: boolean;
}

/** A made-up portfolio in mixed currencies, built by the real write rules. */
export function largePortfolio(options: LargePortfolioOptions): Portfolio {
  const { stocks, today, seed = 1, monthsHeld = 13, withOthers } = options;
  const random = randomFrom(seed);
  const cents = (bound: number) => ((random(bound) + 1) / 100).toFixed(2);
  const heldSince = addMonths(today, -monthsHeld);
  const quarters = Math.ceil(Math.max(monthsHeld, 15) / 3);
  const instruments: Record<string, Instrument> = {};
  const inputs = Array.from({ length: stocks }, (_, index) => {
    const symbol = `S${index}`;
    const currency = CURRENCIES[random(CURRENCIES.length)]!;
    const latest = addDays(today, -random(90));
    instruments[instrumentKey('US', symbol)] = {
      ...instrumentOn(today, symbol),
      quote: quoteOn(today, cents(50_000), currency),
      dividends: Array.from({ length: quarters }, (__, quarter) => {
        const exDate = addMonths(latest, 3 * (quarter + 1 - quarters));
        const payDate = addDays(exDate, 10 + random(8));
        return dividend(exDate, payDate, cents(200), currency);
      }),
    };
    const name = `Sample stock ${index + 1}`;
    return shares(String(1 + random(900)), {
      symbol,
      name,
      currency,
      heldSince,
    });
  });
  if (withOthers) {
    inputs.push(
      amountOf(cents(5_000_000), { currency: 'GBP' }),
      depositOf(cents(9_000_000), cents(600), { currency: 'USD', heldSince }),
      amountOf(cents(40_000_000), { type: 'property', name: 'Sample flat' }),
    );
  }
  const empty = emptyPortfolio();
  const market = { ...empty.market, instruments, rates: ratesOn(today, EUROS) };
  const draft = openDraft({ ...empty, market }, { tier: 'pro' });
  const now = noonOf(today);
  draft.apply({ op: 'patchSettings', input: { monthlySpending: '2400' } }, now);
  inputs.forEach((input, index) =>
    draft.apply({ op: 'putHolding', id: idNumber(index), input }, now),
  );
  if (withOthers) {
    const holdingId = idNumber(inputs.length - 1);
    const input = rentOf(cents(150_000), heldSince, { holdingId });
    draft.apply({ op: 'putPayment', id: RENT_ID, input }, now);
  }
  return { ...draft.ledger(), market };
}
