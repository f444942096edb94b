import type { ReactElement, ReactNode, Ref } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAwareScrollView, KeyboardStickyView, type KeyboardAwareScrollViewRef } from '@/src/platform/keyboard';
import { colors, size, space } from '@/src/theme';

export type FormScrollRef = KeyboardAwareScrollViewRef;

type Props = ScrollViewProps & {
  /** How far above the keyboard the focused field stays: leave room for a `Footer` and for suggestions. */
  bottomOffset?: number;
  ref?: Ref<FormScrollRef>;
};

/** A page's scrolling column, capped in width on tablets, which keeps the focused field above the keyboard. */
export function FormScroll({ bottomOffset = 160, contentContainerStyle, ...rest }: Props): ReactElement {
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      {...rest}
      contentContainerStyle={[column, styles.content, contentContainerStyle]}
    />
  );
}

/** Follows a `FormScroll`, and stays in view above the home bar or the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: bottom }} style={[styles.footer, { paddingBottom: bottom }]}>
      <View style={[column, styles.actions]}>{children}</View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  column: { width: '100%', maxWidth: size.form, alignSelf: 'center' },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { borderTopWidth: 1, borderTopColor: colors.outline, backgroundColor: colors.bar },
  actions: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: 10 },
});

/** Centres a view and caps its width at a form's. */
export const { column } = styles;
