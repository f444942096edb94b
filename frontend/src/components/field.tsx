import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Box } from '@/src/platform/box';
import { colors, radius, size } from '@/src/theme';

import { Text } from './text';

export type FieldProps = {
  label: string;
  /** The label is then only spoken. */
  hideLabel?: boolean;
  error?: string | null;
  hint?: string | null;
  testID?: string;
  style?: StyleProp<ViewStyle>;
};

/** A control between its label and its error or hint. The error's test id is the control's plus `-error`. */
export function Field({
  label,
  hideLabel,
  error,
  hint,
  testID,
  style,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <Box style={[styles.field, style]}>
      {!hideLabel && <FieldLabel>{label}</FieldLabel>}
      {children}
      {error ? (
        <FieldError testID={testID && `${testID}-error`}>{error}</FieldError>
      ) : hint ? (
        <Text variant="caption" color="faint">
          {hint}
        </Text>
      ) : null}
    </Box>
  );
}

export function FieldLabel({ children }: { children: string }): ReactElement {
  return (
    <Text variant="label" color="secondary">
      {children}
    </Text>
  );
}

export function FieldError({ children, testID }: { children: string; testID?: string }): ReactElement {
  return (
    <Text variant="strong" color="red" role="alert" aria-live="polite" testID={testID}>
      {children}
    </Text>
  );
}

/** The outlined box of a control, in each of its states. */
export function fieldBox(state: { focused?: boolean; invalid?: boolean; readOnly?: boolean }): StyleProp<ViewStyle> {
  return [
    styles.box,
    state.readOnly ? styles.readOnly : state.focused && styles.focused,
    state.invalid && styles.invalid,
  ];
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    minHeight: size.touch + 2,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: radius.field,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.page,
  },
  focused: { borderColor: colors.green, outlineColor: colors.green, outlineStyle: 'solid', outlineWidth: 1 },
  invalid: { borderColor: colors.red, outlineColor: colors.red },
  readOnly: { borderColor: colors.rule, backgroundColor: colors.card },
});
