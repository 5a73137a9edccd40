import type { Layout } from '../description';

export const tildeLines: Layout = [
  {
    markets: ['CN', 'HK', 'US'],
    format: 'lines',
    charset: 'gbk',
    delimiter: '~',
    spelling: `
      market = 'HK' ? 'hk' & $pad(symbol, -5, '0') :
      market = 'US' ? 'us' & symbol :
      ($contains(symbol, /^([48]|92)/) ? 'bj' :
        $contains(symbol, /^[569]/) ? 'sh' : 'sz') & symbol`,
    valid: `$exists(rows[$contains(name, /^v_/)])`,
    quotes: `rows[$contains(name, /^v_(sh|sz|bj|hk|us)/)].(
      $place := $substring(name, 2, 2);
      {
        'symbol': $substring(name, 2),
        'name': fields[1],
        'price': fields[3],
        'asOf': fields[30],
        'currency': fields[$place = 'us' ? 35 : $place = 'hk' ? 75 : 82],
        'timeZone': $place = 'us' ? 'America/New_York' :
          $place = 'hk' ? 'Asia/Hong_Kong' : 'Asia/Shanghai'
      })`,
  },
];

export const numberedFields: Layout = [
  {
    markets: ['CN'],
    spelling: `($contains(symbol, /^([56]|90)/) ? '1.' : '0.') & symbol`,
    unknown: `$status = 200 and data = null and rc in ['0', '100']`,
    error: `rc != '0'`,
    valid: '$exists(data.f57)',
    // f59 is the number of places. Listed funds and Shanghai's B shares have 3.
    quotes: `data.{
      'symbol': f57,
      'name': f58,
      'price': f43,
      'scale': '1e-' & (f59 ? f59 : $contains(f57, /^([15]|90)/) ? 3 : 2),
      'currency': $contains(f57, /^90/) ? 'USD' :
        $contains(f57, /^20/) ? 'HKD' : 'CNY',
      'asOf': f86
    }`,
  },
];

export const bulkWithMessage: Layout = [
  {
    markets: ['US'],
    currency: 'USD',
    // A refusal comes with sample rows that look like real prices.
    error:
      "[message, Information, Note, `Error Message`][$ and $lowercase($) != 'success']",
    valid: `$type(data) = 'array'`,
    quotes: `data.{'symbol': symbol, 'price': close, 'asOf': timestamp}`,
  },
];

export const coinItems: Layout = [
  {
    markets: ['CRYPTO'],
    currency: 'USD',
    spelling: '$lowercase(symbol)',
    error: '[error, status.error_message][$]',
    valid: `$type(coins) = 'array'`,
    quotes: `coins.item.{
      'symbol': id,
      'name': name,
      'ticker': symbol,
      'price': $lookup($, 'price_' & $lowercase($currency))
    }`,
  },
];

export const coinMap: Layout = [
  {
    markets: ['CRYPTO'],
    currency: 'USD',
    spelling: '$lowercase(symbol)',
    error: '[error, status.error_message][$]',
    valid: `$type($) = 'object' and $not($exists(*[$type($) != 'object']))`,
    quotes: `$each($, function($coin, $id) {{
      'symbol': $id,
      'price': $lookup($coin, $lowercase($currency)),
      'asOf': $coin.last_updated_at
    }})`,
  },
];
