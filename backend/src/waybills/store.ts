import { describeWrite, type HistoryEntry, type User, type Waybill } from '@waybills/domain';

import {
  prepared,
  slotsOf,
  type Hint,
  type Reader,
  type Slots,
  type Tables,
  type WaybillRow,
  type Writer,
} from '../db';
import { ledgerSumsOf, rowOf, waybillOf } from './rows';
import { SEARCH_INDEX } from './search';

/** Whom the history names for a change. The wider system has no user id. */
export type Author = Pick<HistoryEntry, 'actorId' | 'actorName'>;

export const authorOf = ({ id, name }: User): Author => ({ actorId: id, actorName: name });

const FIXED = ['seq', 'id', 'orgId', 'branchId'] as const;
const CHANGING = [
  'status',
  'numberKey',
  'date',
  'day',
  'originCityId',
  'destCityId',
  'consignorKey',
  'settlementMethod',
  'totalCents',
  'splitPrepaidCents',
  'splitCollectCents',
  'codCents',
  'submittedBy',
  'updatedAt',
  'searchText',
  'searchDigits',
  'document',
] as const;

const selectById = prepared((db, { id }: Slots<{ id: string }>) =>
  db.selectFrom('waybills').select('document').where('id', '=', id),
);
const insertRow = prepared((db, row: Slots<WaybillRow>) =>
  db.insertInto('waybills').values(slotsOf(row, [...FIXED, ...CHANGING])),
);
const updateRow = prepared((db, row: Slots<WaybillRow>) =>
  db.updateTable('waybills').set(slotsOf(row, CHANGING)).where('seq', '=', row.seq),
);
const deleteLedgerSums = prepared((db, { seq }: Slots<{ seq: number }>) =>
  db.deleteFrom('ledgerSums').where('waybillSeq', '=', seq),
);
const insertLedgerSum = prepared((db, sum: Slots<Tables['ledgerSums']>) =>
  db.insertInto('ledgerSums').values(slotsOf(sum, ['waybillSeq', 'direction', 'counterparty', 'amountCents'])),
);
const insertHistory = prepared((db, entry: Slots<Tables['history']>) =>
  db
    .insertInto('history')
    .values(slotsOf(entry, ['waybillSeq', 'at', 'action', 'version', 'actorId', 'actorName', 'changes'])),
);

/** Looks in every organisation: the caller checks access. */
export async function findWaybill(reader: Reader, id: string, hint?: Hint): Promise<Waybill | null> {
  const [row] = await selectById(reader, { id }, hint);
  return row ? waybillOf(row) : null;
}

/**
 * The only way in which a waybill is written: its row, its history entry and all that is derived from it. Returns the
 * waybill as JSON.
 */
export async function storeWaybill(
  writer: Writer,
  before: Waybill | null,
  after: Waybill,
  author: Author,
): Promise<string> {
  const row = rowOf(after);
  await (before ? updateRow : insertRow)(writer, row);

  const { action, changes } = describeWrite(before, after);
  const entry = { waybillSeq: row.seq, at: after.updatedAt, action, version: after.version, ...author };
  await insertHistory(writer, { ...entry, changes: JSON.stringify(changes) });

  if (!before || changes.some(({ field }) => field === 'ledgerLines')) {
    if (before) await deleteLedgerSums(writer, row);
    for (const sum of ledgerSumsOf(after)) await insertLedgerSum(writer, sum);
  }

  if (changes.length > 0) await SEARCH_INDEX[writer.engine].put(writer, row);
  return row.document;
}
