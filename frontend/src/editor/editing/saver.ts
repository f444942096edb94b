import {
  formOf,
  NUMBER_USED,
  readForm,
  type Problems,
  type SaveStatus,
  type Waybill,
  type WaybillContent,
  type WaybillForm,
} from '@waybills/domain';

import { createSlot, type Slot } from '@/src/components/slot';
import type { WaybillConflict } from '@/src/sync/plan-waybill';
import type { Workspace } from '@/src/sync/workspace';

import type { FieldMap } from '../form/field-map';
import { showProblems, type Finder } from '../form/problems';
import type { Form } from '../form/use-field';
import type { FormKeeper } from './form-keeper';
import type { Numbering } from './numbering';
import { withCargoLine, type Opening } from './opening';

/** The waybill is safe: on the server, or waiting on the device. */
export type Saved = { kind: 'saved' | 'queued'; waybill: Waybill };

/** A conflict on show, and the status that the user was saving with. */
export type OpenConflict = { start: Waybill | null; mine: WaybillContent; theirs: Waybill; status: SaveStatus };

export type Saver = {
  /** Why the last action changed nothing. */
  failure: Slot<string | null>;
  conflict: Slot<OpenConflict | null>;
  /** Null when there is something to mend first, which is then on screen. */
  save(status: SaveStatus): Promise<Saved | null>;
  review(conflict: WaybillConflict, status: SaveStatus): void;
  saveMerged(conflict: OpenConflict, merged: WaybillContent): Promise<Saved | null>;
};

type Parts = { form: Form; fields: FieldMap; keeper: FormKeeper; numbering: Numbering; opening: Opening };

export function createSaver(
  { waybills, store }: Workspace,
  { form, fields, keeper, numbering, opening }: Parts,
): Saver {
  const failure = createSlot<string | null>(null);
  const conflict = createSlot<OpenConflict | null>(null);
  let merged = false;

  /** Waits a frame, because the errors and notices above the field move it. */
  function goTo(problems: Problems, finder: Finder): null {
    showProblems(form, problems, finder);
    requestAnimationFrame(() => fields.revealFirst(Object.keys(problems)));
    return null;
  }

  /** A number is used up only for a form that lacks nothing else. */
  async function numberIfAsked(status: SaveStatus): Promise<Problems | null> {
    await numbering.pending.get();
    const wanted =
      status === 'submitted' && store.getState().preferences.autoNumber && !form.getValues('number').trim();
    const reading = readForm(form.getValues(), status);
    if (!wanted || reading.ok) return null;
    const { number: _blank, ...others } = reading.problems;
    if (Object.keys(others).length > 0) return others;
    if (await numbering.fill()) return null;
    fields.revealFirst(['number']);
    return {};
  }

  function review({ start, current }: WaybillConflict, status: SaveStatus): void {
    const reading = readForm(form.getValues(), 'draft');
    if (reading.ok) conflict.set({ start, mine: reading.content, theirs: current, status });
    else goTo(reading.problems, 'draft');
  }

  async function save(wanted: SaveStatus): Promise<Saved | null> {
    const base = keeper.base();
    const status = base?.status === 'submitted' ? 'submitted' : wanted;
    failure.set(null);
    form.clearErrors();
    const inTheWay = await numberIfAsked(status);
    if (inTheWay) return goTo(inTheWay, status);

    // Copied, because the clerk may type on while the save waits for the server.
    const typed: WaybillForm = JSON.parse(JSON.stringify(form.getValues()));
    const reading = readForm(typed, status);
    if (!reading.ok) return goTo(reading.problems, status);

    const edit = { id: opening.id, branchId: opening.branch.id, base, content: reading.content, status, merged };
    const outcome = await waybills.save(edit);
    if ('waybill' in outcome && outcome.waybill) {
      merged = false;
      await keeper.settle(outcome.waybill, typed);
    }

    switch (outcome.kind) {
      case 'saved':
      case 'queued':
        return outcome;
      case 'conflict':
        review(outcome, status);
        return null;
      case 'numberUsed':
        return goTo(NUMBER_USED.fields ?? {}, 'server');
      case 'refused':
        fields.scrollToTop();
        return goTo(outcome.refusal.fields ?? {}, 'server');
      case 'notAllowed':
        failure.set(outcome.message);
        return goTo(outcome.fields ?? {}, 'server');
      case 'notStored':
        failure.set(outcome.message);
        return null;
    }
  }

  return {
    failure,
    conflict,
    save,
    review,
    async saveMerged({ theirs, status }, content) {
      conflict.set(null);
      merged = true;
      form.reset(withCargoLine(formOf(content)));
      await keeper.settle(theirs, withCargoLine(formOf(theirs)));
      return save(status);
    },
  };
}
