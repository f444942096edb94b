import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { branchIds } from '@/constants/test-ids/branches';
import { List } from '@/src/components/list';
import { SearchBar } from '@/src/components/search-bar';
import { EmptyState } from '@/src/components/states';
import { Text } from '@/src/components/text';
import { useAppSelector, useCurrentBranch, useWorkspace } from '@/src/hooks/workspace';
import { selectCitiesById } from '@/src/store/select-directory';
import { space } from '@/src/theme';

import { branchChoices, LONG_LIST } from './branch-choices';
import { BranchOption } from './branch-option';

type Props = { onChoose(branchId: string): void; header?: ReactElement; footer?: ReactElement };

export function BranchList({ onChoose, header, footer }: Props): ReactElement {
  const workspace = useWorkspace();
  const current = useCurrentBranch();
  const branches = useAppSelector((state) => state.directory.branches);
  const organizations = useAppSelector((state) => state.directory.profile?.organizations) ?? [];
  const recentIds = useAppSelector((state) => state.preferences.recentBranchIds);
  const cities = useAppSelector(selectCitiesById);
  const [typed, setTyped] = useState('');

  useEffect(() => {
    workspace.branches.preload();
    void workspace.branches.refresh();
  }, [workspace]);

  return (
    <>
      {branches.length > LONG_LIST && (
        <SearchBar
          label="Search branches"
          placeholder="Name, code or city"
          value={typed}
          onChangeText={setTyped}
          testID={branchIds.search}
          style={styles.search}
        />
      )}
      <List
        data={branchChoices({ branches, organizations, cities, recentIds }, typed)}
        keyExtractor={(choice, index) => (choice.kind === 'branch' ? choice.branch.id : String(index))}
        getItemType={({ kind }) => kind}
        renderItem={({ item }) =>
          item.kind === 'branch' ? (
            <BranchOption {...item} current={item.branch.id === current?.id} onChoose={onChoose} />
          ) : (
            <Text variant="section" heading={2} style={styles.heading}>
              {item.title}
            </Text>
          )
        }
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState icon="search" title="No branch matches" hint="Try part of its name, code or city." />
        }
        ListFooterComponent={footer}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: space.lg, marginVertical: space.xs },
  heading: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  content: { paddingTop: space.sm, paddingBottom: 48 },
});
