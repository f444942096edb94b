import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { Icon } from '@/src/components/icon';
import { Text } from '@/src/components/text';
import { useAge } from '@/src/hooks/use-age';
import { useAppSelector } from '@/src/hooks/workspace';
import { Tap } from '@/src/platform/tap';
import { selectWaybillShelf } from '@/src/store/select-waybills';
import { radius, size } from '@/src/theme';

/** How old the list is. A tap refreshes it, for those with no touch screen to pull on. */
export function ListAge({ branchId, onRefresh }: { branchId: string; onRefresh(): void }): ReactElement {
  const age = useAge(useAppSelector((state) => selectWaybillShelf(state, branchId).loadedAt));
  const state = useAppSelector(({ loads }) => loads[branchId]?.state);
  const ink = state === 'failed' ? 'amber' : 'secondary';
  const lead = state === 'loading' ? 'Updating…' : age ? 'Updated' : 'Not loaded';
  const words = age ? `${lead}\n${age}` : lead;
  return (
    <Tap aria-label={`${words}, refresh`} onPress={onRefresh} testID={waybillIds.refresh} style={styles.stamp}>
      <Text variant="caption" color={ink} testID={waybillIds.age} style={styles.words}>
        {words}
      </Text>
      <Icon name="refresh" size={18} color={ink} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  stamp: { minHeight: size.touch, flexDirection: 'row', alignItems: 'center', gap: 6, borderRadius: radius.field },
  words: { textAlign: 'right', lineHeight: 14 },
});
