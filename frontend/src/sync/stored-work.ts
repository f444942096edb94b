import type * as z from 'zod';

import type { Device, KeyValueStore } from '../platform/ports';
import { openFormSchema, type OpenForm } from '../store/open-form';
import type { RecordQueue } from '../store/pending-op';
import { recordQueueSchema } from '../store/pending-op-schema';
import { KEYS } from '../store/storage-keys';
import { decode } from '../store/stored-format';
import { messageOf } from './message-of';

export type Damaged = { key: string; text: string; problem: string };

/** One user's unsynced work, by record id, and the values among it that cannot be read. */
export type StoredWork = { queues: Record<string, RecordQueue>; forms: Record<string, OpenForm>; damaged: Damaged[] };

export async function readStoredWork(storage: KeyValueStore, owner: string): Promise<StoredWork> {
  const damaged: Damaged[] = [];

  // A schema is built at its first use, and most launches find no work to check.
  async function readAll<Value>(prefix: string, schema: () => z.ZodType<Value>): Promise<Record<string, Value>> {
    const values: Record<string, Value> = {};
    for (const [key, text] of await storage.entries(prefix)) {
      try {
        values[key.slice(prefix.length)] = decode(text, schema());
      } catch (error) {
        damaged.push({ key, text, problem: messageOf(error) });
      }
    }
    return values;
  }

  const [queues, forms] = await Promise.all([
    readAll(KEYS.queue(owner), () => recordQueueSchema),
    readAll(KEYS.forms(owner), () => openFormSchema),
  ]);
  return { queues, forms, damaged };
}

/** Moves unreadable values out of the way, with their text unchanged, so that the rest of the work can go on. */
export async function setAside({ storage, newId }: Device, damaged: readonly Damaged[]): Promise<void> {
  for (const { key, text } of damaged) {
    await storage.set(KEYS.setAside(key, newId()), text);
    await storage.remove([key]);
  }
}
