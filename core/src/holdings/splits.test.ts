import { expect, it } from 'vitest';
import { TestAccount } from '../../test/account';
import { shares } from '../../test/inputs';
import { dividend, split } from '../../test/market';
import { holdingDetail } from './detail';
import { withSplits } from './splits';
import { inputOf } from './toInput';

const splits = [split('2026-06-10', '4')];

/** 5 shares at 800 that cost 400, on the day of a 4-for-1 split. */
function beforeSplit() {
  const account = new TestAccount('2026-06-01').price('800');
  const holding = account.put(shares('5', { cost: '400' }));
  const shown = () => account.numbers.holdings[0].holding;
  return { account: account.on('2026-06-10'), holding, id: holding.id, shown };
}

it('applies once, together with the first price after it', () => {
  const { account, id, shown } = beforeSplit();
  expect(account.feed({ splits }).summary.netWorth).toBe('4000.00');
  expect(shown().quantity).toBe('5');
  account.price('200');
  account.put(inputOf(shown()), id);
  expect(shown()).toMatchObject({ quantity: '20', cost: '100' });
  expect(account.summary.netWorth).toBe('4000.00');
  const { holding, instrument } = account.numbers.holdings[0];
  expect(withSplits(holding, instrument)).toBe(holding);
  expect(holdingDetail(account.numbers, id).split).toEqual(splits[0]);
});

it('does not apply again when the source moves its date', () => {
  const { account, id, shown } = beforeSplit();
  account.price('200', 'EUR', { splits });
  account.put(inputOf(shown()), id);
  account.on('2026-06-12').price('200');
  account.feed({ splits: [split('2026-06-11', '4')] });
  expect(shown().quantity).toBe('20');
});

it('does not jump when new shares are typed before the new price comes', () => {
  const { account, id, shown } = beforeSplit();
  account.feed({ splits }).put(shares('24', { cost: '400' }), id);
  account.put(shares('1'));
  expect(account.summary.netWorth).toBe('5000.00');
  expect(shown()).toMatchObject({ quantity: '24', cost: '100' });
  expect(account.price('200').summary.netWorth).toBe('5000.00');
});

it('keeps a total that was typed after a split that is learned late', () => {
  const { account, id, shown } = beforeSplit();
  account.put(shares('20', { cost: '400' }), id);
  account.price('200', 'EUR', { splits });
  expect(shown()).toMatchObject({ quantity: '20', cost: '100' });
});

it.each([
  ['the price has not followed', '800', '2026-06-01'],
  ['the phone has not heard of it', '200', '2026-06-10'],
])('keeps the size on a rename while %s', (_, price, quotedOn) => {
  const { account, holding, id, shown } = beforeSplit();
  account.on(quotedOn).price(price, 'EUR', { splits }).on('2026-06-10');
  account.put({ ...inputOf(holding), name: 'New', typedOn: '2026-06-10' }, id);
  account.price('200');
  expect(shown()).toMatchObject({ name: 'New', quantity: '20', cost: '100' });
});

it('takes a sale back to the old number as a sale', () => {
  const { account, id } = beforeSplit();
  account.price('200', 'EUR', { splits });
  const sale = { typedOn: '2026-06-10', effectiveDate: '2026-06-10' };
  expect(account.put(shares('5', sale), id).quantity).toBe('5');
});

it('reads a late write in the units of the day it was typed', () => {
  const { account, id } = beforeSplit();
  account.price('200', 'EUR', { splits });
  const late = shares('6', { typedOn: '2026-06-09', cost: '480' });
  expect(account.put(late, id)).toMatchObject({ quantity: '24', cost: '120' });
});

it('pays an earlier dividend on the shares of its own day', () => {
  const account = new TestAccount('2026-06-20').price('200', 'EUR', {
    splits,
    dividends: [dividend('2026-03-10', '2026-03-25', '2')],
  });
  account.put(shares('20', { heldSince: '2026-01-01' }));
  expect(account.paidLines).toEqual(['2026-03-25 10.00']);
  expect(account.summary.netWorth).toBe('4000.00');
});

it('carries a manual price through a reverse split', () => {
  const account = new TestAccount('2026-06-01');
  account.put(shares('10', { manualValue: '3' }));
  account.on('2026-06-11').feed({ splits: [split('2026-06-10', '1', '3')] });
  expect(account.numbers.holdings[0].holding).toMatchObject({
    quantity: '3.333333333333333333',
    manualValue: '9',
  });
  expect(account.summary.netWorth).toBe('30.00');
});

it("does not apply another symbol's old split after a change of symbol", () => {
  const { account, id } = beforeSplit();
  account.on('2026-06-20').price('10', 'EUR', { symbol: 'OTHER', splits });
  expect(account.put(shares('5', { symbol: 'other' }), id).quantity).toBe('5');
  expect(account.summary.netWorth).toBe('50.00');
});
