import { PARTY_TYPES, type PartyType } from '@waybills/domain';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { partyIds } from '@/constants/test-ids/parties';
import { FilterChips, type Choice } from '@/src/components/choices';
import { SearchBar } from '@/src/components/search-bar';
import { useAfterPaint } from '@/src/hooks/use-after-paint';
import { WhileFocused } from '@/src/platform/while-focused';
import { space } from '@/src/theme';

import { PartyList } from './party-list';
import { TYPE_LOOKS } from './party-words';

const FILTERS: Choice<PartyType | null>[] = [
  { value: null, label: 'All', testID: partyIds.filter('all') },
  ...PARTY_TYPES.map((type) => ({ value: type, label: `${TYPE_LOOKS[type].name}s`, testID: partyIds.filter(type) })),
];

export function PartySearch({ orgId }: { orgId: string }): ReactElement {
  const [q, setQ] = useState('');
  const [type, setType] = useState<PartyType | null>(null);
  // The typed letter is painted first, and the rows follow.
  const listedQ = useAfterPaint(q);
  return (
    <>
      <SearchBar
        label="Search name, contact or phone"
        value={q}
        onChangeText={setQ}
        testID={partyIds.search}
        style={styles.search}
      />
      <FilterChips label="Type of party" options={FILTERS} value={type} onChange={setType} />
      <WhileFocused>
        <PartyList orgId={orgId} q={listedQ} type={type} />
      </WhileFocused>
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: space.lg, paddingVertical: space.xs } });
