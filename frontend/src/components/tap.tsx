import type { ReactElement, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';

import { pressOnSpace } from '@/src/platform/space-key';

export type TapProps = Omit<PressableProps, 'style' | 'onPress'> & {
  onPress(): void;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
};

/** The base of everything that can be pressed: a button unless told otherwise, which fades under the finger. */
export function Tap({ role = 'button', onPress, style, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      {...(role !== 'button' && !rest.disabled && pressOnSpace(onPress))}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
