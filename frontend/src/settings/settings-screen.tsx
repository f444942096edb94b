import { METHOD_WORDS, SETTLEMENT_METHODS } from '@waybills/domain';
import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { settingsIds } from '@/constants/test-ids/settings';
import { SignOutButton } from '@/src/auth/sign-out-button';
import { BranchCapsule } from '@/src/branches/branch-capsule';
import { Card } from '@/src/components/card';
import { ChoiceCapsules } from '@/src/components/choices';
import { column, FormScroll } from '@/src/components/form-scroll';
import { Header } from '@/src/components/header';
import { Screen } from '@/src/components/screen';
import { Section } from '@/src/components/section';
import { Text } from '@/src/components/text';
import { useAppSelector, useCurrentBranch, useWorkspace } from '@/src/hooks/workspace';
import { selectOrganization } from '@/src/store/select-directory';

import { DeviceSection } from './device-section';
import { Identity } from './identity';
import { QueueSection } from './queue-section';

const METHOD_CHOICES = SETTLEMENT_METHODS.map((value) => ({
  value,
  label: METHOD_WORDS[value].name,
  testID: settingsIds.method(value),
}));

export function SettingsScreen(): ReactElement {
  const { setPreferences } = useWorkspace();
  const branch = useCurrentBranch();
  const organization = useAppSelector((state) => branch && selectOrganization(state, branch.orgId));
  const method = useAppSelector((state) => state.preferences.defaultMethod);
  // A tab stays mounted when it is left, and the queue changes with every save.
  const focused = useIsFocused();

  return (
    <Screen>
      <View style={column}>
        <Header title="Settings" subtitle={organization?.name} />
      </View>
      <FormScroll>
        <Card>
          <Identity testID={settingsIds.user} />
          <BranchCapsule testID={settingsIds.branch} lines={3} />
        </Card>
        {focused && <QueueSection />}
        <Section title="Default settlement method">
          <ChoiceCapsules
            label="Default settlement method"
            options={METHOD_CHOICES}
            value={method}
            onChange={(defaultMethod) => setPreferences({ defaultMethod })}
          />
          <Text variant="caption" color="secondary">
            {METHOD_WORDS[method].whoPays}. Your new waybills on this device start with it.
          </Text>
        </Section>
        <Section title="Print header">
          <Text testID={settingsIds.printHeader}>{organization?.printHeader || organization?.name}</Text>
          <Text variant="caption" color="secondary">
            It heads every printed copy. Your organisation’s admin can change it.
          </Text>
        </Section>
        {branch && <DeviceSection branch={branch} />}
        <SignOutButton />
      </FormScroll>
    </Screen>
  );
}
