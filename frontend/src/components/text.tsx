import type { ReactElement } from 'react';
import { StyleSheet, type TextProps, type TextStyle } from 'react-native';

import { BaseText } from '@/src/platform/base-text';
import { colors, type, type ColorName, type TextVariant } from '@/src/theme';

type Props = TextProps & {
  variant?: TextVariant;
  color?: ColorName;
  /** Marks the text as a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
};

export function Text({ variant = 'body', color = 'text', heading, style, ...rest }: Props): ReactElement {
  const semantics = heading && ({ role: 'heading', 'aria-level': heading } as const);
  return <BaseText {...semantics} {...rest} style={[variants[variant], inks[color], style]} />;
}

const variants = StyleSheet.create(type);

export const inks = StyleSheet.create(
  Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<ColorName, TextStyle>,
);
