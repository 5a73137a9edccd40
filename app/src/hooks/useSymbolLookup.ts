import { instrumentKey, normalizeSymbol } from '@pit/core/holdings/symbols';
import type { LookupReply, Market, Quote } from '@pit/core/schemas/market';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { lookUpSymbol } from '../services/backend/symbols';
import { useAppSelector } from '../store/hooks';
import { selectMarket } from '../store/selectors/portfolio';
import { selectOffline } from '../store/selectors/session';
import { useBackend } from './useBackend';
import { useSettled } from './useSettled';

/** How long Save waits to learn whether a symbol is known. */
const PATIENCE_MS = 4000;

export interface Lookup {
  status: LookupReply['status'] | 'idle' | 'checking';
  quote: Quote | null;
}

const lookupOf = ({ status, instrument }: LookupReply): Lookup => ({
  status,
  quote: instrument?.quote ?? null,
});

const NO_ANSWER: Lookup = { status: 'unreachable', quote: null };

/** Whether a symbol has a price. Only a source's answer makes it "unknown". */
export function useSymbolLookup(market: Market | null, typed: string) {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const offline = useAppSelector(selectOffline);
  const { instruments, quotedMarkets } = useAppSelector(selectMarket);
  const query = { market: market ?? 'US', symbol: '' };
  query.symbol = normalizeSymbol(query.market, typed);
  const key = instrumentKey(query.market, query.symbol);

  function withoutAsking(): Lookup | null {
    const { quote = null, unknown = false } = instruments[key] ?? {};
    if (!market) {
      return { status: 'idle', quote: null };
    }
    if (quote) {
      return { status: 'priced', quote };
    }
    if (!quotedMarkets.includes(market)) {
      return { status: 'no_source', quote };
    }
    if (!query.symbol || unknown) {
      return { status: unknown ? 'unknown' : 'idle', quote };
    }
    return null;
  }

  const known = withoutAsking();
  const options = {
    queryKey: ['symbolLookup', key],
    queryFn: () => lookUpSymbol(backend, query).then(lookupOf),
  };
  const { data, isError } = useQuery({
    ...options,
    enabled: useSettled(key) && !known,
  });
  const lookup: Lookup =
    known ??
    data ??
    (isError || offline ? NO_ANSWER : { status: 'checking', quote: null });

  /** The answer, after a short wait if it is still on its way. */
  const awaitLookup = () =>
    lookup.status !== 'checking'
      ? Promise.resolve(lookup)
      : new Promise<Lookup>(resolve => {
          const timer = setTimeout(() => resolve(NO_ANSWER), PATIENCE_MS);
          void queryClient
            .fetchQuery(options)
            .then(resolve, () => resolve(NO_ANSWER))
            .finally(() => clearTimeout(timer));
        });

  return { lookup, awaitLookup };
}
