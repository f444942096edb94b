import { isReadOnly, READ_ONLY_REASONS, type Waybill } from '@waybills/domain';
import type { ReactElement } from 'react';

import { editorIds } from '@/constants/test-ids/editor';
import { Notice } from '@/src/components/notice';
import { useSlot } from '@/src/components/slot';
import type { WaybillView } from '@/src/store/waybill-view';

import type { Actions } from '../editing/actions';
import { useEditing } from '../editing/editing';
import { useEditor } from '../form/editor-context';
import { DiscardButton } from './discard-button';
import { RefusalNotice } from './refusal-notice';

type Props = { view: WaybillView | null; waybill: Waybill | null; actions: Actions };

/** Why the waybill is read-only, and what became of edits that cannot be saved. */
export function StandingNotices({ view, waybill, actions }: Props): ReactElement {
  const { branch, role, readOnly } = useEditor();
  const dirty = useSlot(useEditing().keeper.dirty);
  const status = waybill?.status ?? 'draft';

  return (
    <>
      {role === null ? (
        <Notice
          tone="amber"
          icon="lock-closed-outline"
          message={`You no longer work in ${branch.name}, so this waybill is read-only. Ask your administrator if that is a mistake.`}
          testID={editorIds.readOnly}
        />
      ) : (
        isReadOnly(status) && (
          <Notice
            tone={status === 'voided' ? 'red' : 'blue'}
            icon={status === 'voided' ? 'ban-outline' : 'lock-closed-outline'}
            message={READ_ONLY_REASONS[status] + (waybill?.voidReason ? `\nReason: ${waybill.voidReason}` : '')}
            testID={editorIds.readOnly}
          />
        )
      )}
      {view?.attention ? (
        <RefusalNotice attention={view.attention} deletable={view.deletable} actions={actions} />
      ) : (
        readOnly &&
        dirty && (
          <Notice
            tone="amber"
            title="Your edits were not saved"
            message="They stay in the form below, for you to read, until you discard them."
            testID={editorIds.attention}
          >
            <DiscardButton onPress={actions.discardChanges} />
          </Notice>
        )
      )}
    </>
  );
}
