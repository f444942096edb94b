import type { Party, PartyState } from '@waybills/domain';
import { useRef, useState } from 'react';

import { toast } from '@/src/components/toast';
import { useWorkspace } from '@/src/hooks/workspace';
import type { PartyView } from '@/src/store/party-view';

export type PartyConflict = { start: Party | null; mine: PartyState; theirs: Party };

export type PartyEdits = {
  /** The copy that the user's edits start from. Null for a party that has never been saved. */
  base: Party | null;
  conflict: PartyConflict | null;
  /** Why the last save stored nothing. */
  problem: string | null;
  busy: boolean;
  /** The change is safe or was given up, so the editor can close. */
  finished: boolean;
  /** While there is a conflict, `wanted` is the user's choice between the two copies. */
  save(wanted: PartyState): void;
  discard(): void;
};

function conflictOf(view: PartyView | null): PartyConflict | null {
  const { refusal, start = null, server } = view?.attention ?? {};
  return view && server && refusal?.code === 'version_conflict' ? { start, mine: view.party, theirs: server } : null;
}

export function usePartyEdits(id: string, orgId: string, view: PartyView | null): PartyEdits {
  const { parties, queue } = useWorkspace();
  const [base, setBase] = useState(view?.party ?? null);
  const [conflict, setConflict] = useState(() => conflictOf(view));
  const [problem, setProblem] = useState<string | null>(null);
  const [phase, setPhase] = useState<'editing' | 'busy' | 'finished'>('editing');

  // A second tap can land before the button is redrawn as busy.
  const running = useRef(false);
  async function run(work: () => Promise<string | null>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setPhase('busy');
    setProblem(null);
    const news = await work();
    running.current = news !== null;
    setPhase(news ? 'finished' : 'editing');
    if (news) toast({ message: news });
  }

  async function save(wanted: PartyState): Promise<string | null> {
    const from = conflict ? { base: conflict.theirs, merged: true } : { base };
    const outcome = await parties.save({ id, orgId, ...from, content: wanted, deleted: wanted.deleted });
    const done = wanted.deleted ? 'Party deleted' : 'Party saved';
    switch (outcome.kind) {
      case 'saved':
        return done;
      case 'queued':
        return `${done} on this device; waiting to sync`;
      case 'conflict':
        setConflict({ start: outcome.start, mine: wanted, theirs: outcome.current });
        break;
      case 'refused':
        setBase(outcome.party);
        setConflict(null);
        break;
      case 'notAllowed':
      case 'notStored':
        setProblem(outcome.message);
    }
    return null;
  }

  async function discard(): Promise<string | null> {
    const failure = view?.attention ? await queue.discard(id) : null;
    setProblem(failure?.message ?? null);
    return failure ? null : 'Your change was discarded';
  }

  return {
    base,
    conflict,
    problem,
    busy: phase !== 'editing',
    finished: phase === 'finished',
    save: (wanted) => void run(() => save(wanted)),
    discard: () => void run(discard),
  };
}
