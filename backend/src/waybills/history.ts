import type { HistoryEntry, Page, Waybill } from '@waybills/domain';

import type { Reader } from '../db';
import { pageOf, positionText, readCursor, type Paging } from '../http/paging';
import { seqOf } from './rows';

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
