import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Tap } from '@/src/platform/tap';
import { colors, glow, radius, space } from '@/src/theme';

import { Icon } from './icon';

/** The room that a list leaves at its end, so that its last row can scroll clear of the button. */
export const FLOATING_CLEARANCE = 96;

type Props = { label: string; onPress(): void; testID?: string };

export function FloatingButton({ label, onPress, testID }: Props): ReactElement {
  return (
    <Tap aria-label={label} onPress={onPress} testID={testID} style={styles.button}>
      <Icon name="add" size={28} color="onSolid" />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: 20,
    bottom: space.lg,
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.green,
    boxShadow: glow,
  },
});
