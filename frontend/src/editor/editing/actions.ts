import type { SaveStatus, Waybill, WaybillContent } from '@waybills/domain';
import { router } from 'expo-router';

import { confirm } from '@/src/components/confirm';
import { toast } from '@/src/components/toast';
import { mayLeave } from '@/src/hooks/leave-guard';
import { confirmDiscard } from '@/src/hooks/use-leave-question';
import { openPrintSheet } from '@/src/printing/open-print-sheet';
import { selectWaybillView } from '@/src/store/select-waybills';
import type { Workspace } from '@/src/sync/workspace';

import type { Editing } from './editing';
import type { OpenConflict, Saved } from './saver';

/** What the editor's buttons do. */
export type Actions = {
  save(status: SaveStatus): void;
  submitAndNext(): void;
  saveMerged(conflict: OpenConflict, merged: WaybillContent): void;
  /** Unsaved edits are saved first, where they can be. */
  print(readOnly: boolean): void;
  repeat(): void;
  close(): void;
  /** Drops the unsaved edits and whatever the server refused. */
  discardChanges(): void;
  deleteDraft(waybill: Waybill): void;
};

/** An embedded editor is the tablet's pane, which stays when its waybill is saved. */
export type Host = { embedded: boolean; onClosed(): void };

function announce({ kind, waybill }: Saved, wasSubmitted: boolean): void {
  const isDraft = waybill.status === 'draft';
  const done = isDraft ? 'Draft saved' : wasSubmitted ? 'Changes saved' : `Submitted ${waybill.number}`;
  toast({
    message: kind === 'queued' ? `${done}, waiting to sync` : done,
    tone: kind === 'queued' ? 'amber' : 'green',
    action: isDraft ? undefined : { label: 'Print', onPress: () => openPrintSheet(waybill.id) },
  });
}

export function actionsOf({ waybills, queue, store }: Workspace, editing: Editing, host: Host): Actions {
  const { opening, keeper, saver, run } = editing;
  const openNew = (params: { repeat: string } | { after: string }): void =>
    router[host.embedded ? 'push' : 'replace']({ pathname: '/waybill/new', params });

  async function saveAndClose(save: () => Promise<Saved | null>): Promise<void> {
    const wasSubmitted = keeper.base()?.status === 'submitted';
    const saved = await save();
    if (!saved) return;
    announce(saved, wasSubmitted);
    if (!host.embedded && !keeper.dirty.get()) host.onClosed();
  }

  return {
    save: (status) => run(status === 'draft' ? 'draft' : 'submit', () => saveAndClose(() => saver.save(status))),
    saveMerged: (conflict, merged) => run('submit', () => saveAndClose(() => saver.saveMerged(conflict, merged))),

    submitAndNext: () =>
      run('next', async () => {
        if (await saver.save('submitted')) openNew({ after: opening.id });
      }),

    print: (readOnly) =>
      run('print', async () => {
        const mustSave = !readOnly && (keeper.dirty.get() || !keeper.base());
        if (!mustSave || (await saver.save('draft'))) openPrintSheet(opening.id);
      }),

    close: async () => (await mayLeave()) && host.onClosed(),
    repeat: async () => (await mayLeave()) && openNew({ repeat: opening.id }),

    discardChanges: () =>
      run('discard', async () => {
        if (!(await confirmDiscard())) return;
        const view = selectWaybillView(store.getState(), opening.id);
        const stop = view?.attention ? await queue.discard(opening.id) : null;
        saver.failure.set(stop?.message ?? null);
        saver.conflict.set(null);
        if (stop) return;
        await keeper.discard();
        if (!selectWaybillView(store.getState(), opening.id)) host.onClosed();
      }),

    deleteDraft: (waybill) =>
      run('discard', async () => {
        const question = {
          title: 'Delete this draft?',
          message: 'It is only on this device, so it will be gone for good.',
        };
        if (!(await confirm({ ...question, confirmLabel: 'Delete', danger: true }))) return;
        const stop = await waybills.deleteDraft(waybill);
        if (stop) return saver.failure.set(stop.message);
        await keeper.discard();
        toast({ message: 'Draft deleted' });
        host.onClosed();
      }),
  };
}
