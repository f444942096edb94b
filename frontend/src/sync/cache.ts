import type { Party } from '@waybills/domain';

import type { CacheFiles } from '../store/cache-files';
import { isWaybill, type ServerCopy } from '../store/pending-op';
import { selectRoleInBranch, selectRoleInOrganization } from '../store/select-directory';
import {
  BLANK_PARTIES,
  BLANK_WAYBILLS,
  trimParties,
  trimWaybills,
  withParties,
  withWaybills,
  type PartyShelf,
  type WaybillShelf,
} from '../store/shelves';
import { partyTable, waybillTable } from '../store/store';
import type { Context } from './context';
import { createShelfKeeper, type ShelfKeeper } from './shelf-keeper';

/** The server's copies on this device. Nothing but a reply from the server changes them. */
export type Cache = {
  waybills: ShelfKeeper<WaybillShelf>;
  parties: ShelfKeeper<PartyShelf>;
  /** Files each copy under its own branch or organisation, unless a newer one is there. */
  take(copies: readonly ServerCopy[]): Promise<void>;
  written(): Promise<unknown>;
  writeNow(): void;
  /** Drops what the user has lost access to, and the branches that they have not used lately. */
  prune(): Promise<unknown>;
};

export function createCache(context: Context, files: CacheFiles): Cache {
  const waybills = createShelfKeeper(context, files, {
    name: 'waybills',
    table: waybillTable,
    select: (state) => state.waybills,
    blank: BLANK_WAYBILLS,
    trim: trimWaybills,
    allowed: (state, branchId) => selectRoleInBranch(state, branchId) !== null,
  });
  const parties = createShelfKeeper(context, files, {
    name: 'parties',
    table: partyTable,
    select: (state) => state.parties,
    blank: BLANK_PARTIES,
    trim: trimParties,
    allowed: (state, orgId) => selectRoleInOrganization(state, orgId) !== null,
  });

  return {
    waybills,
    parties,
    async take(copies) {
      const freshWaybills = copies.filter(isWaybill);
      const freshParties = copies.filter((copy): copy is Party => !isWaybill(copy));
      for (const id of new Set(freshWaybills.map(({ branchId }) => branchId))) {
        const own = freshWaybills.filter(({ branchId }) => branchId === id);
        await waybills.change(id, (shelf) => withWaybills(shelf, own));
      }
      for (const id of new Set(freshParties.map(({ orgId }) => orgId))) {
        const own = freshParties.filter(({ orgId }) => orgId === id);
        await parties.change(id, (shelf) => withParties(shelf, own));
      }
    },
    written: () => Promise.all([waybills.written(), parties.written()]),
    writeNow() {
      waybills.writeNow();
      parties.writeNow();
    },
    prune() {
      const { preferences, directory } = context.store.getState();
      const orgIds = directory.profile?.memberships.map(({ orgId }) => orgId) ?? [];
      return Promise.all([waybills.keepOnly(preferences.recentBranchIds), parties.keepOnly(orgIds)]);
    },
  };
}
