import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FormField, type FormFieldProps } from '@/src/editor/form/form-field';

import { useChargesReadOnly } from './use-charges';

export function MoneyField({ inputStyle, ...field }: FormFieldProps): ReactElement {
  const readOnly = useChargesReadOnly();
  return (
    <FormField
      inputMode="decimal"
      placeholder="0.00"
      readOnly={readOnly}
      {...field}
      inputStyle={[styles.digits, inputStyle]}
    />
  );
}

const styles = StyleSheet.create({ digits: { fontVariant: ['tabular-nums'] } });
