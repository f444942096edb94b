import { useState, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { LostBranchNotice } from '@/src/branches/lost-branch-notice';
import { FLOATING_CLEARANCE, FloatingButton } from '@/src/components/floating-button';
import { List } from '@/src/components/list';
import { Notice } from '@/src/components/notice';
import { fill } from '@/src/components/row';
import { useIsOffline, useWorkspace } from '@/src/hooks/workspace';
import type { WaybillView } from '@/src/store/waybill-view';
import { colors, space } from '@/src/theme';

import { ElsewhereOffer } from './elsewhere-offer';
import { ListEnd } from './list-end';
import { ListHeader } from './list-header';
import { UnsavedForms } from './unsaved-forms';
import type { Desk } from './use-desk';
import { useFirstScreenful } from './use-first-screenful';
import { useReadingPlace } from './use-reading-place';
import { useWaybillRows } from './use-waybill-rows';
import { WaybillRow } from './waybill-row';

export function WaybillList({ branchId, desk }: { branchId: string; desk: Desk }): ReactElement {
  const { syncNow } = useWorkspace();
  const offline = useIsOffline();
  const { filter, paneId, open, start } = desk;
  const list = useWaybillRows(branchId, filter);
  const { scroller, offset, onScroll } = useReadingPlace(branchId, filter, list.rows);
  const rows = useFirstScreenful(branchId, list.rows, offset);
  const [pulled, setPulled] = useState(false);

  function refresh(): Promise<void> {
    list.reload();
    return syncNow();
  }

  function onPull(): void {
    setPulled(true);
    void refresh().finally(() => setPulled(false));
  }

  return (
    <View style={fill}>
      <ListHeader branchId={branchId} desk={desk} onRefresh={refresh} />
      {/* Before the rows, so that a keyboard or screen reader reaches it without passing them all. */}
      <FloatingButton label="New waybill" onPress={start} testID={waybillIds.add} />
      <List
        ref={scroller}
        onScroll={onScroll}
        testID={waybillIds.list}
        data={rows}
        keyExtractor={idOf}
        renderItem={({ item }) => (
          <WaybillRow view={item} selected={item.waybill.id === paneId} onOpen={open} onRepeat={start} />
        )}
        ListHeaderComponent={
          <>
            <LostBranchNotice style={styles.notice} />
            {!list.filtered && (
              <UnsavedForms branchId={branchId} openId={paneId} onResume={open} style={styles.notice} />
            )}
            <ElsewhereOffer branchId={branchId} q={filter.q} onOpen={desk.openIn} style={styles.notice} />
            {list.filtered && (offline || list.error) && (
              <Notice
                tone="amber"
                icon="cloud-offline-outline"
                message="Searching this device only: the server cannot be reached."
                style={styles.notice}
              />
            )}
          </>
        }
        ListFooterComponent={<ListEnd branchId={branchId} list={list} onRetry={refresh} />}
        onEndReached={rows === list.rows ? list.loadMore : undefined}
        onEndReachedThreshold={3}
        refreshControl={
          <RefreshControl
            refreshing={pulled}
            onRefresh={onPull}
            tintColor={colors.green}
            colors={[colors.green]}
            progressBackgroundColor={colors.raised}
          />
        }
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const idOf = ({ waybill }: WaybillView): string => waybill.id;

const styles = StyleSheet.create({
  content: { paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE },
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
});
