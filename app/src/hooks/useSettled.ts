import { useEffect, useState } from 'react';

const PAUSE_MS = 350;

/** True once the text has stayed the same for a pause in typing. */
export function useSettled(text: string): boolean {
  const [settled, setSettled] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(text), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return settled === text;
}
