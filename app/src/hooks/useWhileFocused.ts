import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useSyncExternalStore } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../store/state';

/**
 * Selects only while the screen is in front, and otherwise keeps the last
 * result. A long list that nobody sees then costs a save nothing, and coming
 * back draws it again only if the result has changed.
 */
export function useWhileFocused<Result>(select: (state: RootState) => Result) {
  const navigation = useNavigation();
  const store = useStore<RootState>();
  const last = useRef<{ result: Result }>(undefined);
  const subscribe = useCallback(
    (check: () => void) => {
      const stops = [
        store.subscribe(check),
        navigation.addListener('focus', check),
      ];
      return () => stops.forEach(stop => stop());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => {
    if (!last.current || navigation.isFocused()) {
      last.current = { result: select(store.getState()) };
    }
    return last.current.result;
  });
}
