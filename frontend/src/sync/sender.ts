import { Refused } from '@waybills/domain';

import type { Client } from '../api/client';
import type { PendingOp, ServerCopy } from '../store/pending-op';
import { retryTable, type State } from '../store/store';
import { messageOf, type Context } from './context';
import { confirmed, failed, frozenForSending, refused } from './op-steps';
import type { Queue } from './queue';

/** After the last step a change waits for a manual retry or a reconnect. */
const LADDER_MS = [5_000, 30_000, 120_000];

/** How many records of a backlog travel at once. A fresh save never waits for a place. */
const LANES = 3;

export type Sender = {
  /** Sends what is due, oldest first. */
  pump(): void;
  /** Sends one record now, from the foot of the ladder. */
  sendNow(recordId: string): void;
  restartLadder(): void;
};

function request(client: Client, op: PendingOp): Promise<ServerCopy> {
  const version = op.base?.version ?? 0;
  if (op.entity === 'party') return client.saveParty(op.recordId, { ...op.payload, version }, op.id);
  if (op.op === 'upsert') return client.saveWaybill(op.recordId, { ...op.payload, version }, op.id);
  if (op.op === 'void') return client.voidWaybill(op.recordId, { ...op.payload, version }, op.id);
  return client.countPrint(op.recordId, op.id);
}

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
  const timers = new Map<string, () => void>();
  /** Records whose ladder has called them, and so may go although they have a place on it. */
  const called = new Set<string>();

  const canSend = (): boolean => !isClosed() && store.getState().connection === 'online';

  function isDue(recordId: string): boolean {
    const { queue: queues, retries } = store.getState();
    const head = queues[recordId]?.ops[0];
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
    const failures = (store.getState().retries[recordId]?.failures ?? 0) + 1;
    const wait = LADDER_MS[failures - 1];
    store.dispatch(retryTable.put({ [recordId]: { failures, nextAt: wait ? clock.now() + wait : null } }));
    const call = (): void => {
      called.add(recordId);
      pump();
    };
    if (wait) timers.set(recordId, clock.after(wait, call));
  }

  /** Rejects when the op is still to be sent: no answer came, or the disk did not take it. */
  async function sendHead(recordId: string): Promise<void> {
    const [op] = (await queue.change(recordId, frozenForSending)).ops;
    if (!op || op.refusal || isClosed()) return;
    try {
      const copy = await request(client, op);
      await queue.change(recordId, (held) => confirmed(held, op.id, copy));
    } catch (error) {
      const refusal = error instanceof Refused && error.refusal.code !== 'unauthenticated' ? error.refusal : null;
      await queue.change(recordId, (held) =>
        refusal ? refused(held, op.id, refusal) : failed(held, op.id, messageOf(error)),
      );
      if (!refusal) throw error;
    }
  }

  function start(recordId: string): void {
    sending.add(recordId);
    called.delete(recordId);
    sendHead(recordId)
      .then(
        () => leaveLadder([recordId]),
        () => climbLadder(recordId),
      )
      .finally(() => {
        sending.delete(recordId);
        if (canSend() && isDue(recordId)) start(recordId);
        else pump();
      });
  }

  function pump(): void {
    if (!canSend() || sending.size >= LANES) return;
    const queues = store.getState().queue;
    const queuedAt = (recordId: string): number => queues[recordId]?.ops[0]?.queuedAt ?? 0;
    const due = Object.keys(queues)
      .filter(isDue)
      .sort((a, b) => queuedAt(a) - queuedAt(b));
    due.slice(0, LANES - sending.size).forEach(start);
  }

  return {
    pump,
    sendNow(recordId) {
      const queues = store.getState().queue;
      const wanted = [...new Set(partiesAwaited(queues[recordId]?.ops[0], queues)), recordId];
      leaveLadder(wanted);
      if (canSend()) wanted.filter(isDue).forEach(start);
      pump();
    },
    restartLadder() {
      leaveLadder(Object.keys(store.getState().retries));
      pump();
    },
  };
}
