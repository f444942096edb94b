import { type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { fill } from '@/src/components/row';
import { Screen } from '@/src/components/screen';
import { EmptyState } from '@/src/components/states';
import { useIsWide } from '@/src/hooks/use-is-wide';
import { useCurrentBranch } from '@/src/hooks/workspace';
import { WhileFocused } from '@/src/platform/while-focused';
import { WaybillEditor } from '@/src/shell/lazy-screens';
import { colors, size } from '@/src/theme';

import { useDesk } from './use-desk';
import { WaybillList } from './waybill-list';

export function WaybillsScreen(): ReactElement | null {
  const branch = useCurrentBranch();
  return branch && <Panes branchId={branch.id} />;
}

function Panes({ branchId }: { branchId: string }): ReactElement {
  const wide = useIsWide();
  const desk = useDesk(branchId);
  return (
    <Screen>
      <View style={styles.panes}>
        <View style={wide ? styles.listPane : fill}>
          <WhileFocused>
            <WaybillList branchId={branchId} desk={desk} />
          </WhileFocused>
        </View>
        {desk.paneId ? (
          <View testID={waybillIds.pane} style={fill}>
            <WaybillEditor key={desk.paneId} waybillId={desk.paneId} embedded onClosed={desk.closePane} />
          </View>
        ) : (
          wide && (
            <View style={styles.blankPane}>
              <EmptyState
                icon="reader-outline"
                title="No waybill is open"
                hint="Choose one from the list to read or edit it here."
              />
            </View>
          )
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: { width: size.listPane, borderRightWidth: 1, borderRightColor: colors.outline },
  blankPane: { flex: 1, justifyContent: 'center' },
});
