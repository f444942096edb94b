import { useWindowDimensions } from 'react-native';

import { useAfterPaint } from '@/src/hooks/use-after-paint';

/** The list's header with the tab bar, and one row, at their smallest. */
const BARS_HEIGHT = 250;
const ROW_HEIGHT = 102;

/** A branch's first frame gets only the rows that can be seen. The rest follow as soon as it is painted. */
export function useFirstScreenful<Row>(branchId: string, rows: readonly Row[]): readonly Row[] {
  const screenful = Math.ceil((useWindowDimensions().height - BARS_HEIGHT) / ROW_HEIGHT);
  const painted = useAfterPaint(rows.length > 0 ? branchId : null, null) === branchId;
  return painted || rows.length <= screenful ? rows : rows.slice(0, screenful);
}
