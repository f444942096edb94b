import { setImmediate } from 'node:timers/promises';

import { Overloaded } from './errors';
import { commitGroup, type Clock, type Job } from './group-commit';
import type { Backend, Database, Work } from './types';

const MOST_IN_GROUP = 128;
const MOST_WAITING = 4_096;

type Queued = Job & { canRehearse?: boolean };

/** Gives this process's writes their turns: in groups under the lock, or rehearsed where the engine can. */
export function createWriteQueue(
  backend: Backend,
  now: () => number,
): Pick<Database, 'write' | 'writeRehearsed'> & { finish(): Promise<void> } {
  const clock: Clock = { now, lastTick: 0 };
  const waiting: Queued[] = [];
  const replaying = new Set<Promise<void>>();
  let draining: Promise<void> | null = null;

  /** Lets requests join the group for as long as each turn of the event loop brings more. No timer is involved. */
  async function gather(): Promise<void> {
    let gathered;
    do {
      gathered = waiting.length;
      await setImmediate();
    } while (waiting.length > gathered && waiting.length < MOST_IN_GROUP);
  }

  /** A rehearsal that fails or goes stale decides nothing: its write goes back into the queue as a plain one. */
  async function rehearse(job: Job): Promise<void> {
    const again = (): void => enqueue({ ...job, canRehearse: false });
    clock.lastTick = Math.max(now(), clock.lastTick + 1);
    const rehearsed = await backend.rehearse!(job.work, clock.lastTick).catch(again);
    if (!rehearsed) return;
    const replay = rehearsed.stored.then((isStored) => {
      replaying.delete(replay);
      if (isStored) job.resolve(rehearsed.result);
      else again();
    });
    replaying.add(replay);
  }

  async function drain(): Promise<void> {
    do {
      if (waiting[0]!.canRehearse) {
        // Doing one kind of work for several requests in a row keeps the processor's caches warm.
        await setImmediate();
        while (waiting[0]?.canRehearse) await rehearse(waiting.shift()!);
      } else {
        await Promise.all([gather(), ...replaying]);
        waiting.unshift(...(await commitGroup(backend, clock, waiting.splice(0, MOST_IN_GROUP))));
      }
    } while (waiting.length > 0);
    draining = null;
  }

  function enqueue(job: Queued): void {
    waiting.push(job);
    draining ??= drain();
  }

  function accept<Result>(work: Work<Result>, canRehearse: boolean): Promise<Result> {
    return new Promise((resolve, reject) => {
      if (waiting.length + replaying.size >= MOST_WAITING) throw new Overloaded('Too many writes are waiting.');
      enqueue({ work, canRehearse, resolve, reject });
    });
  }

  return {
    write: (work) => accept(work, false),
    writeRehearsed: (work) => accept(work, backend.rehearse !== undefined),
    async finish() {
      while (draining || replaying.size > 0) await Promise.all([draining, ...replaying]);
    },
  };
}
