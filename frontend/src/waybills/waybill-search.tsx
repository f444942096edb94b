import { LIMITS } from '@waybills/domain';
import { startTransition, useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { SearchBar } from '@/src/components/search-bar';
import { ScanButton } from '@/src/scanner/scan-button';
import { space } from '@/src/theme';

import type { FindByCode } from './use-find-by-code';

/** Too short to notice, and long enough for the typed letter to be painted before the list is redrawn. */
const LIST_FOLLOWS_MS = 60;

type Props = { q: string; onChange(q: string): void; onScanned: FindByCode };

/** It holds the typed text itself, so that a keystroke redraws the field alone. Give it a new key to set the text. */
export function WaybillSearch({ q, onChange, onScanned }: Props): ReactElement {
  const [typed, setTyped] = useState(q);
  const tell = useEffectEvent(() => typed !== q && startTransition(() => onChange(typed)));

  useEffect(() => {
    const timer = setTimeout(tell, LIST_FOLLOWS_MS);
    return () => clearTimeout(timer);
  }, [typed]);

  return (
    <SearchBar
      label="Search by number, consignee or phone"
      placeholder="Number, consignee or phone"
      value={typed}
      onChangeText={setTyped}
      maxLength={LIMITS.name}
      testID={waybillIds.search}
      style={styles.search}
      accessory={<ScanButton label="Scan to find" testID={waybillIds.scan} onScanned={onScanned} />}
    />
  );
}

const styles = StyleSheet.create({ search: { marginHorizontal: space.lg } });
