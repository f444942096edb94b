import { useEffect, useRef, useState, type ReactElement } from 'react';
import { AppState, Modal } from 'react-native';

import { scannerIds } from '@/constants/test-ids/scanner';
import { Header } from '@/src/components/header';
import { Screen } from '@/src/components/screen';
import { useCameraPermissions } from '@/src/platform/camera';

import { ManualEntry, type WhyTyping } from './manual-entry';
import type { OnScanned } from './read-scan';
import { Viewfinder } from './viewfinder';

export { prepareDecoder } from '@/src/platform/camera';

type Props = { title: string; onScanned: OnScanned; onClose(): void };

/** Covers the screen for as long as it is mounted, and gives one text: scanned, or failing that typed. */
export function Scanner({ title, onScanned, onClose }: Props): ReactElement {
  const [permission, askPermission, checkPermission] = useCameraPermissions({ request: true });
  const [typing, setTyping] = useState<WhyTyping | null>(null);
  const denied = permission?.granted === false;

  // The permission hook does not notice a change made in Settings.
  useEffect(() => {
    if (!denied) return;
    const watch = AppState.addEventListener('change', (state) => state === 'active' && void checkPermission());
    return () => watch.remove();
  }, [denied, checkPermission]);

  // The camera reports a code many times before a state change could stop it.
  const answered = useRef(false);
  const answer: OnScanned = (text, alternatives) => {
    if (answered.current) return;
    answered.current = true;
    onScanned(text, alternatives);
  };

  const why = denied ? 'denied' : typing;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={title} onRequestClose={onClose}>
      <Screen testID={scannerIds.screen}>
        <Header title={title} onBack={onClose} backTestID={scannerIds.close} />
        {why ? (
          <ManualEntry
            why={why}
            onTyped={(text) => answer(text, [])}
            onUseCamera={() => {
              setTyping(null);
              if (denied) void askPermission();
            }}
          />
        ) : (
          <Viewfinder
            allowed={permission !== null}
            onScanned={answer}
            onBroken={() => setTyping('broken')}
            onType={() => setTyping('chosen')}
          />
        )}
      </Screen>
    </Modal>
  );
}
