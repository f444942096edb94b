import type * as z from 'zod';

import type { KeyValueStore } from '../platform/ports';
import { DIRECTORY_FILE, KEYS } from './storage-keys';
import { decode, encode, Unreadable } from './stored-format';

export const NOT_STORED = 'This device could not store the change. Free some space and try again.';

/** When a write fails, as on a full disk, the cached waybills and parties give way and it is tried once more. */
export async function withRoom(storage: KeyValueStore, write: () => Promise<void>): Promise<void> {
  try {
    await write();
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    const cached = await storage.keys(KEYS.allCaches);
    await storage.remove(cached.filter((key) => !key.includes(`|${DIRECTORY_FILE}|`)));
    await write();
  }
}

/**
 * Changes a value that must not be lost, and resolves with it once it is on disk. Text that cannot be read is never
 * overwritten. `change` may run twice.
 */
export async function safeUpdate<Value, After extends Value | null>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  change: (value: Value | null) => After,
): Promise<After> {
  let after!: After;
  await withRoom(storage, () =>
    storage.update(key, (text) => {
      after = change(text === null ? null : decode(text, schema));
      return after === null ? null : encode(after);
    }),
  );
  return after;
}
