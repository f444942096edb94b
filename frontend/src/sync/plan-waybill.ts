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
import { footingOf, type Conflict, type Edit } from './footing';
import { appended, corrected, newOp } from './op-steps';
import type { NotAllowed, Plan } from './outbox';

export type WaybillEdit = Edit<Waybill, WaybillContent> & {
  branchId: string;
  /** A submitted waybill stays submitted whatever this says. */
  status: SaveStatus;
};

export type WaybillConflict = Conflict<Waybill>;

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
  const shown = view?.waybill ?? null;
  // A locked or voided waybill is refused below, whatever the user has seen of it.
  const footing = shown && isReadOnly(shown.status) ? null : footingOf(shown, attention, edit, sameContent);
  if (footing?.kind === 'conflict') return footing;
  const under = footing ? footing.under : shown;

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
  if (verdict.kind === 'refused') return { kind: 'notAllowed', ...verdict.refusal };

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
  if (verdict.kind === 'refused') return { kind: 'notAllowed', ...verdict.refusal };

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
