import type { Tokens } from '@waybills/domain';

import type { Connect } from '../api/client';

/** Text by key. A promise resolves only once its write has succeeded. */
export type KeyValueStore = {
  get(key: string): Promise<string | null>;
  keys(prefix: string): Promise<string[]>;
  entries(prefix: string): Promise<[key: string, value: string][]>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  /** Reads and writes as one step that no other writer can come between. Null removes; a throw writes nothing. */
  update(key: string, change: (value: string | null) => string | null): Promise<void>;
  /** Tells of each key that another tab updates. Returns the way to stop. */
  watch(listener: (key: string) => void): () => void;
};

export type OwnedTokens = Tokens & { owner: string };

/** The one safe place for the signed-in user's tokens. */
export type Vault = {
  read(): Promise<OwnedTokens | null>;
  write(tokens: OwnedTokens): Promise<void>;
  clear(): Promise<void>;
};

export type Clock = {
  now(): number;
  /** Returns the way to cancel. */
  after(ms: number, run: () => void): () => void;
};

export type DeviceEvent = 'linkUp' | 'linkDown' | 'foreground' | 'background';

/** All that the store and the queue know of the world, so that a simulator can stand in for it. */
export type Device = {
  storage: KeyValueStore;
  vault: Vault;
  clock: Clock;
  connect: Connect;
  newId(): string;
  /** Returns the way to stop. */
  listen(listener: (event: DeviceEvent) => void): () => void;
  /** Runs once the next frame is on screen. A device without a screen leaves it out. */
  afterPaint?(run: () => void): void;
  defaultServerUrl: string;
  allowsPlainHttp: boolean;
};
