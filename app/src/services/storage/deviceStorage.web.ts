import * as idb from 'idb-keyval';
import type { KeyValueStorage } from './keyValue';

const database = idb.createStore('tracker', 'texts');
const otherTabs = new BroadcastChannel('tracker');

export const deviceStorage: KeyValueStorage = {
  async getMany(keys) {
    const found = await idb.getMany<string | undefined>(keys, database);
    return found.map(text => text ?? null);
  },
  setMany: entries => idb.setMany(Object.entries(entries), database),
  async update(key, change) {
    await database('readwrite', async store => {
      const text = await idb.promisifyRequest<string | undefined>(
        store.get(key),
      );
      store.put(change(text ?? null), key);
      // Left to itself, it would reach the disk only once the page is idle.
      store.transaction.commit();
      await idb.promisifyRequest(store.transaction);
    });
    otherTabs.postMessage([key]);
  },
  async removeMany(keys) {
    await idb.delMany(keys, database);
    otherTabs.postMessage(keys);
  },
  keys: () => idb.keys<string>(database),
  watch(report) {
    const listener = (event: MessageEvent<string[]>) => report(event.data);
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
