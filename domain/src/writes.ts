import { totalCents } from './charges';
import type { LocalDate } from './dates';
import type { Party, PartyInput } from './party';
import type { Waybill } from './waybill';
import type { WaybillInput } from './waybill-input';

/** Which record is written, by whom and when (`at` is an ISO instant). */
export type WriteStamp = { id: string; orgId: string; userId: string; at: string; today: LocalDate };

/** The waybill after an allowed save. The first submit fixes whose cash it is, and on which day. */
export function afterSave(
  stored: Waybill | null,
  input: WaybillInput,
  { id, orgId, userId, at, today }: WriteStamp,
): Waybill {
  const submitted = input.status === 'submitted';
  return {
    id,
    orgId,
    ...input,
    cargoLines: input.cargoLines.map((line) => ({ ...line, waybillId: id })),
    ledgerLines: input.ledgerLines.map((line) => ({ ...line, waybillId: id })),
    totalCents: totalCents(input),
    voidReason: null,
    submittedOn: stored?.submittedOn ?? (submitted ? (input.submittedOn ?? today) : null),
    submittedBy: stored?.submittedBy ?? (submitted ? userId : null),
    createdBy: stored?.createdBy ?? userId,
    createdAt: stored?.createdAt ?? at,
    updatedAt: at,
    version: input.version + 1,
    printCount: stored?.printCount ?? 0,
  };
}

export function afterVoid(stored: Waybill, reason: string, at: string): Waybill {
  return { ...stored, status: 'voided', voidReason: reason, updatedAt: at, version: stored.version + 1 };
}

export function afterLock(stored: Waybill, at: string): Waybill {
  return { ...stored, status: 'locked', updatedAt: at, version: stored.version + 1 };
}

/** A print is no edit, so it keeps the version and conflicts with nobody. */
export function afterPrint(stored: Waybill, at: string): Waybill {
  return { ...stored, updatedAt: at, printCount: stored.printCount + 1 };
}

export function afterPartySave(input: PartyInput, { id, orgId, at }: Pick<WriteStamp, 'id' | 'orgId' | 'at'>): Party {
  return { ...input, id, orgId, updatedAt: at, version: input.version + 1 };
}
