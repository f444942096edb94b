import { sameFields, type ContentField } from './changes';
import { CHARGE_FIELDS } from './charges';
import type { WaybillContent } from './waybill-input';

/**
 * What is chosen as one in a conflict. Half of one person's charges with half of another's would be a price that
 * nobody agreed, and a party's link to the address book goes with its name.
 */
export const MERGE_PARTS = {
  number: ['number'],
  customerRef: ['customerRef'],
  date: ['date'],
  originCityId: ['originCityId'],
  destCityId: ['destCityId'],
  consignorName: ['consignorName', 'consignorId'],
  consignorPhone: ['consignorPhone'],
  consignorAddress: ['consignorAddress'],
  consigneeName: ['consigneeName', 'consigneeId'],
  consigneePhone: ['consigneePhone'],
  consigneeAddress: ['consigneeAddress'],
  cargoLines: ['cargoLines'],
  charges: CHARGE_FIELDS,
  remarks: ['remarks'],
} as const satisfies Record<string, readonly ContentField[]>;

export type MergePart = keyof typeof MERGE_PARTS;
export type Side = 'mine' | 'theirs';

/** Two copies and the one that both came from. With no `start`, every difference counts as made by both. */
export type Fork = { start: WaybillContent | null } & Record<Side, WaybillContent>;

export type Difference = { part: MergePart; changedBy: Side | 'both' };

/** Where the two copies differ, in the order of the form. */
export function differencesOf({ start, mine, theirs }: Fork): Difference[] {
  return (Object.keys(MERGE_PARTS) as MergePart[]).flatMap((part): Difference[] => {
    const same = (a: WaybillContent | null, b: WaybillContent): boolean => !!a && sameFields(a, b, MERGE_PARTS[part]);
    if (same(mine, theirs)) return [];
    return [{ part, changedBy: same(start, theirs) ? 'mine' : same(start, mine) ? 'theirs' : 'both' }];
  });
}

export type MergeChoices = Partial<Record<MergePart, Side>>;

/** Unless the user chooses otherwise, their edits are laid on the server's copy. */
export function sideTaken({ part, changedBy }: Difference, choices: MergeChoices): Side {
  return choices[part] ?? (changedBy === 'theirs' ? 'theirs' : 'mine');
}

export function mergeFork(fork: Fork, choices: MergeChoices = {}): WaybillContent {
  const fields = differencesOf(fork)
    .filter((difference) => sideTaken(difference, choices) === 'mine')
    .flatMap(({ part }) => MERGE_PARTS[part]);
  return { ...fork.theirs, ...Object.fromEntries(fields.map((field) => [field, fork.mine[field]])) };
}
