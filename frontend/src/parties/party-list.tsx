import type { PartyType } from '@waybills/domain';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { partyIds } from '@/constants/test-ids/parties';
import { FLOATING_CLEARANCE } from '@/src/components/floating-button';
import { List, type ListRef } from '@/src/components/list';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/states';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import type { PartyView } from '@/src/store/party-view';
import { searchParties } from '@/src/store/search-parties';
import { selectParties, selectPartyShelf } from '@/src/store/select-parties';
import { space } from '@/src/theme';

import { PartyRow } from './party-row';
import { useMayEditParties } from './use-may-edit';

/** The list lays out every row that it is given, so a large address book is handed to it as it is scrolled. */
const PAGE_ROWS = 50;

const renderRow = ({ item }: { item: PartyView }): ReactElement => <PartyRow view={item} />;

export function PartyList({ orgId, q, type }: { orgId: string; q: string; type: PartyType | null }): ReactElement {
  const { syncNow } = useWorkspace();
  const views = useAppSelector((state) => selectParties(state, orgId));
  const [scrolled, setScrolled] = useState({ q, type, rows: PAGE_ROWS });
  const rows = scrolled.q === q && scrolled.type === type ? scrolled.rows : PAGE_ROWS;
  const found = searchParties(views, ({ party }) => (type === null || party.type === type ? party : null), q, rows);
  const [pulled, setPulled] = useState(false);

  const list = useRef<ListRef<PartyView>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [q, type]);

  return (
    <List
      ref={list}
      testID={partyIds.list}
      data={found}
      renderItem={renderRow}
      contentContainerStyle={styles.content}
      ListEmptyComponent={<NoParties orgId={orgId} filtered={views.length > 0} />}
      onEndReached={() => found.length === rows && setScrolled({ q, type, rows: rows + PAGE_ROWS })}
      refreshing={pulled}
      onRefresh={() => {
        setPulled(true);
        void syncNow().then(() => setPulled(false));
      }}
    />
  );
}

function NoParties({ orgId, filtered }: { orgId: string; filtered: boolean }): ReactElement {
  const { syncNow } = useWorkspace();
  const loaded = useAppSelector((state) => selectPartyShelf(state, orgId).loadedAt !== null);
  const load = useAppSelector((state) => state.loads[orgId]);
  const mayEdit = useMayEditParties(orgId);

  if (!loaded && load?.state === 'failed') {
    return <ErrorState title="The parties are not on this device yet" message={load.message} onRetry={syncNow} />;
  }
  if (!loaded) return <LoadingState label="Loading parties…" />;
  return filtered ? (
    <EmptyState
      icon="search"
      title="No parties match"
      hint="Try other words, or another type."
      testID={partyIds.empty}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title="No parties yet"
      hint={mayEdit ? 'Tap + to add a consignor or consignee.' : 'A supervisor can add consignors and consignees.'}
      testID={partyIds.empty}
    />
  );
}

const styles = StyleSheet.create({ content: { paddingTop: space.xs, paddingBottom: FLOATING_CLEARANCE } });
