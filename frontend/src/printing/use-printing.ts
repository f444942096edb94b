import type { Waybill } from '@waybills/domain';
import { useEffect, useRef, useState } from 'react';

import { toast } from '@/src/components/toast';
import { useWorkspace } from '@/src/hooks/workspace';
import { printPages, releasePages } from '@/src/platform/printer';

export type PrintStep =
  | { kind: 'choosing' }
  | { kind: 'busy' }
  /** The platform cannot tell whether it printed, so the clerk is asked. `onPaper` is the waybill as it was then. */
  | { kind: 'asking'; onPaper: Waybill }
  | { kind: 'notPrinted' }
  | { kind: 'failed' }
  | { kind: 'notCounted'; onPaper: Waybill; message: string };

export type Printing = {
  step: PrintStep;
  print(onPaper: Waybill, html: string): void;
  confirmPrinted(onPaper: Waybill): void;
  denyPrinted(): void;
};

/** Takes a print through the printer dialog, and counts it only once it is known to have succeeded. */
export function usePrinting(onDone: () => void): Printing {
  const { waybills } = useWorkspace();
  const [step, setStep] = useState<PrintStep>({ kind: 'choosing' });
  useEffect(() => releasePages, []);

  // A second tap can land before the button is redrawn as busy.
  const running = useRef(false);
  async function run(work: () => Promise<PrintStep | 'counted'>): Promise<void> {
    if (running.current) return;
    running.current = true;
    setStep({ kind: 'busy' });
    const next = await work();
    if (next === 'counted') {
      onDone();
      return toast({ message: 'Printed' });
    }
    running.current = false;
    setStep(next);
  }

  async function count(onPaper: Waybill): Promise<PrintStep | 'counted'> {
    const stop = await waybills.countPrint(onPaper);
    if (!stop) return 'counted';
    return { kind: 'notCounted', onPaper, message: stop.message };
  }

  async function print(onPaper: Waybill, html: string): Promise<PrintStep | 'counted'> {
    const outcome = await printPages(html);
    if (outcome === 'sent') return count(onPaper);
    if (outcome === 'unknown') return { kind: 'asking', onPaper };
    return { kind: outcome === 'failed' ? 'failed' : 'notPrinted' };
  }

  return {
    step,
    print: (onPaper, html) => void run(() => print(onPaper, html)),
    confirmPrinted: (onPaper) => void run(() => count(onPaper)),
    denyPrinted: () => setStep({ kind: 'notPrinted' }),
  };
}
