import { hash } from 'node:crypto';

import { invalid, Refused } from '@waybills/domain';
import type { FastifyRequest } from 'fastify';
import * as z from 'zod';

import { prepared, slotsOf, type Slots, type Tables, type Writer } from '../db';

const KEY = 'idempotency-key';
const DEEPEST_BODY = 32;

export const writeHeadersSchema = z.object({
  [KEY]: z
    .string()
    .regex(/^[ -~]{1,200}$/, 'Use 1 to 200 printable ASCII characters')
    .optional(),
});

const selectResult = prepared((db, { userId, key }: Slots<{ userId: string; key: string }>) =>
  db
    .selectFrom('idempotencyKeys')
    .select(['requestHash', 'result'])
    .where('userId', '=', userId)
    .where('key', '=', key),
);
const insertResult = prepared((db, row: Slots<Tables['idempotencyKeys']>) =>
  db.insertInto('idempotencyKeys').values(slotsOf(row, ['userId', 'key', 'requestHash', 'result'])),
);

/** A device that has stored and reloaded a request may send its fields in another order. */
function sorted(value: unknown, depth = 0): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (depth > DEEPEST_BODY) throw new Refused(invalid({ body: `Nested too deeply: the limit is ${DEEPEST_BODY}` }));
  if (Array.isArray(value)) return value.map((item) => sorted(item, depth + 1));
  const names = Object.keys(value).sort();
  return { names, values: names.map((name) => sorted(value[name as keyof object], depth + 1)) };
}

/**
 * Does a write once for each `Idempotency-Key`. Its JSON result is stored in the same transaction, and answers every
 * later request with that key.
 */
export async function once(writer: Writer, request: FastifyRequest, write: () => Promise<string>): Promise<string> {
  const key = request.headers[KEY];
  if (typeof key !== 'string') return write();

  const { method, routeOptions, params, body, caller } = request;
  const requestHash = hash('sha256', JSON.stringify([method, routeOptions.url, params, sorted(body ?? {})]), 'base64');
  const [earlier] = await selectResult(writer, { userId: caller.user.id, key }, { expectsNone: true });
  if (earlier?.requestHash === requestHash) return earlier.result;
  if (earlier) throw new Refused(invalid({ [KEY]: 'This key was already used for a different request' }));

  const result = await write();
  await insertResult(writer, { userId: caller.user.id, key, requestHash, result });
  return result;
}
