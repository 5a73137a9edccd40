import { expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { contentOf } from '../../test/exportedLedger';
import { shares } from '../../test/inputs';
import { dividend, quoteOn, split } from '../../test/market';
import { overlaid } from '../collections';
import { mergeExport } from '../export/merge';

const OLD = '2026-03-25 50.00';
const june = dividend('2026-06-10', '2026-06-25', '0.6');
const unrelated = [dividend('2026-02-10', '2026-02-25', '0.4'), june];
const unknown = { unknown: true };

/** 100 shares of ACME, which paid 50.00 in March. It is now July. */
function holder() {
  const account = new TestAccount('2026-01-05');
  const { id } = account.put(shares('100'));
  account.on('2026-07-01').price('10', 'EUR', {
    dividends: [dividend('2026-03-10', '2026-03-25', '0.5')],
  });
  const change = symbol =>
    account.put(shares('100', { symbol, name: symbol }), id);
  return { account, id, change };
}

it('withdraws the dividends of a symbol that is still traded', () => {
  const { account, change } = holder();
  account.runJobs();
  change('OTHER');
  expect(account.paidLines).toEqual([]);
});

it.each([
  ['is unknown', unknown],
  [
    'has no new price',
    { quote: { ...quoteOn('2026-07-01', '10'), asOf: '2026-03-12T12:00:00Z' } },
  ],
])('keeps them under the old name when the symbol %s', (_, old) => {
  const { account, change } = holder();
  account.feed(old);
  change('NEW');
  expect(account.payments).toMatchObject([{ amount: '50.00', name: 'Acme' }]);
});

it('keeps a renamed symbol’s dividends through a mistake on the way', () => {
  const { account, change } = holder();
  account.feed(unknown).price('1', 'EUR', { symbol: 'TYPO' });
  ['TYPO', 'NEW'].forEach(change);
  expect(account.paidLines).toEqual([OLD]);
});

it.each([
  ['10.4', '2026-06-30', [OLD]],
  ['12', '2026-06-30', []],
  ['10.4', '2026-07-01', []],
])(
  'tells a fresh rename by a new price of %s, the old one being of %s',
  (price, day, lines) => {
    const { account, change } = holder();
    const quote = {
      ...quoteOn(day, '10'),
      fetchedAt: account.now.toISOString(),
    };
    account.feed({ quote }).price(price, 'EUR', { symbol: 'NEW' });
    change('NEW');
    expect(account.paidLines).toEqual(lines);
  },
);

it('lets the kept dividends follow withholding and a corrected size', () => {
  const { account, id } = holder();
  account.feed({ unknown: true, splits: [split('2026-05-04', '2')] });
  const renamed = { symbol: 'NEW', withholdingPercent: '20' };
  account.put(shares('200', renamed), id);
  expect(account.paidLines).toEqual(['2026-03-25 40.00']);
  account.put(shares('20', { ...renamed, correction: true }), id);
  account.put(shares('999', renamed), id);
  expect(account.paidLines).toEqual(['2026-03-25 4.00']);
});

const successors = [
  ['has no past', [june], OLD, '9.17'],
  [
    'lists the same past',
    [dividend('2026-03-10', '2026-03-25', '0.5'), june],
    OLD,
    '9.17',
  ],
  [
    'lists it a day off',
    [dividend('2026-03-11', '2026-03-25', '0.5'), june],
    OLD,
    '9.17',
  ],
  ['is unrelated', unrelated, '2026-02-25 40.00', '8.33'],
].flatMap(row => ['before', 'after'].map(when => [when, ...row]));

it.each(successors)(
  'counts one history when the new symbol, fetched %s, %s',
  (when, _, dividends, first, income) => {
    const { account, change } = holder();
    account.feed(unknown).runJobs();
    if (when === 'before') {
      account.feed({ symbol: 'NEW', dividends });
    }
    change('NEW');
    account.feed({ symbol: 'NEW', dividends });
    expect(account.summary.monthlyIncome).toBe(income);
    account.runJobs();
    expect(account.paidLines).toEqual([first, '2026-06-25 60.00']);
    expect(account.runJobs()).toEqual([]);
  },
);

it.each(['file', 'account'])(
  'counts one history when a restore finds the new symbol in the %s',
  side => {
    const [old, changed] = [holder(), holder()];
    old.account.feed({ symbol: 'NEW', dividends: unrelated }).runJobs();
    changed.account.feed({ symbol: 'NEW', dividends: unrelated });
    changed.change('NEW');
    // As on a phone that had not yet heard of the old symbol's dividend.
    changed.account.portfolio.payments = changed.account.payments;
    const [from, { account }] =
      side === 'file' ? [changed, old] : [old, changed];
    const { portfolio, today } = account;
    const { holdings, payments } = mergeExport(
      contentOf(from.account.portfolio, account.now.toISOString()),
      { ...portfolio, today, historyStart: null, textIds: new Set() },
      new Set(),
    );
    portfolio.holdings = overlaid(portfolio.holdings, holdings);
    portfolio.payments = overlaid(portfolio.payments, payments);
    account.runJobs();
    expect(account.paidLines).toEqual(['2026-02-25 40.00', '2026-06-25 60.00']);
  },
);
