import { sql } from 'kysely';

import { prepared, type Slots } from '../../db';
import type { SearchIndex, WaybillSelect } from './types';

const put = prepared((db, { seq, words }: Slots<{ seq: number; words: string }>) => ({
  compile: () => sql`insert or replace into waybill_search (rowid, tokens) values (${seq}, ${words})`.compile(db),
}));

/** FTS5 walks the rows that hold all the tokens from the newest down, and stops when the page is full. */
export const sqliteIndex: SearchIndex = {
  put: (writer, { seq, tokens }) => put(writer, { seq, words: tokens.join(' ') }),

  find({ sql: db }, { matching, tokens, before, limit }) {
    const expression = tokens.map((all) => `(${all.join(' ')})`).join(' OR ');
    // A cross join fixes the order of the loops: the index first, then each of its rows by key.
    const candidates = db
      .selectFrom(sql`waybill_search`.as('found'))
      .crossJoin('waybills')
      .select(['seq', 'document'])
      .where(sql<boolean>`found.waybill_search match ${expression} and found.rowid < cast(${before} as integer)`)
      .where('seq', '=', sql<number>`found.rowid`)
      .orderBy(sql`found.rowid`, 'desc')
      .limit(limit);
    return matching(candidates as WaybillSelect).execute();
  },
};
