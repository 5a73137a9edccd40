import fc from 'fast-check';
import iconv from 'iconv-lite';
import { expect, test } from 'vitest';
import { checkSource } from '../check';
import { sourcesOf } from '../sources';
import { spell } from '../spelling';
import { LAYOUTS } from '.';

// Every body here is made up, in the shape that its layout reads.

const sourceOf = (layout, fields = {}) =>
  sourcesOf(
    { layout, url: 'http://localhost/{symbols}{text}', ...fields },
    layout,
    {},
  )[0];

function read(layout, body, inquiry = {}) {
  const source = sourceOf(layout);
  const text = typeof body === 'string' ? body : JSON.stringify(body);
  const saved = iconv.encode(text, source.charset);
  return checkSource(source, { ...inquiry, saved }, new Date(0));
}

const line = (name, fields) =>
  `${name}="${Object.assign(Array(85).fill(''), fields).join('~')}";\n`;

const NAV = {
  price: '1.2346',
  currency: 'CNY',
  asOf: '2026-03-02T07:00:00.000Z',
};

const fund = (FCODE, SHORTNAME, more = {}) => ({
  FCODE,
  SHORTNAME,
  NAV: '1.2346',
  NAVCHGRT: '-0.51',
  PDATE: '2026-03-02',
  ...more,
});

