import { useEffect, type ReactElement } from 'react';

import { loadPart } from '@/src/components/load-part';
import { createSlot, useSlot } from '@/src/components/slot';

const shown = createSlot<ReactElement | null>(null);
const close = (): void => shown.set(null);

/** Opens the print sheet of a saved waybill over whatever screen is showing. Its code is loaded by the first call. */
export async function openPrintSheet(waybillId: string): Promise<void> {
  const loaded = await loadPart('the print sheet', import('./print-sheet'));
  if (loaded) shown.set(<loaded.PrintSheet key={waybillId} waybillId={waybillId} onClose={close} />);
}

/** Mounted once, under the workspace. An open sheet does not outlive the user who opened it. */
export function PrintSheetHost(): ReactElement | null {
  useEffect(() => close, []);
  return useSlot(shown);
}
