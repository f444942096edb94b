import { DEFAULT_PAGE_ROWS, pagingSchema, partySchema, waybillSchema } from '@waybills/domain';
import type { Expression, ExpressionBuilder, SqlBool } from 'kysely';
import * as z from 'zod';

import { instantOf, type Reader, type Tables } from '../db';
import { changedAfter, changePosition } from '../http/changes';
import { cursorOf } from '../http/paging';
import { partyOf } from '../parties/rows';
import { waybillOf } from '../waybills/rows';

export const changeQuerySchema = pagingSchema.extend({
  entity: z.enum(['waybill', 'party']).optional().describe('Only this kind of record'),
});

export const changePageSchema = z.object({
  items: z.array(
    z.discriminatedUnion('entity', [
      z.object({ entity: z.literal('waybill'), record: waybillSchema }),
      z.object({ entity: z.literal('party'), record: partySchema }),
    ]),
  ),
  nextCursor: z.string().describe('Where to go on from, now or at any later time. Never null'),
  hasMore: z.boolean().describe('False when the feed has caught up'),
});
type ChangePage = z.infer<typeof changePageSchema>;
type Change = ChangePage['items'][number];

const START = cursorOf(['', '']);

function oldestFirst({ record: a }: Change, { record: b }: Change): number {
  return a.updatedAt + a.id < b.updatedAt + b.id ? -1 : 1;
}

/**
 * The records changed since a cursor, each as it now stands. Nothing can be skipped: a write takes its `updatedAt`
 * from the clock row and holds that row until it commits, so no commit lands behind a cursor.
 */
export async function listChanges(
  { sql }: Reader,
  orgId: string,
  { cursor, entity, limit = DEFAULT_PAGE_ROWS }: z.infer<typeof changeQuerySchema>,
): Promise<ChangePage> {
  // Both tables are read up to one instant. Otherwise a party could carry the cursor past a waybill that was
  // committed between the two queries.
  const { lastTick } = await sql.selectFrom('clock').select('lastTick').executeTakeFirstOrThrow();
  const unread = (row: ExpressionBuilder<Tables, 'waybills' | 'parties'>): Expression<SqlBool> =>
    row.and([row('orgId', '=', orgId), changedAfter({ cursor }), row('updatedAt', '<=', instantOf(lastTick))]);

  const waybills = sql.selectFrom('waybills').select('document').where(unread).orderBy('updatedAt').orderBy('id');
  const parties = sql.selectFrom('parties').selectAll().where(unread).orderBy('updatedAt').orderBy('id');
  const changes: Change[] = [];
  if (entity !== 'party') {
    for (const row of await waybills.limit(limit + 1).execute())
      changes.push({ entity: 'waybill', record: waybillOf(row) });
  }
  if (entity !== 'waybill') {
    for (const row of await parties.limit(limit + 1).execute()) changes.push({ entity: 'party', record: partyOf(row) });
  }

  const items = changes.sort(oldestFirst).slice(0, limit);
  const last = items.at(-1)?.record;
  const nextCursor = last ? cursorOf(changePosition(last)) : (cursor ?? START);
  return { items, nextCursor, hasMore: changes.length > limit };
}
