import {
  afterPartySave,
  judgePartySave,
  sameParty,
  type Party,
  type PartyContent,
  type Refusal,
} from '@waybills/domain';

import { viewOfParty } from '../store/party-view';
import type { PartyOp, RecordQueue } from '../store/pending-op';
import { selectRoleInOrganization } from '../store/select-directory';
import { selectCachedParty, selectPartyView } from '../store/select-parties';
import type { Cache } from './cache';
import type { Context } from './context';
import { footingOf, type Conflict, type Edit } from './footing';
import { appended, corrected, newOp } from './op-steps';
import type { NotAllowed, NotStored, Outbox, Plan } from './outbox';

export type PartyEdit = Edit<Party, PartyContent> & { orgId: string; deleted?: boolean };

type PartyConflict = Conflict<Party> & { party?: Party };

export type PartyOutcome =
  | { kind: 'saved'; party: Party }
  | { kind: 'queued'; party: Party }
  | { kind: 'refused'; party: Party; refusal: Refusal }
  | PartyConflict
  | NotAllowed
  | NotStored;

function planParty(
  context: Context,
  queue: RecordQueue<PartyOp>,
  edit: PartyEdit,
): Plan<PartyOp, NotAllowed | PartyConflict> {
  const { id, orgId, base } = edit;
  const state = context.store.getState();
  const view = viewOfParty(selectCachedParty(state, orgId, id) ?? (base?.version ? base : null), queue);
  const attention = view?.attention ?? null;
  const wanted = { ...edit.content, deleted: edit.deleted ?? false };

  const footing = footingOf(view?.party ?? null, attention, { ...edit, content: wanted }, sameParty);
  if (footing.kind === 'conflict') return footing;
  const { under } = footing;

  const role = selectRoleInOrganization(state, orgId) ?? 'clerk';
  const verdict = judgePartySave(role, under, { ...wanted, version: under?.version ?? 0 });
  if (verdict.kind === 'refused') return { kind: 'notAllowed', ...verdict.refusal };
  if (!attention && under && sameParty(under, verdict.input)) return { kind: 'planned', queue };

  const payload = afterPartySave(verdict.input, { id, orgId, at: new Date(context.clock.now()).toISOString() });
  const op: PartyOp = {
    ...newOp(context),
    entity: 'party',
    op: 'upsert',
    recordId: id,
    orgId,
    branchId: null,
    base: under,
    payload,
  };
  return { kind: 'planned', queue: attention ? corrected(queue, op) : appended(queue, op) };
}

export async function saveParty(
  context: Context,
  cache: Cache,
  outbox: Outbox,
  edit: PartyEdit,
): Promise<PartyOutcome> {
  await cache.parties.open(edit.orgId);
  const stop = await outbox.post<PartyOp, NotAllowed | PartyConflict>(edit.id, (queue) =>
    planParty(context, queue, edit),
  );
  if (stop) return stop;

  await outbox.answered(edit.id);
  const view = selectPartyView(context.store.getState(), edit.orgId, edit.id);
  if (!view) return { kind: 'notStored', message: 'This change was discarded in another tab.' };
  const { party, attention, unsynced } = view;
  if (!attention) return { kind: unsynced ? 'queued' : 'saved', party };
  const { refusal, start, server } = attention;
  return refusal.code === 'version_conflict' && server
    ? { kind: 'conflict', party, start, current: server }
    : { kind: 'refused', party, refusal };
}
