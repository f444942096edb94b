import { plural } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { settingsIds } from '@/constants/test-ids/settings';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { Pill } from '@/src/components/pill';
import { fill } from '@/src/components/row';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useAppSelector, useIsOffline, useWorkspace } from '@/src/hooks/workspace';
import { selectPendingOps } from '@/src/store/select-queue';

import { QueueItem } from './queue-item';

const PAGE = 20;

/** The waiting changes of every branch, a card for each record: those refused first, then the oldest. */
export function QueueSection(): ReactElement {
  const { syncNow } = useWorkspace();
  const offline = useIsOffline();
  const ops = useAppSelector(selectPendingOps);
  const [shown, setShown] = useState(PAGE);
  const [syncing, setSyncing] = useState(false);
  const recordIds = [...new Set([...ops.filter(({ refusal }) => refusal), ...ops].map(({ recordId }) => recordId))];

  function sync(): void {
    setSyncing(true);
    void syncNow().finally(() => setSyncing(false));
  }

  return (
    <Section
      bare
      title="Sync queue"
      aside={<Pill tone={offline ? 'amber' : 'green'} label={offline ? 'Offline' : 'Online'} />}
    >
      <Card style={styles.summary}>
        <Text color="secondary" style={fill} testID={ops.length === 0 ? settingsIds.queueEmpty : undefined}>
          {ops.length === 0
            ? 'Everything has been sent.'
            : `${plural(ops.length, 'change is', 'changes are')} only on this device.`}
        </Text>
        <Button kind="washed" icon="sync" label="Sync now" busy={syncing} onPress={sync} testID={settingsIds.syncNow} />
      </Card>
      {recordIds.slice(0, shown).map((recordId) => (
        <QueueItem key={recordId} recordId={recordId} />
      ))}
      {recordIds.length > shown && (
        <Button
          kind="outlined"
          label={`Show more (${recordIds.length - shown})`}
          onPress={() => setShown(shown + PAGE)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ summary: { flexDirection: 'row', alignItems: 'center' } });
