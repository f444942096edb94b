import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useCallback, useEffect } from 'react';

import { confirm } from '@/src/components/confirm';
import { guardPageExit } from '@/src/platform/page-exit';

import { useLeaveGuard } from './leave-guard';

/** Keep this object the same between renders. */
export type Unsaved = {
  /** Asked afresh, because a save that closes its screen leaves before `guarded` has turned false. */
  isDirty(): boolean;
  discard(): unknown;
};

export function confirmDiscard(): Promise<boolean> {
  return confirm({
    title: 'Discard your changes?',
    message: 'They have not been saved, and cannot be brought back.',
    confirmLabel: 'Discard',
    cancelLabel: 'Keep them',
    danger: true,
  });
}

/** While `guarded`, every way out asks first: back, a gesture, the browser's back or close, another row or branch. */
export function useLeaveQuestion(guarded: boolean, unsaved: Unsaved): void {
  const navigation = useNavigation();

  const ask = useCallback(async () => {
    if (!unsaved.isDirty()) return true;
    const leaves = await confirmDiscard();
    if (leaves) await unsaved.discard();
    return leaves;
  }, [unsaved]);

  useLeaveGuard(guarded ? ask : null);
  usePreventRemove(guarded, ({ data }) => void ask().then((leaves) => leaves && navigation.dispatch(data.action)));
  useEffect(() => (guarded ? guardPageExit(ask) : undefined), [guarded, ask]);
}
