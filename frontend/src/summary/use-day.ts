import { dateField, localDate, type Branch, type LocalDate } from '@waybills/domain';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useCurrentBranch } from '@/src/hooks/workspace';

/** The current branch, and the day that the address names or else today. */
export function useDay(): { branch: Branch; date: LocalDate } {
  const branch = useCurrentBranch();
  const [today] = useState(() => localDate(Date.now()));
  const { date } = useLocalSearchParams();
  return { branch: branch!, date: dateField.safeParse(date).data ?? today };
}
