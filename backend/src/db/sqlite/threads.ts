import { MessageChannel, Worker, type MessagePort } from 'node:worker_threads';

/** Set when the command is bundled. A thread cannot load TypeScript, so from source there are none. */
declare const BUNDLED_THREAD: string | undefined;

const SCRIPT = typeof BUNDLED_THREAD === 'string' ? new URL(BUNDLED_THREAD, import.meta.url) : null;

export const HAS_THREADS = SCRIPT !== null;

export type ThreadData = { role: 'reader' | 'committer'; file: string; port: MessagePort };

export type Line<Question, Answer> = {
  ask(question: Question): Promise<Answer>;
  unanswered(): number;
  close(): Promise<unknown>;
};

/** `serve` gets the other end. It answers in order, in lists of any length, and resolves when it has ended. */
export function openLine<Question, Answer>(serve: (port: MessagePort) => Promise<unknown>): Line<Question, Answer> {
  const { port1: port, port2 } = new MessageChannel();
  const ended = serve(port2);
  const askers: ((answer: Answer) => void)[] = [];
  port.on('message', (answers: Answer[]) => answers.forEach((answer) => askers.shift()!(answer)));
  return {
    ask: (question) =>
      new Promise((asker) => {
        port.postMessage(question);
        askers.push(asker);
      }),
    unanswered: () => askers.length,
    close() {
      port.close();
      return ended;
    },
  };
}

/** Runs a thread with a connection of its own, until its port is closed. An error in it ends the process. */
export function runThread(data: ThreadData): Promise<unknown> {
  const options = { workerData: data, transferList: [data.port], resourceLimits: { maxYoungGenerationSizeMb: 4 } };
  return new Promise((ended) => new Worker(SCRIPT!, options).on('exit', ended));
}
