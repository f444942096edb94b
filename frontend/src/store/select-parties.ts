import { createSelector } from '@reduxjs/toolkit';
import type { Party } from '@waybills/domain';

import { createOverlay } from './overlay';
import { viewOfParty, type PartyView } from './party-view';
import type { PartyOp } from './pending-op';
import { BLANK_PARTIES, type PartyShelf } from './shelves';
import type { State } from './store';

const overlay = createOverlay<PartyOp, PartyView>(viewOfParty);

export function selectPartyShelf(state: State, orgId: string): PartyShelf {
  return state.parties[orgId] ?? BLANK_PARTIES;
}

export function selectCachedParty(state: State, orgId: string, id: string): Party | null {
  return selectPartyShelf(state, orgId).rows.find((row) => row.id === id) ?? null;
}

export function selectPartyView(state: State, orgId: string, id: string): PartyView | null {
  const queue = state.queue[id];
  return queue?.ops[0]?.entity === 'waybill' ? null : overlay.one(selectCachedParty(state, orgId, id), queue);
}

const NO_QUEUES = {};

/** Waybills come and go in the queue all day, and the address book is not laid out again for them. */
const selectPartyQueues = (state: State): State['queue'] =>
  Object.values(state.queue).some(({ ops }) => ops[0]?.entity === 'party') ? state.queue : NO_QUEUES;

/** An organisation's address book: the parties that the server lacks, then the rest by name. */
export const selectParties: (state: State, orgId: string) => readonly PartyView[] = createSelector(
  [
    (state: State, orgId: string) => selectPartyShelf(state, orgId).rows,
    selectPartyQueues,
    (_: State, orgId: string) => orgId,
  ],
  (rows, queues, orgId) => {
    const { cached, queuedOnly } = overlay.all(rows, queues, (op) => op.entity === 'party' && op.orgId === orgId);
    return [...queuedOnly, ...cached].filter(({ party, attention }) => !party.deleted || attention);
  },
);
