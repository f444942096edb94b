import { router } from 'expo-router';

import { dismissToast } from '@/src/components/toast';
import { mayLeave } from '@/src/hooks/leave-guard';
import { useWorkspace } from '@/src/hooks/workspace';
import { selectCurrentBranch } from '@/src/store/select-directory';

/** The one way to change branch. It resolves false when the user would rather stay with their unsaved edits. */
export function useSwitchBranch(): (branchId: string) => Promise<boolean> {
  const { store, branches } = useWorkspace();
  return async (branchId) => {
    if (branchId === selectCurrentBranch(store.getState())?.id) return true;
    if (!(await mayLeave())) return false;
    // What is open above the tabs, and what a toast offers, belong to the branch being left.
    if (router.canDismiss()) router.dismissAll();
    dismissToast();
    void branches.choose(branchId);
    return true;
  };
}
