import type { Branch, DaySummary } from '@waybills/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { summaryIds } from '@/constants/test-ids/summary';
import { column, FormScroll } from '@/src/components/form-scroll';
import { goBack } from '@/src/components/go-back';
import { Header } from '@/src/components/header';
import { IconButton } from '@/src/components/icon-button';
import { Screen } from '@/src/components/screen';
import { toast } from '@/src/components/toast';
import { useWorkspace } from '@/src/hooks/workspace';
import { shareCsv } from '@/src/platform/share-csv';
import { messageOf } from '@/src/sync/message-of';
import { space } from '@/src/theme';

import { DayFigures } from './day-figures';
import { DayStepper } from './day-stepper';
import type { Figure } from './figure';
import { ReadNotices } from './read-notices';
import { summaryCsv } from './summary-csv';
import { useDay } from './use-day';
import { useDayRead } from './use-day-read';

export function SummaryScreen(): ReactElement {
  const { client } = useWorkspace();
  const { branch, date } = useDay();
  const { bottom } = useSafeAreaInsets();
  const day = { branchId: branch.id, date };
  const read = useDayRead(day, () => client.daySummary(day));
  const summary = read.value;

  const open = ({ figure, key, title }: Figure): void =>
    router.push({ pathname: '/summary/[figure]', params: { figure, date, title, ...(key && { of: key }) } });

  return (
    <Screen testID={summaryIds.screen}>
      <View style={column}>
        <Header
          title="Day summary"
          subtitle={`${branch.name} · ${branch.code}`}
          onBack={goBack}
          backTestID={summaryIds.back}
        >
          <IconButton
            icon="refresh"
            label="Refresh"
            disabled={read.loading}
            onPress={read.reload}
            testID={summaryIds.refresh}
          />
          <IconButton
            icon="share-outline"
            tone="green"
            label="Share as CSV"
            disabled={!summary}
            onPress={() => summary && share(summary, branch)}
            testID={summaryIds.share}
          />
        </Header>
      </View>
      <FormScroll contentContainerStyle={{ paddingBottom: bottom + space.xl }}>
        <DayStepper date={date} onChange={(chosen) => router.setParams({ date: chosen })} />
        <ReadNotices read={read} />
        {summary && <DayFigures summary={summary} onOpen={open} />}
      </FormScroll>
    </Screen>
  );
}

function share(summary: DaySummary, branch: Branch): void {
  const fileName = `day-summary-${branch.code.replace(/[^\w-]/g, '_')}-${summary.date}.csv`;
  shareCsv(fileName, summaryCsv(summary, branch)).catch((error) =>
    toast({ tone: 'red', message: `The summary could not be shared: ${messageOf(error)}` }),
  );
}
