import type { Layout } from '../description';

/** The product's own protocol, whose replies are already rows. */
export const plain: Layout = [
  {
    path: '/quotes?market={market}&symbols={symbols}',
    error: 'error',
    valid: `$type(quotes) = 'array'`,
    quotes: 'quotes',
  },
  {
    path: '/fx',
    error: 'error',
    valid: `$type(rates) = 'object'`,
    rates: `$each(rates, function($rate, $code) {
      {'base': $$.base, 'quote': $code, 'rate': $rate, 'asOf': $$.asOf}
    })`,
  },
  {
    path: '/events?market={market}&symbol={symbol}&from={from}',
    unknown: '$status = 404',
    error: 'error',
    valid: `$type(dividends) = 'array' or $type(splits) = 'array'`,
    dividends: 'dividends',
    splits: 'splits',
  },
  {
    path: '/search?q={text}',
    error: 'error',
    valid: `$type(results) = 'array'`,
    search: 'results',
  },
];
