import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { space, type ColorName } from '@/src/theme';

import { Text } from './text';

type Props = {
  label: string;
  value: string | null | undefined;
  color?: ColorName;
  /** Given to the value. */
  testID?: string;
};

/** A label at the left and its value at the right; a dash when there is none. */
export function Fact({ label, value, color = 'text', testID }: Props): ReactElement {
  return (
    <View style={styles.line}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="rowTitle" color={value ? color : 'faint'} testID={testID} style={styles.value}>
        {value || '—'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flex: 1 },
  value: { maxWidth: '62%', fontSize: 14, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
