import { useAppSelector } from '../store/hooks';
import { selectUnsaved } from '../store/selectors/unsaved';

/** Whether a record has a change that is waiting, refused or in conflict. */
export const useUnsaved = (id: string | undefined) =>
  useAppSelector(state => (id ? selectUnsaved(state, id) : null));
