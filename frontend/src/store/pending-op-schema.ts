import { partySchema, refusalSchema, SAVE_STATUSES, WAYBILL_STATUSES, waybillSchema } from '@waybills/domain';
import * as z from 'zod';

const progress = {
  /** Also the request's idempotency key. */
  id: z.string(),
  recordId: z.string(),
  orgId: z.string(),
  queuedAt: z.number(),
  /** Stored before the first request. From then on the server may hold the record, and the op never changes. */
  frozen: z.boolean(),
  attempts: z.number(),
  lastError: z.string().nullable(),
  /** Set when the server said no. It holds back this record alone, until the user corrects or discards it. */
  refusal: refusalSchema.omit({ current: true }).nullable(),
};

/**
 * `base` is the server copy that an op starts from, and gives the version that is sent. It is null for a creation,
 * and for an op behind another write until that one is confirmed.
 */
const onWaybill = { ...progress, entity: z.literal('waybill'), branchId: z.string(), base: waybillSchema.nullable() };

export const pendingOpSchema = z.union([
  z.object({ ...onWaybill, op: z.literal('upsert'), payload: waybillSchema.extend({ status: z.enum(SAVE_STATUSES) }) }),
  z.object({ ...onWaybill, op: z.literal('void'), payload: z.object({ reason: z.string() }) }),
  /** The payload says what the paper shows. */
  z.object({
    ...onWaybill,
    op: z.literal('print'),
    payload: z.object({ number: z.string().nullable(), status: z.enum(WAYBILL_STATUSES) }),
  }),
  z.object({
    ...progress,
    entity: z.literal('party'),
    branchId: z.null(),
    base: partySchema.nullable(),
    op: z.literal('upsert'),
    payload: partySchema,
  }),
]);

/** All that waits for one record, stored as one value so that each change to it is whole or absent. */
export const recordQueueSchema = z.object({
  ops: z.array(pendingOpSchema),
  /** The server's last word on the record, held here until the cache has it on disk. */
  answer: z.union([waybillSchema, partySchema]).nullable(),
});
