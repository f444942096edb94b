import type { CacheFiles } from './cache-files';
import type { Shelf } from './shelves';
import { decode, encode } from './stored-format';

type Age = Pick<Shelf<unknown>, 'mark' | 'loadedAt'>;

/** The shelves of one kind on disk, by branch or organisation id. */
export type ShelfFiles<Held> = {
  read(key: string): Promise<Held | null>;
  write(key: string, shelf: Held): Promise<void>;
  removeWhere(isGone: (key: string) => boolean): Promise<void>;
};

const differsInAgeAlone = <Held extends Age>(a: Held, b: Held): boolean =>
  (Object.keys(a) as (keyof Held)[]).every((field) => field === 'loadedAt' || a[field] === b[field]);

/** Most refreshes find nothing new. A shelf's age then goes in a file of its own, which spares rewriting megabytes. */
export function createShelfFiles<Held extends Age>(
  files: CacheFiles,
  kind: string,
  trim: (shelf: Held) => Held,
): ShelfFiles<Held> {
  const onDisk = new Map<string, Held>();
  const nameOf = (key: string): string => `${kind} ${key}`;
  const ageOf = (key: string): string => `${kind} ${key} age`;

  async function readFile<Value>(name: string): Promise<Value | null> {
    try {
      const text = await files.read(name);
      return text === null ? null : decode<Value>(text);
    } catch {
      return null;
    }
  }

  return {
    async read(key) {
      const [shelf, age] = await Promise.all([readFile<Held>(nameOf(key)), readFile<Age>(ageOf(key))]);
      if (!shelf) return null;
      onDisk.set(key, shelf);
      return age?.mark === shelf.mark && Number(age.loadedAt) > Number(shelf.loadedAt) ? { ...shelf, ...age } : shelf;
    },

    async write(key, shelf) {
      const before = onDisk.get(key);
      if (before && differsInAgeAlone(before, shelf) && (await files.names()).includes(nameOf(key))) {
        await files.write(ageOf(key), encode({ mark: shelf.mark, loadedAt: shelf.loadedAt }));
      } else if (await files.write(nameOf(key), encode(trim(shelf)))) {
        onDisk.set(key, shelf);
      }
    },

    async removeWhere(isGone) {
      for (const key of [...onDisk.keys()].filter(isGone)) onDisk.delete(key);
      for (const name of await files.names()) {
        const [itsKind, key = ''] = name.split(' ');
        if (itsKind === kind && isGone(key)) await files.remove(name);
      }
    },
  };
}
