import type { User } from '@waybills/domain';

import type { Client } from '../api/client';
import type { Clock, Device } from '../platform/ports';
import type { AppStore } from '../store/store';

/** What the parts of one user's workspace share. */
export type Context = {
  device: Device;
  serverUrl: string;
  user: User;
  owner: string;
  store: AppStore;
  client: Client;
  /** The device's clock, but its timers end when the workspace closes. */
  clock: Clock;
  isClosed(): boolean;
  isOffline(): boolean;
};

/** The promise's value, or `instead` once the time is up. The promise itself runs on. */
export function within<Value>(clock: Clock, ms: number, promise: Promise<Value>, instead: Value): Promise<Value> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, () => resolve(instead));
    promise.then(resolve, reject).finally(cancel);
  });
}

/** Lets what the device holds be shown before the server is asked for more. */
export function painted({ afterPaint }: Device): Promise<void> {
  return new Promise((resolve) => (afterPaint ? afterPaint(resolve) : resolve()));
}

export function messageOf(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
