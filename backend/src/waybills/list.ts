import { searchTerms, type WaybillQuery } from '@waybills/domain';

import type { Reader } from '../db';
import { changedAfter, changePosition } from '../http/changes';
import { pageOf } from '../http/paging';
import { newestFirst, newestOfBranch, storedPageOf, type StoredPage } from './pages';
import { foundByIndex, matching, searchLookup, type Filter } from './search';

const pageOfBranch = newestFirst<Pick<Filter, 'branchId' | 'status'>>((slots, engine) =>
  newestOfBranch(engine, slots, slots.status),
);

const pageOfShortSearch = newestFirst<Filter>((slots, engine) =>
  newestOfBranch(engine, slots, slots.status, matching(slots, engine)),
);

const pageOfSearch = foundByIndex<Filter>(matching);

async function pageOfChanges(db: Reader, query: WaybillQuery, filter: Filter | null): Promise<StoredPage> {
  const { branchId, status } = query;
  const changed = db.sql
    .selectFrom('waybills')
    .select(['document', 'updatedAt', 'id'])
    .where((where) => where.and(status ? { branchId, status } : { branchId }))
    .$if(filter !== null, (rows) => rows.where(matching(filter!, db.engine)))
    .where(changedAfter(query))
    .orderBy('updatedAt')
    .orderBy('id');
  return storedPageOf(await pageOf(query, (limit) => changed.limit(limit).execute(), changePosition));
}

export function listWaybills(db: Reader, query: WaybillQuery): Promise<StoredPage> {
  const { branchId, status = null, q, updatedSince } = query;
  const filter = q ? { branchId, status, ...searchTerms(q) } : null;
  if (updatedSince) return pageOfChanges(db, query, filter);
  if (!filter) return pageOfBranch(db, { branchId, status }, query);

  const lookup = searchLookup(filter);
  return lookup ? pageOfSearch(db, { ...filter, ...lookup }, query) : pageOfShortSearch(db, filter, query);
}
