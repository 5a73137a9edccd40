import { v4 as uuid } from 'uuid';
import { expect, test } from 'vitest';
import type { Holding } from '../schemas/holding';
import type { ReviewRow } from '../schemas/review';
import { DEFAULT_SETTINGS } from '../schemas/settings';
import { openDraft } from '../writes/draft';
import { planReview, writesOf, type Choice } from './review';

const row = (symbol: string, more: Partial<ReviewRow> = {}): ReviewRow => ({
  id: uuid(),
  type: 'stock',
  market: 'US',
  symbol,
  name: symbol,
  quantity: '10',
  currency: 'USD',
  doubts: [],
  ...more,
});
const cash = (manualValue?: string) =>
  row('Savings', {
    type: 'cash',
    market: null,
    symbol: null,
    quantity: '1',
    manualValue,
  });

const plan = (
  rows: ReviewRow[],
  holdings: readonly Holding[] = [],
  choices: Record<string, Choice> = {},
) => planReview(rows, choices, { holdings, tier: 'free' });

function confirm(...[rows, holdings = [], choices]: Parameters<typeof plan>) {
  const market = { instruments: {}, rates: null, quotedMarkets: [] };
  const draft = openDraft(
    { settings: DEFAULT_SETTINGS, holdings, payments: [], series: [], market },
    { tier: 'pro' },
  );
  for (const write of writesOf(plan(rows, holdings, choices))) {
    draft.apply(write, new Date('2026-06-15T12:00:00Z'));
  }
  return draft.ledger().holdings;
}

test('only ticked rows are saved, and the same list gives the same writes', () => {
  const [apple, cola] = [row('AAPL'), row('KO')];
  const writes = () => writesOf(plan([apple, cola], [], { [cola.id]: 'skip' }));
  expect(writes()).toMatchObject([{ id: apple.id, baseRevision: 0 }]);
  expect(writes()).toEqual(writes());
});

test('confirming twice saves once, also for a row added separately', () => {
  const again = row('KO');
  const choices = { [again.id]: 'add' } as const;
  const holdings = confirm([again], confirm([row('KO')]), choices);
  expect(holdings).toHaveLength(2);
  expect(writesOf(plan([again], holdings, choices))).toEqual([]);
});

test('an instrument on two rows stays two holdings, in any order', () => {
  const file = () => [row('KO'), row('KO', { quantity: '3' }), cash('5')];
  const holdings = confirm(file());
  expect(holdings.map(({ quantity }) => quantity)).toEqual(['10', '3', '1']);
  expect(plan(file().reverse(), holdings).counts.unchanged).toBe(3);
});

test('an update keeps what the row does not carry', () => {
  const own = {
    type: 'fund',
    name: 'My cola',
    cost: '50',
    manualValue: '70',
    heldSince: '2020-01-02',
    withholdingPercent: '15',
  } as const;
  const after = confirm(
    [row('ko', { name: 'ko', quantity: '12' })],
    confirm([row('KO', own)]),
  );
  expect(after).toMatchObject([{ ...own, quantity: '12', revision: 2 }]);
});

test.each<Partial<ReviewRow>>([
  { currency: 'EUR' },
  { manualValueOn: '2026-01-01' },
])('a price with %j does not replace a newer one in dollars', more => {
  const before = confirm([row('KO', { manualValue: '70' })]);
  expect(confirm([row('KO', { manualValue: '60', ...more })], before)).toEqual(
    before,
  );
});

test('an ISIN finds its holding whether or not a source resolved it', () => {
  const isin = 'US1912161007';
  const resolved = () => row('KO', { isin, name: 'Coca-Cola' });
  const bare = () => row(isin, { isin, name: 'Coca-Cola' });
  expect(plan([resolved()], confirm([bare()])).counts.add).toBe(0);
  expect(plan([bare()], confirm([resolved()])).counts.add).toBe(0);
});

test('a row says what it lacks, also when it would update', () => {
  const rows = [
    row('KO', { quantity: undefined }),
    cash(),
    row('', { name: 'Apple', currency: undefined }),
  ];
  const { rows: planned, counts } = plan(rows, confirm([row('KO'), cash('5')]));
  expect(counts.incomplete).toBe(3);
  expect(planned.map(({ problems }) => Object.keys(problems))).toEqual([
    ['quantity'],
    ['manualValue'],
    ['currency', 'symbol'],
  ]);
});

test('only new stocks, funds and coins count against the free limit', () => {
  const holdings = confirm(
    Array.from({ length: 14 }, (_, at) => row(`S${at}`)),
  );
  const rows = [row('S0', { quantity: '2' }), row('A'), row('B'), cash('5')];
  expect(plan(rows, holdings)).toMatchObject({
    addedTradables: 2,
    freeSlots: 1,
    overLimit: 1,
  });
  expect(planReview(rows, {}, { holdings, tier: 'pro' }).overLimit).toBe(0);
});
