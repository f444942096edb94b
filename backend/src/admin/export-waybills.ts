import {
  BYTE_ORDER_MARK,
  formatMeasure,
  plainMoney,
  sumCargo,
  sumOf,
  textCell,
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

const csvOf = (rows: unknown[][]): string => `${Papa.unparse(rows)}\r\n`;

function columnsFor(nameOf: (id: string | null) => string | undefined): Record<string, (waybill: Waybill) => unknown> {
  return {
    Number: (waybill) => textCell(waybill.number),
    Branch: (waybill) => textCell(nameOf(waybill.branchId)),
    Date: (waybill) => waybill.date,
    Status: (waybill) => waybill.status,
    'Customer order': (waybill) => textCell(waybill.customerRef),
    Origin: (waybill) => textCell(nameOf(waybill.originCityId)),
    Destination: (waybill) => textCell(nameOf(waybill.destCityId)),
    Consignor: (waybill) => textCell(waybill.consignorName),
    'Consignor phone': (waybill) => textCell(waybill.consignorPhone),
    'Consignor address': (waybill) => textCell(waybill.consignorAddress),
    Consignee: (waybill) => textCell(waybill.consigneeName),
    'Consignee phone': (waybill) => textCell(waybill.consigneePhone),
    'Consignee address': (waybill) => textCell(waybill.consigneeAddress),
    Cargo: (waybill) => textCell(waybill.cargoLines.flatMap((line) => line.name ?? []).join(' / ')),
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
    Remarks: (waybill) => textCell(waybill.remarks),
    'Submitted on': (waybill) => waybill.submittedOn,
    'Submitted by': (waybill) => textCell(nameOf(waybill.submittedBy)),
    'Void reason': (waybill) => textCell(waybill.voidReason),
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

  yield BYTE_ORDER_MARK + csvOf([Object.keys(columns)]);
  for (const branch of range.branches) {
    for await (const page of pagesOf(reader, branch.id, range)) {
      yield csvOf(page.map((waybill) => Object.values(columns).map((cellOf) => cellOf(waybill))));
    }
  }
}
