import { useSyncExternalStore } from 'react';

/**
 * Holds the one dialog or snackbar on screen. These carry callbacks, so they
 * live beside the Redux store and not in it.
 */
export function createOverlaySlot<Content>() {
  let content: Content | null = null;
  const listeners = new Set<() => void>();
  const get = () => content;
  const subscribe = (listener: () => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  };
  return {
    get,
    set(next: Content | null) {
      content = next;
      listeners.forEach(listener => listener());
    },
    useContent: () => useSyncExternalStore(subscribe, get),
  };
}
