import type * as z from 'zod';

import type { KeyValueStore } from '../platform/ports';
import { KEYS } from './storage-keys';
import { decode, encode, Unreadable } from './stored-format';

export const NOT_STORED = 'This device could not store the change. Free some space and try again.';

/**
 * Changes a value that must not be lost, and resolves with it once it is on disk. Text that cannot be read is never
 * overwritten. When the disk is full the caches give way, and `change` runs a second time.
 */
export async function safeUpdate<Value, After extends Value | null>(
  storage: KeyValueStore,
  key: string,
  schema: z.ZodType<Value>,
  change: (value: Value | null) => After,
): Promise<After> {
  let after!: After;
  const attempt = (): Promise<void> =>
    storage.update(key, (text) => {
      after = change(text === null ? null : decode(text, schema));
      return after === null ? null : encode(after);
    });

  await attempt().catch(async (error: unknown) => {
    if (error instanceof Unreadable) throw error;
    await storage.remove(await storage.keys(KEYS.allCaches));
    await attempt();
  });
  return after;
}
