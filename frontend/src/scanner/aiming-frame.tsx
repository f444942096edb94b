import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/src/components/text';
import { colors, radius, size, space } from '@/src/theme';

/** Helps the clerk to aim. The camera reads its whole picture, not only what is inside. */
export function AimingFrame({ hint }: { hint: string }): ReactElement {
  return (
    <View style={styles.overlay}>
      <View style={styles.frame} />
      <Text variant="strong" style={styles.hint}>
        {hint}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xl,
    overflow: 'hidden',
  },
  frame: {
    width: '100%',
    maxWidth: size.dialog,
    height: 240,
    flexShrink: 1,
    borderWidth: 3,
    borderRadius: radius.card,
    borderColor: colors.green,
    // Dims all that lies outside the frame.
    boxShadow: '0 0 0 2000px rgba(0, 0, 0, 0.5)',
  },
  hint: {
    // Or a browser would paint the frame's shadow over it.
    position: 'relative',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.card,
    textAlign: 'center',
    backgroundColor: colors.page,
  },
});
