import type { Layout } from '../description';

// A fund's price is its confirmed unit NAV, never the cumulative NAV or the
// intraday estimate. A money-market fund has its daily income per 10,000
// units where the NAV would be, which must not pass for a price.

const fund: Partial<Layout[number]> = { markets: ['CNFUND'], currency: 'CNY' };

const AT_CLOSE = `& ' 15:00'`;

const failedCode = `ErrCode != '0' ? (ErrMsg ? ErrMsg : true)`;

/** A share class whose NAV is not in yuan, which only its name tells. */
const isForeign = (name: string) =>
  `($contains(${name}, /美元(?!债)|[美现][钞汇]|港[币元]/) and $not($contains(${name}, '人民币')))`;

export const fundBatch: Layout = [
  {
    ...fund,
    error: failedCode,
    valid: `ErrCode = '0' and $exists(Datas)`,
    // A money-market fund has no daily change in percent, whatever its name.
    quotes: `Datas[FCODE].{
      'symbol': FCODE,
      'name': SHORTNAME,
      'price': $contains(NAVCHGRT & '', /\\d/) and
        $not($contains(SHORTNAME, /货币|现金(?!流)/)) and
        $not(${isForeign('SHORTNAME')}) ? NAV,
      'asOf': PDATE ${AT_CLOSE}
    }`,
  },
];

export const fundHistory: Layout = [
  {
    ...fund,
    error: failedCode,
    valid: `$type(Data.LSJZList) = 'array'`,
    // The reply names no fund, and only money-market funds are all in yuan.
    currencyAssumed: `$not(Data.SYType = '每万份收益')`,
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
      'price': fields[3] and $not(${isForeign('fields[0]')}) ? fields[1],
      'asOf': fields[4] ${AT_CLOSE}
    }`,
  },
];

export const fundPayouts: Layout = [
  {
    ...fund,
    error: failedCode,
    // A fund that has never paid or split has no lists.
    valid: `ErrCode = '0' and (Datas = null or $type(Datas.FHINFO) = 'array')`,
    currencyAssumed: 'true',
    // FHFCZ is the cash paid on one unit, or the units that one becomes.
    dividends: `Datas.FHINFO[FHFCBZ = '0'].{
      'exDate': FSRQ,
      'payDate': FFR,
      'amount': FHFCZ
    }`,
    splits: `Datas.FCINFO[FHFCBZ in ['105', '106'] and $contains(FHFCZ & '', /[1-9]/)].{
      'date': FSRQ,
      'oldShares': '1',
      'newShares': FHFCZ
    }`,
  },
];
