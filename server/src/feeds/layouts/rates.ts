import type { Layout } from '../description';

export const rateAttributes: Layout = [
  {
    format: 'xml',
    currency: 'EUR',
    valid: '$exists(Envelope.Cube.Cube.time)',
    rates: `(Envelope.Cube.Cube^(>time))[0].($day := time; Cube.{
      'base': $currency, 'quote': currency, 'rate': rate, 'asOf': $day
    })`,
  },
];

export const rateColumns: Layout = [
  {
    currency: 'HKD',
    error: 'header.success = false ? header.err_msg',
    valid: '$exists(result.records.end_of_day)',
    rates: `($day := (result.records^(>end_of_day))[0];
      $each($day, function($rate, $code) {
        $length($code) = 3 and $rate != null ? {
          'base': $code, 'quote': $currency, 'rate': $rate,
          'asOf': $day.end_of_day
        }
      }))`,
  },
];

export const pairBars: Layout = [
  {
    format: 'csv',
    currency: 'USD',
    valid: `'timestamp' in columns and 'close' in columns`,
    rates: `(rows^(>timestamp))[0].{
      'base': $currency, 'quote': $quote, 'rate': close, 'asOf': timestamp
    }`,
  },
];
