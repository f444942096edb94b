import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

export type InputProps = TextInputProps & { ref?: Ref<TextInput> };

/** Takes the width that its row has left. Give it a `minHeight`. */
export function Input({ style, ...props }: InputProps): ReactElement {
  return <TextInput {...props} style={[styles.input, style]} />;
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0 } });
