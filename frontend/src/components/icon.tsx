import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BaseText } from '@/src/platform/base-text';
import type { ColorName } from '@/src/theme';

import { inks } from './text';

export type IconName = keyof typeof Ionicons.glyphMap;

type Props = { name: IconName; size?: number; color?: ColorName };

/** One glyph in a box of fixed size, so that nothing moves when its font arrives. The control around it has the label. */
export function Icon({ name, size = 18, color = 'text' }: Props): ReactElement {
  const box = { fontSize: size, lineHeight: size, width: size, height: size };
  return (
    <BaseText aria-hidden allowFontScaling={false} style={[styles.glyph, inks[color], box]}>
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </BaseText>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none', flexShrink: 0, includeFontPadding: false },
});
