import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchFamily, fetchLinked } from '../services/backend/family';
import { useAppSelector } from '../store/hooks';
import { selectOffline } from '../store/selectors/session';
import { useBackend } from './useBackend';

/** How soon an open screen learns that the partner has joined or left. */
const WATCH_MS = 10_000;

/**
 * The combined totals, null with no partner, or undefined while unknown. They
 * are dropped as soon as no screen shows them, and hidden when a read fails.
 */
export function useFamily() {
  const backend = useBackend();
  const offline = useAppSelector(selectOffline);
  const { data, error, isFetchedAfterMount, refetch } = useQuery({
    queryKey: ['family'],
    queryFn: () => fetchFamily(backend),
    gcTime: 0,
    refetchInterval: WATCH_MS,
  });
  useEffect(() => {
    if (!offline) {
      void refetch({ cancelRefetch: false });
    }
  }, [offline, refetch]);
  const current = isFetchedAfterMount && !error && !offline;
  return {
    totals: current ? data : undefined,
    offline,
    error,
    reload: () => refetch(),
  };
}

/** Whether the user has a partner, read each time the screen comes forward. */
export function useLinked(): boolean | undefined {
  const backend = useBackend();
  return useQuery({
    queryKey: ['familyLink'],
    queryFn: () => fetchLinked(backend),
    subscribed: useIsFocused(),
  }).data;
}
