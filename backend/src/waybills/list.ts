import { searchTerms, type Page, type WaybillQuery } from '@waybills/domain';
import * as z from 'zod';

import { prepared, type Reader, type Slots } from '../db';
import { changedAfter, changePosition } from '../http/changes';
import { pageOf, readCursor, type Paging } from '../http/paging';
import { matching, SEARCH_INDEX, wantedTokens, type Listed, type WaybillSelect } from './search';

/** At most `limit` rows, from the newest that is older than `before`. */
type Span = { before: number; limit: number };

const seqSchema = z.int();

export const selectWaybills = (db: Pick<Reader, 'sql'>): WaybillSelect =>
  db.sql.selectFrom('waybills').select(['seq', 'document']);

export const within = (rows: WaybillSelect, { before, limit }: Span | Slots<Span>): WaybillSelect =>
  rows.where('seq', '<', before).orderBy('seq', 'desc').limit(limit);

const selectNewest = prepared((sql, span: Slots<Span & { branchId: string }>) =>
  within(selectWaybills({ sql }).where('branchId', '=', span.branchId), span),
);

export function newestPage(paging: Paging, fetch: (span: Span) => Promise<Listed[]>): Promise<Page<Listed>> {
  const before = readCursor(paging.cursor, seqSchema) ?? Number.MAX_SAFE_INTEGER;
  return pageOf(
    paging,
    (limit) => fetch({ before, limit }),
    ({ seq }) => seq,
  );
}

export function listWaybills(db: Reader, query: WaybillQuery): Promise<Page<Listed>> {
  const { branchId, status = null, q, updatedSince } = query;
  const filter = q ? { branchId, status, ...searchTerms(q) } : null;
  const filtered = (): WaybillSelect => {
    const inScope = selectWaybills(db).where((where) => where.and(status ? { branchId, status } : { branchId }));
    return filter ? inScope.where(matching(db.engine, filter)) : inScope;
  };

  if (updatedSince) {
    const changed = filtered()
      .select(['updatedAt', 'id'])
      .where(changedAfter(query))
      .orderBy('updatedAt')
      .orderBy('id');
    return pageOf(query, (limit) => changed.limit(limit).execute(), changePosition);
  }

  const tokens = filter && wantedTokens(filter);
  return newestPage(query, (span) => {
    if (tokens) return SEARCH_INDEX[db.engine].find(db, { ...filter, tokens, ...span });
    return filter || status ? within(filtered(), span).execute() : selectNewest(db, { branchId, ...span });
  });
}