// prettier-ignore
const READINGS = [
  ['quote-list-json', { quoteResponse: { error: null, result: [{ symbol: 'SMP.L', regularMarketPrice: 450.5, currency: 'GBp', financialCurrency: 'USD', regularMarketTime: 1772445600 }, { symbol: 'GONE' }] } },
    { quotes: [{ symbol: 'SMP.L', price: '4.505', currency: 'GBP', asOf: '2026-03-02T10:00:00.000Z' }], problems: ['GONE is listed with no price.'] }],
  ['quote-list-json', { quoteResponse: { result: [] } }, { outcome: 'unknown_symbol' }],
  ['chart-events-json', { chart: { result: null, error: { code: 'Not Found', description: 'None' } } }, { outcome: 'unknown_symbol' }],
  ['chart-events-json', { chart: { error: null, result: [{ meta: { symbol: 'A', currency: 'HKD', regularMarketPrice: 9, exchangeTimezoneName: 'Asia/Hong_Kong' }, events: { dividends: { 1: { amount: 0.25, date: 1772474400 } }, splits: { 2: { date: 1772445600, numerator: 3, denominator: 2 } } } }] } },
    { quotes: [{ price: '9' }], dividends: [{ exDate: '2026-03-03', payDate: null, amount: '0.25', currency: 'HKD' }], splits: [{ date: '2026-03-02', oldShares: '2', newShares: '3' }] }],
  ['mixed-search-json', { quotes: [{ symbol: '600001.SS', quoteType: 'EQUITY', shortname: 'Short' }, { symbol: 'SMP-USD', quoteType: 'CRYPTOCURRENCY', longname: 'Long', shortname: 'Short' }, { symbol: 'SMP.DE', quoteType: 'ETF' }, { symbol: '1.T', quoteType: 'EQUITY' }, { symbol: 'P1', quoteType: 'OPTION' }, { name: 'No symbol' }] },
    { search: [{ market: 'CN', symbol: '600001', name: 'Short' }, { market: 'CRYPTO', symbol: 'SMP', name: 'Long', type: 'crypto' }, { market: 'EU', type: 'fund' }], problems: [] }],
  ['tilde-lines', line('v_sz000009', { 1: '样本', 3: '9.50', 30: '20260302150000', 82: 'CNY' }) + line('v_usSMP.B', { 3: '7', 30: '2026-07-01 16:00:00', 35: 'USD' }) + 'v_pv_none_match="1";',
    { quotes: [{ name: '样本', price: '9.5', asOf: '2026-03-02T07:00:00.000Z' }, { symbol: 'usSMP.B', currency: 'USD', asOf: '2026-07-01T20:00:00.000Z' }] }],
  ['numbered-fields-json', { rc: 0, data: { f43: 1234, f57: '600001' } }, { quotes: [{ price: '12.34', currency: 'CNY' }] }],
  ['numbered-fields-json', { rc: 0, data: { f43: 1234, f57: '510001' } }, { quotes: [{ price: '1.234' }] }],
  ['numbered-fields-json', { rc: 0, data: { f43: '-', f57: '600001' } }, { outcome: 'no_price' }],
  ['numbered-fields-json', { rc: 0, data: null }, { outcome: 'unknown_symbol' }],
  ['bulk-quotes-json', { message: '', data: [{ symbol: 'A', close: '3.10', timestamp: '2026-03-02 16:00:00.000' }] }, { quotes: [{ price: '3.1', asOf: '2026-03-02T21:00:00.000Z' }] }],
  ['bulk-quotes-json', { message: 'Sample rows follow', data: [{ symbol: 'A', close: '3' }] }, { outcome: 'error' }],
  ['coin-items-json', '{"coins":[{"item":{"id":"sample","price_usd":1.23456789012345678901e-10}}]}', { quotes: [{ price: '0.000000000123456789012345678901', asOf: null }] }],
  ['coin-map-json', { sample: { usd: 2.5, last_updated_at: 1772445600 } }, { quotes: [{ symbol: 'sample', price: '2.5', currency: 'USD' }] }],
  ['coin-map-json', {}, { outcome: 'unknown_symbol' }],
  ['fund-batch-json', { ErrCode: 0, Datas: [fund('000009', '样本混合', { ACCNAV: '3.5', GSZ: '1.3' }), fund('000008', '样本现金流', { NAVCHGRT: '0.00' }), fund('000007', '样本美元债人民币A')] },
    { quotes: ['000009', '000008', '000007'].map(symbol => ({ symbol, ...NAV })), problems: [] }],
  ['fund-batch-json', { ErrCode: 0, Datas: [fund('1', '样本天天宝', { NAVCHGRT: '--' }), fund('2', '样本日日盈', { NAVCHGRT: null }), fund('3', '样本钱袋子', { NAVCHGRT: undefined }), fund('4', '样本货币'), fund('5', '新', { NAV: '--', PDATE: '--' }), fund('6', '样本美元债美元现汇'), fund('7', '样本联接现钞')] },
    { outcome: 'no_price', quotes: [], problems: [1, 2, 3, 4, 5, 6, 7].map(code => `${code} is listed with no price.`) }],
  ['fund-batch-json', { ErrCode: 61, ErrMsg: 'Busy', Datas: null }, { outcome: 'error' }],
  ['fund-history-json', { ErrCode: 0, Data: { SYType: null, LSJZList: [{ FSRQ: '2026-03-03', DWJZ: '' }, { FSRQ: '2026-03-02', DWJZ: '1.2346', LJJZ: '3.5' }, { FSRQ: '2026-02-27', DWJZ: '1.2' }] } }, { quotes: [NAV] }],
  ['fund-history-json', { ErrCode: 0, Data: { SYType: '每万份收益', LSJZList: [{ FSRQ: '2026-03-02', DWJZ: '0.31' }] } }, { quotes: [{ price: '1' }] }],
  ['fund-lines', 'var s_f_000009="样本,1.2346,3.5,1.2,2026-03-02,9";\nvar s_fu_000009="样本,14:50:00,1.3,1.2,3.5";\nvar s_f_000008="货币,0.31,1.1,,2026-03-02,9";\nvar s_f_000007="";',
    { quotes: [{ symbol: 'f_000009', name: '样本', ...NAV }], problems: ['f_000008 is listed with no price.', 'f_000007 is listed with no price.'] }],
  ['fund-lines', 'var s_f_000009="样本(QDII)美元,0.17,0.17,0.16,2026-03-02,9";', { outcome: 'no_price' }],
  ['fund-payouts-json', { ErrCode: 0, Datas: { FHINFO: [{ FSRQ: '2026-03-02', DJR: '2026-02-27', FFR: '2026-03-04', FHFCZ: '0.045', FHFCZ10: '0.45', FHFCBZ: '0' }], FCINFO: [{ FSRQ: '2026-09-01', FHFCZ: '--', FHFCBZ: '106' }, { FSRQ: '2025-10-22', FHFCZ: '2', FHFCBZ: '105' }, { FSRQ: '2024-12-16', FHFCZ: '1.005', FHFCBZ: 106 }] } },
    { dividends: [{ exDate: '2026-03-02', payDate: '2026-03-04', amount: '0.045', currency: 'CNY' }], splits: [{ date: '2025-10-22', oldShares: '1', newShares: '2' }, { newShares: '1.005' }], problems: [expect.stringContaining('does not tell the currency')] }],
  ['fund-payouts-json', { ErrCode: 0, Datas: null }, { dividends: [], splits: [] }],
  ['fund-payouts-json', { ErrCode: 61, ErrMsg: 'Busy', Datas: null }, { outcome: 'error' }],
  ['rate-attributes-xml', `<g:Envelope xmlns:g="x"><Cube><Cube time="2026-02-27"><Cube currency="USD" rate="1"/></Cube><Cube time="2026-03-02"><Cube currency="USD" rate="1.10"/></Cube></Cube></g:Envelope>`,
    { rates: [{ base: 'EUR', quote: 'USD', rate: '1.1', asOf: '2026-03-02T12:00:00.000Z' }] }],
  ['rate-columns-json', { result: { records: [{ end_of_day: '2026-03-02', usd: 7.8, dem: null, an_index: 101 }] } }, { rates: [{ base: 'USD', quote: 'HKD', rate: '7.8' }], problems: [] }],
  ['pair-bars-csv', '\ufefftimestamp,open,close\r\n2026-02-27,1,0.8\r\n2026-03-02,1,0.90\r\n', { rates: [{ base: 'USD', quote: 'EUR', rate: '0.9' }] }],
  ['dividend-table-csv', 'ex_dividend_date,payment_date,amount\n2026-02-10,None,0.30\n', { dividends: [{ exDate: '2026-02-10', payDate: null, amount: '0.3', currency: 'USD' }] }],
  ['split-list-json', { status: 'OK', results: [{ ticker: 'A', execution_date: '2026-03-02', split_from: 10, split_to: 1 }] }, { splits: [{ symbol: 'A', oldShares: '10', newShares: '1' }] }],
];

