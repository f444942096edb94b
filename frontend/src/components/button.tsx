import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { Tap, type TapProps } from '@/src/platform/tap';
import { colors, glow, radius, size, space, tones, type ColorName, type Tone } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { Text } from './text';
import { washes } from './wash';

type Props = Omit<TapProps, 'children'> & {
  label: string;
  /** Solid is for a screen's one main action. */
  kind?: 'solid' | 'outlined' | 'danger' | 'washed' | 'plain';
  /** The colour of a washed or plain button. */
  tone?: Tone;
  icon?: IconName;
  /** Shows a spinner and takes no presses. */
  busy?: boolean;
};

export function Button({
  label,
  kind = 'solid',
  tone = 'green',
  icon,
  busy,
  disabled,
  style,
  ...rest
}: Props): ReactElement {
  const ink = INKS[kind] ?? tones[tone].ink;
  const small = kind === 'washed' || kind === 'plain';
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      {...rest}
      style={[styles.button, kind === 'washed' && washes[tone], styles[kind], disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} size={small ? 16 : 18} color={ink} />
      )}
      <Text variant={small ? 'strong' : 'button'} color={ink} style={styles.label}>
        {label}
      </Text>
    </Tap>
  );
}

const INKS: Record<string, ColorName> = { solid: 'onSolid', outlined: 'text', danger: 'red' };

const styles = StyleSheet.create({
  button: {
    minHeight: size.touch,
    minWidth: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.round,
  },
  solid: { minHeight: 48, backgroundColor: colors.green, boxShadow: glow },
  outlined: { minHeight: 48, backgroundColor: colors.card, borderWidth: 1, borderColor: colors.fieldOutline },
  danger: { minHeight: 48, backgroundColor: tones.red.wash, borderWidth: 1, borderColor: colors.red },
  washed: { paddingHorizontal: space.md },
  plain: { paddingHorizontal: space.sm },
  disabled: { opacity: 0.5 },
  label: { flexShrink: 1, textAlign: 'center' },
});
