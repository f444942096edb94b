import {
  partySchema,
  refusalSchema,
  SAVE_STATUSES,
  WAYBILL_STATUSES,
  waybillSchema,
  type Party,
  type Refusal,
  type Waybill,
} from '@waybills/domain';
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

const pendingOpSchema = z.union([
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

export type PendingOp = z.infer<typeof pendingOpSchema>;
export type WaybillOp = Extract<PendingOp, { entity: 'waybill' }>;
export type PartyOp = Extract<PendingOp, { entity: 'party' }>;

/** All that waits for one record, stored as one value so that each change to it is whole or absent. */
export const recordQueueSchema = z.object({
  ops: z.array(pendingOpSchema),
  /** The server's last word on the record, held here until the cache has it on disk. */
  answer: z.union([waybillSchema, partySchema]).nullable(),
});

export type RecordQueue<Op extends PendingOp = PendingOp> = { ops: Op[]; answer: Op['base'] };

export const EMPTY_QUEUE: RecordQueue<never> = { ops: [], answer: null as never };

export type ServerCopy = Waybill | Party;

export function isWaybill(copy: ServerCopy): copy is Waybill {
  return 'branchId' in copy;
}

export function isWrite<Op extends PendingOp>(op: Op): op is Exclude<Op, { op: 'print' }> {
  return op.op !== 'print';
}

/** These come after the server's replay check, so they prove that no earlier attempt was accepted. */
const PROVES_NOT_ACCEPTED: readonly Refusal['code'][] = ['number_used', 'invalid', 'too_large'];

export function mayBeAccepted({ frozen, refusal }: PendingOp): boolean {
  return frozen && !(refusal && PROVES_NOT_ACCEPTED.includes(refusal.code));
}

/** The newer of two server copies, so that a late or replayed reply never turns a record back. */
export function newerCopy<Copy extends ServerCopy>(held: Copy | null, other: Copy | null): Copy | null {
  if (!held || !other) return held ?? other;
  const isNewer = other.version === held.version ? other.updatedAt > held.updatedAt : other.version > held.version;
  return isNewer ? other : held;
}

/** The best that this device knows of the server's copy. */
export function knownCopy<Op extends PendingOp>(cached: Op['base'], { ops, answer }: RecordQueue<Op>): Op['base'] {
  return [answer, ...ops.map(({ base }) => base)].reduce<ServerCopy | null>(newerCopy, cached) as Op['base'];
}
