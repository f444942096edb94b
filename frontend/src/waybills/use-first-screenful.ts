import { useEffect, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';

import { useIsPickingBranch } from '@/src/branches/branch-sheet';
import { afterPaint } from '@/src/platform/after-paint';

/** The list's header with the tab bar, and one row, at their smallest. */
const BARS_HEIGHT = 250;
const ROW_HEIGHT = 102;

/**
 * A branch's first frame gets only the rows that can be seen, and the rest follow once it is painted. They go again
 * under the branch picker, so that a switch need not take them apart, unless that would lose the reader's place.
 */
export function useFirstScreenful<Row>(
  branchId: string,
  rows: readonly Row[],
  scrolled: RefObject<number>,
): readonly Row[] {
  const screenful = Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / ROW_HEIGHT);
  const picking = useIsPickingBranch();
  const hasRows = rows.length > 0;
  const [wholeIn, setWholeIn] = useState<string | null>(null);

  useEffect(() => {
    const isShed = !hasRows || (picking && scrolled.current <= 0);
    return afterPaint(() => setWholeIn(isShed ? null : branchId));
  }, [branchId, hasRows, picking, scrolled]);

  return wholeIn === branchId || rows.length <= screenful ? rows : rows.slice(0, screenful);
}
