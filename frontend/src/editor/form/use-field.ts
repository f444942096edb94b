import type { WaybillForm } from '@waybills/domain';
import { useCallback, type RefCallback } from 'react';
import { useFormContext, useFormState, type FieldPath, type UseFormReturn } from 'react-hook-form';

import { useEditor } from './editor-context';
import type { FieldNode } from './field-map';

export type Form = UseFormReturn<WaybillForm>;

/** Read values with `useWatch` or `getValues`: `watch` and `formState` go stale under the React Compiler. */
export function useWaybillForm(): Form {
  return useFormContext<WaybillForm>();
}

/** The problem that stands at a path, which need not be a field's: `totalCents` has one too. */
export function useProblem(path: string): string | null {
  const name = path as FieldPath<WaybillForm>;
  const state = useFormState<WaybillForm>({ name, exact: true });
  return useWaybillForm().getFieldState(name, state).error?.message ?? null;
}

/** The ref for the view that Submit scrolls to when the first problem is at this path. */
export function usePlace(path: string, typable = false): RefCallback<FieldNode> {
  const { fields } = useEditor();
  return useCallback((node) => (node ? fields.place(path, node, typable) : undefined), [fields, path, typable]);
}
