import type { Market } from '../schemas/market';

/** The stored spelling of a symbol. It stays text, so leading zeros count. */
export function normalizeSymbol(market: Market, typed: string): string {
  const symbol = typed.trim().toUpperCase();
  if (market !== 'HK') {
    return symbol;
  }
  const digits = /^0*(\d+?)(?:\.HK)?$/.exec(symbol)?.[1];
  return digits ? digits.padStart(4, '0') : symbol;
}

/** Names an instrument in maps and tables. */
export const instrumentKey = (market: Market, symbol: string): string =>
  `${market}:${symbol}`;

/** The key of a holding's instrument, or null for cash, deposits and property. */
export const instrumentKeyOf = (holding: {
  market: Market | null;
  symbol: string | null;
}): string | null =>
  holding.market && holding.symbol
    ? instrumentKey(holding.market, holding.symbol)
    : null;
