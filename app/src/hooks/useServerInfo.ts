import type { ServerInfo } from '@pit/core/schemas/account';
import { useQuery } from '@tanstack/react-query';
import { fetchServerInfo } from '../services/backend/signIn';
import { useBackend } from './useBackend';

const RETRY_MS = 5000;

/** How the server is set up, or null until it has answered. */
export function useServerInfo(): ServerInfo | null {
  const backend = useBackend();
  const { data } = useQuery({
    queryKey: ['server'],
    queryFn: () => fetchServerInfo(backend),
    staleTime: 60_000,
    refetchInterval: query => !query.state.data && RETRY_MS,
  });
  return data ?? null;
}
