import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { Button } from '@/src/components/button';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useAppSelector, useIsOffline } from '@/src/hooks/workspace';
import { selectWaybillShelf } from '@/src/store/select-waybills';
import { space } from '@/src/theme';

import type { WaybillRows } from './use-waybill-rows';

type Props = { branchId: string; list: WaybillRows; onRetry(): void };

/** What follows the last row, or stands in for the rows: why there are no more, and what to do about it. */
export function ListEnd({ branchId, list: { rows, filtered, loading, error }, onRetry }: Props): ReactElement | null {
  const offline = useIsOffline();
  const neverLoaded = useAppSelector((state) => selectWaybillShelf(state, branchId).loadedAt === null);
  const load = useAppSelector((state) => state.loads[branchId]);

  if (neverLoaded && !filtered) {
    if (offline) {
      return (
        <EmptyState
          icon="cloud-offline-outline"
          tone="amber"
          title="This branch has not been loaded on this device"
          hint="Its waybills will appear once you are online. You can still enter new ones."
        />
      );
    }
    if (load?.state === 'failed')
      return <ErrorState title="The waybills could not be loaded" message={load.message} onRetry={onRetry} />;
    return <LoadingState label="Loading waybills…" />;
  }
  if (loading && !offline)
    return <LoadingState label={filtered ? 'Searching the whole branch…' : 'Loading older waybills…'} />;
  if (rows.length === 0) {
    return filtered ? (
      <EmptyState
        icon="search"
        title="No waybills match"
        hint="Try part of a number, a consignee’s name or a phone, or another status."
        testID={waybillIds.empty}
      />
    ) : (
      <EmptyState
        icon="document-text-outline"
        title="No waybills yet – tap + to create one"
        testID={waybillIds.empty}
      />
    );
  }
  if (!error || filtered) return null;
  return (
    <View style={styles.end}>
      <Text color="secondary">Older waybills are not on this device.</Text>
      <Button kind="washed" icon="refresh" label="Try again" onPress={onRetry} />
    </View>
  );
}

const styles = StyleSheet.create({ end: { alignItems: 'center', gap: space.sm, padding: space.lg } });
