import { createSelector } from '@reduxjs/toolkit';
import { foldText, type LedgerDirection, type LedgerLine } from '@waybills/domain';

import { selectBranchWaybills } from '@/src/store/select-waybills';
import type { State } from '@/src/store/store';

const STARTING_LABELS: Record<LedgerDirection, string[]> = {
  receivable: ['Pickup', 'Delivery', 'Insurance', 'Packing', 'Rebate'],
  payable: ['Rebate', 'Pickup', 'Delivery', 'Insurance', 'Packing'],
};
const MOST_OFFERED = 8;

/** The ledger lines of the branch's waybills that this device holds, the newest first. */
export const selectPastLines: (state: State, branchId: string) => LedgerLine[] = createSelector(
  [selectBranchWaybills],
  (views) => views.flatMap(({ waybill }) => (waybill.status === 'voided' ? [] : waybill.ledgerLines)),
);

/** The first few words that hold what was typed, each once however it was spelled. */
function matching(words: readonly (string | null)[], typed: string): string[] {
  const wanted = foldText(typed);
  const found = new Map<string, string>();
  for (const word of new Set(words)) {
    if (found.size === MOST_OFFERED) break;
    const key = foldText(word ?? '');
    if (word && key && key.includes(wanted) && !found.has(key)) found.set(key, word.trim());
  }
  return [...found.values()];
}

export type Asked = { typed: string; direction: LedgerDirection; pastLines: readonly LedgerLine[] };

function pastWords(
  { direction, pastLines }: Asked,
  field: 'label' | 'counterparty',
): Record<'same' | 'other', (string | null)[]> {
  const words = (same: boolean): (string | null)[] =>
    pastLines.filter((line) => (line.direction === direction) === same).map((line) => line[field]);
  return { same: words(true), other: words(false) };
}

export function suggestLabels(asked: Asked): string[] {
  const { same, other } = pastWords(asked, 'label');
  return matching([...same, ...STARTING_LABELS[asked.direction], ...other], asked.typed);
}

export function suggestCounterparties(asked: Asked, parties: readonly string[]): string[] {
  const { same, other } = pastWords(asked, 'counterparty');
  return matching([...parties, ...same, ...other], asked.typed);
}
