import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Box } from '@/src/platform/box';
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
    <Box style={styles.line}>
      <Text color="secondary" style={styles.label}>
        {label}
      </Text>
      <Text variant="rowTitle" color={value ? color : 'faint'} testID={testID} style={styles.value}>
        {value || '—'}
      </Text>
    </Box>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', justifyContent: 'space-between', gap: space.md },
  label: { flex: 1 },
  value: { maxWidth: '62%', fontSize: 14, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
