import type { Layout } from '../description';

// A fund's price is its confirmed unit NAV, never the cumulative NAV or the
// intraday estimate. A money-market fund has its daily income per 10,000
// units where the NAV would be, which must not pass for a price.

const fund: Partial<Layout[number]> = { markets: ['CNFUND'], currency: 'CNY' };

const AT_CLOSE = `& ' 15:00'`;

const failedCode = `ErrCode != '0' ? (ErrMsg ? ErrMsg : true)`;

export const fundBatch: Layout = [
  {
    ...fund,
    error: failedCode,
    valid: `ErrCode = '0' and $exists(Datas)`,
    quotes: `Datas[FCODE].{
      'symbol': FCODE,
      'name': SHORTNAME,
      'price': $contains(SHORTNAME, /货币|现金/) and
        $not($contains(SHORTNAME, '现金流')) ? null : NAV,
      'asOf': PDATE ${AT_CLOSE}
    }`,
  },
];

export const fundHistory: Layout = [
  {
    ...fund,
    error: failedCode,
    valid: `$type(Data.LSJZList) = 'array'`,
    quotes: `(Data.LSJZList[DWJZ])[0].{
      'price': $$.Data.SYType = '每万份收益' ? '1' :
        $$.Data.SYType ? null : DWJZ,
      'asOf': FSRQ ${AT_CLOSE}
    }`,
  },
];

export const fundLines: Layout = [
  {
    ...fund,
    format: 'lines',
    charset: 'gbk',
    spelling: `'f_' & symbol`,
    valid: `$exists(rows[$contains(name, /f_\\w+$/)])`,
    // Name, unit NAV, cumulative NAV, the day before's NAV, date.
    quotes: `rows[$contains(name, /(^|_)f_\\d+$/)].{
      'symbol': $match(name, /f_\\d+$/)[0].match,
      'name': fields[0],
      'price': fields[3] ? fields[1],
      'asOf': fields[4] ${AT_CLOSE}
    }`,
  },
];
