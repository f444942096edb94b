import * as z from 'zod';

import { CHARGE_FIELDS } from './charges';
import type { Waybill } from './waybill';
import { waybillContentSchema, type WaybillContent } from './waybill-input';

export type ContentField = keyof WaybillContent;

/** In the order of the form. */
export const CONTENT_FIELDS = Object.keys(waybillContentSchema.shape) as ContentField[];

const LINE_FIELDS = ['name', 'packages', 'weightKg', 'volumeM3', 'direction', 'counterparty', 'label', 'amountCents'];

/** Lines are the same when they read the same, whatever their ids. */
function sameValue(a: unknown, b: unknown): boolean {
  if (!Array.isArray(a) || !Array.isArray(b)) return a === b;
  return a.length === b.length && a.every((line, at) => LINE_FIELDS.every((field) => line[field] === b[at][field]));
}

export function sameFields(a: WaybillContent, b: WaybillContent, fields: readonly ContentField[]): boolean {
  return fields.every((field) => sameValue(a[field], b[field]));
}

export function sameContent(a: WaybillContent, b: WaybillContent): boolean {
  return sameFields(a, b, CONTENT_FIELDS);
}

export function sameCharges(a: WaybillContent, b: WaybillContent): boolean {
  return sameFields(a, b, CHARGE_FIELDS);
}

const HISTORY_FIELDS = [...CONTENT_FIELDS, 'totalCents', 'status', 'voidReason'] as const;

const fieldChangeSchema = z.object({ field: z.enum(HISTORY_FIELDS), from: z.unknown(), to: z.unknown() });
export type FieldChange = z.infer<typeof fieldChangeSchema>;

export const historyEntrySchema = z.object({
  action: z.enum(['created', 'edited', 'submitted', 'voided', 'locked', 'printed']),
  at: z.string(),
  version: z.number(),
  /** Null when the wider system acted. */
  actorId: z.string().nullable(),
  actorName: z.string(),
  changes: z.array(fieldChangeSchema),
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

/** What a write did. A creation lists only its status, since later entries hold every value that they replace. */
export function describeWrite(before: Waybill | null, after: Waybill): Pick<HistoryEntry, 'action' | 'changes'> {
  if (!before) return { action: 'created', changes: [{ field: 'status', from: null, to: after.status }] };
  const changes = HISTORY_FIELDS.filter((field) => !sameValue(before[field], after[field])).map((field) => ({
    field,
    from: before[field],
    to: after[field],
  }));
  if (after.version === before.version) return { action: 'printed', changes };
  return { action: after.status === before.status || after.status === 'draft' ? 'edited' : after.status, changes };
}
