import { useState } from 'react';
import { useStore } from 'react-redux';
import { selectSyncedRevision } from '../store/selectors/unsaved';
import type { RootState } from '../store/state';

/**
 * The `baseRevision` for a form's write: the server's revision of the record,
 * or of `'settings'`, when the form opened.
 */
export function useOpenedRevision(id: string): number {
  const store = useStore<RootState>();
  const [revision] = useState(() => selectSyncedRevision(store.getState(), id));
  return revision;
}
