import { DEFAULT_PAGE_ROWS, type Page } from '@waybills/domain';

type Row = { id: string; createdAt?: string; updatedAt: string };
type Paging = { cursor?: string; limit?: number; updatedSince?: string };

/** The cursor is the last row's place in the order, so that a write between two pages skips and repeats nothing. */
function pageOf<Item>(
  rows: Item[],
  placeOf: (row: Item) => string,
  direction: 1 | -1,
  { cursor, limit = DEFAULT_PAGE_ROWS }: Paging,
): Page<Item> {
  const compare = (a: string, b: string): number => direction * (a < b ? -1 : Number(a > b));
  const rest = rows
    .filter((row) => !cursor || compare(placeOf(row), cursor) > 0)
    .sort((a, b) => compare(placeOf(a), placeOf(b)));
  return { items: rest.slice(0, limit), nextCursor: rest.length > limit ? placeOf(rest[limit - 1]!) : null };
}

export function pageOfNewest<Item extends Row>(rows: Item[], paging: Paging): Page<Item> {
  return pageOf(rows, ({ createdAt, id }) => `${createdAt} ${id}`, -1, paging);
}

export function pageOfChanges<Item extends Row>(rows: Item[], paging: Paging): Page<Item> {
  const changed = rows.filter(({ updatedAt }) => updatedAt > (paging.updatedSince ?? ''));
  return pageOf(changed, ({ updatedAt, id }) => `${updatedAt} ${id}`, 1, paging);
}
