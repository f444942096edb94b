import type { ReactElement } from 'react';

import { shellIds } from '@/constants/test-ids/shell';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { confirm } from '@/src/components/confirm';
import { FieldLabel } from '@/src/components/field';
import { Text } from '@/src/components/text';
import { useSession } from '@/src/hooks/session';
import type { Damaged } from '@/src/sync/stored-work';

import { MessageScreen } from './message-screen';

export function RecoveryScreen({ message, damaged }: { message: string; damaged: Damaged[] }): ReactElement {
  const session = useSession();

  async function setAside(): Promise<void> {
    const agreed = await confirm({
      title: 'Go on without it?',
      message:
        'What cannot be read stays on this device but is not sent, so it must be entered again. All other work is kept.',
      confirmLabel: 'Set aside',
      danger: true,
    });
    if (agreed) await session.setDamagedAside();
  }

  return (
    <MessageScreen
      icon="shield-checkmark-outline"
      tone="amber"
      title="Stored work could not be read"
      message="Nothing has been erased or overwritten. Try again, and if this comes back, restart the device or update the app."
      testID={shellIds.recovery}
    >
      <Text color="amber">{message}</Text>
      <Button icon="refresh" label="Try again" onPress={session.start} testID={shellIds.recoveryRetry} />
      {damaged.length > 0 && (
        <Button kind="outlined" label="Set it aside and go on" onPress={setAside} testID={shellIds.recoverySetAside} />
      )}
      {damaged.map(({ key, text }) => (
        <Card key={key}>
          <FieldLabel>What is stored</FieldLabel>
          <Text variant="caption" color="secondary" selectable>
            {text}
          </Text>
        </Card>
      ))}
    </MessageScreen>
  );
}
