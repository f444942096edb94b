import { printAsync } from 'expo-print';
import { Platform } from 'react-native';

/** Only iOS says how its dialog ended. No platform says that it found no printer. */
export type PrintOutcome = 'sent' | 'cancelled' | 'failed' | 'unknown';

/** A4 in points, and at its own size whatever Android's font setting. */
const PAPER = { width: 595, height: 842, textZoom: 100 };

/** Opens the system's printer dialog. */
export async function printPages(html: string): Promise<PrintOutcome> {
  try {
    await printAsync({ html, ...PAPER });
    return Platform.OS === 'ios' ? 'sent' : 'unknown';
  } catch (error) {
    return (error as { code?: string }).code === 'ERR_PRINT_INCOMPLETE' ? 'cancelled' : 'failed';
  }
}

/** Lets go of the pages last printed. A phone's dialog keeps its own copy. */
export function releasePages(): void {}
