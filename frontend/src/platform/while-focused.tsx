import type { ReactNode } from 'react';

/** On a phone a covered screen keeps its size, and shows during a swipe back, so it goes on drawing. */
export function WhileFocused({ children }: { children: ReactNode }): ReactNode {
  return children;
}
