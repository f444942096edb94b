import {
  useImperativeHandle,
  useLayoutEffect,
  useReducer,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { StyleSheet, TextInput, type TextStyle } from 'react-native';

import type { InputProps } from './input';
import { hasUntoldText, setTeller } from './typed-text.web';

/**
 * A phone shows a typed letter before the app hears of it, and this gives a browser the same order: the input holds
 * its own text, and `value` is written into it only when the two differ.
 */
export function Input({ value = '', onChangeText, ref, style, ...props }: InputProps): ReactElement {
  const node = useRef<TextInput & HTMLInputElement>(null);
  const [firstValue] = useState(value);
  const [timesTold, countTold] = useReducer((times: number) => times + 1, 0);
  useImperativeHandle(ref, () => node.current!, []);
  useLayoutEffect(() => {
    const input = node.current!;
    setTeller(input, () => {
      onChangeText?.(input.value);
      countTold();
    });
  }, [onChangeText]);
  useLayoutEffect(() => {
    const input = node.current!;
    if (input.value !== value && !hasUntoldText(input)) input.value = value;
  }, [value, timesTold]);

  // At each key Chrome's autofill reads every field of the input's form, or of the page if it has none.
  const Frame = props.autoComplete === 'off' ? 'form' : 'div';
  return (
    <Frame style={frame} onSubmit={(event) => event.preventDefault()}>
      <TextInput
        {...props}
        ref={node}
        defaultValue={firstValue}
        // A hidden placeholder would be styled afresh at each key.
        placeholder={value ? undefined : props.placeholder}
        style={[styles.input, style]}
      />
    </Frame>
  );
}

// A browser never lays out a flex item by itself, and every view is a flexbox. In a block, a key lays out only its input.
const frame: CSSProperties = { flex: 1, minWidth: 0, margin: 0 };
const contained: CSSProperties = { display: 'block', width: '100%', contain: 'size layout' };

const styles = StyleSheet.create({ input: contained as TextStyle });
