import { once } from 'node:events';

import { builderFor } from '../builder';
import { instantOf } from '../instant';
import type { Reader, Rehearse } from '../types';
import type { Connection } from './connection';
import { sqliteDialect } from './dialect';
import { serveReplays, type Script, type Step } from './replay';
import { HAS_THREADS, openLine, runThread, type Line } from './threads';

export type Rehearsals = { rehearse: Rehearse; close(): Promise<unknown> };

function refuse(): never {
  throw new Error('Only prepared queries can be rehearsed.');
}

function startCommitter(file: string, connection: Connection): Line<Script, boolean> {
  return openLine((port) => {
    if (HAS_THREADS) return runThread({ role: 'committer', file, port });
    serveReplays(port, connection);
    return once(port, 'close');
  });
}

/**
 * SQLite blocks its thread while it writes, which is over half of a save. So a write is rehearsed here, without the
 * lock and with its changes only noted, and another thread replays its statements under the lock. They count only if
 * every query gives the same rows there, so the outcome is the one that the write would have had under the lock.
 */
export function sqliteRehearsals(file: string, connection: Connection): Rehearsals {
  const sql = builderFor(sqliteDialect({ ...connection, prepare: refuse }));
  let committer: Line<Script, boolean> | undefined;
  return {
    async rehearse(work, tick) {
      const steps: Step[] = [];
      const run: Reader['run'] = async ({ sql: text, query }, parameters, hint) => {
        const rows = query.kind === 'SelectQueryNode' && !hint?.expectsNone ? connection.run(text, parameters) : [];
        steps.push([text, parameters, JSON.stringify(rows)]);
        return rows;
      };
      const result = await work({ engine: 'sqlite', sql, run, at: instantOf(tick) });
      committer ??= startCommitter(file, connection);
      return { result, stored: committer.ask({ tick, steps }) };
    },
    close: async () => committer?.close(),
  };
}
