import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import type { Backend } from '../services/backend/client';
import { fetchServerInfo } from '../services/backend/signIn';
import type { Billing } from '../services/billing/billing';
import { localBilling } from '../services/billing/localBilling';
import { storeBilling, watchPurchases } from '../services/billing/storeBilling';
import { refreshAll } from '../store/actions';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { selectUserId } from '../store/selectors/session';
import { useBackend } from './useBackend';

/** The server says which version applies. Offline, nobody is asked to pay. */
export const openBilling = async (backend: Backend): Promise<Billing> =>
  (await fetchServerInfo(backend)).billing === 'local'
    ? localBilling(backend)
    : storeBilling(backend);

/** Fetches the tier, and all that depends on it, such as the quota. */
function useTierRefresh() {
  const dispatch = useAppDispatch();
  const queries = useQueryClient();
  return useCallback(async () => {
    await dispatch(refreshAll());
    void queries.invalidateQueries();
  }, [dispatch, queries]);
}

/** A purchase or a restore. It ends once the new tier has been fetched. */
export function useBillingCall<Result, Input = void>(
  call: (billing: Billing, input: Input) => Promise<Result>,
) {
  const backend = useBackend();
  const refresh = useTierRefresh();
  return useMutation({
    mutationFn: async (input: Input) => call(await openBilling(backend), input),
    onSuccess: refresh,
  });
}

/** Mounted once. It watches the store for as long as a user is signed in. */
export function usePurchaseWatch() {
  const backend = useBackend();
  const refresh = useTierRefresh();
  const userId = useAppSelector(selectUserId);
  useEffect(
    () => (userId ? watchPurchases(backend, refresh) : undefined),
    [backend, refresh, userId],
  );
}
