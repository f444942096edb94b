import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Box } from '@/src/platform/box';
import { radius, space, type Tone } from '@/src/theme';

import { washes } from './wash';

export function Card({ tone = 'neutral', style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  return <Box {...rest} style={[styles.card, washes[tone], style]} />;
}

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.md, borderRadius: radius.card } });
