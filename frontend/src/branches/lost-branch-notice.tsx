import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { branchIds } from '@/constants/test-ids/branches';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';

export function LostBranchNotice({ style }: { style?: StyleProp<ViewStyle> }): ReactElement | null {
  const { branches } = useWorkspace();
  const lost = useAppSelector((state) => state.directory.lostBranches).filter(({ explained }) => !explained);
  if (lost.length === 0) return null;

  const names =
    lost.length > 3
      ? `${lost.length} branches`
      : lost.map(({ branch }) => `${branch.name} (${branch.code})`).join(', ');
  return (
    <Notice
      tone="amber"
      icon="lock-closed-outline"
      title={`You no longer have access to ${names}`}
      message="Its waybills were removed from this device. Changes that were not sent can still be read in the sync queue. If this is a mistake, ask your organisation’s admin."
      testID={branchIds.lost}
      style={style}
    >
      <Button kind="washed" tone="amber" label="Got it" onPress={branches.lossExplained} />
    </Notice>
  );
}
