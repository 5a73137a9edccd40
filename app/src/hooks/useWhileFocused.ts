import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import { useAppSelector } from '../store/hooks';
import type { RootState } from '../store/state';

/**
 * Selects only while the screen is in front, and otherwise keeps the last
 * result. A long list that nobody sees then costs a save nothing.
 */
export function useWhileFocused<Result>(select: (state: RootState) => Result) {
  const focused = useIsFocused();
  const last = useRef<{ result: Result }>(undefined);
  const result = useAppSelector(state =>
    focused || !last.current ? select(state) : last.current.result,
  );
  last.current = { result };
  return result;
}
