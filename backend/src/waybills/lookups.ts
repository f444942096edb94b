import { numberKey, type HistoryEntry, type LastShipmentQuery, type Page, type Waybill } from '@waybills/domain';
import { sql } from 'kysely';

import { branchIdsOf, orgIdsOf } from '../auth/access';
import type { Caller } from '../auth/caller';
import { oneOf, type Reader, type WaybillRow } from '../db';
import { pageOf, positionText, readCursor, type Paging } from '../http/paging';
import { storedPageOf, type StoredPage } from './pages';
import { consignorKeyOf, IS_COUNTED, seqOf } from './rows';
import { consignorLookup, foundByIndex } from './search';

const pageOfShipments = foundByIndex<Pick<WaybillRow, 'consignorKey' | 'originCityId' | 'destCityId'>>(
  ({ consignorKey, originCityId, destCityId }) => sql`consignor_key = ${consignorKey} and ${IS_COUNTED}
    and (cast(${originCityId} as text) is null or origin_city_id = ${originCityId} and dest_city_id = ${destCityId})`,
);

/** At most one waybill for each of the caller's organisations. */
export async function lookUpNumber(db: Reader, caller: Caller, number: string): Promise<StoredPage> {
  const holders = await db.sql
    .selectFrom('waybills')
    .select(['seq', 'branchId', 'document'])
    .where(oneOf('orgId', orgIdsOf(caller)))
    .where('numberKey', '=', numberKey(number))
    .execute();
  const visible = branchIdsOf(caller);
  const items = holders.filter(({ branchId }) => visible.includes(branchId)).sort((a, b) => b.seq - a.seq);
  return storedPageOf({ items, nextCursor: null });
}

export async function lastShipment(db: Reader, query: LastShipmentQuery): Promise<StoredPage> {
  const { branchId, consignorName, originCityId, destCityId } = query;
  const consignorKey = consignorKeyOf(consignorName);
  const route = originCityId && destCityId ? { originCityId, destCityId } : { originCityId: null, destCityId: null };
  const wanted = { consignorKey, ...route, ...consignorLookup(branchId, consignorKey) };
  return { ...(await pageOfShipments(db, wanted, { limit: 1 })), nextCursor: null };
}

export function historyOf(db: Reader, waybill: Waybill, paging: Paging): Promise<Page<HistoryEntry>> {
  const later = db.sql
    .selectFrom('history')
    .select(['action', 'at', 'version', 'actorId', 'actorName', 'changes'])
    .where('waybillSeq', '=', seqOf(waybill))
    .where('at', '>', readCursor(paging.cursor, positionText) ?? '')
    .orderBy('at');
  const fetch = async (limit: number): Promise<HistoryEntry[]> =>
    (await later.limit(limit).execute()).map((entry) => ({ ...entry, changes: JSON.parse(entry.changes) }));
  return pageOf(paging, fetch, ({ at }) => at);
}
