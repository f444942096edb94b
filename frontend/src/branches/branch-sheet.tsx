import { useEffect, type ReactElement } from 'react';

import { branchIds } from '@/constants/test-ids/branches';
import { Sheet } from '@/src/components/sheet';
import { createSlot, useSlot } from '@/src/components/slot';
import { useCurrentBranch } from '@/src/hooks/workspace';
import { Shown } from '@/src/platform/shown';

import { BranchList } from './branch-list';
import { useSwitchBranch } from './use-switch-branch';

/** The branch that the picker was opened in. A switch thus closes it in the same draw, without redrawing it first. */
const openedIn = createSlot<string | null>(null);

export const openBranchPicker = (currentId: string): void => openedIn.set(currentId);
const close = (): void => openedIn.set(null);

export function useIsPickingBranch(): boolean {
  const current = useCurrentBranch();
  return useSlot(openedIn) === current?.id;
}

/** The picker, over whatever screen asked for it. */
export function BranchSheet(): ReactElement {
  const switchBranch = useSwitchBranch();
  useEffect(() => close, []);
  const open = useIsPickingBranch();
  return (
    <Shown when={open}>
      <Sheet
        title="Switch branch"
        subtitle="Drafts and waiting changes stay with their branch"
        onClose={close}
        testID={branchIds.picker}
      >
        <BranchList onChoose={(branchId) => switchBranch(branchId).then(close)} />
      </Sheet>
    </Shown>
  );
}
