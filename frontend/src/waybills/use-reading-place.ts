import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';

import type { ListRef } from '@/src/components/list';
import type { WaybillFilter } from '@/src/store/select-waybills';
import type { WaybillView } from '@/src/store/waybill-view';

/**
 * Gives the list's ref. Another branch or search starts at its top. New waybills arrive above a reader who has scrolled
 * down without moving their rows; the list's own way of doing so would also hide new rows from a reader at the top.
 */
export function useReadingPlace(
  branchId: string,
  filter: WaybillFilter,
  rows: readonly WaybillView[],
): RefObject<ListRef<WaybillView> | null> {
  const scroller = useRef<ListRef<WaybillView>>(null);
  const newestId = useRef<string | undefined>(undefined);

  useLayoutEffect(() => {
    const list = scroller.current;
    const offset = list?.getAbsoluteLastScrollOffset() ?? 0;
    const arrived = offset > 0 ? rows.findIndex(({ waybill }) => waybill.id === newestId.current) : 0;
    if (arrived > 0) list?.scrollToOffset({ offset: offset + (list.getLayout(arrived)?.y ?? 0), animated: false });
    newestId.current = rows[0]?.waybill.id;
  }, [rows]);

  useEffect(() => {
    const list = scroller.current;
    if (list?.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset: 0, animated: false });
  }, [branchId, filter]);

  return scroller;
}
