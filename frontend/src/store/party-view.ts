import type { Party, Refusal } from '@waybills/domain';

import { knownCopy, type PartyOp, type RecordQueue } from './pending-op';

/** The cached server copy of a party with its pending ops laid over it. */
export type PartyView = {
  party: Party;
  unsynced: boolean;
  /** Set when the server refused the change: the copy that it started from, and the server's now. */
  attention: { refusal: Refusal; start: Party | null; server: Party | null } | null;
};

export function viewOfParty(cached: Party | null, queue: RecordQueue<PartyOp>): PartyView | null {
  const server = knownCopy(cached, queue);
  const [head] = queue.ops;
  const last = queue.ops.at(-1);
  if (!head || !last) return server && { party: server, unsynced: false, attention: null };
  return {
    party: { ...last.payload, version: head.base?.version ?? 0 },
    unsynced: true,
    attention: head.refusal && { refusal: head.refusal, start: head.base, server },
  };
}
