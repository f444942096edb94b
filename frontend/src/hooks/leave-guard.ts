import { useEffect } from 'react';

type Guard = () => Promise<boolean>;

const guards = new Set<Guard>();

/** While `ask` is given, whatever would replace this form without navigating (another row, a branch) asks it first. */
export function useLeaveGuard(ask: Guard | null): void {
  useEffect(() => {
    if (!ask) return;
    guards.add(ask);
    return () => void guards.delete(ask);
  }, [ask]);
}

/** False when the user chose to stay with unsaved edits. */
export async function mayLeave(): Promise<boolean> {
  for (const ask of [...guards]) if (!(await ask())) return false;
  return true;
}
