import { plural } from '@waybills/domain';

import type { PendingOp } from '@/src/store/pending-op';
import type { Retry } from '@/src/store/store';
import type { Tone } from '@/src/theme';

/** What a change does. */
export function actionOf(op: PendingOp): string {
  if (op.entity === 'party') return op.payload.deleted ? 'Delete party' : 'Save party';
  if (op.op === 'void') return `Void: ${op.payload.reason}`;
  if (op.op === 'print') return 'Count a print';
  if (op.payload.status === 'draft') return 'Save draft';
  return op.base?.status === 'submitted' ? 'Save changes' : 'Submit';
}

export function attemptsOf({ attempts }: PendingOp): string {
  return attempts === 0 ? 'Not tried yet' : plural(attempts, 'attempt');
}

/** Where a record's first change stands. Those behind it wait for that one. */
export function standingOf(
  first: PendingOp,
  retry: Retry | undefined,
  offline: boolean,
): { label: string; tone: Tone } {
  if (first.refusal) return { label: 'Refused', tone: 'red' };
  if (offline) return { label: 'Waiting', tone: 'amber' };
  if (!retry) return { label: 'Sending', tone: 'blue' };
  return { label: retry.nextAt === null ? 'Needs a retry' : 'Will retry', tone: 'amber' };
}
