import { directorySlice } from '../store/directory-slice';
import { preferencesSlice } from '../store/preferences-slice';
import { selectCurrentBranch } from '../store/select-directory';
import { trimWaybills } from '../store/shelves';
import type { RefreshParties } from './address-book';
import type { Cache } from './cache';
import type { Context } from './context';
import type { Load } from './loads';
import { painted, within } from './waiting';
import type { WaybillList } from './waybill-list';

/** A large address book takes a while to read, so the list goes first, but a slow server must not hold the book back. */
const LIST_HEAD_START_MS = 500;

export type Branches = {
  /** Switches at once, shows the branch's cached list and reloads it. */
  choose(branchId: string): Promise<void>;
  /** Reads the recent branches' lists into memory, so that a switch to one paints at once. */
  preload(): void;
  /** Reads memberships, branches and cities afresh. Progress is in `loads.directory`. */
  refresh(): Promise<void>;
  /** Brings the current branch's list and address book up to date. */
  refreshCurrent(): Promise<void>;
  /** The user has read that a branch was taken away. */
  lossExplained(): void;
};

type Parts = { cache: Cache; load: Load; list: WaybillList; refreshParties: RefreshParties };

export function createBranches(
  { store, client, clock, device }: Context,
  { cache, load, list, refreshParties }: Parts,
): Branches {
  const { accessLoaded, citiesLoaded, lossExplained } = directorySlice.actions;

  async function refreshCurrent(): Promise<void> {
    const branch = selectCurrentBranch(store.getState());
    if (!branch) return;
    const listed = list.refresh(branch.id);
    await within(device.clock, LIST_HEAD_START_MS, listed, undefined);
    await Promise.all([listed, refreshParties(branch.orgId)]);
  }

  async function choose(branchId: string): Promise<void> {
    const left = selectCurrentBranch(store.getState());
    store.dispatch(preferencesSlice.actions.branchChosen(branchId));
    if (left && left.id !== branchId) void cache.waybills.change(left.id, trimWaybills);
    await Promise.all([cache.waybills.open(branchId), painted(device)]);
    await Promise.all([refreshCurrent(), cache.prune()]);
  }

  async function readAccess(): Promise<void> {
    const [profile, branches] = await Promise.all([client.profile(), client.branches()]);
    const hadBranch = selectCurrentBranch(store.getState()) !== null;
    store.dispatch(accessLoaded({ profile, branches, at: clock.now() }));
    const [only, ...others] = store.getState().directory.branches;
    if (!selectCurrentBranch(store.getState())) {
      if (only && others.length === 0) void choose(only.id);
    } else if (!hadBranch) {
      // The choice outlives sign-out, but the branch itself is known again only now.
      void refreshCurrent();
    }
    await cache.prune();
  }

  const readCities = async (): Promise<void> =>
    void store.dispatch(citiesLoaded({ cities: await client.cities(), at: clock.now() }));

  return {
    choose,
    refreshCurrent,
    preload: () =>
      store.getState().preferences.recentBranchIds.forEach((branchId) => void cache.waybills.open(branchId)),
    refresh: () => load('directory', async () => void (await Promise.all([readAccess(), readCities()]))),
    lossExplained: () => void store.dispatch(lossExplained()),
  };
}
