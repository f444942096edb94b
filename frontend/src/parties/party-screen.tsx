import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { partyIds } from '@/constants/test-ids/parties';
import { column } from '@/src/components/form-scroll';
import { goBack } from '@/src/components/go-back';
import { Header } from '@/src/components/header';
import { Screen } from '@/src/components/screen';
import { EmptyState, LoadingState } from '@/src/components/states';
import { useAppSelector } from '@/src/hooks/workspace';
import { newId } from '@/src/platform/new-id';
import { selectCurrentBranch } from '@/src/store/select-directory';
import { selectPartyShelf, selectPartyView } from '@/src/store/select-parties';

import { PartyEditor } from './party-editor';
import { useMayEditParties } from './use-may-edit';

const toList = (): void => goBack('/parties');

/** `/party/new` creates; any other id is looked up in the address book. */
export function PartyScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  // A waiting change may belong to another of the user's organisations.
  const orgId = useAppSelector((state) => state.queue[id]?.ops[0]?.orgId ?? selectCurrentBranch(state)?.orgId);
  return (
    <Screen testID={partyIds.editor}>{orgId && <OpenParty key={`${orgId} ${id}`} id={id} orgId={orgId} />}</Screen>
  );
}

function OpenParty({ id, orgId }: { id: string; orgId: string }): ReactElement {
  const isNew = id === 'new';
  const [partyId] = useState(() => (isNew ? newId() : id));
  const view = useAppSelector((state) => selectPartyView(state, orgId, partyId));
  const loading = useAppSelector((state) => {
    const load = state.loads[orgId];
    return load ? load.state === 'loading' : selectPartyShelf(state, orgId).loadedAt === null;
  });
  const mayEdit = useMayEditParties(orgId);

  // Once open, the editor stays, so that a party deleted elsewhere does not take the user's typing with it.
  const [opened, setOpened] = useState(isNew);
  if (!opened && view && (!view.party.deleted || view.attention)) setOpened(true);

  return (
    <>
      <View style={column}>
        <Header
          title={isNew ? 'New party' : mayEdit ? 'Edit party' : 'Party'}
          onBack={toList}
          backTestID={partyIds.back}
        />
      </View>
      {opened ? (
        <PartyEditor id={partyId} orgId={orgId} view={view} readOnly={!mayEdit} onDone={toList} />
      ) : loading ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon="person-outline"
          tone="amber"
          title="This party is not in the address book"
          hint="It may have been deleted. Go back and search for it."
          testID={partyIds.missing}
        />
      )}
    </>
  );
}
