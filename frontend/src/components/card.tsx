import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space, type Tone } from '@/src/theme';

import { washes } from './wash';

export function Card({ tone = 'neutral', style, ...rest }: ViewProps & { tone?: Tone }): ReactElement {
  return <View {...rest} style={[styles.card, washes[tone], style]} />;
}

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.md, borderRadius: radius.card } });
