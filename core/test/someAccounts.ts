import fc from 'fast-check';
import { inputOf } from '../src/holdings/toInput';
import { Dec } from '../src/money/decimal';
import { addDays } from '../src/time/calendar';
import { TestAccount } from './account';
import { paid } from './inputs';
import { largePortfolio } from './largePortfolio';
import { split } from './market';

export const TODAY = '2026-06-01';
export const bases = fc.constantFrom('EUR', 'USD', 'JPY', 'GBP');

const accounts = fc.record({
  seed: fc.nat(),
  stocks: fc.integer({ min: 1, max: 8 }),
  monthsHeld: fc.nat(16),
  baseCurrency: bases,
});

/** Checks a property on made-up accounts, the same ones on every run. */
export function forAccounts<Value>(
  extra: fc.Arbitrary<Value>,
  check: (account: TestAccount, value: Value) => void,
  numRuns = 40,
) {
  fc.assert(
    fc.property(accounts, extra, ({ baseCurrency, ...options }, value) => {
      const account = new TestAccount(TODAY);
      account.portfolio = largePortfolio({
        ...options,
        today: TODAY,
        withOthers: true,
      });
      account.set({ baseCurrency });
      check(account, value);
    }),
    { seed: 3, numRuns },
  );
}

const ACTS = [
  'buy',
  'type',
  'remove',
  'split',
  'price',
  'rate',
  'sell',
] as const;

interface Step {
  days: number;
  act: (typeof ACTS)[number];
  size: number;
}

export const steps: fc.Arbitrary<Step[]> = fc.array(
  fc.record({
    days: fc.nat(9),
    act: fc.constantFrom(...ACTS),
    size: fc.integer({ min: 1, max: 40 }),
  }),
  { maxLength: 12, size: 'max' },
);

/** Moves the calendar, then does one thing to the first holding or the market. */
export function take(account: TestAccount, { days, act, size }: Step) {
  const today = account.on(addDays(account.today, days)).today;
  const { holding, price, instrument } = account.numbers.holdings[0]!;
  const { id, symbol } = holding;
  const past = addDays(today, -size * 4);
  if (act === 'rate') {
    const USD = `0.${50 + size}`;
    account.rates({ USD, HKD: '0.1', GBP: '1.2', CNY: '0.13', JPY: '0.006' });
  } else if (act === 'type') {
    account.pay(paid(String(size), past, { holdingId: id }));
  } else if (act === 'remove' && account.payments.length > 0) {
    account.write({ op: 'deletePayment', id: account.payments.at(-1)!.id });
  } else if (symbol && act === 'buy') {
    const quantity = new Dec(holding.quantity).plus(size).toFixed();
    account.put({ ...inputOf(holding), quantity, effectiveDate: past }, id);
  } else if (symbol && act === 'sell') {
    account.write({ op: 'deleteHolding', id, mistake: size % 2 === 0 });
  } else if (symbol && instrument && price) {
    const splits = [
      ...instrument.splits,
      ...(act === 'split' && instrument.splits.length === 0
        ? [split(today, '3', '2')]
        : []),
    ];
    account.price(String(size), price.currency, { symbol, splits });
  }
}
