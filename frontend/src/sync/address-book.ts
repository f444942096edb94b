import { LIMITS, type Party } from '@waybills/domain';

import { partySearchKeys } from '../store/search-parties';
import { latestChange, withParties } from '../store/shelves';
import type { Cache } from './cache';
import type { Context } from './context';
import type { Load } from './loads';

/** Few enough to prepare for search between two frames. */
const PREPARED_AT_ONCE = 250;

/** Shows what the device holds of an address book, then brings it up to date. Progress is in `loads[orgId]`. */
export type RefreshParties = (orgId: string) => Promise<void>;

export function createAddressBook({ client, clock }: Context, { parties: shelves }: Cache, load: Load): RefreshParties {
  const prepared = new WeakSet<readonly Party[]>();

  /** Done ahead, so that the first key typed into a search does not pay for the whole book. */
  function prepareForSearch(rows: readonly Party[], from = 0): void {
    if (from === 0 && prepared.has(rows)) return;
    prepared.add(rows);
    for (const party of rows.slice(from, from + PREPARED_AT_ONCE)) partySearchKeys(party);
    if (from + PREPARED_AT_ONCE < rows.length) clock.after(0, () => prepareForSearch(rows, from + PREPARED_AT_ONCE));
  }

  /** What a broken walk has read is kept with its cursor, so that bad Wi-Fi still gets through a large book. */
  async function readChanges(orgId: string): Promise<void> {
    const before = await shelves.open(orgId);
    const changes: Party[] = [];
    let { cursor } = before;
    let finished = false;
    try {
      while (!finished) {
        const page = await client.parties({
          orgId,
          updatedSince: before.mark ?? undefined,
          cursor: cursor ?? undefined,
          limit: LIMITS.pageRows,
        });
        changes.push(...page.items);
        cursor = page.nextCursor;
        finished = cursor === null;
      }
    } finally {
      const reached = latestChange(changes, before.reached ?? before.mark);
      const progress = finished ? { mark: reached, reached: null, cursor, loadedAt: clock.now() } : { reached, cursor };
      await shelves.change(orgId, (shelf) =>
        shelf.mark === before.mark && shelf.cursor === before.cursor
          ? { ...withParties(shelf, changes), ...progress }
          : shelf,
      );
    }
  }

  return async (orgId) => {
    prepareForSearch((await shelves.open(orgId)).rows);
    await load(orgId, () => readChanges(orgId));
    prepareForSearch((await shelves.open(orgId)).rows);
  };
}
