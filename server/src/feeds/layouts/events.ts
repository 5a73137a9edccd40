import type { Layout } from '../description';

export const dividendTable: Layout = [
  {
    markets: ['US'],
    format: 'csv',
    valid: `'ex_dividend_date' in columns and 'amount' in columns`,
    dividends: `rows[ex_dividend_date != 'None'].{
      'exDate': ex_dividend_date,
      'payDate': payment_date,
      'amount': amount,
      'currency': $currency ? $currency : $market = 'US' ? 'USD'
    }`,
  },
];

export const splitList: Layout = [
  {
    markets: ['US'],
    // Some splits are listed on their record date as well.
    repeatedSplitDays: 14,
    error: `status != 'OK' ? [error, message, status][0]`,
    valid: `status = 'OK'`,
    splits: `results.{
      'symbol': ticker,
      'date': execution_date,
      'oldShares': split_from,
      'newShares': split_to
    }`,
  },
];
