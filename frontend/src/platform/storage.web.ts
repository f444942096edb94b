import { createStore, delMany, get, promisifyRequest, set } from 'idb-keyval';

import { createBatches } from './batches';
import type { KeyValueStore } from './ports';

const database = createStore('waybills', 'values');
const otherTabs = new BroadcastChannel('waybills-storage');

const startingWith = (prefix: string): IDBKeyRange => IDBKeyRange.bound(prefix, `${prefix}\uffff`);

// Without this a browser short of space may clear the site's data, unsynced work included.
void navigator.storage?.persist();

type Update = { key: string; change(text: string | null): string | null; error?: unknown };

/** A commit waits for the disk, so updates that come together share one. A change that throws fails alone. */
const updateTogether = createBatches<Update>((updates) =>
  database('readonly', async ({ transaction: { db }, name }) => {
    // By default a browser reports a commit before it has reached the disk.
    const values = db.transaction(name, 'readwrite', { durability: 'strict' }).objectStore(name);
    const stored = await Promise.all(updates.map(({ key }) => promisifyRequest<string | undefined>(values.get(key))));
    const changed = new Map<string, string | null>();
    for (const [at, update] of updates.entries()) {
      const { key, change } = update;
      const before = (changed.has(key) ? changed.get(key) : stored[at]) ?? null;
      try {
        const after = change(before);
        if (after === before) continue;
        if (after === null) values.delete(key);
        else values.put(after, key);
        changed.set(key, after);
      } catch (error) {
        update.error = error;
      }
    }
    if (changed.size === 0) return;
    await promisifyRequest(values.transaction);
    otherTabs.postMessage([...changed.keys()]);
  }),
);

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
    const update: Update = { key, change };
    await updateTogether(update);
    if ('error' in update) throw update.error;
  },

  watch(listener) {
    const onMessage = ({ data }: MessageEvent<string[]>): void => data.forEach((key) => listener(key));
    otherTabs.addEventListener('message', onMessage);
    return () => otherTabs.removeEventListener('message', onMessage);
  },
};
