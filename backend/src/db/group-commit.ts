import { setTimeout } from 'node:timers/promises';

import { sql } from 'kysely';

import { isBusy } from './errors';
import { instantOf } from './instant';
import { prepared, type Slots } from './prepared';
import type { Backend, Work } from './types';

const BUSY_PAUSE_MS = 50;
const BUSY_TRIES = 200;

export type Job = { work: Work<unknown>; resolve(result: unknown): void; reject(error: unknown): void };

/** Takes `count` ticks, none before `now`. The row stays locked until commit, which puts all writes in one order. */
const takeTicks = prepared((db, { now, count }: Slots<{ now: number; count: number }>) =>
  db
    .updateTable('clock')
    .set({ lastTick: sql`case when last_tick < ${now} then ${now} else last_tick + 1 end + ${count} - 1` })
    .returning('lastTick'),
);

/** `lastTick` is the latest that this process knows of. */
export type Clock = { now(): number; lastTick: number };

/**
 * Does writes in one transaction, and so with one flush to disk, which is most of what a write costs. Returns those
 * that are still to be done because one before them failed.
 */
export async function commitGroup(backend: Backend, clock: Clock, group: Job[], tries = 1): Promise<Job[]> {
  const results: unknown[] = [];
  let started = false;
  try {
    await backend.sql.transaction().execute(async (transaction) => {
      const reader = backend.readerOn(transaction);
      const [taken] = await takeTicks(reader, { now: clock.now(), count: group.length });
      clock.lastTick = taken!.lastTick;
      let tick = clock.lastTick - group.length;
      started = true;
      for (const { work } of group) results.push(await work({ ...reader, at: instantOf(++tick) }));
    });
    group.forEach((job, index) => job.resolve(results[index]));
    return [];
  } catch (error) {
    if (!started && isBusy(error) && tries < BUSY_TRIES) {
      await setTimeout(BUSY_PAUSE_MS);
      return commitGroup(backend, clock, group, tries + 1);
    }
    const failed = results.length;
    if (!started || failed === group.length) {
      group.forEach((job) => job.reject(error));
      return [];
    }

    // A failure counts only when it rests on committed data, so the writes before it are committed by themselves.
    if (failed > 0) return [...(await commitGroup(backend, clock, group.slice(0, failed))), ...group.slice(failed)];
    group[0]!.reject(error);
    return group.slice(1);
  }
}
