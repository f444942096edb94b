import { sql, type Expression } from 'kysely';

import { prepared, type Slots } from '../../db';
import { limitOf, newestOfBranch } from '../pages';
import { waybillTokens } from './tokens';
import type { SearchIndex } from './types';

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

  select(search, condition) {
    const { branchId, tokens, otherTokens, before } = search;
    const limit = limitOf(search);
    const matches = sql`branch_id = ${branchId} and ${condition} order by seq desc limit ${limit}`;
    const newest = newestOfBranch(
      { branchId, before, limit: sql`${limit} * ${sql.lit(ROWS_READ_PER_MATCH)}` },
      sql`null`,
    );
    const isFull = sql`(select count(*) from recent) = ${limit}`;
    const holds = (all: Expression<unknown>): Expression<unknown> =>
      sql`tokens @> string_to_array(${all}, ' ')::integer[]`;
    // `seq + 0` keeps the planner from walking the primary key instead of the GIN index.
    return sql`(
      with recent as materialized (select seq from waybills where seq = any(array${newest}) and ${matches})
      select seq from recent where ${isFull}
      union all (
        select seq from waybills where not ${isFull} and seq = any(array(
          select seq from waybill_search where (${holds(tokens)} or ${holds(otherTokens)}) and seq + 0 < ${before}
        )) and ${matches}
      )
    )`;
  },
};
