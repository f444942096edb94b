import { numberKey, type HistoryEntry, type LastShipmentQuery, type Page, type Waybill } from '@waybills/domain';

import { branchIdsOf, orgIdsOf } from '../auth/access';
import type { Caller } from '../auth/caller';
import { oneOf, type Reader } from '../db';
import { pageOf, positionText, readCursor, type Paging } from '../http/paging';
import { selectWaybills } from './list';
import { consignorKeyOf, IS_COUNTED, seqOf } from './rows';
import type { Listed } from './search';

/** At most one waybill for each of the caller's organisations. */
export async function lookUpNumber(db: Reader, caller: Caller, number: string): Promise<Listed[]> {
  const holders = await selectWaybills(db)
    .select('branchId')
    .where(oneOf('orgId', orgIdsOf(caller)))
    .where('numberKey', '=', numberKey(number))
    .execute();
  const visible = branchIdsOf(caller);
  return holders.filter(({ branchId }) => visible.includes(branchId)).sort((a, b) => b.seq - a.seq);
}

export function lastShipment(db: Reader, query: LastShipmentQuery): Promise<Listed[]> {
  const { branchId, consignorName, originCityId, destCityId } = query;
  const route = originCityId && destCityId ? { originCityId, destCityId } : {};
  return selectWaybills(db)
    .where((where) => where.and({ branchId, consignorKey: consignorKeyOf(consignorName), ...route }))
    .where(IS_COUNTED)
    .orderBy('seq', 'desc')
    .limit(1)
    .execute();
}

export function historyOf({ sql }: Reader, waybill: Waybill, paging: Paging): Promise<Page<HistoryEntry>> {
  const later = sql
    .selectFrom('history')
    .select(['action', 'at', 'version', 'actorId', 'actorName', 'changes'])
    .where('waybillSeq', '=', seqOf(waybill))
    .where('at', '>', readCursor(paging.cursor, positionText) ?? '')
    .orderBy('at');
  const fetch = async (limit: number): Promise<HistoryEntry[]> =>
    (await later.limit(limit).execute()).map((entry) => ({ ...entry, changes: JSON.parse(entry.changes) }));
  return pageOf(paging, fetch, ({ at }) => at);
}
