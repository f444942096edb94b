import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { shellIds } from '@/constants/test-ids/shell';
import { Icon } from '@/src/components/icon';
import { fill } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { useAppSelector, useIsOffline } from '@/src/hooks/workspace';
import { Tap } from '@/src/platform/tap';
import { selectQueueCount } from '@/src/store/select-queue';
import { radius, size, space } from '@/src/theme';

/** Counts the waiting changes of every branch, and leads to them. */
export function SyncBanner(): ReactElement | null {
  const offline = useIsOffline();
  const { pending, refused } = useAppSelector(selectQueueCount);
  if (!offline && pending === 0) return null;

  const tone = refused > 0 ? 'red' : 'amber';
  const words = [offline && 'Offline', `${pending} changes pending`, refused > 0 && `${refused} refused`];
  return (
    <Tap
      accessibilityHint="Opens the sync queue"
      onPress={() => router.navigate('/settings')}
      style={[styles.banner, washes[tone]]}
    >
      <Icon name={offline ? 'cloud-offline-outline' : 'cloud-upload-outline'} color={tone} />
      <Text variant="strong" color={tone} aria-live="polite" testID={shellIds.syncBanner} style={fill}>
        {words.filter(Boolean).join(' – ')}
      </Text>
      <Icon name="chevron-forward" size={16} color={tone} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: size.touch,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginHorizontal: space.lg,
    marginBottom: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
  },
});
