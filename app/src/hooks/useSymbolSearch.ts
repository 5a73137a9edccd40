import type { SearchReply } from '@pit/core/schemas/market';
import { useQuery } from '@tanstack/react-query';
import { searchSymbols } from '../services/backend/symbols';
import { useBackend } from './useBackend';
import { useSettled } from './useSettled';

type Search =
  | SearchReply
  | { status: 'idle' | 'searching'; results: SearchReply['results'] };

export function useSymbolSearch(typed: string): Search {
  const backend = useBackend();
  const text = typed.trim();
  const { data, isError } = useQuery({
    queryKey: ['symbolSearch', text],
    queryFn: ({ signal }) => searchSymbols(backend, text, signal),
    enabled: useSettled(text) && text !== '',
  });
  const status = !text ? 'idle' : isError ? 'unreachable' : 'searching';
  return data ?? { status, results: [] };
}
