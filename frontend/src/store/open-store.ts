import { configureStore, type Reducer } from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor, type Storage } from 'redux-persist';

import type { KeyValueStore } from '../platform/ports';
import type { CacheFiles } from './cache-files';
import { directorySlice } from './directory-slice';
import { preferencesSlice } from './preferences-slice';
import { DIRECTORY_FILE, KEYS } from './storage-keys';
import {
  connectionSlice,
  formTable,
  loadTable,
  partyTable,
  queueTable,
  retryTable,
  waybillTable,
  type AppStore,
  type State,
} from './store';
import { FORMAT } from './stored-format';

/** By default redux-persist answers a slow or failed load by overwriting what is stored. */
function persisted<Slice>(
  key: string,
  reducer: Reducer<Slice>,
  read: CacheFiles['read'],
  write: (key: string, text: string) => Promise<unknown>,
): Reducer<Slice> {
  let loaded = false;
  const storage: Storage = {
    getItem: () => read(key).then((text) => ((loaded = true), text)),
    setItem: async (_, text) => (loaded ? write(key, text).catch(() => undefined) : undefined),
    removeItem: async () => undefined,
  };
  const config = { key, storage, timeout: 0, version: FORMAT };
  return persistReducer(
    { ...config, migrate: async (state) => (state?._persist.version === FORMAT ? state : undefined) },
    reducer,
  ) as Reducer;
}

/** Left to redux-persist's timer, a branch chosen just before a crash would be forgotten. */
function writeAtOnce(store: AppStore, persistor: Persistor): void {
  let flushed: State | null = store.getState();
  store.subscribe(() => {
    const { directory, preferences } = store.getState();
    if (!flushed || (directory === flushed.directory && preferences === flushed.preferences)) return;
    // A flush is itself an action, and renews both slices.
    flushed = null;
    void persistor.flush();
    flushed = store.getState();
  });
}

/**
 * One user's store, once its small slices are loaded. Those go through redux-persist, which rewrites a whole slice and
 * hides a failed write. The queue needs a checked write per record, and the shelves load on demand.
 */
export function openStore(storage: KeyValueStore, caches: CacheFiles, owner: string): Promise<AppStore> {
  const store = configureStore<State>({
    reducer: {
      directory: persisted(DIRECTORY_FILE, directorySlice.reducer, caches.read, caches.write),
      preferences: persisted(KEYS.preferences(owner), preferencesSlice.reducer, storage.get, storage.set),
      connection: connectionSlice.reducer,
      waybills: waybillTable.reducer,
      parties: partyTable.reducer,
      queue: queueTable.reducer,
      retries: retryTable.reducer,
      forms: formTable.reducer,
      loads: loadTable.reducer,
    },
    middleware: (defaults) => defaults({ serializableCheck: false, immutableCheck: false }),
    devTools: false,
  });
  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve(store));
    writeAtOnce(store, persistor);
  });
}
