import { useEffect, useId, type ReactElement } from 'react';

import { OpenQuestion } from './confirm';
import { createSlot, useSlot } from './slot';
import { CurrentToast } from './toast';

const hosts = createSlot<string[]>([]);

/**
 * Shows what `toast` and `confirm` raise. The root layout has one and so has each sheet, and only the newest draws:
 * iOS cannot show anything from beneath an open modal.
 */
export function Overlays(): ReactElement | null {
  const id = useId();
  const isOnTop = useSlot(hosts).at(-1) === id;

  useEffect(() => {
    hosts.set([...hosts.get(), id]);
    return () => hosts.set(hosts.get().filter((host) => host !== id));
  }, [id]);

  return isOnTop ? (
    <>
      <CurrentToast />
      <OpenQuestion />
    </>
  ) : null;
}
