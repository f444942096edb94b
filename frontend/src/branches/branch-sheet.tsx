import { useEffect, type ReactElement } from 'react';

import { branchIds } from '@/constants/test-ids/branches';
import { Sheet } from '@/src/components/sheet';
import { createSlot, useSlot } from '@/src/components/slot';

import { BranchList } from './branch-list';
import { useSwitchBranch } from './use-switch-branch';

const isOpen = createSlot(false);

export const openBranchPicker = (): void => isOpen.set(true);
const close = (): void => isOpen.set(false);

/** The picker, over whatever screen asked for it. */
export function BranchSheet(): ReactElement | null {
  const switchBranch = useSwitchBranch();
  useEffect(() => close, []);
  if (!useSlot(isOpen)) return null;
  return (
    <Sheet
      title="Switch branch"
      subtitle="Drafts and waiting changes stay with their branch"
      onClose={close}
      testID={branchIds.picker}
    >
      <BranchList onChoose={(branchId) => switchBranch(branchId).then(close)} />
    </Sheet>
  );
}
