import type { ReactElement } from 'react';

import { ScanButton } from '@/src/scanner/scan-button';

import { useEditor } from '../form/editor-context';
import { FormField, type FormFieldProps } from '../form/form-field';
import { checkField } from '../form/problems';
import { useWaybillForm } from '../form/use-field';

type Props = FormFieldProps & {
  /** Gives the text as it will be saved. */
  tidy(text: string): string;
  scanTestID: string;
};

/** A number that is typed, or read by the camera or by a scanner that acts as a keyboard. */
export function CodeField({ tidy, scanTestID, ...field }: Props): ReactElement {
  const { readOnly } = useEditor();
  const form = useWaybillForm();

  function put(text: string): void {
    if (tidy(text) !== form.getValues(field.path)) form.setValue(field.path, tidy(text));
  }

  return (
    <FormField
      {...field}
      autoCapitalize="characters"
      onBlur={() => put(form.getValues(field.path))}
      accessory={
        !readOnly && (
          <ScanButton
            label={`Scan ${field.label.toLowerCase()}`}
            testID={scanTestID}
            onScanned={(text) => {
              put(text);
              checkField(form, field.path);
            }}
          />
        )
      }
    />
  );
}
