import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { branchIds } from '@/constants/test-ids/branches';
import { SignOutButton } from '@/src/auth/sign-out-button';
import { Button } from '@/src/components/button';
import { column, FormScroll } from '@/src/components/form-scroll';
import { Header } from '@/src/components/header';
import { fill } from '@/src/components/row';
import { Screen } from '@/src/components/screen';
import { EmptyState, ErrorState, LoadingState } from '@/src/components/states';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { QueueSection } from '@/src/settings/queue-section';
import { selectQueueCount } from '@/src/store/select-queue';
import { space } from '@/src/theme';

import { BranchList } from './branch-list';
import { LostBranchNotice } from './lost-branch-notice';
import { StrandedForms } from './stranded-forms';

/** Stands in for the routes until there is a current branch: after a first sign-in, or when that branch is taken away. */
export function FirstBranchScreen(): ReactElement {
  const { user, branches } = useWorkspace();
  const hasBranches = useAppSelector((state) => state.directory.branches.length > 0);
  const { pending } = useAppSelector(selectQueueCount);

  return (
    <Screen testID={branchIds.picker}>
      <View style={[fill, column]}>
        <Header title="Choose a branch" subtitle={`Signed in as ${user.email}`} />
        {hasBranches ? (
          <BranchList
            onChoose={branches.choose}
            header={<LostBranchNotice style={styles.notice} />}
            footer={
              <View style={styles.footer}>
                <SignOutButton />
              </View>
            }
          />
        ) : (
          <FormScroll>
            <LostBranchNotice />
            <NoBranches />
            {pending > 0 && <QueueSection />}
            <StrandedForms />
            <SignOutButton />
          </FormScroll>
        )}
      </View>
    </Screen>
  );
}

function NoBranches(): ReactElement {
  const { syncNow } = useWorkspace();
  const known = useAppSelector((state) => state.directory.loadedAt !== null);
  const load = useAppSelector((state) => state.loads.directory);

  if (!known && load?.state === 'failed')
    return <ErrorState title="Your branches could not be loaded" message={load.message} onRetry={syncNow} />;
  if (!known) return <LoadingState label="Loading your branches…" />;
  return (
    <EmptyState
      icon="business-outline"
      tone="amber"
      title="You have no branch"
      hint="Ask your organisation’s admin to add you to one."
      testID={branchIds.none}
    >
      <Button kind="washed" icon="refresh" label="Check again" busy={load?.state === 'loading'} onPress={syncNow} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.md },
  footer: { padding: space.lg },
});
