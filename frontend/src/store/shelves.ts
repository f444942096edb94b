import { newestFirst, type Party, type Waybill } from '@waybills/domain';

import { newerCopy, type ServerCopy } from './pending-op';
import { sortByName } from './sort-by-name';

export const CACHED_WAYBILLS = 500;
const CACHED_PARTIES = 100_000;

/** What the device holds of one branch's waybills or one organisation's parties. */
export type Shelf<Row> = {
  rows: readonly Row[];
  /** Every change up to this `updatedAt` is in the rows. */
  mark: string | null;
  /** Where the walk through the server's pages goes on. */
  cursor: string | null;
  /** Null when the server has never been read for it. */
  loadedAt: number | null;
};

export type PartyShelf = Shelf<Party> & {
  /** The greatest `updatedAt` of an unfinished walk. It becomes the mark at the walk's end. */
  reached: string | null;
};

export type WaybillShelf = Shelf<Waybill> & {
  /** The list has no gaps down to this waybill; older rows came by search. Null when it reaches the branch's first. */
  floor: Pick<Waybill, 'createdAt' | 'id'> | null;
};

const blank = { rows: [], mark: null, cursor: null, loadedAt: null };
export const BLANK_PARTIES: PartyShelf = { ...blank, reached: null };
export const BLANK_WAYBILLS: WaybillShelf = { ...blank, floor: null };

/** Returns the same array when nothing in `fresh` is newer. */
function mergeRows<Row extends ServerCopy>(
  rows: readonly Row[],
  fresh: readonly Row[],
  sorted: (rows: Row[]) => Row[],
): readonly Row[] {
  const byId = new Map(rows.map((row) => [row.id, row]));
  let changed = false;
  for (const row of fresh) {
    if (newerCopy(byId.get(row.id) ?? null, row) !== row) continue;
    byId.set(row.id, row);
    changed = true;
  }
  return changed ? sorted([...byId.values()]) : rows;
}

export function withWaybills(shelf: WaybillShelf, fresh: readonly Waybill[]): WaybillShelf {
  const rows = mergeRows(shelf.rows, fresh, (all) => all.sort(newestFirst));
  return rows === shelf.rows ? shelf : { ...shelf, rows };
}

/** Deleted parties stay, so that a late reply cannot bring one back. */
export function withParties(shelf: PartyShelf, fresh: readonly Party[]): PartyShelf {
  const rows = mergeRows(shelf.rows, fresh, (all) => sortByName(all, ({ name }) => name));
  return rows === shelf.rows ? shelf : { ...shelf, rows };
}

export function trimWaybills(shelf: WaybillShelf): WaybillShelf {
  const last = shelf.rows[CACHED_WAYBILLS - 1];
  if (!last || shelf.rows.length === CACHED_WAYBILLS) return shelf;
  const rows = shelf.rows.slice(0, CACHED_WAYBILLS);
  const keepsFloor = shelf.floor !== null && newestFirst(shelf.floor, last) <= 0;
  return keepsFloor
    ? { ...shelf, rows }
    : { ...shelf, rows, cursor: null, floor: { createdAt: last.createdAt, id: last.id } };
}

/** An address book too large to keep is read again from the start at the next launch. */
export function trimParties(shelf: PartyShelf): PartyShelf {
  if (shelf.rows.length <= CACHED_PARTIES) return shelf;
  return { ...BLANK_PARTIES, rows: shelf.rows.slice(0, CACHED_PARTIES), loadedAt: shelf.loadedAt };
}

export function latestChange(rows: readonly ServerCopy[], since: string | null): string | null {
  return rows.reduce((latest, { updatedAt }) => (latest === null || updatedAt > latest ? updatedAt : latest), since);
}
