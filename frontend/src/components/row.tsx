import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Box } from '@/src/platform/box';
import { space } from '@/src/theme';

/** Lays its children side by side. Give `fill` to those that share the width equally. */
export function Row({ wrap, style, ...rest }: ViewProps & { wrap?: boolean }): ReactElement {
  return <Box {...rest} style={[styles.row, wrap && styles.wrap, style]} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1, minWidth: 0 },
});

export const { fill } = styles;
