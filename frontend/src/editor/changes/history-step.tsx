import type { FieldChange, HistoryEntry } from '@waybills/domain';
import dayjs from 'dayjs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/src/components/badge';
import type { IconName } from '@/src/components/icon';
import { fill, Row } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { useAppSelector } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';
import { colors, space, type Tone } from '@/src/theme';

import { describeValue, FIELD_NAMES } from './wording';

const ACTIONS: Record<HistoryEntry['action'], { words: string; icon: IconName; tone: Tone }> = {
  created: { words: 'Created', icon: 'add', tone: 'green' },
  edited: { words: 'Edited', icon: 'pencil', tone: 'amber' },
  submitted: { words: 'Submitted', icon: 'checkmark', tone: 'blue' },
  voided: { words: 'Voided', icon: 'ban', tone: 'red' },
  locked: { words: 'Locked', icon: 'lock-closed', tone: 'green' },
  printed: { words: 'Printed', icon: 'print', tone: 'neutral' },
};

/** The entry's heading gives the status, and a party's name says more than its id. */
const UNSHOWN: readonly FieldChange['field'][] = ['status', 'consignorId', 'consigneeId'];

export function HistoryStep({ entry, oldest }: { entry: HistoryEntry; oldest: boolean }): ReactElement {
  const { words, icon, tone } = ACTIONS[entry.action];
  const atOnce = entry.action === 'created' && entry.changes.some(({ to }) => to === 'submitted');
  return (
    <Row role="listitem" style={styles.step}>
      <View style={styles.rail}>
        <Badge icon={icon} tone={tone} size={28} />
        {!oldest && <View style={styles.thread} />}
      </View>
      <View style={[fill, styles.words, !oldest && styles.spaced]}>
        <View>
          <Text variant="rowTitle">
            {atOnce ? 'Created and submitted' : words} by {entry.actorName}
          </Text>
          <Text variant="caption" color="secondary">
            {dayjs(entry.at).format('D MMM YYYY, HH:mm')}
          </Text>
        </View>
        {entry.changes.map((change) => !UNSHOWN.includes(change.field) && <Change key={change.field} {...change} />)}
      </View>
    </Row>
  );
}

function Change({ field, from, to }: FieldChange): ReactElement {
  const cities = useAppSelector(selectCitiesById);
  const apart = Array.isArray(to) ? '\n' : ' ';
  return (
    <Text color="secondary">
      {FIELD_NAMES[field]}:{apart}
      {from !== null && `${describeValue(field, from, cities)}${apart}→ `}
      <Text>{describeValue(field, to, cities)}</Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  step: { gap: space.md },
  rail: { alignItems: 'center' },
  thread: { flex: 1, width: 1, backgroundColor: colors.outline },
  words: { gap: space.xs },
  spaced: { paddingBottom: space.lg },
});
