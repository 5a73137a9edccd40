import { quotaSchema } from '@pit/core/schemas/account';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { fetchQuota } from '../services/backend/capture';
import { useAppSelector } from '../store/hooks';
import { selectTier } from '../store/selectors/session';
import { useBackend } from './useBackend';

/** This month's allowances, or null until the server has answered. */
export function useQuota() {
  const backend = useBackend();
  const queryClient = useQueryClient();
  const queryKey = ['quota', useAppSelector(selectTier)];
  const { data } = useQuery({ queryKey, queryFn: () => fetchQuota(backend) });
  return {
    quota: data ?? null,
    /** Takes the `quota` of a reply or of a refusal's `extra`, if it has one. */
    setQuota(quota: unknown) {
      queryClient.setQueryData(queryKey, quotaSchema.safeParse(quota).data);
    },
  };
}
