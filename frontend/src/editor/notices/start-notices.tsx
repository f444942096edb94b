import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Notice } from '@/src/components/notice';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { openPrintSheet } from '@/src/printing/open-print-sheet';
import { selectOpenForms, selectWaybillView } from '@/src/store/select-waybills';

import type { Actions } from '../editing/actions';
import { useEditing } from '../editing/editing';
import { useEditor } from '../form/editor-context';
import { DiscardButton } from './discard-button';

/** What the clerk should know on arriving. Each is decided then, so that none appears or goes while they type. */
export function StartNotices({ previousId, actions }: { previousId?: string; actions: Actions }): ReactElement | null {
  const { opening } = useEditing();
  if (opening.kind === 'resumed') return <Resumed actions={actions} />;
  if (previousId) return <Previous id={previousId} />;
  return opening.kind === 'stored' ? null : <Unfinished />;
}

function Resumed({ actions }: { actions: Actions }): ReactElement | null {
  const { readOnly } = useEditor();
  const { id } = useEditing().opening;
  const stillKept = useAppSelector((state) => id in state.forms);
  const [over, setOver] = useState(false);
  if (!stillKept && !over) setOver(true);
  if (over || readOnly) return null;
  return (
    <Notice tone="amber" message="What you typed here earlier is back. It is not saved yet." testID={editorIds.resumed}>
      <DiscardButton onPress={actions.discardChanges} />
    </Notice>
  );
}

function Previous({ id }: { id: string }): ReactElement | null {
  const view = useAppSelector((state) => selectWaybillView(state, id));
  if (!view) return null;
  const { waybill, unsynced, attention } = view;
  const done = `Submitted ${waybill.number}${unsynced ? ', waiting to sync' : ''}`;
  return (
    <Notice
      tone={attention ? 'red' : unsynced ? 'amber' : 'green'}
      message={attention ? `${waybill.number} needs attention; see the list.` : done}
      testID={editorIds.previous}
    >
      <Button
        kind="washed"
        icon="print-outline"
        label="Print it"
        onPress={() => openPrintSheet(id)}
        testID={editorIds.previousPrint}
      />
    </Notice>
  );
}

function Unfinished(): ReactElement | null {
  const { store } = useWorkspace();
  const { branch } = useEditor();
  const [kept] = useState(() => selectOpenForms(store.getState(), branch.id).find(({ base }) => base === null));
  if (!kept) return null;
  const name = kept.form.consigneeName || kept.form.consignorName || kept.form.number;
  return (
    <Notice tone="amber" message={`A waybill${name && ` for ${name}`} was left unsaved.`} testID={editorIds.kept}>
      <Button
        kind="washed"
        tone="amber"
        label="Resume it"
        onPress={() => router.replace(`/waybill/${kept.id}`)}
        testID={editorIds.keptResume}
      />
    </Notice>
  );
}
