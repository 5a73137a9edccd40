import { useEffect, useState, type ComponentType } from 'react';

/** A screen whose code loads on first use. Once loaded, it draws at once. */
export function lazyScreen(load: () => Promise<ComponentType>) {
  let Loaded: ComponentType | undefined;
  const preload = async () => {
    Loaded ??= await load();
  };

  function Screen() {
    const [, settle] = useState(false);
    const [failure, fail] = useState<unknown>();
    const waiting = !Loaded;
    useEffect(() => {
      if (waiting) {
        preload().then(() => settle(true), fail);
      }
    }, [waiting]);
    if (failure) {
      throw failure;
    }
    return Loaded ? <Loaded /> : null;
  }

  return { Screen, preload };
}
