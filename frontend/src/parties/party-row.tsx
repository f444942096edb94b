import { dotted } from '@waybills/domain';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { partyIds } from '@/constants/test-ids/parties';
import { Badge } from '@/src/components/badge';
import { Icon } from '@/src/components/icon';
import { Pill } from '@/src/components/pill';
import { fill } from '@/src/components/row';
import { Text } from '@/src/components/text';
import { washes } from '@/src/components/wash';
import { useAppSelector } from '@/src/hooks/workspace';
import { Tap } from '@/src/platform/tap';
import type { PartyView } from '@/src/store/party-view';
import { selectCitiesById } from '@/src/store/select-directory';
import { radius, space } from '@/src/theme';

import { TYPE_LOOKS } from './party-words';

export const PartyRow = memo(function PartyRow({ view }: { view: PartyView }): ReactElement {
  const { party, unsynced, attention } = view;
  const city = useAppSelector((state) => selectCitiesById(state).get(party.cityId ?? '')?.name);
  const { name: typeName, tone } = TYPE_LOOKS[party.type];
  const [initial = ''] = party.name;

  return (
    <View style={styles.place}>
      <Tap
        onPress={() => router.navigate(`/party/${party.id}`)}
        testID={partyIds.row(party.name)}
        style={[styles.row, washes.neutral]}
      >
        <Badge text={initial.toUpperCase()} tone={tone} />
        <View style={[fill, styles.words]}>
          <Text variant="rowTitle" numberOfLines={2}>
            {party.name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {dotted(party.phone, city, party.contact) || 'No details yet'}
          </Text>
          <View style={styles.marks}>
            <Pill label={typeName} tone={tone} />
            {unsynced && (
              <Text variant="strong" color={attention ? 'red' : 'amber'}>
                {attention ? 'Needs attention' : 'Unsynced'}
              </Text>
            )}
          </View>
        </View>
        <Icon name="chevron-forward" size={16} color="faint" />
      </Tap>
    </View>
  );
});

const styles = StyleSheet.create({
  place: { paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md, borderRadius: radius.row },
  words: { gap: 2 },
  marks: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, marginTop: space.xs },
});
