import type { Refusal } from '@waybills/domain';

import {
  isWrite,
  mayBeAccepted,
  newerCopy,
  type PendingOp,
  type RecordQueue,
  type ServerCopy,
} from '../store/pending-op';
import type { Context } from './context';

type Progress = Pick<PendingOp, 'id' | 'queuedAt' | 'frozen' | 'attempts' | 'lastError' | 'refusal'>;

export function newOp({ device, clock }: Context): Progress {
  return { id: device.newId(), queuedAt: clock.now(), frozen: false, attempts: 0, lastError: null, refusal: null };
}

function withHead(queue: RecordQueue, opId: string, change: (op: PendingOp) => Partial<Progress>): RecordQueue {
  const [head, ...rest] = queue.ops;
  return head?.id === opId ? { ...queue, ops: [{ ...head, ...change(head) }, ...rest] } : queue;
}

export function frozenForSending(queue: RecordQueue): RecordQueue {
  const [head] = queue.ops;
  return head && !head.refusal ? withHead(queue, head.id, () => ({ frozen: true })) : queue;
}

export function failed(queue: RecordQueue, opId: string, lastError: string): RecordQueue {
  return withHead(queue, opId, ({ attempts }) => ({ attempts: attempts + 1, lastError }));
}

export function refused(queue: RecordQueue, opId: string, { current, ...refusal }: Refusal): RecordQueue {
  const marked = withHead(failed(queue, opId, refusal.message), opId, () => ({ refusal }));
  return { ...marked, answer: newerCopy<ServerCopy>(queue.answer, current ?? null) };
}

/** The next write takes the version that this one returned. A print's reply may hold someone else's edit, so it gives none. */
export function confirmed(queue: RecordQueue, opId: string, copy: ServerCopy): RecordQueue {
  const answer = newerCopy<ServerCopy>(queue.answer, copy);
  const [head, ...rest] = queue.ops;
  if (head?.id !== opId) return { ...queue, answer };
  const next = isWrite(head) ? rest.find(isWrite) : undefined;
  return { answer, ops: rest.map((op) => (op === next ? ({ ...op, base: copy } as PendingOp) : op)) };
}

/** The op goes again under its own key, so it is replayed if an earlier attempt was accepted after all. */
export function reopened(queue: RecordQueue): RecordQueue {
  const [head] = queue.ops;
  return head ? withHead(queue, head.id, () => ({ refusal: null })) : queue;
}

/**
 * A correction replaces the refused write and those behind it, and takes over the doubt whether the server holds the
 * record. Prints stay, because the paper exists.
 */
export function corrected<Op extends PendingOp>(queue: RecordQueue<Op>, first: Op, ...more: Op[]): RecordQueue<Op> {
  const frozen = first.base === null && queue.ops.some(mayBeAccepted);
  const prints = queue.ops.filter((op) => !isWrite(op)).map((op) => ({ ...op, refusal: null }));
  return { ...queue, ops: [{ ...first, frozen }, ...more, ...prints] };
}

export function appended<Op extends PendingOp>(queue: RecordQueue<Op>, op: Op): RecordQueue<Op> {
  return { ...queue, ops: [...queue.ops, queue.ops.some(isWrite) ? { ...op, base: null } : op] };
}
