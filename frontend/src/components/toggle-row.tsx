import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Tap } from '@/src/platform/tap';
import { colors, radius, size, space } from '@/src/theme';

import { Icon } from './icon';
import { Text } from './text';

type Props = {
  label: string;
  hint?: string;
  /** A checkbox stands before its label and a switch after it. */
  kind?: 'checkbox' | 'switch';
  value: boolean;
  onChange(value: boolean): void;
  testID?: string;
};

/** The whole row is the control. */
export function ToggleRow({ label, hint, kind = 'checkbox', value, onChange, testID }: Props): ReactElement {
  return (
    <Tap role={kind} aria-checked={value} onPress={() => onChange(!value)} testID={testID} style={styles.row}>
      {kind === 'checkbox' && (
        <Icon name={value ? 'checkbox' : 'square-outline'} size={24} color={value ? 'green' : 'secondary'} />
      )}
      <View style={styles.words}>
        <Text variant={kind === 'checkbox' ? 'rowTitle' : 'body'}>{label}</Text>
        {hint ? (
          <Text variant="caption" color="secondary">
            {hint}
          </Text>
        ) : null}
      </View>
      {kind === 'switch' && (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Tap>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: space.md, borderRadius: radius.field },
  words: { flex: 1 },
  track: { width: 46, padding: 3, borderWidth: 1, borderRadius: radius.round, borderColor: colors.faint },
  trackOn: { alignItems: 'flex-end', borderColor: colors.green, backgroundColor: colors.green },
  thumb: { width: 20, height: 20, borderRadius: radius.round, backgroundColor: colors.faint },
  thumbOn: { backgroundColor: colors.onSolid },
});
