import { plural } from '@waybills/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { authIds } from '@/constants/test-ids/auth';
import { Button } from '@/src/components/button';
import { confirm } from '@/src/components/confirm';
import { dismissToast } from '@/src/components/toast';
import { mayLeave } from '@/src/hooks/leave-guard';
import { useSession } from '@/src/hooks/session';
import { useAppSelector, useCurrentBranch } from '@/src/hooks/workspace';
import { selectQueueCount } from '@/src/store/select-queue';

export function SignOutButton(): ReactElement {
  const session = useSession();
  const { pending } = useAppSelector(selectQueueCount);
  const routesAreShown = useCurrentBranch() !== null;

  const agreesToLeaveWork = (): Promise<boolean> =>
    confirm({
      title: `${plural(pending, 'change has', 'changes have')} not been sent`,
      message:
        'Unsent changes stay on this device, and are sent when you sign in here again. Until then nobody else can see them.',
      confirmLabel: 'Sign out',
      cancelLabel: 'Stay',
      danger: true,
    });

  async function signOut(): Promise<void> {
    if (!(await mayLeave()) || (pending > 0 && !(await agreesToLeaveWork()))) return;
    dismissToast();
    // The next user starts on the list.
    if (routesAreShown) router.navigate('/');
    await session.signOut();
  }

  return <Button kind="danger" icon="log-out-outline" label="Sign out" onPress={signOut} testID={authIds.signOut} />;
}
