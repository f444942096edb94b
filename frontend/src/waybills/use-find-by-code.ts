import { normalizeNumber } from '@waybills/domain';
import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useRef } from 'react';

import { toast } from '@/src/components/toast';
import { useWorkspace } from '@/src/hooks/workspace';
import { selectCurrentBranch } from '@/src/store/select-directory';

import type { Desk } from './use-desk';

/** `alternatives` are other ways in which the same code may have been stored. */
export type FindByCode = (code: string, alternatives?: readonly string[]) => Promise<void>;

/**
 * Puts a whole number in the search field and opens its waybill. For one in another branch, the search field's own
 * offer to switch takes over. It also serves the links `/?find=` and `/?q=`.
 */
export function useFindByCode(branchId: string, desk: Desk): FindByCode {
  const { waybills, store } = useWorkspace();

  const find: FindByCode = async (code, alternatives = []) => {
    desk.fill(normalizeNumber(code));
    const answers = await Promise.all([code, ...alternatives].map(waybills.lookUp));
    if (selectCurrentBranch(store.getState())?.id !== branchId) return;

    const found = answers.flatMap((answer) => answer.found).map(({ waybill }) => waybill);
    const [first] = found;
    if (!first) {
      const where = answers.every(({ complete }) => complete) ? '' : ' on this device';
      return toast({ tone: 'amber', message: `No waybill${where} has this number` });
    }
    const here = found.filter((waybill) => waybill.branchId === branchId);
    if (here.length <= 1) desk.fill((here[0] ?? first).number ?? code);
    if (here.length === 1) await desk.open(here[0]!.id);
  };

  const link = useLocalSearchParams<{ q?: string; find?: string }>();
  const follow = useEffectEvent((q?: string, number?: string) => {
    router.setParams({ q: undefined, find: undefined });
    if (number) void find(String(number));
    else desk.fill(String(q));
  });
  useEffect(() => {
    if (link.q || link.find) follow(link.q, link.find);
  }, [link.q, link.find]);

  // The search field holds this, and should not be redrawn for each new branch or filter.
  const latest = useRef(find);
  useEffect(() => void (latest.current = find));
  return (code, alternatives) => latest.current(code, alternatives);
}
