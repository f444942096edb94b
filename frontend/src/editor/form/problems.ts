import { readForm, type Problems, type SaveStatus, type WaybillForm } from '@waybills/domain';
import { get, type FieldError, type FieldPath } from 'react-hook-form';

import { fieldOrder } from './field-order';
import type { Form } from './use-field';

type Path = FieldPath<WaybillForm>;

/** Which reading of the form found a problem. The server's stay until their field is changed. */
export type Finder = SaveStatus | 'server';

function problemsIn(form: Form, status: SaveStatus): Problems {
  const reading = readForm(form.getValues(), status);
  return reading.ok ? {} : reading.problems;
}

export function showProblems(form: Form, problems: Problems, finder: Finder): void {
  for (const [path, message] of Object.entries(problems)) form.setError(path as Path, { type: finder, message });
}

/** Shows what is malformed in a field that the clerk has left. What is merely missing waits for Submit. */
export function checkField(form: Form, path: string): void {
  const message = problemsIn(form, 'draft')[path];
  if (message) showProblems(form, { [path]: message }, 'draft');
}

/** After a change, rewords or clears the problems on show. It never adds one while the clerk is typing. */
export function reviewProblems(form: Form, changed: string | undefined): void {
  const { errors } = form.control._formState;
  if (Object.keys(errors).length === 0) return;

  const readings: Partial<Record<SaveStatus, Problems>> = {};
  for (const path of fieldOrder(form.getValues())) {
    const shown: FieldError | undefined = get(errors, path);
    const finder = shown?.type as Finder | undefined;
    if (!finder || (finder === 'server' && path !== changed)) continue;
    const message = finder === 'server' ? undefined : (readings[finder] ??= problemsIn(form, finder))[path];
    if (!message) form.clearErrors(path as Path);
    else if (message !== shown?.message) showProblems(form, { [path]: message }, finder);
  }
}
