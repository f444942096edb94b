import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tap, type TapProps } from '@/src/platform/tap';
import { radius, size, tones, type Tone } from '@/src/theme';

import { Icon, type IconName } from './icon';
import { washes } from './wash';

type Props = Omit<TapProps, 'children'> & {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  /** Without fill or outline, for use inside a field or a row. */
  bare?: boolean;
};

export function IconButton({ icon, label, tone = 'neutral', bare, style, ...rest }: Props): ReactElement {
  return (
    <Tap
      aria-label={label}
      {...rest}
      style={[styles.button, !bare && washes[tone], rest.disabled && styles.disabled, style]}
    >
      <Icon name={icon} size={20} color={bare && tone === 'neutral' ? 'secondary' : tones[tone].ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.touch,
    height: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  disabled: { opacity: 0.5 },
});
