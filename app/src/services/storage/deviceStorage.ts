import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { oneAtATime } from '../oneAtATime';
import type { KeyValueStorage } from './keyValue';

const database = createAsyncStorage('tracker');
const inTurn = oneAtATime();

export const deviceStorage: KeyValueStorage = {
  async getMany(keys) {
    const found = await database.getMany(keys);
    return keys.map(key => found[key] ?? null);
  },
  setMany: entries => database.setMany(entries),
  update: (key, change) =>
    inTurn(async () =>
      database.setItem(key, change(await database.getItem(key))),
    ),
  removeMany: keys => inTurn(() => database.removeMany(keys)),
  keys: () => database.getAllKeys(),
};
