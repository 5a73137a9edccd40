import { normalizeSymbol } from '@pit/core/holdings/symbols';
import type { Market } from '@pit/core/schemas/market';
import type { Source } from './description';
import { evaluate } from './reading';

/** A stored symbol with its spelling at one source. */
export interface Spelled {
  symbol: string;
  spelling: string;
}

/** Null for a symbol that this source cannot be asked about. */
export async function spell(
  source: Source,
  market: Market,
  symbol: string,
): Promise<Spelled | null> {
  const spelling =
    source.aliases[symbol] ??
    (source.spelling
      ? await evaluate('spelling', source.spelling, { market, symbol }).catch(
          () => null,
        )
      : symbol);
  // A comma would split a batch, and dots alone would climb the address's path.
  return typeof spelling === 'string' &&
    /[a-z\d]/i.test(spelling) &&
    !spelling.includes(',')
    ? { symbol, spelling }
    : null;
}

/** Finds which of the asked symbols a reply's row is about. */
export function matcherFor(market: Market, asked: readonly Spelled[]) {
  const symbols = new Set(asked.map(({ symbol }) => symbol));
  const bySpelling = new Map<string, string[]>();
  for (const { symbol, spelling } of asked) {
    const key = spelling.toUpperCase();
    bySpelling.set(key, [...(bySpelling.get(key) ?? []), symbol]);
  }
  return (written: string | null): string[] => {
    if (written === null) {
      return symbols.size === 1 ? [...symbols] : [];
    }
    const stored = normalizeSymbol(market, written);
    return (
      bySpelling.get(written.toUpperCase()) ??
      (symbols.has(stored) ? [stored] : [])
    );
  };
}
