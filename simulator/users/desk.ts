import type { Branch, Waybill } from '@waybills/domain';

import type { Workspace } from '@/src/sync/workspace';

import type { Act, Author } from '../oracle/journal';
import type { World } from '../world/world';

/** A signed-in user in front of one running app. */
export type Desk = {
  world: World;
  author: Author;
  workspace: Workspace;
  branch: Branch;
  /** The waybill as the editor last showed it. It is left open between turns, and so goes stale. */
  editor: { shown: Waybill | null };
};

/** Writes down what the app told the user about a change. An outcome of null, or with the record, means stored. */
export function record(
  { world, author }: Desk,
  act: Act,
  outcome: { kind: string } | null,
  what: string = act.kind,
): void {
  const isStored = outcome === null || 'waybill' in outcome || 'party' in outcome;
  if (act.fate !== 'stored') act.fate = isStored ? 'stored' : 'notStored';
  const detail = `${author.handset} ${author.userId} ${act.recordId} ${act.kind === 'edit' ? act.text : ''}`;
  world.note(`${what}: ${outcome?.kind ?? 'stored'}`, detail);
}
