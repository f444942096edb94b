import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { IconButton } from '@/src/components/icon-button';
import { loadPart } from '@/src/components/load-part';

import type { OnScanned } from './read-scan';

type Loaded = typeof import('./scanner');

async function loadScanner(): Promise<Loaded> {
  const loaded = await import('./scanner');
  await loaded.prepareDecoder();
  return loaded;
}

type Props = { label: string; onScanned: OnScanned; testID?: string };

/** Sits inside a field. The camera and its decoder are loaded by the first press. */
export function ScanButton({ label, onScanned, testID }: Props): ReactElement {
  const [open, setOpen] = useState<Loaded | null>(null);

  async function start(): Promise<void> {
    Keyboard.dismiss();
    setOpen(await loadPart('the scanner', loadScanner()));
  }

  return (
    <>
      <IconButton bare tone="green" icon="barcode-outline" label={label} onPress={start} testID={testID} />
      {open && (
        <open.Scanner
          title={label}
          onClose={() => setOpen(null)}
          onScanned={(text, alternatives) => {
            setOpen(null);
            onScanned(text, alternatives);
          }}
        />
      )}
    </>
  );
}
