import { normalizeNumber, numberKey, numberProblem, Refused, type Page, type Waybill } from '@waybills/domain';

import { selectBranchWaybills } from '../store/select-waybills';
import { withWaybills } from '../store/shelves';
import type { WaybillView } from '../store/waybill-view';
import type { Cache } from './cache';
import type { Context } from './context';

export type WaybillFinder = {
  /** Files a page of a branch's waybills from the server in the cache, where lists and editors find them. */
  file(branchId: string, page: Promise<Page<Waybill>>): Promise<Page<Waybill>>;
  /** Reads one waybill afresh. `missing` is also the answer for one that the user may not see. */
  fetch(id: string): Promise<'found' | 'missing' | 'unreachable'>;
  /** The waybills with this whole number in any of the user's branches. `complete` is false when only the device was searched. */
  lookUp(number: string): Promise<{ found: WaybillView[]; complete: boolean }>;
};

export function createWaybillFinder({ client, store, isOffline }: Context, cache: Cache): WaybillFinder {
  const openRecent = (): Promise<unknown> =>
    Promise.all(store.getState().preferences.recentBranchIds.map(cache.waybills.open));

  return {
    async file(branchId, reading) {
      const page = await reading;
      await cache.waybills.change(branchId, (shelf) => withWaybills(shelf, page.items));
      return page;
    },

    async fetch(id) {
      try {
        if (!isOffline()) {
          await cache.take([await client.waybill(id)]);
          return 'found';
        }
      } catch (error) {
        if (error instanceof Refused && error.refusal.code !== 'unauthenticated') return 'missing';
      }
      await openRecent();
      return 'unreachable';
    },

    async lookUp(typed) {
      const number = normalizeNumber(typed);
      if (numberProblem(number)) return { found: [], complete: true };
      const fromServer = isOffline() ? null : await client.lookUp(number).catch(() => null);
      await (fromServer ? cache.take(fromServer) : openRecent());

      const state = store.getState();
      const held = new Set([
        ...Object.keys(state.waybills),
        ...Object.values(state.queue).map(({ ops }) => ops[0]?.branchId),
      ]);
      const found = state.directory.branches
        .filter(({ id }) => held.has(id))
        .flatMap(({ id }) => selectBranchWaybills(state, id))
        .filter(({ waybill }) => waybill.number !== null && numberKey(waybill.number) === numberKey(number));
      return { found, complete: fromServer !== null };
    },
  };
}
