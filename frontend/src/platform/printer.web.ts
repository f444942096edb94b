import { printIds } from '@/constants/test-ids/print';

import type { PrintOutcome } from './printer';

let held: HTMLIFrameElement | null = null;

/** In a browser expo-print prints the app's own page, so the pages are printed from a frame out of sight. */
export async function printPages(html: string): Promise<PrintOutcome> {
  releasePages();
  const frame = (held = document.createElement('iframe'));
  Object.assign(frame, { srcdoc: html, title: 'Pages to print', ariaHidden: 'true', tabIndex: -1 });
  frame.dataset.testid = printIds.frame;
  frame.style.cssText = 'position: fixed; top: 0; right: 200vw; width: 210mm; height: 297mm';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
  return 'unknown';
}

/** Some browsers go on reading the frame after `print` has returned, so it stays until this is called. */
export function releasePages(): void {
  held?.remove();
  held = null;
}
