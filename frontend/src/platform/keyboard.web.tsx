import type { CSSProperties, ReactElement } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';

// A browser moves the page clear of its keyboard by itself, so these are plain views that ignore the phone's props,
// and the animation libraries stay out of the web bundle.
export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardAvoidingView, View as KeyboardStickyView } from 'react-native';

export function KeyboardAwareScrollView({ style, contentContainerStyle, ...props }: ScrollViewProps): ReactElement {
  return (
    <ScrollView
      {...props}
      style={[styles.scroller, style]}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const scroller: CSSProperties = {
  // As a flexbox the scroller would lay out its whole page again whenever one figure changed.
  display: 'block',
  transform: 'none',
  // A field that takes the focus at the very edge would be left half hidden.
  scrollPaddingBlock: 56,
};

const styles = StyleSheet.create({
  scroller: scroller as ViewStyle,
  content: { minHeight: '100%', marginHorizontal: 'auto' },
});
