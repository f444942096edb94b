import { normalizeNumber, numberProblem, type Waybill } from '@waybills/domain';
import { useEffect, useState, type ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { useSwitchBranch } from '@/src/branches/use-switch-branch';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { selectBranchById } from '@/src/store/select-directory';

const SETTLE_MS = 250;

type Props = { branchId: string; q: string; onOpen(branchId: string, id: string): void; style: StyleProp<ViewStyle> };

/** Offers to switch when the search text is the whole number of a waybill in another of the user's branches. */
export function ElsewhereOffer({ branchId, q, onOpen, style }: Props): ReactElement | null {
  const switchBranch = useSwitchBranch();
  const waybill = useWaybillsNumbered(q).find((found) => found.branchId !== branchId);
  const branch = useAppSelector((state) => selectBranchById(state, waybill?.branchId));
  if (!waybill || !branch) return null;

  return (
    <Notice
      icon="swap-horizontal"
      message={`${waybill.number} belongs to ${branch.name} (${branch.code}).`}
      testID={waybillIds.elsewhere}
      style={style}
    >
      <Button
        kind="washed"
        tone="blue"
        label={`Switch to ${branch.code} and open`}
        onPress={async () => (await switchBranch(branch.id)) && onOpen(branch.id, waybill.id)}
        testID={waybillIds.elsewhereSwitch}
      />
    </Notice>
  );
}

/** Unlike a plain server read, this has an answer offline too: what the device holds. */
function useWaybillsNumbered(typed: string): Waybill[] {
  const { waybills } = useWorkspace();
  const [answer, setAnswer] = useState<{ typed: string; found: Waybill[] } | null>(null);

  useEffect(() => {
    if (numberProblem(normalizeNumber(typed))) return;
    let wanted = true;
    const timer = setTimeout(async () => {
      const { found } = await waybills.lookUp(typed);
      if (wanted) setAnswer({ typed, found: found.map(({ waybill }) => waybill) });
    }, SETTLE_MS);
    return () => {
      wanted = false;
      clearTimeout(timer);
    };
  }, [typed, waybills]);

  return answer?.typed === typed ? answer.found : [];
}
