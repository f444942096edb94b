import { canEditCharges, isReadOnly, type WaybillForm } from '@waybills/domain';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useForm } from 'react-hook-form';

import { useSlot } from '@/src/components/slot';
import { useLeaveGuard } from '@/src/hooks/leave-guard';
import { useLeaveQuestion } from '@/src/hooks/use-leave-question';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { selectRoleInBranch } from '@/src/store/select-directory';
import { selectWaybillView } from '@/src/store/select-waybills';
import type { WaybillView } from '@/src/store/waybill-view';

import type { Host } from './editing/actions';
import { createEditing, EditingContext, type Editing } from './editing/editing';
import type { Opening } from './editing/opening';
import { EditorPage } from './editor-page';
import { EditorContext } from './form/editor-context';

type Props = Host & {
  opening: Opening;
  /** The waybill that "Submit and next" has just submitted. */
  previousId?: string;
};

/** Holds one waybill's form, and tells its fields what the user may do with it now. */
export function OpenEditor({ opening, previousId, ...host }: Props): ReactElement {
  const { id, branch } = opening;
  const workspace = useWorkspace();
  const form = useForm<WaybillForm>({ defaultValues: opening.values });
  const [editing] = useState(() => createEditing(workspace, form, opening));
  const view = useAppSelector((state) => selectWaybillView(state, id));
  const role = useAppSelector((state) => selectRoleInBranch(state, branch.id));

  // A task has its own ending, and until then the page holds still.
  const busy = useSlot(editing.busy) !== null;
  const [held, setHeld] = useState(view);
  if (!busy && held !== view) setHeld(view);

  const waybill = held?.waybill ?? opening.base;
  const status = waybill?.status ?? 'draft';
  const readOnly = role === null || isReadOnly(status);
  const chargesClosed = !readOnly && !canEditCharges(role, status);

  return (
    <EditorContext value={{ waybillId: id, branch, role, status, readOnly, chargesClosed, fields: editing.fields }}>
      <EditingContext value={editing}>
        <FormProvider {...form}>
          <EditorPage view={held} waybill={waybill} host={host} previousId={previousId} />
          <Keeper embedded={host.embedded} editing={editing} view={busy ? null : view} />
        </FormProvider>
      </EditingContext>
    </EditorContext>
  );
}

type KeeperProps = { editing: Editing; view: WaybillView | null; embedded: boolean };

/** Draws nothing. It stands apart so that the first keystroke, which makes the form unsaved, redraws only this. */
function Keeper({ editing: { keeper, running }, view, embedded }: KeeperProps): null {
  const dirty = useSlot(keeper.dirty);
  // A save that still waits for the server is not offered for discarding. A full-screen editor then closes by itself.
  useLeaveGuard(
    useCallback(async () => {
      const saving = running();
      await saving;
      return embedded || !saving;
    }, [running, embedded]),
  );
  useLeaveQuestion(dirty, keeper);
  useEffect(() => keeper.watch(), [keeper]);
  useEffect(() => {
    if (view && !dirty) keeper.follow(view);
  }, [keeper, view, dirty]);
  return null;
}
