import { expect, test } from 'vitest';
import { guessInstrument, type Clues } from './guessInstrument';

test.each<[Clues, string]>([
  [{ symbol: 'aapl' }, 'stock US AAPL USD'],
  [{ symbol: 'BRK B' }, 'stock US BRK.B USD'],
  [{ symbol: 'BRK.B' }, 'stock US BRK.B USD'],
  [{ symbol: 'VT', name: 'Total World ETF' }, 'fund US VT USD'],
  [{ symbol: '00700' }, 'stock HK 0700 HKD'],
  [{ symbol: '700', currency: 'HKD' }, 'stock HK 0700 HKD'],
  [{ symbol: 'HK.00700' }, 'stock HK 0700 HKD'],
  [{ symbol: 'SH600519' }, 'stock CN 600519 CNY'],
  [{ symbol: '858', name: '五粮液', currency: 'CNY' }, 'stock CN 000858 CNY'],
  [{ symbol: '510300' }, 'fund CN 510300 CNY'],
  [{ symbol: '000001', name: '华夏成长混合' }, 'fund CNFUND 000001 CNY'],
  [{ symbol: 'LON:VOD' }, 'stock EU VOD.L GBP'],
  [{ symbol: 'NOVO B', exchange: 'CPH' }, 'stock EU NOVO-B.CO DKK'],
  [{ symbol: 'ALV.DE' }, 'stock EU ALV.DE EUR'],
  [{ symbol: 'BTC-USD' }, 'crypto CRYPTO BTC USD'],
  [{ symbol: 'BTC', name: 'Bitcoin Mini ETF' }, 'fund US BTC USD'],
  [{ symbol: '000001' }, 'stock CN 000001 CNY market? currency?'],
  [{ symbol: 'SOL' }, 'crypto CRYPTO SOL USD market? currency?'],
  [{ symbol: 'ALV', currency: 'EUR' }, 'stock EU ALV EUR market? symbol?'],
  [{ symbol: 'TSCO', currency: 'GBP' }, 'stock EU TSCO.L GBP market?'],
  [{ symbol: 'T', currency: 'CAD' }, 'stock US T.TO CAD market?'],
  [
    { symbol: 'DE0008404005', currency: 'EUR' },
    'stock EU DE0008404005 EUR symbol?',
  ],
])('%j is %s', (clues, expected) => {
  const { type, market, symbol, currency, doubts } = guessInstrument(clues);
  const words = [
    type,
    market,
    symbol,
    currency,
    ...doubts.map(name => `${name}?`),
  ];
  expect(words.join(' ')).toBe(expected);
});
