import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DateInput, type DateInputProps } from '@/src/platform/date-input';

import { Field, fieldBox, type FieldProps } from './field';

/** Give it a whole line: on iOS the calendar unfolds inside it. */
export function DateField({ value, onChange, readOnly, ...field }: FieldProps & DateInputProps): ReactElement {
  return (
    <Field {...field}>
      <View style={fieldBox({ invalid: !!field.error, readOnly })}>
        <DateInput label={field.label} value={value} onChange={onChange} readOnly={readOnly} testID={field.testID} />
      </View>
    </Field>
  );
}
