import { dotted } from '@waybills/domain';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { Button } from '@/src/components/button';
import { confirm } from '@/src/components/confirm';
import { Notice } from '@/src/components/notice';
import { toast } from '@/src/components/toast';
import { useAge } from '@/src/hooks/use-age';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import type { OpenForm } from '@/src/store/open-form';
import { NOT_STORED } from '@/src/store/safe-update';
import { selectLostBranch } from '@/src/store/select-directory';
import { selectListedForms } from '@/src/store/select-waybills';

type Shared = { onResume(id: string): void; style: StyleProp<ViewStyle> };

/** Offers the branch's forms that were being typed when the app was closed, except the one that is open now. */
export function UnsavedForms({
  branchId,
  openId,
  ...shared
}: Shared & { branchId: string; openId: string | null }): ReactElement {
  // An editor above this screen keeps its form as it is typed, and should not pay for redrawing this.
  const focused = useIsFocused();
  const forms = useAppSelector((state) => (focused ? selectListedForms(state, branchId) : null));
  return <>{forms?.map((kept) => kept.id !== openId && <UnsavedForm key={kept.id} kept={kept} {...shared} />)}</>;
}

function UnsavedForm({
  kept: { id, branchId, form, base, keptAt },
  onResume,
  style,
}: Shared & { kept: OpenForm }): ReactElement {
  const { forms } = useWorkspace();
  const age = useAge(keptAt);
  const lost = useAppSelector((state) => selectLostBranch(state, branchId));
  const names = [form.number, form.consignorName, form.consigneeName].map((name) => name.trim().slice(0, 40));

  async function discard(): Promise<void> {
    const agreed = await confirm({
      title: 'Discard what was typed?',
      message: 'It was never saved, and cannot be brought back.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep',
      danger: true,
    });
    if (agreed && !(await forms.drop(id))) toast({ tone: 'red', message: NOT_STORED });
  }

  return (
    <Notice
      tone="amber"
      icon="create-outline"
      title={base ? 'Unsaved edits' : 'Unsaved waybill'}
      message={dotted(lost && `${lost.code}, no access`, ...names, `Typed ${age}`)}
      testID={waybillIds.unsaved}
      style={style}
    >
      <Button
        kind="washed"
        tone="amber"
        label={lost ? 'Read' : 'Resume'}
        onPress={() => onResume(id)}
        testID={waybillIds.unsavedResume}
      />
      <Button kind="plain" tone="neutral" label="Discard" onPress={discard} testID={waybillIds.unsavedDiscard} />
    </Notice>
  );
}
