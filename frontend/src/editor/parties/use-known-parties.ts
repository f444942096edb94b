import type { PartyType } from '@waybills/domain';
import { useEffect } from 'react';

import { useAppSelector } from '@/src/hooks/workspace';
import { partySearchKeys } from '@/src/store/select-parties';

import { useEditor } from '../form/editor-context';
import { selectKnownParties, type KnownParty } from './known-parties';

/** Few enough to fit between two keystrokes. */
const PREPARED_AT_ONCE = 200;

export function useKnownParties(type: PartyType): readonly KnownParty[] {
  const { branch } = useEditor();
  const known = useAppSelector((state) => selectKnownParties(state, branch, type));

  // Search keys are made on first use, which for a large address book would stall the first keystroke.
  useEffect(() => {
    let timer = setTimeout(prepare, 0, 0);
    function prepare(from: number): void {
      const to = from + PREPARED_AT_ONCE;
      known.slice(from, to).forEach(partySearchKeys);
      if (to < known.length) timer = setTimeout(prepare, 0, to);
    }
    return () => clearTimeout(timer);
  }, [known]);

  return known;
}
