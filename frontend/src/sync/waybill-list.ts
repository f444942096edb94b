import { DEFAULT_PAGE_ROWS, LIMITS, newestFirst, type Page, type Waybill } from '@waybills/domain';

import { CACHED_WAYBILLS, latestChange, withWaybills, type WaybillShelf } from '../store/shelves';
import type { Cache } from './cache';
import type { Context } from './context';
import type { Load } from './loads';

/** With more changes than this it is quicker to read the list afresh. */
const CATCH_UP_PAGES = 3;

export type WaybillList = {
  /** Shows what the device holds of a branch, then brings it up to date. Progress is in `loads[branchId]`. */
  refresh(branchId: string): Promise<void>;
  /** Reads the next older page. It rejects when the server does not give it. */
  loadMore(branchId: string): Promise<void>;
};

function endOf({ items, nextCursor }: Page<Waybill>): Pick<WaybillShelf, 'cursor' | 'floor'> {
  const last = items.at(-1);
  return { cursor: nextCursor, floor: nextCursor && last ? { createdAt: last.createdAt, id: last.id } : null };
}

export function createWaybillList(
  { client, clock, store }: Context,
  { waybills: shelves }: Cache,
  load: Load,
): WaybillList {
  const loadingMore = new Map<string, Promise<void>>();

  async function readFirstPage(branchId: string): Promise<void> {
    const page = await client.waybills({ branchId, limit: DEFAULT_PAGE_ROWS });
    const fresh = { ...endOf(page), mark: latestChange(page.items, null), loadedAt: clock.now() };
    await shelves.change(branchId, (shelf) => {
      // A shelf that fell too far behind starts again, because the changes to its older rows will never be read.
      const rows = shelf.mark ? shelf.rows.filter(({ updatedAt }) => updatedAt > (fresh.mark ?? '')) : shelf.rows;
      return withWaybills({ ...fresh, rows }, page.items);
    });
  }

  /** False when there were too many changes. */
  async function catchUp(branchId: string, updatedSince: string): Promise<boolean> {
    const changes: Waybill[] = [];
    let cursor: string | undefined;
    for (let pages = 0; pages < CATCH_UP_PAGES; pages++) {
      const page = await client.waybills({ branchId, updatedSince, cursor, limit: LIMITS.pageRows });
      changes.push(...page.items);
      cursor = page.nextCursor ?? undefined;
      if (cursor) continue;
      const fresh = { mark: latestChange(changes, updatedSince), loadedAt: clock.now() };
      // A shelf dropped meanwhile is not made whole by its changes alone.
      await shelves.change(branchId, (shelf) =>
        shelf.mark === updatedSince ? { ...withWaybills(shelf, changes), ...fresh } : shelf,
      );
      return true;
    }
    return false;
  }

  /** A trimmed shelf has lost its cursor, and walks down from the top until it passes its floor. */
  async function readOlder(branchId: string): Promise<void> {
    const { floor, cursor } = await shelves.open(branchId);
    if (!floor) return;
    let end = { floor: null, cursor } as ReturnType<typeof endOf>;
    const rows: Waybill[] = [];
    do {
      const page = await client.waybills({
        branchId,
        cursor: end.cursor ?? undefined,
        limit: cursor ? 2 * DEFAULT_PAGE_ROWS : LIMITS.pageRows,
      });
      rows.push(...page.items);
      end = endOf(page);
    } while (end.floor && newestFirst(end.floor, floor) <= 0);
    await shelves.change(branchId, (shelf) =>
      shelf.floor === floor ? { ...withWaybills(shelf, rows), ...end } : shelf,
    );
  }

  function loadMore(branchId: string): Promise<void> {
    const reading = loadingMore.get(branchId) ?? readOlder(branchId).finally(() => loadingMore.delete(branchId));
    loadingMore.set(branchId, reading);
    return reading;
  }

  /** Recent waybills serve search and suggestions offline, so they are fetched before anyone scrolls to them. */
  async function stockUp(branchId: string): Promise<void> {
    const isShort = (shelf?: WaybillShelf): boolean => !!shelf?.floor && shelf.rows.length < CACHED_WAYBILLS;
    while (isShort(store.getState().waybills[branchId]) && store.getState().connection === 'online')
      await loadMore(branchId);
  }

  return {
    loadMore,
    async refresh(branchId) {
      await shelves.open(branchId);
      await load(branchId, async () => {
        const { mark } = await shelves.open(branchId);
        if (!mark || !(await catchUp(branchId, mark))) await readFirstPage(branchId);
        stockUp(branchId).catch(() => undefined);
      });
    },
  };
}
