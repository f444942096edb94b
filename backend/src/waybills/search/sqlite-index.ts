import { sql } from 'kysely';

import { prepared, slotsOf, type Reader, type Slots } from '../../db';
import { waybillTokens } from './tokens';
import type { Indexed, SearchIndex, WaybillSelect } from './types';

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

  find({ sql: db }, { branchId, matching, tokens, before, limit }) {
    const expression = tokens.map((all) => `(${all.join(' ')})`).join(' OR ');
    const candidates = sql`(
      select rowid as found from waybill_search where waybill_search match ${expression} and rowid < cast(${before} as integer)
    )`;
    const waiting = sql`(select seq as found from search_backlog where branch_id = ${branchId} and seq < ${before})`;
    // A cross join fixes the order of the loops: the candidates first, then each one's row by its key.
    const matchesAmong = (source: typeof candidates): WaybillSelect =>
      matching(
        db
          .selectFrom(source.as('candidates'))
          .crossJoin('waybills')
          .select(['seq', 'document'])
          .where('seq', '=', sql<number>`found`)
          .orderBy(sql`found`, 'desc')
          .limit(limit) as WaybillSelect,
      );
    return db
      .selectFrom('waybills')
      .select(['seq', 'document'])
      .where(
        sql<boolean>`seq in (select seq from ${matchesAmong(candidates)} union select seq from ${matchesAmong(waiting)})`,
      )
      .orderBy('seq', 'desc')
      .limit(limit)
      .execute();
  },
};
