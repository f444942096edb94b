import { useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

import type { ListRef } from '@/src/components/list';
import type { WaybillFilter } from '@/src/store/select-waybills';
import type { WaybillView } from '@/src/store/waybill-view';

type ReadingPlace = {
  scroller: RefObject<ListRef<WaybillView> | null>;
  /** How far the reader has scrolled. The list's own figure also grows when a notice appears in its header. */
  offset: RefObject<number>;
  onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
};

/**
 * Another branch or search starts at its top. New waybills arrive above a reader who has scrolled down without moving
 * their rows; the list's own way of doing so would also hide new rows from a reader at the top.
 */
export function useReadingPlace(branchId: string, filter: WaybillFilter, rows: readonly WaybillView[]): ReadingPlace {
  const scroller = useRef<ListRef<WaybillView>>(null);
  const offset = useRef(0);
  const newestId = useRef<string | undefined>(undefined);

  function jumpTo(to: number): void {
    offset.current = to;
    scroller.current?.scrollToOffset({ offset: to, animated: false });
  }

  useLayoutEffect(() => {
    const arrived = offset.current > 0 ? rows.findIndex(({ waybill }) => waybill.id === newestId.current) : 0;
    if (arrived > 0) jumpTo(offset.current + (scroller.current?.getLayout(arrived)?.y ?? 0));
    newestId.current = rows[0]?.waybill.id;
  }, [rows]);

  useEffect(() => {
    if (offset.current > 0) jumpTo(0);
  }, [branchId, filter]);

  return { scroller, offset, onScroll: ({ nativeEvent }) => void (offset.current = nativeEvent.contentOffset.y) };
}
