import { deviceStorage } from './deviceStorage';
import type { Slot } from './keyValue';

const KEY = 'first-frame';

export const frameSlot: Slot = {
  read: async () => (await deviceStorage.getMany([KEY]))[0] ?? null,
  write: text => deviceStorage.setMany({ [KEY]: text }),
  clear: () => deviceStorage.removeMany([KEY]),
};
