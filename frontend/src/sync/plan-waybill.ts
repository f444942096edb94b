import {
  afterSave,
  isReadOnly,
  judgeSave,
  judgeVoid,
  localDate,
  sameContent,
  type Role,
  type SaveStatus,
  type Waybill,
  type WaybillContent,
} from '@waybills/domain';

import { isWrite, type RecordQueue, type WaybillOp } from '../store/pending-op';
import { viewOfWaybill, type Attention, type WaybillView } from '../store/waybill-view';
import type { Context } from './context';
import { appended, corrected, newOp } from './op-steps';
import type { NotAllowed, Plan } from './outbox';

export type WaybillEdit = {
  id: string;
  branchId: string;
  /** The waybill as the editor last showed it: when opened, or from the last save's outcome. Null for a new one. */
  base: Waybill | null;
  content: WaybillContent;
  /** A submitted waybill stays submitted whatever this says. */
  status: SaveStatus;
  /** The user has confirmed a conflict, and `base` is the `current` that they were shown. */
  merged?: boolean;
};

/** Someone else changed the waybill from `start` to `current`. */
export type WaybillConflict = { kind: 'conflict'; start: Waybill | null; current: Waybill };

/** A waybill's standing on this device at the moment of a write. */
export type Standing = {
  context: Context;
  role: Role;
  orgId: string;
  cached: Waybill | null;
  queue: RecordQueue<WaybillOp>;
};

type Upsert = Extract<WaybillOp, { op: 'upsert' }>;

/** The editor's own copy serves when the cache has since dropped the waybill. */
function viewFor({ cached, queue }: Standing, base: Waybill | null): WaybillView | null {
  const isAhead = base && queue.ops.length === 0 && base.version > (cached?.version ?? 0);
  return viewOfWaybill(isAhead ? base : cached, queue);
}

function opOn(
  { context }: Standing,
  { id, orgId, branchId }: Waybill,
  base: Waybill | null,
): Omit<WaybillOp, 'op' | 'payload'> {
  return { ...newOp(context), entity: 'waybill', recordId: id, orgId, branchId, base };
}

/** `under` is what a save is laid on, and `replaced` are the forms in which the user may have seen what it replaces. */
function footingOf(view: WaybillView | null, edit: WaybillEdit): { under: Waybill | null; replaced: Waybill[] } {
  if (!view) return { under: null, replaced: [] };
  const { waybill, attention } = view;
  if (isReadOnly(waybill.status)) return { under: waybill, replaced: [] };
  if (!attention) return { under: waybill, replaced: [waybill] };

  const { server, start, mine } = attention;
  if (server && edit.merged && edit.base?.version !== waybill.version) return { under: server, replaced: [server] };
  // Short of a confirmed merge, a correction keeps the refused edits' version, so that it cannot slip past a conflict.
  return { under: server?.version === waybill.version ? server : start, replaced: [waybill, mine] };
}

/** A party that never reached the address book has no field to mend, so it lives on the waybill alone. */
function withoutRefusedParties(content: WaybillContent, attention: Attention | null): WaybillContent {
  const idOf = (field: 'consignorId' | 'consigneeId'): string | null =>
    attention?.refusal.fields?.[field] && attention.mine[field] === content[field] ? null : content[field];
  return { ...content, consignorId: idOf('consignorId'), consigneeId: idOf('consigneeId') };
}

export function planSave(standing: Standing, edit: WaybillEdit): Plan<WaybillOp, NotAllowed | WaybillConflict> {
  const { context, role, orgId, queue } = standing;
  const view = viewFor(standing, edit.base);
  const attention = view?.attention ?? null;
  const { under, replaced } = footingOf(view, edit);

  const wasSeen = (copy: Waybill): boolean =>
    (edit.base !== null && sameContent(edit.base, copy)) || sameContent(edit.content, copy);
  if (replaced[0] && !replaced.some(wasSeen)) return { kind: 'conflict', start: edit.base, current: replaced[0] };

  const now = context.clock.now();
  const status = under?.status === 'submitted' ? 'submitted' : edit.status;
  const verdict = judgeSave(role, under, {
    ...withoutRefusedParties(edit.content, attention),
    branchId: edit.branchId,
    status,
    version: under?.version ?? 0,
    // The cash was taken on the day of the refused submit, not on the day of its correction.
    submittedOn: attention?.mine.submittedOn,
  });
  if (verdict.kind === 'refused') return { kind: 'notAllowed', refusal: verdict.refusal };

  // A second tap, or a save without an edit, writes nothing.
  if (!attention && under?.status === status && sameContent(under, verdict.input)) return { kind: 'planned', queue };

  const stamp = { id: edit.id, orgId, userId: context.user.id, at: new Date(now).toISOString(), today: localDate(now) };
  const saved = afterSave(under, verdict.input, stamp);
  const payload = { ...saved, status, createdAt: view?.waybill.createdAt ?? saved.createdAt };
  // An editor that outlived the discarding of its saves cannot tell whether one of them had reached the server.
  const frozen = !view && edit.base !== null;
  const op: Upsert = { ...opOn(standing, payload, under), op: 'upsert', payload, frozen };
  if (attention) return { kind: 'planned', queue: corrected(queue, op) };

  const last = queue.ops.at(-1);
  if (last?.op === 'upsert' && !last.frozen && last.payload.status === 'draft' && status === 'draft') {
    return { kind: 'planned', queue: { ...queue, ops: [...queue.ops.slice(0, -1), { ...op, base: last.base }] } };
  }
  return { kind: 'planned', queue: appended(queue, op) };
}

export function planVoid(standing: Standing, shown: Waybill, reason: string): Plan<WaybillOp, NotAllowed> {
  const { role, queue } = standing;
  const { waybill, attention } = viewFor(standing, shown) ?? { waybill: shown, attention: null };
  const verdict = judgeVoid(role, waybill, { reason });
  if (verdict.kind === 'refused') return { kind: 'notAllowed', refusal: verdict.refusal };

  const voidOn = (base: Waybill | null): WaybillOp => ({
    ...opOn(standing, waybill, base),
    op: 'void',
    payload: { reason: verdict.input.reason },
  });
  if (!attention) return { kind: 'planned', queue: appended(queue, voidOn(waybill)) };
  if (attention.server) return { kind: 'planned', queue: corrected(queue, voidOn(attention.server)) };

  // The server never took it, so it goes there first as a draft, without the number that may be someone else's.
  const draft: Upsert = {
    ...opOn(standing, waybill, null),
    op: 'upsert',
    payload: { ...waybill, number: null, status: 'draft' },
  };
  return { kind: 'planned', queue: corrected(queue, draft, voidOn(null)) };
}

export function planPrint(standing: Standing, printed: Waybill): Plan<WaybillOp, never> {
  const { cached, queue } = standing;
  const base = queue.ops.some(isWrite) || printed.version === 0 ? cached : (cached ?? printed);
  const payload = { number: printed.number, status: printed.status };
  return { kind: 'planned', queue: appended(queue, { ...opOn(standing, printed, base), op: 'print', payload }) };
}
