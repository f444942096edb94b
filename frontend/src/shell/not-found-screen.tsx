import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { Button } from '@/src/components/button';

import { MessageScreen } from './message-screen';

export function NotFoundScreen(): ReactElement {
  return (
    <MessageScreen
      icon="compass-outline"
      tone="amber"
      title="No such page"
      message="The link may be mistyped or out of date."
    >
      <Button label="Go to Waybills" onPress={() => router.dismissTo('/')} />
    </MessageScreen>
  );
}
