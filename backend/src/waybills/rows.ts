import { hash } from 'node:crypto';

import { foldText, numberKey, WAYBILL_STATUSES, waybillSearchKeys, type Waybill } from '@waybills/domain';
import { sql, type Expression, type RawBuilder, type SqlBool } from 'kysely';

import type { Engine, Tables, WaybillRow } from '../db';

/** Submitted or locked. Said by exclusion, which keeps the planner off the index by status. */
export const IS_COUNTED = sql<boolean>`status not in ('draft', 'voided')`;

/**
 * Selects the `seq` of a branch's waybills that meet a condition, in an order and up to a limit that `firstOnes` gives.
 * A branch is indexed only by status, so the database merges one range for each, as far as the limit needs.
 */
export function seqsOfBranch(
  engine: Engine,
  branchId: Expression<string> | string,
  condition: (status: Expression<string>) => Expression<SqlBool>,
  firstOnes: Expression<unknown>,
): RawBuilder<unknown> {
  const ranges = WAYBILL_STATUSES.map(sql.lit).map((status) => {
    const range = sql`select seq from waybills where branch_id = ${branchId} and status = ${status} and ${condition(status)}`;
    // PostgreSQL merges only ranges that are ordered themselves, and SQLite only those that are not.
    return engine === 'postgres' ? sql`(${range} ${firstOnes})` : range;
  });
  return sql`(${sql.join(ranges, sql` union all `)} ${firstOnes})`;
}

export const seqOf = (waybill: Waybill): number => Date.parse(waybill.createdAt);

export const waybillOf = ({ document }: Pick<WaybillRow, 'document'>): Waybill => JSON.parse(document);

/** Names that differ only in case, accents or spacing are one consignor. Hashed, so that index entries stay short. */
export const consignorKeyOf = (name: string): string => hash('sha256', foldText(name), 'base64url').slice(0, 16);

export function rowOf(waybill: Waybill): WaybillRow {
  const search = waybillSearchKeys(waybill);
  return {
    seq: seqOf(waybill),
    id: waybill.id,
    orgId: waybill.orgId,
    branchId: waybill.branchId,
    status: waybill.status,
    numberKey: waybill.number && numberKey(waybill.number),
    date: waybill.date,
    day: waybill.submittedOn ?? waybill.date,
    originCityId: waybill.originCityId,
    destCityId: waybill.destCityId,
    consignorKey: waybill.consignorName && consignorKeyOf(waybill.consignorName),
    settlementMethod: waybill.settlementMethod,
    totalCents: waybill.totalCents,
    splitPrepaidCents: waybill.splitPrepaidCents,
    splitCollectCents: waybill.splitCollectCents,
    codCents: waybill.codCents,
    submittedBy: waybill.submittedBy,
    updatedAt: waybill.updatedAt,
    searchText: search.text,
    searchDigits: search.digits,
    document: JSON.stringify(waybill),
  };
}

export function ledgerSumsOf(waybill: Waybill): Tables['ledgerSums'][] {
  const sums: Tables['ledgerSums'][] = [];
  for (const { direction, counterparty: named, amountCents } of waybill.ledgerLines) {
    const counterparty = named ?? '';
    const sum = sums.find((other) => other.direction === direction && other.counterparty === counterparty);
    if (sum) sum.amountCents += amountCents;
    else sums.push({ waybillSeq: seqOf(waybill), direction, counterparty, amountCents });
  }
  return sums;
}
