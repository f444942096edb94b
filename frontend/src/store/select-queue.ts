import { createSelector } from '@reduxjs/toolkit';

import type { PendingOp } from './pending-op';
import type { State } from './store';

/** Every waiting change of every branch, oldest first. */
export const selectPendingOps: (state: State) => PendingOp[] = createSelector(
  [(state: State) => state.queue],
  (queues) =>
    Object.values(queues)
      .flatMap(({ ops }) => ops)
      .sort((a, b) => a.queuedAt - b.queuedAt),
);

/** `refused` is part of `pending`. */
export type QueueCount = { pending: number; refused: number };

export function countOps(ops: readonly PendingOp[]): QueueCount {
  return { pending: ops.length, refused: ops.filter(({ refusal }) => refusal).length };
}

export const selectQueueCount: (state: State) => QueueCount = createSelector([selectPendingOps], countOps);
