import { formOf, readForm, sameContent, sameTyping, type Waybill, type WaybillForm } from '@waybills/domain';
import { AppState } from 'react-native';

import { createSlot, type Slot } from '@/src/components/slot';
import type { Unsaved } from '@/src/hooks/use-leave-question';
import type { WaybillView } from '@/src/store/waybill-view';
import type { Workspace } from '@/src/sync/workspace';

import { reviewProblems, showProblems } from '../form/problems';
import type { Form } from '../form/use-field';
import { contentShown, withCargoLine, type Opening } from './opening';

/** Knows whether a form holds unsaved edits, and keeps those on the device as they are typed. */
export type FormKeeper = Unsaved & {
  dirty: Slot<boolean>;
  /** The device refused the last attempt to keep the form. */
  unkept: Slot<boolean>;
  base(): Waybill | null;
  /** From now on edits are laid on `base`, and the form has none while it reads as `clean`. */
  settle(base: Waybill | null, clean: WaybillForm): Promise<void>;
  /** Takes in a newer copy, unless that would replace unsaved edits. */
  follow(view: WaybillView): void;
  discard(): Promise<void>;
  /** Runs until the returned function is called. */
  watch(): () => void;
};

/** The most typing that a crash can cost. Leaving the form or the app writes at once. */
const KEEP_AFTER_MS = 200;

export function createFormKeeper({ forms, store }: Workspace, form: Form, opening: Opening): FormKeeper {
  let { base, clean } = opening;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let mayBeKept = opening.id in store.getState().forms;
  const dirty = createSlot(!sameTyping(opening.values, clean));
  const unkept = createSlot(false);

  async function keepNow(): Promise<void> {
    clearTimeout(timer);
    timer = undefined;
    if (!dirty.get() && !mayBeKept) return;
    mayBeKept = dirty.get();
    const kept = { id: opening.id, branchId: opening.branch.id, form: form.getValues(), base };
    const written = await (mayBeKept ? forms.keep(kept) : forms.drop(opening.id));
    unkept.set(mayBeKept && !written);
  }

  function settle(newBase: Waybill | null, newClean: WaybillForm): Promise<void> {
    [base, clean] = [newBase, newClean];
    dirty.set(!sameTyping(form.getValues(), clean));
    return keepNow();
  }

  return {
    dirty,
    unkept,
    settle,
    isDirty: dirty.get,
    base: () => base,
    follow(view) {
      if (dirty.get()) return;
      const saved = readForm(clean, 'draft');
      const content = contentShown(view);
      // A form that already says the same keeps its text, and with it the cursor.
      if (!saved.ok || !sameContent(saved.content, content)) {
        clean = withCargoLine(formOf(content));
        form.reset(clean);
      }
      base = view.waybill;
      showProblems(form, view.attention?.refusal.fields ?? {}, 'server');
    },
    discard() {
      form.reset(clean);
      return settle(base, clean);
    },
    watch() {
      if (!dirty.get()) void keepNow();
      const stop = form.subscribe({
        formState: { values: true },
        callback({ name, values }) {
          reviewProblems(form, name);
          dirty.set(!sameTyping(values, clean));
          timer ??= setTimeout(keepNow, KEEP_AFTER_MS);
        },
      });
      const flush = (): unknown => timer && keepNow();
      const putAway = AppState.addEventListener('change', flush);
      return () => {
        stop();
        putAway.remove();
        flush();
      };
    },
  };
}
