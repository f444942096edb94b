import { createContext } from 'react';

import { createSlot, type Slot } from '@/src/components/slot';
import { useProvided } from '@/src/hooks/use-provided';
import type { Workspace } from '@/src/sync/workspace';

import { createFieldMap, type FieldMap } from '../form/field-map';
import type { Form } from '../form/use-field';
import { createFormKeeper, type FormKeeper } from './form-keeper';
import { createNumbering, type Numbering } from './numbering';
import type { Opening } from './opening';
import { createSaver, type Saver } from './saver';

export type Task = 'draft' | 'submit' | 'next' | 'print' | 'void' | 'discard';

/** The moving parts of one open editor. They live outside React, so that typing redraws none of the screen for them. */
export type Editing = {
  opening: Opening;
  fields: FieldMap;
  keeper: FormKeeper;
  numbering: Numbering;
  saver: Saver;
  busy: Slot<Task | null>;
  /** One task at a time, so that a double tap acts once. */
  run(task: Task, work: () => Promise<void>): void;
  /** Null when no task is running. */
  running(): Promise<void> | null;
};

export function createEditing(workspace: Workspace, form: Form, opening: Opening): Editing {
  const fields = createFieldMap(form.getValues);
  const keeper = createFormKeeper(workspace, form, opening);
  const numbering = createNumbering(workspace, form, opening.branch);
  const busy = createSlot<Task | null>(null);
  let running: Promise<void> | null = null;
  return {
    opening,
    fields,
    keeper,
    numbering,
    busy,
    saver: createSaver(workspace, { form, fields, keeper, numbering, opening }),
    run(task, work) {
      if (busy.get()) return;
      busy.set(task);
      running = work().finally(() => busy.set(null));
    },
    running: () => (busy.get() ? running : null),
  };
}

export const EditingContext = createContext<Editing | null>(null);

export function useEditing(): Editing {
  return useProvided(EditingContext);
}
