import * as z from 'zod';

import { LEDGER_DIRECTIONS, SETTLEMENT_METHODS } from './charges';
import { WAYBILL_STATUSES } from './waybill-status';

const maybeText = z.string().nullable();

const cargoLineSchema = z.object({
  id: z.string(),
  waybillId: z.string(),
  name: maybeText,
  packages: z.number(),
  weightKg: z.number().nullable(),
  volumeM3: z.number().nullable(),
});
export type CargoLine = z.infer<typeof cargoLineSchema>;

const ledgerLineSchema = z.object({
  id: z.string(),
  waybillId: z.string(),
  direction: z.enum(LEDGER_DIRECTIONS),
  counterparty: maybeText,
  label: maybeText,
  amountCents: z.number(),
});
export type LedgerLine = z.infer<typeof ledgerLineSchema>;

/** A waybill as the server holds it. */
export const waybillSchema = z.object({
  id: z.string(),
  orgId: z.string(),
  branchId: z.string(),
  number: maybeText,
  customerRef: maybeText,
  date: maybeText,
  originCityId: maybeText,
  destCityId: maybeText,
  consignorId: maybeText,
  consignorName: maybeText,
  consignorPhone: maybeText,
  consignorAddress: maybeText,
  consigneeId: maybeText,
  consigneeName: maybeText,
  consigneePhone: maybeText,
  consigneeAddress: maybeText,
  cargoLines: z.array(cargoLineSchema),
  settlementMethod: z.enum(SETTLEMENT_METHODS),
  splitPrepaidCents: z.number(),
  splitCollectCents: z.number(),
  freightCents: z.number(),
  otherFeesCents: z.number(),
  ledgerLines: z.array(ledgerLineSchema),
  codCents: z.number(),
  totalCents: z.number(),
  remarks: maybeText,
  status: z.enum(WAYBILL_STATUSES),
  voidReason: maybeText,
  submittedOn: maybeText,
  submittedBy: maybeText,
  createdBy: z.string(),
  createdAt: z.string(),
  updatedAt: z.string(),
  version: z.number(),
  printCount: z.number(),
});
export type Waybill = z.infer<typeof waybillSchema>;
