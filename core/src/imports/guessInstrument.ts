import { normalizeSymbol } from '../holdings/symbols';
import type { Currency } from '../money/currencies';
import type { Market, SearchHit } from '../schemas/market';
import type { ReviewRow } from '../schemas/review';
import { exchangeCalled, exchangeTrading, type Exchange } from './exchanges';

/** What was read beside a symbol. Whatever is given is believed. */
export interface Clues {
  /** As written: `700`, `BRK B`, `VOD.L`, `LON:VOD`, `BTC-USD` or an ISIN. */
  symbol: string;
  name?: string;
  type?: SearchHit['type'];
  currency?: Currency;
  /** One of our markets, or an exchange's code. */
  exchange?: string;
}

interface GuessedInstrument {
  type: SearchHit['type'];
  market: Market;
  symbol: string;
  currency: Currency;
  doubts: ReviewRow['doubts'];
}

const COINS =
  /^(BTC|ETH|SOL|XRP|ADA|DOGE|DOT|LTC|BNB|USDT|USDC|AVAX|LINK|TRX|XLM|BCH|SHIB|XMR)$/;
const COIN_PAIR = /^([A-Z0-9]{2,10})[-/](?:USDT?|EUR|GBP)$/;
const FUND_NAME =
  /ETF|UCITS|\b(funds?|fonds|index|ETC|ishares|vanguard|xtrackers|spdr)\b|LOF|基金|指数/i;
const UNLISTED_FUND_NAME = /混合|债券|货币|联接|股票[AC型]?$|基金/;
const CHINESE_SHARE = /^(60|68|30|00|43|83|87|92)/;
const CHINESE_LISTED_FUND = /^(15|16|50|51|52|56|58)/;

export const isIsin = (text: string): boolean =>
  /^[A-Z]{2}[A-Z0-9]{9}\d$/.test(text);

/** Takes an exchange's prefix or suffix off a symbol. */
function split(written: string): { code: string; exchange?: Exchange } {
  const [, prefix, rest] =
    /^(\w+):\s*(.+)$/.exec(written) ??
    /^(SH|SZ|BJ|HK|US(?=\.))\.?(\d{4,6}|(?<=\.)[A-Z.]+)$/.exec(written) ??
    [];
  if (rest) {
    return { code: rest, exchange: exchangeCalled(prefix) };
  }
  const [, stem, suffix] = /^(.+)\.([A-Z]{1,2})$/.exec(written) ?? [];
  const exchange = exchangeCalled(suffix);
  return stem && exchange ? { code: stem, exchange } : { code: written };
}

/** The exchange that the look of a bare code suggests. */
function placeOf(code: string, { name = '', type, currency }: Clues) {
  const placed = (called: string, sure: boolean) => ({
    exchange: exchangeCalled(called),
    sure,
  });
  if (type === 'crypto') {
    return placed('CRYPTO', true);
  }
  if (isIsin(code)) {
    const home = /^(US|HK|CN)/.exec(code)?.[0] ?? 'EU';
    return placed(currency === 'HKD' ? 'HK' : home, true);
  }
  if (/^\d{6}$/.test(code) || (/^\d+$/.test(code) && currency === 'CNY')) {
    const digits = code.padStart(6, '0');
    const unlisted =
      UNLISTED_FUND_NAME.test(name) ||
      (type === 'fund' && !CHINESE_LISTED_FUND.test(digits));
    const listed =
      CHINESE_SHARE.test(digits) || CHINESE_LISTED_FUND.test(digits);
    // Shenzhen's shares and the unlisted funds have the same codes.
    const shared = digits.startsWith('00') && !name && !type;
    return placed(
      listed && !unlisted ? 'CN' : 'CNFUND',
      !shared && (listed || unlisted) && (currency ?? 'CNY') === 'CNY',
    );
  }
  if (/^\d{1,5}$/.test(code) && (currency ?? 'HKD') === 'HKD') {
    return placed('HK', currency === 'HKD' || code.startsWith('0'));
  }
  if (!type && !FUND_NAME.test(name)) {
    if (COIN_PAIR.test(code) || COINS.test(code)) {
      // Several coins share their ticker with a US share or fund.
      return placed('CRYPTO', /^(BTC|ETH)$|[-/]/.test(code));
    }
  }
  return {
    exchange: exchangeTrading(currency ?? 'USD'),
    sure: (currency ?? 'USD') === 'USD',
  };
}

function spell(code: string, market: Market, suffix: string): string {
  if (isIsin(code)) {
    return code;
  }
  if (market === 'CN' || market === 'CNFUND') {
    return /^\d+$/.test(code) ? code.padStart(6, '0') : code;
  }
  if (market === 'CRYPTO') {
    return COIN_PAIR.exec(code)?.[1] ?? code;
  }
  // A share class is `BRK.B` in the US and `NOVO-B.CO` in Europe.
  const classed = code
    .replace(/\.$/, '')
    .replace(/[ /]+/g, market === 'US' ? '.' : '-');
  return normalizeSymbol(market, classed + suffix);
}

/** Market, type and currency from a symbol, with the guesses that may be wrong. */
export function guessInstrument(clues: Clues): GuessedInstrument {
  const { code, exchange: written } = split(clues.symbol.trim().toUpperCase());
  const stated = written ?? exchangeCalled(clues.exchange);
  const { exchange, sure } = stated
    ? { exchange: stated, sure: true }
    : placeOf(code, clues);
  const market = exchange?.market ?? 'US';
  // Outside the covered markets, a suffix keeps a US namesake's price away.
  const suffix = exchange?.suffix ?? `.${clues.currency}`;
  const symbol = spell(code, market, suffix);
  const isFund =
    market === 'CNFUND' ||
    FUND_NAME.test(clues.name ?? '') ||
    (market === 'CN' && CHINESE_LISTED_FUND.test(symbol)) ||
    (market === 'US' && /^[A-Z]{4}X$/.test(symbol));

  const doubts: ReviewRow['doubts'] = [];
  if (!sure || !exchange?.market) {
    doubts.push('market');
  }
  if (isIsin(code) || (market === 'EU' && !suffix)) {
    doubts.push('symbol');
  }
  if (!clues.currency && doubts.length > 0) {
    doubts.push('currency');
  }
  return {
    type:
      clues.type ??
      (market === 'CRYPTO' ? 'crypto' : isFund ? 'fund' : 'stock'),
    market,
    symbol,
    currency: clues.currency ?? exchange?.currency ?? 'USD',
    doubts,
  };
}
