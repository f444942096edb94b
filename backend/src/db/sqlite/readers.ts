import { availableParallelism } from 'node:os';
import type { MessagePort } from 'node:worker_threads';

import type { Connection } from './connection';
import { openLine, runThread, type Line } from './threads';

type Query = [text: string, parameters: readonly unknown[]];
type Answer = unknown[] | { message: string; code?: string };

export type Readers = { run(...query: Query): Promise<unknown[]>; close(): Promise<unknown> };

/** The main thread cannot keep more than these busy. */
const MOST_READERS = Math.min(Math.max(availableParallelism() - 1, 1), 2);

/** Handed over and not copied, or tens of megabytes of them would lie here until the next garbage collection. */
const blobsOf = (rows: unknown[]): ArrayBuffer[] =>
  rows
    .flatMap((row) => Object.values(row as object).filter(Buffer.isBuffer))
    .map(({ buffer }) => buffer as ArrayBuffer);

export function serveReads(port: MessagePort, connection: Connection): void {
  port.on('message', (query: Query) => {
    try {
      const rows = connection.run(...query);
      port.postMessage([rows] satisfies Answer[], blobsOf(rows));
    } catch (error) {
      // An error's code would be lost on the way.
      const { message, code } = error as NodeJS.ErrnoException;
      port.postMessage([{ message, code }] satisfies Answer[]);
    }
  });
}

/** Threads for long queries, so that the other requests do not wait behind them. Each starts when first needed. */
export function sqliteReaders(file: string): Readers {
  const lines: Line<Query, Answer>[] = [];
  return {
    async run(...query) {
      if (lines.length < MOST_READERS && lines.every((line) => line.unanswered() > 0)) {
        lines.push(openLine((port) => runThread({ role: 'reader', file, port })));
      }
      const idlest = lines.reduce((best, line) => (line.unanswered() < best.unanswered() ? line : best));
      const answer = await idlest.ask(query);
      if (Array.isArray(answer)) return answer;
      throw Object.assign(new Error(), answer);
    },
    close: () => Promise.all(lines.map((line) => line.close())),
  };
}
