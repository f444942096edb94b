import { DAY_FIGURES, formatDate, type Waybill } from '@waybills/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { summaryIds } from '@/constants/test-ids/summary';
import { column } from '@/src/components/form-scroll';
import { Header } from '@/src/components/header';
import { List } from '@/src/components/list';
import { fill } from '@/src/components/row';
import { Screen } from '@/src/components/screen';
import { EmptyState } from '@/src/components/states';
import { WhileFocused } from '@/src/platform/while-focused';
import { space } from '@/src/theme';
import { WaybillRow } from '@/src/waybills/waybill-row';

import { ReadNotices } from './read-notices';
import { useDay } from './use-day';
import { useFigureWaybills } from './use-figure-waybills';

type Address = { figure: string; of?: string; title?: string };

const open = (id: string): void => router.push(`/waybill/${id}`);

// The server's copy is shown, without this device's waiting edits, as the figure counts it.
const rowOf = ({ item: waybill }: { item: Waybill }): ReactElement => (
  <WaybillRow view={{ waybill, unsynced: false, attention: null, deletable: false }} onOpen={open} />
);

/** The waybills behind one figure of the day summary. */
export function FigureScreen(): ReactElement {
  const { branch, date } = useDay();
  const { bottom } = useSafeAreaInsets();
  const address = useLocalSearchParams<Address>();
  const figure = DAY_FIGURES.find((known) => known === address.figure) ?? 'all';
  const { read, loadMore } = useFigureWaybills({ branchId: branch.id, date, figure, key: address.of });

  return (
    <Screen testID={summaryIds.waybills}>
      <View style={[fill, column]}>
        <Header
          title={address.title ?? 'Waybills'}
          subtitle={`${formatDate(date)} · ${branch.name} · ${branch.code}`}
          onBack={() => router.dismissTo({ pathname: '/summary', params: { date } })}
          backTestID={summaryIds.waybillsBack}
        />
        <View style={styles.notices}>
          <ReadNotices read={read} />
        </View>
        {read.value && (
          <WhileFocused>
            <List
              data={read.value.items}
              renderItem={rowOf}
              keyExtractor={({ id }) => id}
              onEndReached={loadMore}
              contentContainerStyle={{ paddingBottom: bottom + space.lg }}
              ListEmptyComponent={
                <EmptyState
                  icon="documents-outline"
                  title="No waybills in this figure"
                  hint="Go back to choose another."
                />
              }
            />
          </WhileFocused>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm } });
