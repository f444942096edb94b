import type { WaybillForm } from '@waybills/domain';
import { useEffect, useRef, type ReactElement } from 'react';
import { useController } from 'react-hook-form';

import { fieldBox } from '@/src/components/field';
import { nextKey, TextField, type TextFieldProps } from '@/src/components/text-field';

import { useEditor } from './editor-context';
import type { TextPath } from './field-order';
import { checkField } from './problems';
import type { SuggestionKeys } from './suggestion-keys';
import { usePlace, useWaybillForm } from './use-field';

export type FormFieldProps = Omit<TextFieldProps, 'value' | 'ref'> & {
  path: TextPath;
  /** Given when the field has suggestions. */
  keys?: SuggestionKeys;
  /** For a field too narrow for its error's words, which its row then shows. */
  errorApart?: boolean;
};

/** An error that appeared under a pressed finger would move the thing being tapped. */
const CHECK_AFTER_MS = 300;

/** A text field of the waybill form. A keystroke redraws it alone. */
export function FormField({ path, keys, error, errorApart, ...props }: FormFieldProps): ReactElement {
  const editor = useEditor();
  const form = useWaybillForm();
  const { field, fieldState } = useController<WaybillForm, TextPath>({ name: path });
  const readOnly = editor.readOnly || props.readOnly;
  const problem = fieldState.error?.message ?? error;
  const place = usePlace(path, !readOnly);
  const check = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(check.current), []);

  return (
    <TextField
      {...(!props.multiline && nextKey(() => keys?.pickMarked() || editor.fields.focusAfter(path)))}
      onKeyPress={keys?.onKeyPress}
      {...props}
      ref={place}
      value={field.value}
      error={errorApart ? null : problem}
      {...(errorApart &&
        problem && { 'aria-invalid': true, accessibilityHint: problem, boxStyle: fieldBox({ invalid: true }) })}
      readOnly={readOnly}
      placeholder={readOnly ? '—' : props.placeholder}
      onChangeText={(text) => {
        field.onChange(text);
        keys?.marked.set(-1);
        props.onChangeText?.(text);
      }}
      onBlur={(event) => {
        if (!readOnly && form.getValues(path)) check.current = setTimeout(checkField, CHECK_AFTER_MS, form, path);
        keys?.marked.set(-1);
        props.onBlur?.(event);
      }}
    />
  );
}