test.each(READINGS)(
  '%s reads its shape (%#)',
  async (layout, body, expected) => {
    expect(await read(layout, body)).toMatchObject({
      outcome: 'ok',
      ...expected,
    });
  },
);

test.each(Object.keys(LAYOUTS))(
  '%s takes junk for an error, never for "unknown"',
  async layout => {
    for (const body of [
      '',
      '<html>Wait</html>',
      'null',
      '[]',
      '{"Note":"Slow down"}',
      '{"error":"No"}',
      '{"quotes":[{"sym',
    ]) {
      expect([body, (await read(layout, body)).outcome]).toEqual([
        body,
        'error',
      ]);
    }
  },
);

test('any JSON gives a report, and any price keeps its digits', async () => {
  const layouts = fc.constantFrom(...Object.keys(LAYOUTS));
  const prices = fc.stringMatching(/^[1-9]\d{0,10}\.\d{0,17}[1-9]$/);
  await fc.assert(
    fc.asyncProperty(
      layouts,
      fc.json(),
      prices,
      async (layout, junk, price) => {
        expect((await read(layout, junk)).quotes ?? []).toEqual([]);
        const body = `{"quotes":[${junk},{"symbol":"A","price":${price},"currency":"USD"}]}`;
        expect((await read('plain', body)).quotes).toMatchObject([{ price }]);
      },
    ),
    { seed: 3, numRuns: 100 },
  );
});

test.each([
  ['quote-list-json', 'HK', '0700', '0700.HK'],
  ['quote-list-json', 'CN', '000001', '000001.SZ'],
  ['quote-list-json', 'US', 'BRK.B', 'BRK-B'],
  ['quote-list-json', 'EU', 'ALV.DE', 'ALV.DE'],
  ['tilde-lines', 'HK', '0700', 'hk00700'],
  ['tilde-lines', 'CN', '600519', 'sh600519'],
  ['numbered-fields-json', 'CN', '000001', '0.000001'],
  ['fund-lines', 'CNFUND', '000001', 'f_000001'],
])('%s spells %s %s as %s', async (layout, market, symbol, spelling) => {
  expect(await spell(sourceOf(layout), market, symbol)).toEqual({
    symbol,
    spelling,
  });
});
