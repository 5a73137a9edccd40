import { useEffect, useState } from 'react';

/** Asks before changes to the rows are lost. */
export function useEditGuard() {
  const [edited, setEdited] = useState(false);

  useEffect(() => {
    const ask = (event: Event) => edited && event.preventDefault();
    window.addEventListener('beforeunload', ask);
    return () => window.removeEventListener('beforeunload', ask);
  }, [edited]);

  return {
    setEdited,
    /** Runs `action` unless the user wants to keep their changes. */
    discarding(action: () => void) {
      // eslint-disable-next-line no-alert
      if (!edited || window.confirm('Discard your changes to the rows?')) {
        setEdited(false);
        action();
      }
    },
  };
}

export type EditGuard = ReturnType<typeof useEditGuard>;
