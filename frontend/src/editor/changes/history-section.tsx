import type { Waybill } from '@waybills/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { editorIds } from '@/constants/test-ids/editor';
import { Button } from '@/src/components/button';
import { Section } from '@/src/components/section';
import { LoadingState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useServerRead } from '@/src/hooks/use-server-read';
import { useWorkspace } from '@/src/hooks/workspace';

import { useEditor } from '../form/editor-context';
import { HistoryStep } from './history-step';

/** Who changed what and when, newest first. */
export function HistorySection({ waybill, unsynced }: { waybill: Waybill; unsynced: boolean }): ReactElement {
  const { client } = useWorkspace();
  const { role } = useEditor();
  const { id, version, updatedAt } = waybill;
  const key = role && version > 0 ? `${id} ${updatedAt}` : null;
  const { value: entries, loading, error, reload } = useServerRead(key, () => client.history(id));

  return (
    <Section title="History" testID={editorIds.history}>
      {unsynced && <Text color="amber">Changes on this device appear here once the server has them.</Text>}
      {entries ? (
        <View role="list">
          {entries.map((entry, at) => <HistoryStep key={at} entry={entry} oldest={at === 0} />).reverse()}
        </View>
      ) : loading ? (
        <LoadingState />
      ) : (
        error && (
          <>
            <Text color="secondary">The history is kept on the server. {error}</Text>
            <Button kind="washed" icon="refresh" label="Try again" onPress={reload} />
          </>
        )
      )}
    </Section>
  );
}
