import { useCallback, useEffect, useRef, useState } from 'react';

const QUIET_MS = 150;

/** Tells when no finger is down and nothing has scrolled for a moment. */
export function useStillness() {
  const [still, setStill] = useState(true);
  const held = useRef(new Set<string>()).current;
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timer.current), []);

  const stir = useCallback(() => {
    setStill(false);
    clearTimeout(timer.current);
    timer.current = setTimeout(() => setStill(held.size === 0), QUIET_MS);
  }, [held]);

  const hold = (by: string) => () => {
    held.add(by);
    stir();
  };
  const release = (by: string) => () => {
    held.delete(by);
    stir();
  };
  return {
    still,
    stir,
    handlers: {
      onTouchStart: hold('touch'),
      onTouchEnd: release('touch'),
      onTouchCancel: release('touch'),
      onPointerDown: hold('pointer'),
      onPointerUp: release('pointer'),
      onPointerCancel: release('pointer'),
      onPointerLeave: release('pointer'),
    },
  };
}
