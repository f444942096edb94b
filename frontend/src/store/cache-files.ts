import type { Device } from '../platform/ports';
import { createTurns } from '../platform/turns';
import { KEYS } from './storage-keys';

/** At up to three bytes a character, a piece stays under 1 MB. */
const PIECE_LENGTH = 300_000;

/** Named texts of any size that the server can send again, so any failure here is only a miss. */
export type CacheFiles = {
  read(name: string): Promise<string | null>;
  /** False when it failed. */
  write(name: string, text: string): Promise<boolean>;
  remove(name: string): Promise<boolean>;
  names(): Promise<string[]>;
  /** Ends all writing, so that nothing lands after a sign-out has cleared the caches. */
  close(): Promise<void>;
};

function piecesOf(text: string): string[] {
  const pieces: string[] = [];
  for (let start = 0; start < text.length;) {
    const cutsPair = (text.codePointAt(start + PIECE_LENGTH - 1) ?? 0) > 0xffff;
    const end = start + PIECE_LENGTH - (cutsPair ? 1 : 0);
    pieces.push(text.slice(start, end));
    start = end;
  }
  return pieces;
}

/** A piece's key ends `name|edition|count|place`. The old edition goes only once the new one is whole. */
export function createCacheFiles({ storage, newId }: Device, owner: string): CacheFiles {
  const root = KEYS.caches(owner);
  const inTurn = createTurns();
  let closed = false;

  const change = (task: () => Promise<void>): Promise<boolean> =>
    inTurn(root, async () => !closed && task().then(() => true)).catch(() => false);

  return {
    async read(name) {
      const editions = new Map<string, string[]>();
      for (const [key, piece] of await storage.entries(`${root}${name}|`).catch(() => [])) {
        const [edition = '', count, place] = key.split('|').slice(-3);
        const pieces = editions.get(edition) ?? [];
        pieces[Number(place)] = piece;
        editions.set(edition, pieces);
        if (Object.keys(pieces).length === Number(count)) return pieces.join('');
      }
      return null;
    },

    write: (name, text) =>
      change(async () => {
        const old = await storage.keys(`${root}${name}|`);
        const pieces = piecesOf(text);
        const edition = `${root}${name}|${newId()}|${pieces.length}`;
        const keys = pieces.map((_, place) => `${edition}|${place}`);
        try {
          for (const [place, key] of keys.entries()) await storage.set(key, pieces[place]!);
        } catch (error) {
          // Half an edition would only fill the disk further.
          await storage.remove(keys);
          throw error;
        }
        await storage.remove(old);
      }),

    remove: (name) => change(async () => storage.remove(await storage.keys(`${root}${name}|`))),

    async names() {
      const keys = await storage.keys(root).catch(() => []);
      return [...new Set(keys.map((key) => key.slice(root.length, key.indexOf('|', root.length))))];
    },

    async close() {
      closed = true;
      await inTurn(root, async () => undefined);
    },
  };
}
