import { useEffect, useState } from 'react';

/** The opener is noted while rendering, because a field with `autoFocus` has the focus before any effect runs. */
export function useFocusReturn(): void {
  const [opener] = useState(() => document.activeElement as HTMLElement | null);
  useEffect(() => () => queueMicrotask(() => document.activeElement === document.body && opener?.focus()), [opener]);
}
