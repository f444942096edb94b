import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Freeze } from 'react-freeze';

/**
 * Pauses a list while another screen covers it. In a browser a covered screen has no size, so every row would seem to
 * fit, be mounted, and be drawn again at each change.
 */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return <Freeze freeze={!useIsFocused()}>{children}</Freeze>;
}
