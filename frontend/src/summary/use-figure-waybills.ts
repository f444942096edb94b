import { LIMITS, type DayWaybillsQuery, type Page, type Waybill } from '@waybills/domain';
import { useState } from 'react';

import { useWorkspace } from '@/src/hooks/workspace';

import { useDayRead, type DayRead } from './use-day-read';

/**
 * A figure's waybills, newest first. Every read takes all the pages wanted so far, so that a refresh keeps the reader's
 * place; doubling them keeps a long scroll cheap.
 */
export function useFigureWaybills(query: DayWaybillsQuery): { read: DayRead<Page<Waybill>>; loadMore(): void } {
  const { client } = useWorkspace();
  const [wanted, setWanted] = useState<number>(LIMITS.pageRows);

  const read = useDayRead(query, async () => {
    let page = await client.dayWaybills({ ...query, limit: LIMITS.pageRows });
    const items = [...page.items];
    while (page.nextCursor && items.length < wanted) {
      page = await client.dayWaybills({ ...query, limit: LIMITS.pageRows, cursor: page.nextCursor });
      items.push(...page.items);
    }
    return { items, nextCursor: page.nextCursor };
  });

  function loadMore(): void {
    if (!read.value?.nextCursor || read.loading) return;
    setWanted(2 * read.value.items.length);
    read.reload();
  }

  return { read, loadMore };
}
