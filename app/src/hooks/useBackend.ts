import type { Backend } from '../services/backend/client';
import { getBackend } from '../store/actions';
import { useAppDispatch } from '../store/hooks';

/** The client for online-only calls. It is the same object on every render. */
export const useBackend = (): Backend => useAppDispatch()(getBackend());
