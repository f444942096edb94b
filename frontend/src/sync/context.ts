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
