import { DEFAULT_PAGE_ROWS, invalid, Refused, type Page } from '@waybills/domain';
import * as z from 'zod';

export type Paging = { cursor?: string; limit?: number };

/** Where a page ended: the sort key of its last row. */
type Position = string | number | (string | number)[];

/** Part of a position. PostgreSQL cannot compare text that holds a NUL. */
export const positionText = z.string().regex(/^[^\0]*$/);

export function cursorOf(position: Position): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

export function readCursor<Shape extends Position>(cursor: string | undefined, shape: z.ZodType<Shape>): Shape | null {
  if (cursor === undefined) return null;
  try {
    return shape.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw new Refused(invalid({ cursor: 'Use the nextCursor of the page before' }));
  }
}

/** `fetch` is asked for one row more than the page holds, which tells whether another page follows. */
export async function pageOf<Row>(
  { limit = DEFAULT_PAGE_ROWS }: Paging,
  fetch: (rows: number) => Promise<Row[]>,
  positionOf: (row: Row) => Position,
): Promise<Page<Row>> {
  const rows = await fetch(limit + 1);
  return {
    items: rows.slice(0, limit),
    nextCursor: rows.length > limit ? cursorOf(positionOf(rows[limit - 1]!)) : null,
  };
}
