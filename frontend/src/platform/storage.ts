import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './ports';
import { createTurns } from './turns';

/** Android accepts a value of over about 2 MB and then cannot read it back. */
const MAX_VALUE_BYTES = 1_500_000;

const inTurn = createTurns();

async function write(key: string, value: string | null): Promise<void> {
  if (value === null) return AsyncStorage.removeItem(key);
  if (value.length * 3 > MAX_VALUE_BYTES && new TextEncoder().encode(value).length > MAX_VALUE_BYTES) {
    throw new Error('The value is too large to store.');
  }
  return AsyncStorage.setItem(key, value);
}

async function keys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
}

export const storage: KeyValueStore = {
  keys,
  get: (key) => AsyncStorage.getItem(key),
  set: write,
  remove: async (gone) => (gone.length > 0 ? AsyncStorage.multiRemove(gone) : undefined),

  async entries(prefix) {
    const found = await keys(prefix);
    const pairs = found.length > 0 ? await AsyncStorage.multiGet(found) : [];
    return pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value] as [string, string]]));
  },

  update: (key, change) =>
    inTurn(key, async () => {
      const before = await AsyncStorage.getItem(key);
      const after = change(before);
      if (after === before) return;
      try {
        await write(key, after);
      } catch (error) {
        // After a failed write iOS goes on serving the new value from memory.
        await write(key, before).catch(() => undefined);
        throw error;
      }
    }),

  // A phone runs one copy of the app.
  watch: () => () => undefined,
};
