import { sql, type RawBuilder } from 'kysely';

import { prepared, slotsOf, type Slots, type Tables } from '../../db';
import { limitOf } from '../pages';
import { waybillTokens } from './tokens';
import type { SearchIndex } from './types';

const addToBacklog = prepared((db, row: Slots<Tables['searchBacklog']>) =>
  db
    .insertInto('searchBacklog')
    .orReplace()
    .values(slotsOf(row, ['seq', 'branchId', 'tokens'])),
);

/**
 * FTS5 walks the rows that hold all the tokens from the newest down, and stops when the page is full. It writes and
 * merges a segment at every commit, which would cost more than the rest of a save, so waybills wait in a backlog that
 * a trigger moves in when it is full. Until then a search reads them from there.
 */
export const sqliteIndex: SearchIndex = {
  put: (writer, row) =>
    addToBacklog(writer, { seq: row.seq, branchId: row.branchId, tokens: JSON.stringify(waybillTokens(row)) }),

  select(search, condition) {
    const { branchId, tokens, otherTokens, before } = search;
    // A cross join fixes the order of the loops: the candidates first, then each one's row by its key.
    const matchesAmong = (candidates: RawBuilder<unknown>): RawBuilder<unknown> => sql`select seq from (
      select seq from (${candidates}) cross join waybills
      where seq = candidate and candidate < cast(${before} as integer) and branch_id = ${branchId} and ${condition}
      order by candidate desc limit ${limitOf(search)}
    )`;
    const expression = sql`concat_ws(' OR ', ${tokens}, ${otherTokens})`;
    const indexed = sql`select rowid as candidate from waybill_search where waybill_search match ${expression}`;
    const waiting = sql`select seq as candidate from search_backlog where branch_id = ${branchId}`;
    return sql`(${matchesAmong(indexed)} union ${matchesAmong(waiting)})`;
  },
};
