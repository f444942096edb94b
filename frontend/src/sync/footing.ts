import type { ServerCopy } from '../store/pending-op';

export type Edit<Copy, Content> = {
  id: string;
  /** The record as the editor last showed it: when opened, or from the last save's outcome. Null for a new one. */
  base: Copy | null;
  content: Content;
  /** The user has confirmed a conflict, and `base` is the `current` that they were shown. */
  merged?: boolean;
};

/** Someone else changed the record from `start` to `current`. */
export type Conflict<Copy> = { kind: 'conflict'; start: Copy | null; current: Copy };

type Footing<Copy> = { kind: 'laid'; under: Copy | null } | Conflict<Copy>;

/** The copies around a refused change. `mine` is given where the screen shows something else. */
type Refused<Copy> = { start: Copy | null; server: Copy | null; mine?: Copy };

/** What a save is laid on, or the conflict if it would replace something that the user has not seen. */
export function footingOf<Content, Copy extends ServerCopy & Content>(
  shown: Copy | null,
  refused: Refused<Copy> | null,
  { base, content, merged }: Edit<Copy, Content>,
  same: (a: Content, b: Content) => boolean,
): Footing<Copy> {
  function laidOn(under: Copy | null, current: Copy, ...alsoSeenAs: Copy[]): Footing<Copy> {
    const seen = [current, ...alsoSeenAs].some((copy) => (base !== null && same(base, copy)) || same(content, copy));
    return seen ? { kind: 'laid', under } : { kind: 'conflict', start: base, current };
  }

  if (!shown) return { kind: 'laid', under: null };
  if (!refused) return laidOn(shown, shown);
  const { server, start, mine = shown } = refused;
  if (server && merged && base?.version !== shown.version) return laidOn(server, server);
  // Short of a confirmed merge, a correction keeps the refused edits' version, so that it cannot slip past a conflict.
  return laidOn(server?.version === shown.version ? server : start, shown, mine);
}
