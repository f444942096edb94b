import * as z from 'zod';

import type { Problems } from './fields';
import { partySchema } from './party';
import { waybillSchema } from './waybill';

/** Every way in which the server says no, with its HTTP status. */
export const REFUSAL_STATUS = {
  unauthenticated: 401,
  forbidden: 403,
  read_only: 403,
  not_found: 404,
  version_conflict: 409,
  number_used: 409,
  numbers_exhausted: 409,
  too_large: 413,
  invalid: 422,
  throttled: 429,
} as const;
export type RefusalCode = keyof typeof REFUSAL_STATUS;

export const refusalSchema = z.object({
  code: z.enum(Object.keys(REFUSAL_STATUS) as RefusalCode[]),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
  /** The server's copy, with `version_conflict` and `read_only`. */
  current: z.union([waybillSchema, partySchema]).optional(),
});
export type Refusal = z.infer<typeof refusalSchema>;

/** A refusal on its way up: thrown by the server's queries and by the app's client alike. */
export class Refused extends Error {
  readonly refusal: Refusal;

  constructor(refusal: Refusal) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export const NUMBER_USED: Refusal = {
  code: 'number_used',
  message: 'Number already used',
  fields: { number: 'Number already used' },
};

export function invalid(fields: Problems): Refusal {
  const [path, problem] = Object.entries(fields)[0] ?? ['body', 'Not valid'];
  return { code: 'invalid', message: `${path}: ${problem}`, fields };
}

export function notFound(what: string): Refusal {
  return { code: 'not_found', message: `No such ${what}.` };
}

export function forbidden(message: string): Refusal {
  return { code: 'forbidden', message };
}

export function versionConflict(current: NonNullable<Refusal['current']>): Refusal {
  return { code: 'version_conflict', message: 'Someone else changed this since you opened it.', current };
}
