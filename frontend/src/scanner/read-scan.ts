import { cleanScan } from '@waybills/domain';

import type { BarcodeScanningResult } from '@/src/platform/camera';

/** `alternatives` are other readings of the same bars, worth trying in a search. */
export type OnScanned = (text: string, alternatives: string[]) => void;

type Scan = { text: string; alternatives: string[] };

const OUTER_CONTROLS = /^[\s\0-\x1f]+|[\s\0-\x1f]+$/g;

/** Android spells a missing value out. */
const isUsable = (value: string | undefined): boolean => !!value && value !== 'null';

/** The text that a code holds, whole and the same on every platform. Null when it holds none. */
export function readScan({ type, data, raw }: Pick<BarcodeScanningResult, 'type' | 'data' | 'raw'>): Scan | null {
  // Android's `data` is text for display, which for some QR codes is only a part of `raw`.
  const text = cleanScan([raw, data].find(isUsable) ?? '').replace(OUTER_CONTROLS, '');
  if (text === '') return null;

  // An EAN-13 that starts with 0 has the bars of a 12-digit UPC-A, and both phones report it without that 0.
  const twelveDigits = (type === 'ean13' || type === 'upc_a') && /^0?(\d{12})$/.exec(text)?.[1];
  return twelveDigits ? { text: `0${twelveDigits}`, alternatives: [twelveDigits] } : { text, alternatives: [] };
}
