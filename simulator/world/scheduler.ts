import { setImmediate } from 'node:timers/promises';

type Event = { at: number; run(): unknown };

/** Simulated time. One event runs at a time, and all that it sets off settles before the next, so a run repeats exactly. */
export type Scheduler = {
  elapsed(): number;
  /** Returns the way to cancel. An event that returns a promise holds time still until that settles. */
  after(ms: number, run: () => unknown): () => void;
  sleep(ms: number): Promise<void>;
  /** Lets time pass until the script ends, and fails if it has not by `limitMs`. */
  play(script: Promise<void>, limitMs: number): Promise<void>;
};

export function createScheduler(): Scheduler {
  /** The next event last. */
  const events: Event[] = [];
  let elapsed = 0;

  const after: Scheduler['after'] = (ms, run) => {
    const event = { at: elapsed + ms, run };
    events.splice(events.findLastIndex(({ at }) => at > event.at) + 1, 0, event);
    return () => void (events.includes(event) && events.splice(events.indexOf(event), 1));
  };

  return {
    after,
    elapsed: () => elapsed,
    sleep: (ms) => new Promise((resolve) => after(ms, resolve)),

    async play(script, limitMs) {
      let over = false;
      const end = (): boolean => (over = true);
      script.then(end, end);
      for (await setImmediate(); !over; await setImmediate()) {
        const event = events.pop();
        if (!event || event.at > limitMs) throw new Error('The run is stuck: something waits for ever.');
        elapsed = event.at;
        await event.run();
      }
      return script;
    },
  };
}
