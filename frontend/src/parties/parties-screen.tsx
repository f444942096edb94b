import { router, useFocusEffect } from 'expo-router';
import { useCallback, type ReactElement } from 'react';
import { View } from 'react-native';

import { partyIds } from '@/constants/test-ids/parties';
import { FloatingButton } from '@/src/components/floating-button';
import { column } from '@/src/components/form-scroll';
import { Header } from '@/src/components/header';
import { IconButton } from '@/src/components/icon-button';
import { fill } from '@/src/components/row';
import { Screen } from '@/src/components/screen';
import { useAge } from '@/src/hooks/use-age';
import { useAppSelector, useCurrentBranch, useWorkspace } from '@/src/hooks/workspace';
import { selectParties, selectPartyShelf } from '@/src/store/select-parties';

import { PartySearch } from './party-search';
import { useMayEditParties } from './use-may-edit';

export function PartiesScreen(): ReactElement {
  const orgId = useCurrentBranch()?.orgId;
  return <Screen>{orgId && <AddressBook key={orgId} orgId={orgId} />}</Screen>;
}

function AddressBook({ orgId }: { orgId: string }): ReactElement {
  const { parties, syncNow } = useWorkspace();
  const count = useAppSelector((state) => selectParties(state, orgId).length);
  const age = useAge(useAppSelector((state) => selectPartyShelf(state, orgId).loadedAt));
  const mayEdit = useMayEditParties(orgId);
  useFocusEffect(useCallback(() => void parties.refresh(orgId), [parties, orgId]));

  return (
    <View style={[fill, column]}>
      <Header
        title="Parties"
        subtitle={age ? `${count.toLocaleString('en')} saved · Updated ${age}` : 'Not loaded yet'}
      >
        <IconButton icon="refresh" label="Refresh parties" onPress={syncNow} testID={partyIds.refresh} />
      </Header>
      {mayEdit && <FloatingButton label="New party" onPress={() => router.push('/party/new')} testID={partyIds.add} />}
      <PartySearch orgId={orgId} />
    </View>
  );
}
