import { receiveMessageOnPort, type MessagePort } from 'node:worker_threads';

import type { Connection } from './connection';

/** A statement of a rehearsed write. `rows` is what it was taken to give, as JSON. */
export type Step = [text: string, parameters: readonly unknown[], rows: string];

/** What a write did in rehearsal, where it was told that its instant is `tick`. */
export type Script = { tick: number; steps: Step[] };

const MOST_IN_GROUP = 128;

/** False, with nothing changed, when a query does not give what the write was decided on. */
function replay(connection: Connection, steps: Step[]): boolean {
  const stale = steps.findIndex(
    ([text, parameters, rows]) => JSON.stringify(connection.run(text, parameters)) !== rows,
  );
  if (stale === -1) return true;
  if (steps.slice(0, stale + 1).every(([text]) => connection.prepare(text).readonly)) return false;
  throw new Error('Part of a stale script has been written.');
}

/** Replays a script, and those that arrive meanwhile, in one transaction. Says of each whether it is on disk. */
function replayGroup(connection: Connection, first: Script, next: () => Script | undefined): boolean[] {
  const group = [first];
  try {
    connection.begin();
    let { lastTick } = connection.run('select last_tick from clock')[0] as { lastTick: number };
    const stored: boolean[] = [];
    for (const { tick, steps } of group) {
      const isStored = tick > lastTick && replay(connection, steps);
      if (isStored) lastTick = tick;
      stored.push(isStored);
      const another = group.length < MOST_IN_GROUP && next();
      if (another) group.push(another);
    }
    connection.run('update clock set last_tick = ?', [lastTick]);
    connection.run('commit');
    return stored;
  } catch {
    connection.rollBack();
    // Each is then done again without a rehearsal, which waits for a busy file and gives an error to the right write.
    for (let another = next(); another; another = next()) group.push(another);
    return group.map(() => false);
  }
}

/** Takes scripts from the port, and answers them in order. */
export function serveReplays(port: MessagePort, connection: Connection): void {
  const next = (): Script | undefined => receiveMessageOnPort(port)?.message;
  port.on('message', (script: Script) => port.postMessage(replayGroup(connection, script, next)));
}
