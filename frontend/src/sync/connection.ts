import { Refused, type Refusal } from '@waybills/domain';

import { Unreachable, type Client } from '../api/client';
import type { Clock } from '../platform/ports';
import { connectionSlice, type AppStore, type Connection } from '../store/store';

const PROBE_EVERY_MS = 2_000;

export type ConnectionWatch = {
  /** The client, with every answer and every silence feeding the connection's state. */
  client: Client;
  /** Asks the server now whether it is there. */
  probe(): void;
  linkLost(): void;
};

type Listeners = { onOnline(was: Connection): void; onRefusal(refusal: Refusal): void };

/** One failed request proves little, so the health check decides. While offline it alone is sent. */
export function watchConnection(
  client: Client,
  store: AppStore,
  clock: Clock,
  { onOnline, onRefusal }: Listeners,
): ConnectionWatch {
  let round = 0;
  let cancelProbe = (): void => undefined;

  /** Outdates the probes under way, so that a slow failure cannot undo a newer answer. */
  function newRound(): number {
    cancelProbe();
    return ++round;
  }

  function become(connection: Connection): void {
    const was = store.getState().connection;
    newRound();
    if (connection === 'offline') cancelProbe = clock.after(PROBE_EVERY_MS, probe);
    if (connection === was) return;
    store.dispatch(connectionSlice.actions.connectionChanged(connection));
    if (connection === 'online') onOnline(was);
  }

  function probe(): void {
    const mine = newRound();
    client.health().then(
      () => mine === round && become('online'),
      () => mine === round && become('offline'),
    );
  }

  function noteFailure(error: unknown): never {
    if (error instanceof Refused) {
      become('online');
      onRefusal(error.refusal);
    } else if (error instanceof Unreachable && store.getState().connection === 'online') {
      become('checking');
      probe();
    }
    throw error;
  }

  const watched = Object.entries<(...args: never[]) => Promise<unknown>>(client).map(([name, call]) => [
    name,
    (...args: never[]) => call(...args).then((reply) => (become('online'), reply), noteFailure),
  ]);

  return { client: Object.fromEntries(watched), probe, linkLost: () => become('offline') };
}
