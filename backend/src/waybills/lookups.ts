import { numberKey, type LastShipmentQuery } from '@waybills/domain';
import { sql } from 'kysely';

import { branchIdsOf, orgIdsOf } from '../auth/access';
import type { Caller } from '../auth/caller';
import { oneOf, type Reader, type WaybillRow } from '../db';
import { storedPageOf, type StoredPage } from './pages';
import { consignorKeyOf, IS_COUNTED } from './rows';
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
