import type { KeyValueStore, OwnedTokens, Vault } from '../src/platform/ports';

export type DiskAccess = { kind: 'read' | 'write' | 'remove'; key: string };

/** Stands between the app and each access to the disk or keychain, where it can delay or fail it. */
export type Gate = <Result>(access: DiskAccess, carryOut: () => Result) => Promise<Result>;

/** What outlives the app on one device. */
export type MemoryDisk = {
  values: Map<string, string>;
  /** The characters that `values` may hold before a write that adds to them fails. */
  capacity: number;
  used(): number;
  tokens: OwnedTokens | null;
  /** One running app's, or one tab's, way in. */
  mount(gate: Gate): { storage: KeyValueStore; vault: Vault };
};

export function createMemoryDisk(): MemoryDisk {
  const values = new Map<string, string>();
  const watchers = new Set<{ gate: Gate; listener(key: string): void }>();
  const entries = (prefix: string): [string, string][] => [...values].filter(([key]) => key.startsWith(prefix));

  function put(key: string, value: string | null): void {
    if (value === null) return void values.delete(key);
    const growth = value.length - (values.get(key)?.length ?? 0);
    if (growth > 0 && disk.capacity < Infinity && disk.used() + growth > disk.capacity)
      throw new Error('The disk is full.');
    values.set(key, value);
  }

  function update(writer: Gate, key: string, change: (value: string | null) => string | null): void {
    const before = values.get(key) ?? null;
    const after = change(before);
    if (after === before) return;
    put(key, after);
    for (const { gate, listener } of watchers) {
      if (gate !== writer) gate({ kind: 'read', key }, () => listener(key)).catch(() => undefined);
    }
  }

  const disk: MemoryDisk = {
    values,
    capacity: Infinity,
    used: () => [...values.values()].reduce((sum, value) => sum + value.length, 0),
    tokens: null,
    mount: (gate) => ({
      storage: {
        get: (key) => gate({ kind: 'read', key }, () => values.get(key) ?? null),
        keys: (key) => gate({ kind: 'read', key }, () => entries(key).map(([found]) => found)),
        entries: (key) => gate({ kind: 'read', key }, () => entries(key)),
        set: (key, value) => gate({ kind: 'write', key }, () => put(key, value)),
        remove: (keys) => gate({ kind: 'remove', key: keys.join() }, () => keys.forEach((key) => put(key, null))),
        update: (key, change) => gate({ kind: 'write', key }, () => update(gate, key, change)),
        watch(listener) {
          const watcher = { gate, listener };
          watchers.add(watcher);
          return () => void watchers.delete(watcher);
        },
      },
      vault: {
        read: () => gate({ kind: 'read', key: 'tokens' }, () => disk.tokens),
        write: (tokens) => gate({ kind: 'write', key: 'tokens' }, () => void (disk.tokens = tokens)),
        clear: () => gate({ kind: 'remove', key: 'tokens' }, () => void (disk.tokens = null)),
      },
    }),
  };
  return disk;
}
