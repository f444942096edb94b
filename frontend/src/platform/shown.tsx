import type { ReactNode } from 'react';

export type ShownProps = { when: boolean; children: ReactNode };

/** Its children while `when` holds. A phone's modal is a window of its own, and goes at once. */
export function Shown({ when, children }: ShownProps): ReactNode {
  return when ? children : null;
}
