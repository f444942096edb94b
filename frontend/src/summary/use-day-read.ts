import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { useServerRead, type ServerRead } from '@/src/hooks/use-server-read';
import { useAppSelector } from '@/src/hooks/workspace';
import { isWrite } from '@/src/store/pending-op';
import { selectPendingOps } from '@/src/store/select-queue';

export type DayRead<Value> = ServerRead<Value> & {
  /** How many of the branch's changes on this device the server does not have. */
  waiting: number;
};

/** Reads a branch's figures, and again on coming back from a waybill and when this device's changes arrive. */
export function useDayRead<Value>(query: { branchId: string }, read: () => Promise<Value>): DayRead<Value> {
  const answer = useServerRead(JSON.stringify(query), read);
  const waiting = useAppSelector(
    (state) => selectPendingOps(state).filter((op) => op.branchId === query.branchId && isWrite(op)).length,
  );
  const focused = useIsFocused();
  const reload = useEffectEvent(answer.reload);

  useEffect(() => {
    if (focused) reload();
  }, [focused, waiting]);

  return { ...answer, waiting };
}
