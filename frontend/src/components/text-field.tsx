import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, type StyleProp, type TextInput, type TextInputProps, type TextStyle } from 'react-native';

import { Box } from '@/src/platform/box';
import { Input } from '@/src/platform/input';
import { colors, size, space, type } from '@/src/theme';

import { Field, fieldBox, type FieldProps } from './field';

export type TextFieldProps = FieldProps &
  Omit<TextInputProps, 'style'> & {
    /** Inside the box, before the text. */
    leading?: ReactNode;
    /** Inside the box, after the text: a unit or bare icon buttons. */
    accessory?: ReactNode;
    inputStyle?: StyleProp<TextStyle>;
    boxStyle?: FieldProps['style'];
    ref?: Ref<TextInput>;
  };

/** The props of a field whose Enter key moves on and leaves the keyboard up. */
export function nextKey(moveOn: () => unknown): Partial<TextFieldProps> {
  // The web build knows only the older name of `submitBehavior`.
  return { enterKeyHint: 'next', submitBehavior: 'submit', blurOnSubmit: false, onSubmitEditing: moveOn };
}

export function TextField(props: TextFieldProps): ReactElement {
  const { label, hideLabel, error, hint, style, leading, accessory, inputStyle, boxStyle, ...input } = props;
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hideLabel={hideLabel} error={error} hint={hint} testID={input.testID} style={style}>
      <Box style={[fieldBox({ focused, invalid: !!error, readOnly: input.readOnly }), boxStyle]}>
        {leading}
        <Input
          aria-label={label}
          aria-invalid={!!error}
          accessibilityHint={error ?? hint ?? undefined}
          autoComplete="off"
          autoCorrect={false}
          keyboardAppearance="dark"
          placeholderTextColor={colors.faint}
          selectionColor={colors.fieldOutline}
          cursorColor={colors.green}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[styles.input, input.multiline && styles.multiline, input.readOnly && styles.readOnly, inputStyle]}
        />
        {accessory}
      </Box>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...type.field,
    minHeight: size.touch,
    paddingHorizontal: space.md,
    color: colors.text,
    // The box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 72, paddingVertical: 10, textAlignVertical: 'top' },
  readOnly: { color: colors.secondary },
});
