import { Unreachable } from '../api/client';
import { loadTable } from '../store/store';
import { messageOf, type Context } from './context';

export type Load = (key: string, read: () => Promise<void>) => Promise<void>;

/**
 * Runs a refresh and shows its progress under `key` in the store; it never rejects. One asked for while another runs
 * follows it, because the running one may have been answered too early, and further ones share that.
 */
export function createLoads({ store, isClosed }: Context): Load {
  const running = new Map<string, Promise<void>>();
  const following = new Map<string, Promise<void>>();

  async function run(key: string, read: () => Promise<void>): Promise<void> {
    store.dispatch(loadTable.put({ [key]: { state: 'loading' } }));
    try {
      if (store.getState().connection === 'offline') throw new Unreachable();
      await read();
      store.dispatch(loadTable.put({ [key]: null }));
    } catch (error) {
      store.dispatch(loadTable.put({ [key]: { state: 'failed', message: messageOf(error) } }));
    }
  }

  const load: Load = async (key, read) => {
    if (isClosed()) return;
    const current = running.get(key);
    if (!current)
      running.set(
        key,
        run(key, read).finally(() => running.delete(key)),
      );
    else if (!following.has(key))
      following.set(
        key,
        current.then(() => (following.delete(key), load(key, read))),
      );
    return current ? following.get(key) : running.get(key);
  };
  return load;
}
