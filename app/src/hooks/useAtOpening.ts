import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectSyncedRevision } from '../store/selectors/unsaved';
import type { RootState } from '../store/state';

/** Reads the store once. Later changes, a form's own save too, redraw nothing. */
export function useAtOpening<Result>(select: (state: RootState) => Result) {
  const store = useStore<RootState>();
  const [result] = useState(() => select(store.getState()));
  return result;
}

/**
 * The `baseRevision` for a form's write: the server's revision of the record,
 * or of `'settings'`, when the form opened.
 */
export const useOpenedRevision = (id: string) =>
  useAtOpening(state => selectSyncedRevision(state, id));
