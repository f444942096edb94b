import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { useCurrentBranch } from '@/src/hooks/workspace';
import { Tap } from '@/src/platform/tap';
import { radius, size, space } from '@/src/theme';

import { openBranchPicker } from './branch-sheet';

/** Names the current branch, and opens the picker. The code comes first, so that a long name never hides it. */
export function BranchCapsule({ testID, lines = 1 }: { testID: string; lines?: number }): ReactElement | null {
  const branch = useCurrentBranch();
  if (!branch) return null;
  const words = `${branch.code} · ${branch.name}`;
  return (
    <Tap
      aria-label={`${words}, switch branch`}
      onPress={() => openBranchPicker(branch.id)}
      testID={testID}
      style={styles.target}
    >
      <View style={[styles.capsule, washes.green]}>
        <Icon name="business" size={14} color="green" />
        <Text variant="strong" color="green" numberOfLines={lines} style={styles.name}>
          {words}
        </Text>
        <Icon name="chevron-down" size={14} color="green" />
      </View>
    </Tap>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    justifyContent: 'center',
    flexShrink: 1,
    borderRadius: radius.card,
  },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.card,
  },
  name: { flexShrink: 1 },
});
