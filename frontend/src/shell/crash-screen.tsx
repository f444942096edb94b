import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';

import { shellIds } from '@/constants/test-ids/shell';
import { Button } from '@/src/components/button';
import { Text } from '@/src/components/text';

import { MessageScreen } from './message-screen';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  return (
    <MessageScreen
      icon="alert-circle-outline"
      tone="red"
      title="Something went wrong"
      message="Your saved waybills and waiting changes are still on this device."
      testID={shellIds.crash}
    >
      <Text variant="caption" color="faint" numberOfLines={4} selectable>
        {error.message}
      </Text>
      <Button icon="refresh" label="Try again" onPress={retry} />
    </MessageScreen>
  );
}
