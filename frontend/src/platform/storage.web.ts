import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import type { KeyValueStore } from './ports';

const database = createStore('waybills', 'values');
const otherTabs = new BroadcastChannel('waybills-storage');

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

// Without this a browser short of space may clear the site's data, unsynced work included.
void navigator.storage?.persist();

export const storage: KeyValueStore = {
  get: async (key) => (await get<string>(key, database)) ?? null,
  set: (key, value) => set(key, value, database),
  remove: (keys) => delMany(keys, database),
  keys: (prefix) =>
    database('readonly', (values) => promisifyRequest(values.getAllKeys(startingWith(prefix)) as IDBRequest<string[]>)),

  entries: (prefix) =>
    database('readonly', async (values) => {
      const range = startingWith(prefix);
      const [keys, texts] = await Promise.all([
        promisifyRequest(values.getAllKeys(range)),
        promisifyRequest(values.getAll(range)),
      ]);
      return keys.map((key, at) => [String(key), texts[at]]);
    }),

  async update(key, change) {
    const changed = await database('readonly', async ({ transaction: { db }, name }) => {
      // By default a browser reports a commit before it has reached the disk.
      const values = db.transaction(name, 'readwrite', { durability: 'strict' }).objectStore(name);
      const before = (await promisifyRequest<string | undefined>(values.get(key))) ?? null;
      const after = change(before);
      if (after === before) return false;
      if (after === null) values.delete(key);
      else values.put(after, key);
      await promisifyRequest(values.transaction);
      return true;
    });
    if (changed) otherTabs.postMessage(key);
  },

  watch(listener) {
    const onMessage = ({ data }: MessageEvent<string>): void => listener(data);
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
