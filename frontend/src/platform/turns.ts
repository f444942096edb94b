export type InTurn = <Result>(key: string, task: () => Promise<Result>) => Promise<Result>;

/** Runs the tasks of one key one after another, and those of different keys side by side. */
export function createTurns(): InTurn {
  const last = new Map<string, Promise<unknown>>();
  return (key, task) => {
    const result = (last.get(key) ?? Promise.resolve()).then(task);
    const done: Promise<unknown> = result.catch(() => undefined).then(() => last.get(key) === done && last.delete(key));
    last.set(key, done);
    return result;
  };
}
