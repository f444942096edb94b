import { EMPTY_QUEUE, type PendingOp, type RecordQueue, type ServerCopy } from './pending-op';
import type { Rows } from './table';

export type Overlay<Op extends PendingOp, View> = {
  one(cached: Op['base'], queue: RecordQueue | undefined): View | null;
  /** The views of the cached rows in their order, and apart from them those of records that only the queue holds. */
  all(
    rows: readonly NonNullable<Op['base']>[],
    queues: Rows<RecordQueue>,
    belongs: (op: PendingOp) => boolean,
  ): { cached: View[]; queuedOnly: View[] };
};

/** A view keeps its identity while its record and ops do, so that a change redraws one row. */
export function createOverlay<Op extends PendingOp, View>(
  viewOf: (cached: Op['base'], queue: RecordQueue<Op>) => View | null,
): Overlay<Op, View> {
  const made = new WeakMap<RecordQueue | ServerCopy, { cached: Op['base']; view: View | null }>();

  const one: Overlay<Op, View>['one'] = (cached, queue) => {
    const key = queue ?? cached;
    if (!key) return null;
    const held = made.get(key);
    if (held?.cached === cached) return held.view;
    const view = viewOf(cached, (queue ?? EMPTY_QUEUE) as RecordQueue<Op>);
    made.set(key, { cached, view });
    return view;
  };

  return {
    one,
    all(rows, queues, belongs) {
      const uncached = new Map(Object.entries(queues).filter(([, { ops }]) => ops[0] && belongs(ops[0])));
      const cached = rows.map((row) => {
        uncached.delete(row.id);
        return one(row, queues[row.id])!;
      });
      return { cached, queuedOnly: [...uncached.values()].flatMap((queue) => one(null, queue) ?? []) };
    },
  };
}
