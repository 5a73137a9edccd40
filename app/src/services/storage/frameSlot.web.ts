import type { Slot } from './keyValue';

const KEY = 'first-frame';

/** In localStorage, which answers without opening the cache's database. */
export const frameSlot: Slot = {
  read: async () => localStorage.getItem(KEY),
  write: async text => localStorage.setItem(KEY, text),
  clear: async () => localStorage.removeItem(KEY),
};
