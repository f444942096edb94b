import { sql } from 'kysely';

import { prepared, type Slots } from '../../db';
import { matching } from './matching';
import { waybillTokens } from './tokens';
import type { SearchIndex, WaybillSelect } from './types';

/** How many of the newest rows are read, for each one wanted, before the index is asked. */
const ROWS_READ_PER_MATCH = 10;

const putTokens = prepared((db, { seq, tokens }: Slots<{ seq: number; tokens: number[] }>) => ({
  compile: () =>
    sql`insert into waybill_search values (${seq}, ${tokens})
          on conflict (seq) do update set tokens = excluded.tokens`.compile(db),
}));

/**
 * GIN finds every match before any can be sorted, which is quick for a rare term and slow for a common one. A common
 * one fills its page from the newest rows, so those are tried first.
 */
export const postgresIndex: SearchIndex = {
  put: (writer, row) => putTokens(writer, { seq: row.seq, tokens: waybillTokens(row) }),

  async find({ sql: db }, search) {
    const { branchId, tokens, before, limit } = search;
    const pageOf = (rows: WaybillSelect): WaybillSelect =>
      rows.where(matching('postgres', search)).orderBy('seq', 'desc').limit(limit);
    const newest = db
      .selectFrom('waybills')
      .selectAll()
      .where('branchId', '=', branchId)
      .where('seq', '<', before)
      .orderBy('seq', 'desc')
      .limit(limit * ROWS_READ_PER_MATCH);
    const recent = await pageOf(db.selectFrom(newest.as('waybills')).select(['seq', 'document'])).execute();
    if (recent.length === limit) return recent;

    const holdsAll = tokens.map((all) => sql`tokens @> ${all}::integer[]`);
    // `seq + 0` keeps the planner from walking the primary key instead of the GIN index.
    const found = sql`array(select seq from waybill_search where (${sql.join(holdsAll, sql` or `)}) and seq + 0 < ${before})`;
    return pageOf(
      db
        .selectFrom('waybills')
        .select(['seq', 'document'])
        .where('seq', '=', sql<number>`any(${found})`),
    ).execute();
  },
};
