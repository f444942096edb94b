import { setImmediate, setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { isBusy, Overloaded } from './errors';
import { instantOf } from './instant';
import { prepared, type Slots } from './prepared';
import type { Database, Reader, Work } from './types';

const MOST_IN_GROUP = 128;
const MOST_WAITING = 4_096;
const BUSY_PAUSE_MS = 50;
const BUSY_TRIES = 200;

type Job = { work: Work<unknown>; resolve(result: unknown): void; reject(error: unknown): void };

/** Takes `count` ticks, none before `now`. The row stays locked until commit, which puts all writes in one order. */
const takeTicks = prepared((db, { now, count }: Slots<{ now: number; count: number }>) =>
  db
    .updateTable('clock')
    .set({ lastTick: sql`case when last_tick < ${now} then ${now} else last_tick + 1 end + ${count} - 1` })
    .returning('lastTick'),
);

/** Writes that arrive together share one transaction, and so one flush to disk, which is most of what a write costs. */
export function createWriteQueue({ sql: db, engine }: Reader, now: () => number): Pick<Database, 'write' | 'close'> {
  const waiting: Job[] = [];
  let draining: Promise<void> | null = null;

  async function commit(group: Job[], tries = 1): Promise<void> {
    const results: unknown[] = [];
    let started = false;
    try {
      await db.transaction().execute(async (transaction) => {
        const [clock] = await takeTicks({ sql: transaction, engine }, { now: now(), count: group.length });
        let tick = clock!.lastTick - group.length;
        started = true;
        for (const { work } of group) results.push(await work({ sql: transaction, engine, at: instantOf(++tick) }));
      });
      group.forEach((job, index) => job.resolve(results[index]));
    } catch (error) {
      if (!started && isBusy(error) && tries < BUSY_TRIES) {
        await setTimeout(BUSY_PAUSE_MS);
        return commit(group, tries + 1);
      }
      const failed = results.length;
      if (!started || failed === group.length) return group.forEach((job) => job.reject(error));

      // A failure counts only when it rests on committed data, so the writes before it are committed by themselves.
      if (failed > 0) await commit(group.slice(0, failed));
      else group[0]!.reject(error);
      waiting.unshift(...group.slice(failed || 1));
    }
  }

  /** Lets requests join the group for as long as each turn of the event loop brings more. No timer is involved. */
  async function gather(): Promise<void> {
    let gathered;
    do {
      gathered = waiting.length;
      await setImmediate();
    } while (waiting.length > gathered && waiting.length < MOST_IN_GROUP);
  }

  async function drain(): Promise<void> {
    do {
      await gather();
      await commit(waiting.splice(0, MOST_IN_GROUP));
    } while (waiting.length > 0);
    draining = null;
  }

  return {
    write: (work) =>
      new Promise((resolve, reject) => {
        if (waiting.length >= MOST_WAITING) throw new Overloaded('Too many writes are waiting.');
        waiting.push({ work, resolve, reject });
        draining ??= drain();
      }),
    async close() {
      await draining;
      await db.destroy();
    },
  };
}
