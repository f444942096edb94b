import { searchTerms, type Page, type SearchTerms, type WaybillQuery } from '@waybills/domain';
import { sql, type Expression, type SqlBool } from 'kysely';
import * as z from 'zod';

import type { Engine, Reader } from '../db';
import { changedAfter, changePosition } from '../http/changes';
import { pageOf, readCursor, type Paging } from '../http/paging';
import { SEARCH_INDEX, wantedTokens, type Listed, type WaybillSelect } from './search';

const POSITION_OF = { sqlite: sql`instr`, postgres: sql`strpos` };
const seqSchema = z.int();

/** The domain's `matchesSearch`, in SQL. */
function matches(engine: Engine, { text, digits }: SearchTerms): Expression<SqlBool> {
  const inText = sql<SqlBool>`${POSITION_OF[engine]}(search_text, ${text}) > 0`;
  return digits === null ? inText : sql`(${inText} or ${POSITION_OF[engine]}(search_digits, ${digits}) > 0)`;
}

export const selectWaybills = (db: Reader): WaybillSelect => db.sql.selectFrom('waybills').select(['seq', 'document']);

const beforeOf = ({ cursor }: Paging): number => readCursor(cursor, seqSchema) ?? Number.MAX_SAFE_INTEGER;

export function newestPage(rows: WaybillSelect, paging: Paging): Promise<Page<Listed>> {
  const rest = rows.where('seq', '<', beforeOf(paging)).orderBy('seq', 'desc');
  return pageOf(
    paging,
    (limit) => rest.limit(limit).execute(),
    ({ seq }) => seq,
  );
}

export function listWaybills(db: Reader, query: WaybillQuery): Promise<Page<Listed>> {
  const { branchId, status, q, updatedSince } = query;
  const terms = q ? searchTerms(q) : null;
  const matching = (rows: WaybillSelect): WaybillSelect => {
    const inScope = rows.where((where) => where.and(status ? { branchId, status } : { branchId }));
    return terms ? inScope.where(matches(db.engine, terms)) : inScope;
  };

  if (updatedSince) {
    const changed = matching(selectWaybills(db))
      .select(['updatedAt', 'id'])
      .where(changedAfter(query))
      .orderBy('updatedAt')
      .orderBy('id');
    return pageOf(query, (limit) => changed.limit(limit).execute(), changePosition);
  }

  const tokens = terms && wantedTokens(branchId, terms, status);
  if (!tokens) return newestPage(matching(selectWaybills(db)), query);
  const search = { branchId, matching, tokens, before: beforeOf(query) };
  return pageOf(
    query,
    (limit) => SEARCH_INDEX[db.engine].find(db, { ...search, limit }),
    ({ seq }) => seq,
  );
}
