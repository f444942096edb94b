import { LIMITS } from '@waybills/domain';
import { useState } from 'react';

import { useServerRead } from '@/src/hooks/use-server-read';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import {
  filterWaybills,
  selectBranchWaybills,
  selectWaybillShelf,
  type WaybillFilter,
} from '@/src/store/select-waybills';
import type { WaybillView } from '@/src/store/waybill-view';

const SETTLE_MS = 200;

export type WaybillRows = {
  rows: readonly WaybillView[];
  filtered: boolean;
  /** The server is being asked for more. */
  loading: boolean;
  /** Why it did not answer. The rows are then only what this device holds. */
  error: string | null;
  /** Called at the end of the rows. */
  loadMore(): void;
  reload(): void;
};

type Reading = {
  key: string;
  cursor?: string;
  /** How many rows there were when the reader reached their end. */
  endAt?: number;
};

/**
 * A branch's rows under a filter. They always come from that branch's cache, which the server's pages only add to, so
 * a late reply cannot put another branch's or another search's rows on screen.
 */
export function useWaybillRows(branchId: string, filter: WaybillFilter): WaybillRows {
  const { client, waybills } = useWorkspace();
  const views = useAppSelector((state) => selectBranchWaybills(state, branchId));
  const floor = useAppSelector((state) => selectWaybillShelf(state, branchId).floor);
  const rows = filterWaybills(views, filter, floor);

  const q = filter.q.trim();
  const filtered = q !== '' || filter.status !== null;
  const key = JSON.stringify([branchId, q, filter.status]);
  const [reading, setReading] = useState<Reading>({ key });
  if (reading.key !== key) setReading({ key });
  const { cursor, endAt } = reading;
  const isAtEnd = endAt === rows.length;

  const query = {
    branchId,
    q,
    status: filter.status ?? undefined,
    cursor,
    limit: cursor ? LIMITS.pageRows : undefined,
  };
  const matches = useServerRead(
    filtered ? `${key} ${cursor}` : null,
    () => waybills.file(branchId, client.waybills(query)),
    cursor ? 0 : SETTLE_MS,
  );
  const older = useServerRead(!filtered && isAtEnd && floor ? `${key} ${floor.id}` : null, () =>
    waybills.loadMore(branchId),
  );

  // A page may hold nothing but rows that were cached already, so reading goes on until the list grows.
  const nextCursor = matches.value?.nextCursor;
  if (isAtEnd && nextCursor) setReading({ ...reading, cursor: nextCursor });

  const { loading, error, reload } = filtered ? matches : older;
  return {
    rows,
    filtered,
    loading,
    error,
    loadMore: () => setReading({ ...reading, endAt: rows.length }),
    reload() {
      setReading({ key, endAt });
      reload();
    },
  };
}
