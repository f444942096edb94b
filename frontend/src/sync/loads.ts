import { Unreachable } from '../api/client';
import { loadTable } from '../store/store';
import type { Context } from './context';
import { messageOf } from './message-of';

export type Load = (key: string, read: () => Promise<void>) => Promise<void>;

/**
 * Runs a refresh and shows its progress under `key` in the store; it never rejects. One asked for while another runs
 * follows it, because the running one may have been answered too early, and further ones share that.
 */
export function createLoads({ store, isClosed, isOffline }: Context): Load {
  const running = new Map<string, Promise<void>>();
  const following = new Map<string, Promise<void>>();

  async function run(key: string, read: () => Promise<void>): Promise<void> {
    store.dispatch(loadTable.put({ [key]: { state: 'loading' } }));
    try {
      if (isOffline()) throw new Unreachable();
      await read();
      store.dispatch(loadTable.put({ [key]: null }));
    } catch (error) {
      store.dispatch(loadTable.put({ [key]: { state: 'failed', message: messageOf(error) } }));
    }
  }

  function start(key: string, read: () => Promise<void>): Promise<void> {
    const done = run(key, read).finally(() => running.delete(key));
    running.set(key, done);
    return done;
  }

  return async function load(key, read): Promise<void> {
    if (isClosed()) return;
    const current = running.get(key);
    if (!current) return start(key, read);
    const next = following.get(key) ?? current.finally(() => following.delete(key)).then(() => load(key, read));
    following.set(key, next);
    return next;
  };
}
