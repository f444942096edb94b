import type { Party, Refusal, Waybill } from '@waybills/domain';
import type * as z from 'zod';

import type { pendingOpSchema } from './pending-op-schema';

export type PendingOp = z.infer<typeof pendingOpSchema>;
export type WaybillOp = Extract<PendingOp, { entity: 'waybill' }>;
export type PartyOp = Extract<PendingOp, { entity: 'party' }>;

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
