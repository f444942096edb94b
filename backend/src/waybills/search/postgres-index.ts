import { sql, type Expression } from 'kysely';

import { prepared, type Slots } from '../../db';
import { limitOf, newestOfBranch } from '../pages';
import { waybillTokens } from './tokens';
import type { SearchIndex } from './types';

/** With this many holders a term may be common. */
const MANY_HOLDERS = sql.lit(1_000);
/** How many of the newest rows are read for each match wanted, before all the holders are. */
const ROWS_READ_PER_MATCH = sql.lit(10);

const putTokens = prepared((db, { seq, tokens }: Slots<{ seq: number; tokens: number[] }>) => ({
  compile: () =>
    sql`insert into waybill_search values (${seq}, ${tokens})
          on conflict (seq) do update set tokens = excluded.tokens`.compile(db),
}));

const holds = (tokens: Expression<unknown>): Expression<unknown> =>
  sql`tokens @> string_to_array(${tokens}, ' ')::integer[]`;

/**
 * GIN reads every holder of the tokens before any can be sorted, which is quick for a rare term and slow for a common
 * one. So once they prove to be many, the newest rows are tried, from which a common term fills its page.
 */
export const postgresIndex: SearchIndex = {
  put: (writer, row) => putTokens(writer, { seq: row.seq, tokens: waybillTokens(row) }),

  select(search, condition) {
    const { branchId, tokens, otherTokens, before } = search;
    const limit = limitOf(search);
    const matchesAmong = (seqs: Expression<unknown>): Expression<unknown> => sql`
      select seq from waybills where seq = any(${seqs}) and branch_id = ${branchId} and ${condition}
      order by seq desc limit ${limit}`;
    const newest = newestOfBranch(
      'postgres',
      { branchId, before, limit: sql`${limit} * ${ROWS_READ_PER_MATCH}` },
      sql`null`,
    );
    // `seq + 0` keeps the planner from walking the primary key instead of the GIN index.
    return sql`(
      with holders as materialized (
        select seq from waybill_search where (${holds(tokens)} or ${holds(otherTokens)}) and seq + 0 < ${before}
      ), recent as materialized (${matchesAmong(sql`array${newest}`)})
      ${matchesAmong(sql`case
        when exists (select from holders offset ${MANY_HOLDERS}) and (select count(*) from recent) = ${limit}
        then array(select seq from recent) else array(select seq from holders)
      end`)}
    )`;
  },
};
