import type { Branch } from '@waybills/domain';
import type { ReactElement } from 'react';

import { settingsIds } from '@/constants/test-ids/settings';
import { Fact } from '@/src/components/fact';
import { Section } from '@/src/components/section';
import { useAge } from '@/src/hooks/use-age';
import { useAppSelector, useWorkspace } from '@/src/hooks/workspace';
import { selectPartyShelf } from '@/src/store/select-parties';
import { selectWaybillShelf } from '@/src/store/select-waybills';
import type { State } from '@/src/store/store';

/** How old each thing is that the device works from when it is offline. */
export function DeviceSection({ branch }: { branch: Branch }): ReactElement {
  const { serverUrl } = useWorkspace();
  return (
    <Section title="Last updated" testID={settingsIds.ages}>
      <Age label="Waybills" loadedAt={(state) => selectWaybillShelf(state, branch.id).loadedAt} />
      <Age label="Parties" loadedAt={(state) => selectPartyShelf(state, branch.orgId).loadedAt} />
      <Age label="Cities" loadedAt={(state) => state.directory.citiesLoadedAt} />
      <Age label="Branches" loadedAt={(state) => state.directory.loadedAt} />
      <Fact label="From" value={serverUrl} color="secondary" />
    </Section>
  );
}

function Age({ label, loadedAt }: { label: string; loadedAt(state: State): number | null }): ReactElement {
  const age = useAge(useAppSelector(loadedAt));
  return <Fact label={label} value={age ?? 'Not loaded yet'} color={age ? 'text' : 'amber'} />;
}
