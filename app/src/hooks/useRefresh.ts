import { useCallback, useState } from 'react';
import { refreshAll } from '../store/actions';
import { useAppDispatch } from '../store/hooks';

/** `refreshing` covers only this caller's refresh, not background ones. */
export function useRefresh() {
  const dispatch = useAppDispatch();
  const [refreshing, setRefreshing] = useState(false);
  const refresh = useCallback(async () => {
    setRefreshing(true);
    await dispatch(refreshAll());
    setRefreshing(false);
  }, [dispatch]);
  return { refreshing, refresh };
}
