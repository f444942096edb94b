import { hash } from 'node:crypto';

import { foldText, numberKey, waybillSearchKeys, type Waybill } from '@waybills/domain';
import { sql } from 'kysely';

import type { Tables, WaybillRow } from '../db';

/** Submitted or locked. Said by exclusion, which keeps the planner off the index by status. */
export const IS_COUNTED = sql<boolean>`status not in ('draft', 'voided')`;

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
  for (const { direction, counterparty, amountCents } of waybill.ledgerLines) {
    const sum = sums.find((other) => other.direction === direction && other.counterparty === counterparty);
    if (sum) sum.amountCents += amountCents;
    else sums.push({ waybillSeq: seqOf(waybill), direction, counterparty, amountCents });
  }
  return sums;
}
