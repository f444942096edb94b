import {
  formatMeasure,
  plainMoney,
  sumCargo,
  sumOf,
  VOLUME,
  WEIGHT,
  type Branch,
  type LocalDate,
  type Waybill,
} from '@waybills/domain';
import { sql } from 'kysely';
import Papa from 'papaparse';

import type { Reader } from '../db';
import { seqsOfBranch, waybillOf } from '../waybills/rows';
import { listCities } from './cities';

export type ExportRange = { orgId: string; branches: Branch[]; from: LocalDate; to: LocalDate };

const PAGE_ROWS = 500;
const BYTE_ORDER_MARK = '\ufeff';

/**
 * Text that a spreadsheet would run as a formula, or would read as a number and so lose digits of. It gets a leading
 * apostrophe. No amount matches, as none is negative.
 */
const NOT_KEPT_AS_TEXT = /^[=+\-@\t\r]|^(0\d+|\d{12,}|\d+e-?\d+)$/i;

const csvOf = (rows: unknown[][]): string => `${Papa.unparse(rows, { escapeFormulae: NOT_KEPT_AS_TEXT })}\r\n`;

function columnsFor(nameOf: (id: string | null) => string | undefined): Record<string, (waybill: Waybill) => unknown> {
  return {
    Number: (waybill) => waybill.number,
    Branch: (waybill) => nameOf(waybill.branchId),
    Date: (waybill) => waybill.date,
    Status: (waybill) => waybill.status,
    'Customer order': (waybill) => waybill.customerRef,
    Origin: (waybill) => nameOf(waybill.originCityId),
    Destination: (waybill) => nameOf(waybill.destCityId),
    Consignor: (waybill) => waybill.consignorName,
    'Consignor phone': (waybill) => waybill.consignorPhone,
    'Consignor address': (waybill) => waybill.consignorAddress,
    Consignee: (waybill) => waybill.consigneeName,
    'Consignee phone': (waybill) => waybill.consigneePhone,
    'Consignee address': (waybill) => waybill.consigneeAddress,
    Cargo: (waybill) => waybill.cargoLines.flatMap((line) => line.name ?? []).join(' / '),
    Packages: (waybill) => sumCargo(waybill.cargoLines).packages,
    'Weight kg': (waybill) => formatMeasure(sumCargo(waybill.cargoLines).weightKg, WEIGHT),
    'Volume m3': (waybill) => formatMeasure(sumCargo(waybill.cargoLines).volumeM3, VOLUME),
    Settlement: (waybill) => waybill.settlementMethod,
    Freight: (waybill) => plainMoney(waybill.freightCents),
    'Other fees': (waybill) => plainMoney(waybill.otherFeesCents),
    Receivables: (waybill) => plainMoney(sumOf(waybill.ledgerLines, 'receivable')),
    Payables: (waybill) => plainMoney(sumOf(waybill.ledgerLines, 'payable')),
    Total: (waybill) => plainMoney(waybill.totalCents),
    'Split prepaid': (waybill) => plainMoney(waybill.splitPrepaidCents),
    'Split collect': (waybill) => plainMoney(waybill.splitCollectCents),
    'Cash on delivery': (waybill) => plainMoney(waybill.codCents),
    Remarks: (waybill) => waybill.remarks,
    'Submitted on': (waybill) => waybill.submittedOn,
    'Submitted by': (waybill) => nameOf(waybill.submittedBy),
    'Void reason': (waybill) => waybill.voidReason,
    Id: (waybill) => waybill.id,
  };
}

async function* pagesOf(reader: Reader, branchId: string, { from, to }: ExportRange): AsyncGenerator<Waybill[]> {
  for (let after: number | undefined = -1; after !== undefined;) {
    const seqs = seqsOfBranch(
      reader.engine,
      branchId,
      () => sql`seq > ${after} and date between ${from} and ${to}`,
      sql`order by seq limit ${PAGE_ROWS}`,
    );
    const rows: { seq: number; document: string }[] = await reader.sql
      .selectFrom('waybills')
      .select(['seq', 'document'])
      .where(sql<boolean>`seq in ${seqs}`)
      .orderBy('seq')
      .execute();
    if (rows.length > 0) yield rows.map(waybillOf);
    after = rows[PAGE_ROWS - 1]?.seq;
  }
}

/** The waybills dated in a range as CSV, branch by branch in the order of entry. One page is in memory at a time. */
export async function* exportWaybills(reader: Reader, range: ExportRange): AsyncGenerator<string> {
  const cities = await listCities(reader, range.orgId);
  const users = await reader.sql.selectFrom('users').select(['id', 'name']).execute();
  const names = new Map<string | null, string>([
    ...[...cities, ...users].map(({ id, name }) => [id, name] as const),
    ...range.branches.map(({ id, code }) => [id, code] as const),
  ]);
  const columns = columnsFor((id) => names.get(id));

  // Without the mark, Excel reads UTF-8 as the computer's own code page.
  yield BYTE_ORDER_MARK + csvOf([Object.keys(columns)]);
  for (const branch of range.branches) {
    for await (const page of pagesOf(reader, branch.id, range)) {
      yield csvOf(page.map((waybill) => Object.values(columns).map((cellOf) => cellOf(waybill))));
    }
  }
}
