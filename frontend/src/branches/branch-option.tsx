import type { Branch } from '@waybills/domain';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { branchIds } from '@/constants/test-ids/branches';
import { Badge } from '@/src/components/badge';
import { Icon } from '@/src/components/icon';
import { Pill } from '@/src/components/pill';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { useAppSelector } from '@/src/hooks/workspace';
import { keepsFocus } from '@/src/platform/keeps-focus';
import { Tap } from '@/src/platform/tap';
import { countOps, selectPendingOps } from '@/src/store/select-queue';
import { radius, space } from '@/src/theme';

type Props = { branch: Branch; place: string; current: boolean; onChoose(branchId: string): void };

export function BranchOption({ branch, place, current, onChoose }: Props): ReactElement {
  const { pending, refused } = useAppSelector(
    (state) => countOps(selectPendingOps(state).filter((op) => op.branchId === branch.id)),
    shallowEqual,
  );
  return (
    <View style={styles.place}>
      <Tap
        {...keepsFocus}
        aria-current={current}
        onPress={() => onChoose(branch.id)}
        testID={branchIds.option(branch.code)}
        style={[styles.option, washes[current ? 'green' : 'neutral']]}
      >
        <Badge icon="business-outline" size={40} />
        <View style={fill}>
          <Text variant="rowTitle" numberOfLines={2}>
            {branch.name}
          </Text>
          <Text color="secondary" numberOfLines={1}>
            {place ? `${branch.code} · ${place}` : branch.code}
          </Text>
          {pending > 0 && (
            <Row wrap style={styles.counts}>
              {pending > refused && <Pill tone="amber" label={`${pending - refused} waiting`} />}
              {refused > 0 && <Pill tone="red" label={`${refused} refused`} />}
            </Row>
          )}
        </View>
        {current ? (
          <Text variant="strong" color="green">
            Current
          </Text>
        ) : (
          <Icon name="chevron-forward" size={16} color="faint" />
        )}
      </Tap>
    </View>
  );
}

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  option: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.row },
  counts: { marginTop: 6 },
});
