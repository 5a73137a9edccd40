import { useEffect, useState } from 'react';
import { useStore } from 'react-redux';
import { afterPaint } from '../services/afterPaint';
import type { RootState } from '../store/state';

/** Selects one frame after each change, so that it never holds that frame up. */
export function useAfterPaint<Result>(select: (state: RootState) => Result) {
  const store = useStore<RootState>();
  const [result, setResult] = useState(() => select(store.getState()));
  useEffect(() => {
    let mounted = true;
    async function follow() {
      await afterPaint();
      if (mounted) {
        setResult(() => select(store.getState()));
      }
    }
    const stop = store.subscribe(follow);
    void follow();
    return () => {
      mounted = false;
      stop();
    };
  }, [store, select]);
  return result;
}
