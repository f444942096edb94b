import type { CacheFiles } from '../store/cache-files';
import { createShelfFiles } from '../store/shelf-files';
import type { PartyShelf, WaybillShelf } from '../store/shelves';
import type { State } from '../store/store';
import type { Rows, Table } from '../store/table';
import type { Context } from './context';

const WRITE_AFTER_MS = 400;

type ShelfKind<Shelf> = {
  name: string;
  table: Table<Shelf>;
  select(state: State): Rows<Shelf>;
  blank: Shelf;
  trim(shelf: Shelf): Shelf;
  /** Whether the user may hold this shelf, so that a late reply cannot refill one that was taken away. */
  allowed(state: State, key: string): boolean;
};

export type ShelfKeeper<Shelf> = {
  /** The shelf, read from disk the first time. */
  open(key: string): Promise<Shelf>;
  change(key: string, change: (shelf: Shelf) => Shelf): Promise<void>;
  /** Forgets the other shelves, in memory and on disk. */
  keepOnly(keys: readonly string[]): Promise<void>;
  /** Resolves once the changes so far have been written, or have failed to be. */
  written(): Promise<void>;
  writeNow(): void;
};

/** Keeps one kind of shelf in the store and, a moment later and trimmed, on disk. */
export function createShelfKeeper<Shelf extends WaybillShelf | PartyShelf>(
  { store, clock }: Context,
  files: CacheFiles,
  kind: ShelfKind<Shelf>,
): ShelfKeeper<Shelf> {
  const disk = createShelfFiles(files, kind.name, kind.trim);
  const reading = new Map<string, Promise<void>>();
  const changed = new Set<string>();
  let written = Promise.resolve();
  let writeNow = (): void => undefined;

  const held = (key: string): Shelf | undefined => kind.select(store.getState())[key];

  function put(key: string, shelf: Shelf): void {
    if (kind.allowed(store.getState(), key)) store.dispatch(kind.table.put({ [key]: shelf }));
  }

  async function read(key: string): Promise<void> {
    const stored = await disk.read(key);
    reading.delete(key);
    put(key, stored ?? kind.blank);
  }

  async function open(key: string): Promise<Shelf> {
    if (!held(key) && !reading.has(key)) reading.set(key, read(key));
    await reading.get(key);
    return held(key) ?? kind.blank;
  }

  async function writeChanged(): Promise<void> {
    const keys = [...changed];
    changed.clear();
    for (const key of keys) {
      const shelf = held(key);
      if (shelf) await disk.write(key, shelf);
    }
  }

  return {
    open,
    written: () => written,
    writeNow: () => writeNow(),

    async change(key, change) {
      await open(key);
      const before = held(key);
      const after = before && change(before);
      if (!after || after === before) return;
      put(key, after);
      if (changed.size === 0) {
        written = new Promise<void>((resolve) => clock.after(WRITE_AFTER_MS, (writeNow = resolve))).then(writeChanged);
      }
      changed.add(key);
    },

    async keepOnly(keys) {
      const isGone = (key: string): boolean => !keys.includes(key) || !kind.allowed(store.getState(), key);
      for (const key of Object.keys(kind.select(store.getState())).filter(isGone))
        store.dispatch(kind.table.put({ [key]: null }));
      await disk.removeWhere(isGone);
    },
  };
}
