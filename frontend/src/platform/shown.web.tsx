import { useEffect, useState, type ReactNode } from 'react';
import { Freeze } from 'react-freeze';

import { afterPaint } from './after-paint';
import type { ShownProps } from './shown';

/** Hides its children at once, and takes them apart only after what lay beneath has been painted. */
export function Shown({ when, children }: ShownProps): ReactNode {
  const [mounted, setMounted] = useState(when);
  if (when && !mounted) setMounted(true);
  useEffect(() => (mounted && !when ? afterPaint(() => setMounted(false)) : undefined), [mounted, when]);
  return mounted ? <Freeze freeze={!when}>{children}</Freeze> : null;
}
