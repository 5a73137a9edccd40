import type { Currency } from '../money/currencies';
import type { Market } from '../schemas/market';

export interface Exchange {
  /** Null for an exchange outside the covered markets. */
  market: Market | null;
  /** What its symbols end in when they are stored. */
  suffix: string;
  currency: Currency;
  /** How brokers and quote pages call it. */
  codes: string[];
}

const exchange = (
  market: Market | null,
  suffix: string,
  currency: Currency,
  codes: string,
): Exchange => ({ market, suffix, currency, codes: codes.split(' ') });

/** Of those that share a currency, the first is the usual one. */
// prettier-ignore
const EXCHANGES = [
  exchange('US', '', 'USD', 'US NYSE NASDAQ NMS AMEX ARCA NYSEARCA BATS CBOE IEX PINK OTC XNYS XNAS 美股'),
  exchange('HK', '', 'HKD', 'HK SEHK HKEX HKG XHKG 港股'),
  exchange('CN', '', 'CNY', 'CN SS SH SZ BJ SSE SZSE SHA SHE SEHKNTL SEHKSZSE SEHKSTAR CHINEXT XSHG XSHE 上海A股 深圳A股 沪A 深A'),
  exchange('CNFUND', '', 'CNY', 'CNFUND OF'),
  exchange('CRYPTO', '', 'USD', 'CRYPTO PAXOS ZEROHASH'),
  exchange('EU', '', 'EUR', 'EU'),
  exchange('EU', '.DE', 'EUR', 'IBIS IBIS2 XETRA XETR ETR FWB FWB2 SWB SWB2 GETTEX GETTEX2 TGATE'),
  exchange('EU', '.F', 'EUR', 'FRA XFRA'),
  exchange('EU', '.L', 'GBP', 'LSE LSEETF LSEIOB1 LON XLON'),
  exchange('EU', '.SW', 'CHF', 'EBS SIX SWX VIRTX XSWX'),
  exchange('EU', '.PA', 'EUR', 'SBF EPA XPAR'),
  exchange('EU', '.AS', 'EUR', 'AEB AMS XAMS'),
  exchange('EU', '.BR', 'EUR', 'ENEXT.BE EBR XBRU'),
  exchange('EU', '.MI', 'EUR', 'BVME BVME.ETF BIT XMIL'),
  exchange('EU', '.MC', 'EUR', 'BM BME XMAD'),
  exchange('EU', '.LS', 'EUR', 'BVL ELI XLIS'),
  exchange('EU', '.VI', 'EUR', 'VSE VIE XWBO'),
  exchange('EU', '.IR', 'EUR', 'ISED XDUB'),
  exchange('EU', '.HE', 'EUR', 'HEX HEL XHEL'),
  exchange('EU', '.ST', 'SEK', 'SFB STO XSTO'),
  exchange('EU', '.CO', 'DKK', 'CPH XCSE'),
  exchange('EU', '.OL', 'NOK', 'OSE OMXNO XOSL'),
  exchange('EU', '.WA', 'PLN', 'WSE XWAR'),
  exchange('EU', '.PR', 'CZK', 'PRA XPRA'),
  exchange('EU', '.BD', 'HUF', 'BUX XBUD'),
  exchange(null, '.TO', 'CAD', 'TSE TSX XTSE'),
  exchange(null, '.AX', 'AUD', 'ASX XASX'),
  exchange(null, '.T', 'JPY', 'TSEJ TYO XTKS'),
  exchange(null, '.SI', 'SGD', 'SGX XSES'),
  exchange(null, '.NS', 'INR', 'NSE XNSE'),
  exchange(null, '.MX', 'MXN', 'MEXI XMEX'),
];

const BY_CODE = new Map(
  EXCHANGES.flatMap(entry =>
    [...entry.codes, entry.suffix.slice(1)]
      .filter(Boolean)
      .map(code => [code, entry] as const),
  ),
);

/** By a market's name, an exchange's code or a symbol's suffix. */
export const exchangeCalled = (code = ''): Exchange | undefined =>
  BY_CODE.get(code.trim().toUpperCase());

export const exchangeTrading = (currency?: Currency): Exchange | undefined =>
  EXCHANGES.find(entry => entry.currency === currency);
