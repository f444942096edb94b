import { LIMITS } from '@waybills/domain';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { waybillIds } from '@/constants/test-ids/waybills';
import { SearchBar } from '@/src/components/search-bar';
import { useAfterPaint } from '@/src/hooks/use-after-paint';
import { ScanButton } from '@/src/scanner/scan-button';
import { space } from '@/src/theme';

import type { FindByCode } from './use-find-by-code';

type Props = { q: string; fills: number; onChange(q: string): void; onScanned: FindByCode };

/** It holds the typed text itself, so that a keystroke redraws the field alone. When `fills` rises it takes `q`. */
export function WaybillSearch({ q, fills, onChange, onScanned }: Props): ReactElement {
  const [typed, setTyped] = useState(q);
  const [taken, setTaken] = useState(fills);
  if (taken !== fills) {
    setTaken(fills);
    setTyped(q);
  }

  const painted = useAfterPaint(typed);
  const tell = useEffectEvent(() => painted === typed && painted !== q && onChange(painted));
  useEffect(() => void tell(), [painted, typed]);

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
