import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { push } from '../services/reminders/push';

/** `allowed` is undefined until known, and follows the system's settings. */
export function usePushPermission() {
  const { data: allowed, refetch } = useQuery({
    queryKey: ['pushAllowed'],
    queryFn: push.isAllowed,
  });
  const asking = useMutation({
    mutationFn: push.ask,
    onSettled: () => refetch(),
  });
  useEffect(() => {
    const watching = AppState.addEventListener('change', () => refetch());
    return () => watching?.remove();
  }, [refetch]);
  return {
    allowed,
    refused: asking.data === false,
    ask: () => asking.mutate(),
  };
}
