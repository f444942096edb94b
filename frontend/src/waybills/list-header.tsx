import { WAYBILL_STATUSES, type WaybillStatus } from '@waybills/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { branchIds } from '@/constants/test-ids/branches';
import { waybillIds } from '@/constants/test-ids/waybills';
import { BranchCapsule } from '@/src/branches/branch-capsule';
import { Button } from '@/src/components/button';
import { FilterChips, type Choice } from '@/src/components/choices';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { SyncBanner } from '@/src/shell/sync-banner';
import { space } from '@/src/theme';

import { ListAge } from './list-age';
import type { Desk } from './use-desk';
import { useFindByCode } from './use-find-by-code';
import { WaybillSearch } from './waybill-search';

const STATUS_CHOICES: Choice<WaybillStatus | null>[] = [null, ...WAYBILL_STATUSES].map((status) => ({
  value: status,
  label: status ? status.charAt(0).toUpperCase() + status.slice(1) : 'All',
  testID: waybillIds.filter(status ?? 'all'),
}));

type Props = { branchId: string; desk: Desk; onRefresh(): void };

/** All that stays put while the rows scroll. */
export function ListHeader({ branchId, desk, onRefresh }: Props): ReactElement {
  const findByCode = useFindByCode(branchId, desk);
  return (
    <View style={styles.header}>
      <Row style={styles.line}>
        <Text variant="title" heading={1} numberOfLines={1} style={fill}>
          Waybills
        </Text>
        <Button
          kind="plain"
          icon="stats-chart"
          label="Day summary"
          onPress={() => router.navigate('/summary')}
          testID={waybillIds.summary}
          style={styles.edge}
        />
      </Row>
      <Row style={[styles.line, styles.branchLine]}>
        <BranchCapsule testID={branchIds.switch} />
        <ListAge branchId={branchId} onRefresh={onRefresh} />
      </Row>
      <SyncBanner />
      <WaybillSearch fills={desk.fills} q={desk.filter.q} onChange={desk.type} onScanned={findByCode} />
      <FilterChips label="Status" options={STATUS_CHOICES} value={desk.filter.status} onChange={desk.showStatus} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: space.xs },
  line: { alignItems: 'center', justifyContent: 'space-between', paddingHorizontal: space.lg },
  branchLine: { marginBottom: space.xs },
  edge: { marginRight: -space.sm },
});
