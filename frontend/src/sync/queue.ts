import { createBatches } from '../platform/batches';
import { createTurns } from '../platform/turns';
import { EMPTY_QUEUE, type PendingOp, type RecordQueue } from '../store/pending-op';
import { recordQueueSchema } from '../store/pending-op-schema';
import { safeUpdate } from '../store/safe-update';
import { KEYS } from '../store/storage-keys';
import { queueTable } from '../store/store';
import { decode } from '../store/stored-format';
import type { Cache } from './cache';
import type { Context } from './context';

/** Time for another tab to read an answer. Without it that tab would see the op go, and fall back to its older copy. */
const ANSWER_KEPT_MS = 5_000;

export type Queue = {
  /** Changes one record's ops on disk and then in the store. It rejects, with nothing changed, if the write fails. */
  change<Op extends PendingOp>(
    recordId: string,
    change: (queue: RecordQueue<Op>) => RecordQueue<Op>,
  ): Promise<RecordQueue<Op>>;
  /** Takes in what was on disk at launch. */
  restore(queues: Record<string, RecordQueue>): Promise<void>;
  /** Takes in what another tab wrote. */
  reread(recordId: string): Promise<void>;
  /** Takes in the records that another tab queued while this one was starting or asleep. */
  rereadMissed(): Promise<void>;
};

/** One read or change of a record on disk, which finds the record as it then stands. */
type Visit = { recordId: string; run(): Promise<RecordQueue>; found?: Promise<RecordQueue> };

/** The disk is the truth, and each change starts from it, so two tabs cannot undo each other's work. */
export function createQueue({ device: { storage }, owner, store, clock, isClosed }: Context, cache: Cache): Queue {
  const inTurn = createTurns();
  const keyOf = (recordId: string): string => KEYS.queue(owner) + recordId;

  /** An answer stays on disk until the cache has it, so that a crash between the two cannot hide a synced record. */
  async function forgetWhenCached(recordId: string, { answer }: RecordQueue): Promise<void> {
    await Promise.all([cache.written(), new Promise<void>((resolve) => clock.after(ANSWER_KEPT_MS, resolve))]);
    const isDone = (queue: RecordQueue | null): boolean =>
      queue?.ops.length === 0 && queue.answer?.updatedAt === answer?.updatedAt;
    if (!isClosed())
      await safeUpdate(storage, keyOf(recordId), recordQueueSchema, (queue) => (isDone(queue) ? null : queue));
  }

  async function mirror(queues: Record<string, RecordQueue>): Promise<void> {
    await cache.take(Object.values(queues).flatMap(({ answer }) => answer ?? []));
    const waiting: Record<string, RecordQueue | null> = {};
    for (const [recordId, queue] of Object.entries(queues)) {
      if (queue.answer && queue.ops.length === 0) forgetWhenCached(recordId, queue).catch(() => undefined);
      waiting[recordId] = queue.ops.length > 0 ? queue : null;
    }
    store.dispatch(queueTable.put(waiting));
  }

  /** The screens hear once of all the visits that came together. */
  const visitTogether = createBatches<Visit>(async (visits) => {
    const found: Record<string, RecordQueue> = {};
    await Promise.allSettled(
      visits.map(async (visit) => {
        visit.found = inTurn(visit.recordId, visit.run);
        found[visit.recordId] = await visit.found;
      }),
    );
    await mirror(found);
  });

  async function visitDisk(recordId: string, run: Visit['run']): Promise<RecordQueue> {
    const visit: Visit = { recordId, run };
    await visitTogether(visit);
    return visit.found!;
  }

  async function reread(recordId: string): Promise<void> {
    await visitDisk(recordId, async () => {
      const text = await storage.get(keyOf(recordId));
      return text === null ? EMPTY_QUEUE : decode(text, recordQueueSchema);
    });
  }

  return {
    restore: mirror,

    change: <Op extends PendingOp>(recordId: string, change: (queue: RecordQueue<Op>) => RecordQueue<Op>) =>
      visitDisk(recordId, async () => {
        const stored = await safeUpdate(storage, keyOf(recordId), recordQueueSchema, (before) => {
          const after = change((before ?? EMPTY_QUEUE) as RecordQueue<Op>);
          return after.ops.length > 0 || after.answer ? after : null;
        });
        return stored ?? EMPTY_QUEUE;
      }) as Promise<RecordQueue<Op>>,

    reread,

    async rereadMissed() {
      const stored = (await storage.keys(keyOf(''))).map((key) => key.slice(keyOf('').length));
      await Promise.all(stored.filter((recordId) => !store.getState().queue[recordId]).map(reread));
    },
  };
}
