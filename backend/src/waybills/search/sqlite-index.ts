import { sql, type RawBuilder } from 'kysely';

import { prepared, slotsOf, type Reader, type Slots } from '../../db';
import { matching } from './matching';
import { waybillTokens } from './tokens';
import type { Indexed, Listed, Search, SearchIndex } from './types';

const LONGEST_BACKLOG = 250;

const addToBacklog = prepared((db, row: Slots<Indexed>) =>
  db
    .insertInto('searchBacklog')
    .orIgnore()
    .values(slotsOf(row, ['seq', 'branchId'])),
);
const selectBacklogLength = prepared((db) =>
  db.selectFrom('searchBacklog').select(({ fn }) => fn.countAll<number>().as('length')),
);

const selectMatches = prepared<Search & { expression: string }, Listed>((db, search) => {
  const { branchId, expression, before, limit } = search;
  // A cross join fixes the order of the loops: the candidates first, then each one's row by its key.
  const matchesAmong = (candidates: RawBuilder<unknown>): RawBuilder<unknown> => sql`select seq from (
    select seq from (${candidates}) cross join waybills
    where seq = found and found < cast(${before} as integer) and ${matching('sqlite', search)}
    order by found desc limit ${limit}
  )`;
  const indexed = sql`select rowid as found from waybill_search where waybill_search match ${expression}`;
  const waiting = sql`select seq as found from search_backlog where branch_id = ${branchId}`;
  return db
    .selectFrom('waybills')
    .select(['seq', 'document'])
    .where(sql<boolean>`seq in (${matchesAmong(indexed)} union all ${matchesAmong(waiting)})`)
    .orderBy('seq', 'desc')
    .limit(limit);
});

async function indexBacklog({ sql: db }: Reader): Promise<void> {
  const rows = await db
    .selectFrom('waybills')
    .select(['seq', 'branchId', 'status', 'searchText', 'searchDigits'])
    .where('seq', 'in', db.selectFrom('searchBacklog').select('seq'))
    .orderBy('seq')
    .execute();
  const entries = JSON.stringify(rows.map((row) => [row.seq, waybillTokens(row).join(' ')]));
  await sql`insert or replace into waybill_search (rowid, tokens)
            select value ->> 0, value ->> 1 from json_each(${entries})`.execute(db);
  await db.deleteFrom('searchBacklog').execute();
}

/**
 * FTS5 walks the rows that hold all the tokens from the newest down, and stops when the page is full. It writes and
 * merges a segment at every commit, which would cost more than the rest of a save, so waybills enter it in batches.
 * Until then a search reads them from the backlog.
 */
export const sqliteIndex: SearchIndex = {
  async put(writer, row) {
    await addToBacklog(writer, row);
    const [backlog] = await selectBacklogLength(writer, {});
    if (backlog!.length >= LONGEST_BACKLOG) await indexBacklog(writer);
  },

  find: (reader, search) =>
    selectMatches(reader, { ...search, expression: search.tokens.map((all) => `(${all.join(' ')})`).join(' OR ') }),
};
