import { useEffect, useEffectEvent, useState } from 'react';

import { Unreachable } from '@/src/api/client';
import { messageOf } from '@/src/sync/message-of';

import { useIsOffline } from './workspace';

export type ServerRead<Value> = {
  /** Only ever the answer to the current key, however replies are delayed or reordered. */
  value: Value | undefined;
  loading: boolean;
  error: string | null;
  reload(): void;
};

type Answer<Value> = { key: string; round: string; value?: Value; error?: string };

/**
 * Asks the server whenever `key` changes and after a reconnect; a null key asks nothing. `waitMs` lets typing settle
 * first.
 */
export function useServerRead<Value>(key: string | null, read: () => Promise<Value>, waitMs = 0): ServerRead<Value> {
  const offline = useIsOffline();
  const [reloads, setReloads] = useState(0);
  const [answer, setAnswer] = useState<Answer<Value> | null>(null);
  const round = `${reloads} ${offline}`;
  const ask = useEffectEvent(() => (offline ? Promise.reject(new Unreachable()) : read()));

  useEffect(() => {
    if (key === null) return;
    let wanted = true;
    const timer = setTimeout(() => {
      ask().then(
        (value) => wanted && setAnswer({ key, round, value }),
        (error) =>
          wanted &&
          setAnswer((held) => ({
            key,
            round,
            error: messageOf(error),
            value: held?.key === key ? held.value : undefined,
          })),
      );
    }, waitMs);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [key, round, waitMs]);

  const current = answer?.key === key ? answer : null;
  const settled = current?.round === round;
  return {
    value: current?.value,
    loading: key !== null && !settled,
    error: settled ? (current.error ?? null) : null,
    reload: () => setReloads((count) => count + 1),
  };
}
