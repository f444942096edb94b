import type * as z from 'zod';

/** The format of everything on the device. Raising it needs a migration for unsynced work; caches just reload. */
export const FORMAT = 1;

export class Unreadable extends Error {}

export function encode(value: unknown): string {
  return JSON.stringify({ format: FORMAT, value });
}

/**
 * Returns the value as it was written and not the schema's copy of it, because a request must stay the same to the
 * letter for the server to know it again.
 */
export function decode<Value>(text: string, schema?: z.ZodType<Value>): Value {
  let stored: { format?: number; value?: Value } | null;
  try {
    stored = JSON.parse(text);
  } catch {
    throw new Unreadable('It is damaged.');
  }
  if (Number(stored?.format) > FORMAT) throw new Unreadable('It was stored by a newer version of the app.');
  if (stored?.format !== FORMAT || schema?.safeParse(stored.value).success === false)
    throw new Unreadable('It is damaged.');
  return stored.value as Value;
}
