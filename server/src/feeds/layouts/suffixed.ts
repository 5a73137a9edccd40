import type { Layout } from '../description';

// Layouts whose symbols carry an exchange suffix: 0700.HK, 600519.SS, BTC-USD.

const suffixed: Partial<Layout[number]> = {
  markets: ['US', 'HK', 'CN', 'EU', 'CRYPTO'],
  spelling: `
    market = 'HK' ? symbol & '.HK' :
    market = 'CN' ? symbol & (
      $contains(symbol, /^([48]|92)/) ? '.BJ' :
      $contains(symbol, /^[569]/) ? '.SS' : '.SZ') :
    market = 'CRYPTO' ? symbol & '-USD' :
    market = 'US' ? $replace(symbol, /[. \\/]/, '-') : symbol`,
};

export const quoteList: Layout = [
  {
    ...suffixed,
    error: '[quoteResponse.error, finance.error].description',
    valid: `$type(quoteResponse.result) = 'array'`,
    quotes: `quoteResponse.result.{
      'symbol': symbol,
      'price': regularMarketPrice,
      'currency': currency,
      'asOf': regularMarketTime
    }`,
  },
];

export const chartWithEvents: Layout = [
  {
    ...suffixed,
    splitAdjusted: true,
    unknown: `chart.error.code = 'Not Found'`,
    error: '[chart.error, finance.error].description',
    valid: '$exists(chart.result[0].meta.symbol)',
    quotes: `chart.result[0].meta.{
      'symbol': symbol,
      'price': regularMarketPrice,
      'currency': currency,
      'asOf': regularMarketTime
    }`,
    dividends: `($meta := chart.result[0].meta;
      chart.result[0].events.dividends.*.{
        'symbol': $meta.symbol,
        'exDate': date,
        'amount': amount,
        'currency': $meta.currency,
        'timeZone': $meta.exchangeTimezoneName
      })`,
    splits: `($meta := chart.result[0].meta;
      chart.result[0].events.splits.*.{
        'symbol': $meta.symbol,
        'date': date,
        'newShares': numerator,
        'oldShares': denominator,
        'timeZone': $meta.exchangeTimezoneName
      })`,
  },
];

const EUROPEAN_SUFFIXES =
  'AS|AT|BD|BE|BR|CO|DE|DU|F|HA|HE|HM|IC|IL|IR|L|LS|MC|MI|MU|OL|PA|PR|RG|SG|ST|SW|TL|VI|VS|WA';

export const mixedSearch: Layout = [
  {
    markets: suffixed.markets,
    error: 'finance.error.description',
    valid: `$type(quotes) = 'array'`,
    search: `quotes[symbol and quoteType].(
      $type := $lookup({
        'EQUITY': 'stock', 'ETF': 'fund', 'MUTUALFUND': 'fund',
        'CRYPTOCURRENCY': 'crypto'
      }, quoteType);
      $in :=
        $type = 'crypto' ? ($contains(symbol, /-USD$/) ? 'CRYPTO') :
        $contains(symbol, /\\.HK$/) ? 'HK' :
        $contains(symbol, /\\.(SS|SZ|BJ)$/) ? 'CN' :
        $contains(symbol, /\\.(${EUROPEAN_SUFFIXES})$/) ? 'EU' :
        $not($contains(symbol, '.')) ? 'US';
      $type and $in ? {
        'market': $in,
        'symbol': $replace(symbol, /(\\.(SS|SZ|BJ)|-USD)$/, ''),
        'name': longname ? longname : shortname,
        'type': $type,
        'exchange': exchange
      })`,
  },
];
