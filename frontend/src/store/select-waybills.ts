import { createSelector, weakMapMemoize } from '@reduxjs/toolkit';
import {
  matchesSearch,
  newestFirst,
  searchTerms,
  waybillSearchKeys,
  type Waybill,
  type WaybillStatus,
} from '@waybills/domain';

import type { OpenForm } from './open-form';
import { createOverlay } from './overlay';
import type { WaybillOp } from './pending-op';
import { BLANK_WAYBILLS, type WaybillShelf } from './shelves';
import type { State } from './store';
import { viewOfWaybill, type WaybillView } from './waybill-view';

const overlay = createOverlay<WaybillOp, WaybillView>(viewOfWaybill);

export function selectWaybillShelf(state: State, branchId: string): WaybillShelf {
  return state.waybills[branchId] ?? BLANK_WAYBILLS;
}

export function selectCachedWaybill(state: State, id: string): Waybill | null {
  for (const { rows } of Object.values(state.waybills)) {
    const found = rows.find((row) => row.id === id);
    if (found) return found;
  }
  return null;
}

export function selectWaybillView(state: State, id: string): WaybillView | null {
  const queue = state.queue[id];
  return queue?.ops[0]?.entity === 'party' ? null : overlay.one(selectCachedWaybill(state, id), queue);
}

/** Every waybill of a branch that this device knows: those that the server lacks, then the rest, each newest first. */
export const selectBranchWaybills: (state: State, branchId: string) => readonly WaybillView[] = createSelector(
  [
    (state: State, branchId: string) => selectWaybillShelf(state, branchId).rows,
    (state: State) => state.queue,
    (_: State, branchId: string) => branchId,
  ],
  (rows, queues, branchId) => {
    const { cached, queuedOnly } = overlay.all(rows, queues, (op) => op.branchId === branchId);
    return [...queuedOnly.sort((a, b) => newestFirst(a.waybill, b.waybill)), ...cached];
  },
);

export type WaybillFilter = { q: string; status: WaybillStatus | null };

const keysOf = weakMapMemoize(waybillSearchKeys);

/** A search takes all that matches. The plain list stops at the shelf's floor, so that it has no gaps. */
export function filterWaybills(
  views: readonly WaybillView[],
  { q, status }: WaybillFilter,
  floor: WaybillShelf['floor'],
): readonly WaybillView[] {
  const terms = searchTerms(q);
  if (terms.text === '' && status === null) {
    return floor ? views.filter(({ waybill, unsynced }) => unsynced || newestFirst(waybill, floor) <= 0) : views;
  }
  return views.filter(
    ({ waybill }) => (status === null || waybill.status === status) && matchesSearch(keysOf(waybill), terms),
  );
}

/** A branch's unsaved forms, the last typed first. */
export const selectOpenForms: (state: State, branchId: string) => OpenForm[] = createSelector(
  [(state: State) => state.forms, (_: State, branchId: string) => branchId],
  (forms, branchId) =>
    Object.values(forms)
      .filter((form) => form.branchId === branchId)
      .sort((a, b) => b.keptAt - a.keptAt),
);

/** A branch that was taken away has no list of its own, so every other list offers its forms too. */
export const selectListedForms: (state: State, branchId: string) => OpenForm[] = createSelector(
  [selectOpenForms, (state: State) => state.forms, (state: State) => state.directory.lostBranches],
  (own, forms, lost) => [
    ...own,
    ...Object.values(forms).filter((form) => lost.some(({ branch }) => branch.id === form.branchId)),
  ],
);
