import * as z from 'zod';

import { LEDGER_DIRECTIONS, SETTLEMENT_METHODS, type Charges } from './charges';
import {
  centsField,
  dateField,
  idField,
  measureField,
  optional,
  optionalText,
  packagesField,
  phoneField,
  requiredText,
  versionField,
} from './fields';
import { LIMITS } from './limits';
import { VOLUME, WEIGHT } from './measures';
import { cleanScan } from './text';
import { normalizeNumber, numberProblem } from './waybill-number';

type Identified<Line> = Omit<Line, 'id'> & { id: string };

/** A line's id means something only within its waybill, so one that is left out is made from its place. */
function linesOf<Line extends { id: string | null }>(
  line: z.ZodType<Line>,
  max: number,
): z.ZodType<Identified<Line>[]> {
  // Counted before the lines are read, so that an oversized list is refused quickly.
  const counted = (lines: unknown, context: z.RefinementCtx): unknown => {
    if (Array.isArray(lines) && lines.length > max) context.addIssue(`Too many lines: the limit is ${max}`);
    return lines;
  };
  return z
    .preprocess(counted, z.array(line, 'Must be a list'))
    .nullish()
    .transform((lines) => (lines ?? []).map((read, index) => ({ ...read, id: read.id ?? `line-${index + 1}` })));
}

const cargoLineInput = z.object({
  id: optional(idField),
  name: optionalText(LIMITS.name),
  packages: packagesField,
  weightKg: measureField(WEIGHT),
  volumeM3: measureField(VOLUME),
});

const ledgerLineInput = z.object({
  id: optional(idField),
  direction: z.enum(LEDGER_DIRECTIONS, 'Must be receivable or payable'),
  counterparty: optionalText(LIMITS.name),
  label: optionalText(LIMITS.name),
  amountCents: centsField,
});

/** The shape and limits of everything that a clerk fills in. Rules across fields are in `waybill-rules.ts`. */
export const waybillContentSchema = z.object({
  number: optionalText(LIMITS.name, { tidy: normalizeNumber, problem: numberProblem }),
  customerRef: optionalText(LIMITS.name, { tidy: cleanScan }),
  date: optional(dateField),
  originCityId: optional(idField),
  destCityId: optional(idField),
  consignorId: optional(idField),
  consignorName: optionalText(LIMITS.name),
  consignorPhone: phoneField,
  consignorAddress: optionalText(LIMITS.address),
  consigneeId: optional(idField),
  consigneeName: optionalText(LIMITS.name),
  consigneePhone: phoneField,
  consigneeAddress: optionalText(LIMITS.address),
  cargoLines: linesOf(cargoLineInput, LIMITS.cargoLines),
  settlementMethod: z.enum(SETTLEMENT_METHODS, `Must be one of ${SETTLEMENT_METHODS.join(', ')}`).default('prepaid'),
  splitPrepaidCents: centsField,
  splitCollectCents: centsField,
  freightCents: centsField,
  otherFeesCents: centsField,
  ledgerLines: linesOf(ledgerLineInput, LIMITS.ledgerLines),
  codCents: centsField,
  remarks: optionalText(LIMITS.remarks),
});
export type WaybillContent = z.infer<typeof waybillContentSchema>;
export type ChargeContent = Pick<WaybillContent, keyof Charges>;

export const SAVE_STATUSES = ['draft', 'submitted'] as const;
export type SaveStatus = (typeof SAVE_STATUSES)[number];

/** The body of `PUT /waybills/{id}`. Fields that the server owns are ignored. */
export const waybillInputSchema = waybillContentSchema.extend({
  branchId: idField,
  status: z.enum(SAVE_STATUSES, 'Must be draft or submitted'),
  version: versionField,
  submittedOn: optional(dateField),
});
export type WaybillInput = z.infer<typeof waybillInputSchema>;

/** The body of `POST /waybills/{id}/void`. */
export const voidInputSchema = z.object({
  reason: requiredText(LIMITS.reason, 'Give a reason for voiding'),
  version: optional(versionField),
});
export type VoidInput = z.infer<typeof voidInputSchema>;
