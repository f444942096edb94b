import type { PendingOp } from '../store/pending-op';
import { retryTable, type State } from '../store/store';
import { ask, type Reply } from './ask';
import type { Context } from './context';
import { messageOf } from './message-of';
import { confirmed, failed, frozenForSending, refused } from './op-steps';
import type { Queue } from './queue';

/** After the last step a change waits for a manual retry or a reconnect. */
const LADDER_MS = [5_000, 30_000, 120_000];

/** How many requests of a backlog travel at once. A fresh save never waits for a place. */
const LANES = 3;

/** A backlog goes in runs of records that share their disk writes, and their redraw of the screen. */
const LONGEST_RUN = 20;

export type Sender = {
  /** Sends what is due, oldest first. */
  pump(): void;
  /** Sends one record now, from the foot of the ladder. */
  sendNow(recordId: string): void;
  restartLadder(): void;
};

/** The server refuses a waybill that names a party it has not heard of, so these go first. */
function partiesAwaited(op: PendingOp | undefined, queues: State['queue']): string[] {
  if (op?.entity !== 'waybill' || op.op !== 'upsert') return [];
  return [op.payload.consignorId, op.payload.consigneeId].filter((id): id is string => {
    const creation = id === null ? undefined : queues[id]?.ops[0];
    return creation?.base === null && creation.refusal === null;
  });
}

export function createSender({ store, client, clock, isClosed }: Context, queue: Queue): Sender {
  const sending = new Set<string>();
  let runs = 0;
  const timers = new Map<string, () => void>();
  /** Records whose ladder has called them, and so may go although they have a place on it. */
  const called = new Set<string>();

  const canSend = (): boolean => !isClosed() && store.getState().connection === 'online';

  const headOf = (recordId: string): PendingOp | undefined => store.getState().queue[recordId]?.ops[0];

  function isDue(recordId: string): boolean {
    const { queue: queues, retries } = store.getState();
    const head = headOf(recordId);
    return (
      head?.refusal === null &&
      !sending.has(recordId) &&
      (!retries[recordId] || called.has(recordId)) &&
      partiesAwaited(head, queues).length === 0
    );
  }

  function leaveLadder(recordIds: string[]): void {
    const placed = recordIds.filter((recordId) => store.getState().retries[recordId]);
    for (const recordId of placed) {
      timers.get(recordId)?.();
      timers.delete(recordId);
      called.delete(recordId);
    }
    if (placed.length > 0)
      store.dispatch(retryTable.put(Object.fromEntries(placed.map((recordId) => [recordId, null]))));
  }

  function climbLadder(recordId: string): void {
    called.delete(recordId);
    const failures = (store.getState().retries[recordId]?.failures ?? 0) + 1;
    const wait = LADDER_MS[failures - 1];
    store.dispatch(retryTable.put({ [recordId]: { failures, nextAt: wait ? clock.now() + wait : null } }));
    const call = (): void => {
      called.add(recordId);
      pump();
    };
    if (wait) timers.set(recordId, clock.after(wait, call));
  }

  async function record({ recordId, id }: PendingOp, reply: Reply): Promise<void> {
    try {
      if ('error' in reply) throw reply.error;
      await queue.change(recordId, (held) =>
        'copy' in reply ? confirmed(held, id, reply.copy) : refused(held, id, reply.refusal),
      );
      leaveLadder([recordId]);
    } catch (error) {
      await queue.change(recordId, (held) => failed(held, id, messageOf(error))).catch(() => undefined);
      climbLadder(recordId);
    }
  }

  async function freeze(recordId: string): Promise<PendingOp | undefined> {
    try {
      const [op] = (await queue.change(recordId, frozenForSending)).ops;
      if (op?.refusal === null) return op;
      leaveLadder([recordId]);
    } catch {
      climbLadder(recordId);
    }
  }

  /** Freezes the records' first ops together, sends them one by one until one gets no answer, and records the replies. */
  async function sendRun(recordIds: string[]): Promise<void> {
    const replies = new Map<PendingOp, Reply>();
    for (const op of await Promise.all(recordIds.map(freeze))) {
      if (!op || !canSend() || headOf(op.recordId)?.id !== op.id) continue;
      const reply = await ask(client, op);
      replies.set(op, reply);
      if ('error' in reply) break;
    }
    await Promise.all([...replies].map(([op, reply]) => record(op, reply)));
  }

  async function start(recordIds: string[]): Promise<void> {
    runs++;
    for (const recordId of recordIds) sending.add(recordId);
    await sendRun(recordIds);
    runs--;
    for (const recordId of recordIds) sending.delete(recordId);
    const again = recordIds.filter(isDue);
    if (canSend() && again.length > 0) void start(again);
    pump();
  }

  function pump(): void {
    if (!canSend() || runs >= LANES) return;
    const queuedAt = (recordId: string): number => headOf(recordId)?.queuedAt ?? 0;
    const due = Object.keys(store.getState().queue)
      .filter(isDue)
      .sort((a, b) => queuedAt(a) - queuedAt(b));
    const length = Math.min(LONGEST_RUN, Math.ceil(due.length / LANES));
    while (due.length > 0 && runs < LANES) void start(due.splice(0, length));
  }

  return {
    pump,
    sendNow(recordId) {
      const queues = store.getState().queue;
      const wanted = [...new Set(partiesAwaited(queues[recordId]?.ops[0], queues)), recordId];
      leaveLadder(wanted);
      if (canSend()) for (const id of wanted.filter(isDue)) void start([id]);
      pump();
    },
    restartLadder() {
      leaveLadder(Object.keys(store.getState().retries));
      pump();
    },
  };
}
