import type { Refusal } from '@waybills/domain';

import type { PendingOp, RecordQueue } from '../store/pending-op';
import { NOT_STORED } from '../store/safe-update';
import type { Context } from './context';
import { reopened } from './op-steps';
import type { Queue } from './queue';
import type { Sender } from './sender';
import { within } from './waiting';

/** Long enough for a clash to show in the editor, short enough for a waiting customer. */
const ANSWER_WAIT_MS = 2_500;

/** Nothing was stored, so the form must stay open. */
export type NotStored = { kind: 'notStored'; message: string };

/** The rules say no, and nothing was stored. */
export type NotAllowed = { kind: 'notAllowed' } & Refusal;

/** A write's new ops, or why there are none. */
export type Plan<Op extends PendingOp, Stop> = { kind: 'planned'; queue: RecordQueue<Op> } | Stop;

export type Outbox = {
  /** The way of every write: planned against what is on disk, stored, then sent. Null means stored. */
  post<Op extends PendingOp, Stop extends { kind: string }>(
    recordId: string,
    plan: (queue: RecordQueue<Op>) => Plan<Op, Stop>,
  ): Promise<Stop | NotStored | null>;
  /** Waits briefly for the server's word on a record. */
  answered(recordId: string): Promise<void>;
  retry(recordId: string): Promise<void>;
  /** Drops all that waits for a record. A frozen op may have reached the server all the same. */
  discard(recordId: string): Promise<NotStored | null>;
};

export function createOutbox({ store, device }: Context, queue: Queue, sender: Sender): Outbox {
  async function post<Op extends PendingOp, Stop extends { kind: string }>(
    recordId: string,
    plan: (queue: RecordQueue<Op>) => Plan<Op, Stop>,
  ): Promise<Stop | NotStored | null> {
    let stop: Stop | null = null;
    try {
      await queue.change<Op>(recordId, (held) => {
        const planned = plan(held);
        stop = 'queue' in planned ? null : planned;
        return 'queue' in planned ? planned.queue : held;
      });
    } catch {
      return { kind: 'notStored', message: NOT_STORED };
    }
    if (!stop) sender.sendNow(recordId);
    return stop;
  }

  return {
    post,
    discard: (recordId) =>
      post<PendingOp, never>(recordId, (held) => ({ kind: 'planned', queue: { ...held, ops: [] } })),
    retry: async (recordId) =>
      void (await post<PendingOp, never>(recordId, (held) => ({ kind: 'planned', queue: reopened(held) }))),

    async answered(recordId) {
      const isWaiting = (): boolean => {
        const { queue: queues, retries, connection } = store.getState();
        return queues[recordId]?.ops[0]?.refusal === null && !retries[recordId] && connection !== 'offline';
      };
      if (!isWaiting()) return;
      let stop = (): void => undefined;
      const over = new Promise<void>((resolve) => (stop = store.subscribe(() => isWaiting() || resolve())));
      await within(device.clock, ANSWER_WAIT_MS, over, undefined);
      stop();
    },
  };
}
