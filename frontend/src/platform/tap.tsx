import type { AriaAttributes, ReactElement, ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type StyleProp, type View, type ViewStyle } from 'react-native';

export type TapProps = {
  onPress(): void;
  role?: 'button' | 'tab' | 'radio' | 'checkbox' | 'switch';
  disabled?: boolean;
  tabIndex?: -1;
  /** Spoken on a phone. */
  accessibilityHint?: string;
  testID?: string;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<Pick<View, 'focus'>>;
  children?: ReactNode;
} & Pick<AriaAttributes, 'aria-label' | 'aria-current'> &
  Partial<Record<'aria-checked' | 'aria-selected' | 'aria-expanded' | 'aria-busy', boolean>>;

/** The base of everything that can be pressed: a button unless told otherwise, which fades under the finger. */
export function Tap({ role = 'button', onPress, style, ref, ...rest }: TapProps): ReactElement {
  return (
    <Pressable
      ref={ref as Ref<View>}
      role={role}
      onPress={() => onPress()}
      {...rest}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
