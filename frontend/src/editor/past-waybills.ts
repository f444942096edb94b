import { createSelector } from '@reduxjs/toolkit';
import { foldText, sameContent, type Waybill } from '@waybills/domain';

import { selectBranchWaybills } from '@/src/store/select-waybills';
import type { State } from '@/src/store/store';

/** As many as the device stores for a branch, however far its list has been scrolled. */
const REMEMBERED = 500;

/** While a backlog syncs, the same waybills come back one by one, and suggestions need not be made again for that. */
function teachTheSame(a: readonly Waybill[], b: readonly Waybill[]): boolean {
  const before = new Map(a.map((waybill) => [waybill.id, waybill]));
  const isKnown = (waybill: Waybill, held = before.get(waybill.id)): boolean =>
    held === waybill || (held !== undefined && sameContent(held, waybill));
  return a.length === b.length && b.every((waybill) => isKnown(waybill));
}

/** What suggestions learn from, newest first. A voided waybill may have been a mistake. */
export const selectPastWaybills: (state: State, branchId: string) => Waybill[] = createSelector(
  [selectBranchWaybills],
  (views) => views.slice(0, REMEMBERED).flatMap(({ waybill }) => (waybill.status === 'voided' ? [] : waybill)),
  { memoizeOptions: { resultEqualityCheck: teachTheSame } },
);

/** Each name once, with the form in which it is searched. */
export const selectPastGoods: (state: State, branchId: string) => { name: string; key: string }[] = createSelector(
  [selectPastWaybills],
  (waybills) => {
    const names = new Set(waybills.flatMap(({ cargoLines }) => cargoLines.flatMap(({ name }) => name ?? [])));
    return [...names].map((name) => ({ name, key: foldText(name) }));
  },
);
