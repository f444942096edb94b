import type { WaybillStatus } from '@waybills/domain';
import { router } from 'expo-router';
import { useState } from 'react';

import { dismissToast } from '@/src/components/toast';
import { mayLeave } from '@/src/hooks/leave-guard';
import { useIsWide } from '@/src/hooks/use-is-wide';
import type { WaybillFilter } from '@/src/store/select-waybills';

type Held = {
  branchId: string;
  filter: WaybillFilter;
  /** Rises when the search text is set by a scan or a link rather than typed. */
  fills: number;
};

/** What the Waybills tab has in front of the user. None of it follows them to another branch. */
export type Desk = Omit<Held, 'branchId'> & {
  /** The waybill in a wide screen's second pane. */
  paneId: string | null;
  type(q: string): void;
  fill(q: string): void;
  showStatus(status: WaybillStatus | null): void;
  open(id: string): Promise<void>;
  /** Opens a waybill of the branch that is being switched to. */
  openIn(branchId: string, id: string): void;
  /** Opens a new waybill, blank or as a repeat of another. */
  start(repeatId?: string): Promise<void>;
  closePane(): void;
};

const NO_FILTER: WaybillFilter = { q: '', status: null };

export function useDesk(branchId: string): Desk {
  const wide = useIsWide();
  const [held, setHeld] = useState<Held>({ branchId, filter: NO_FILTER, fills: 0 });
  const [pane, setPane] = useState<{ branchId: string; id: string } | null>(null);
  if (held.branchId !== branchId) setHeld({ branchId, filter: NO_FILTER, fills: held.fills + 1 });
  const paneId = wide && pane?.branchId === branchId ? pane.id : null;

  function openIn(itsBranchId: string, id: string): void {
    // The last waybill's Print must not stand over this one.
    dismissToast();
    if (wide) setPane({ branchId: itsBranchId, id });
    else router.navigate(`/waybill/${id}`);
  }

  async function open(id: string): Promise<void> {
    if (id !== paneId && (await mayLeave())) openIn(branchId, id);
  }

  async function start(repeatId?: string): Promise<void> {
    if (!(await mayLeave())) return;
    setPane(null);
    router.navigate(repeatId ? `/waybill/new?repeat=${repeatId}` : '/waybill/new');
  }

  // Made apart from the object, each keeps its identity when the filter changes, and rows and chips are not redrawn.
  const type: Desk['type'] = (q) => setHeld((was) => ({ ...was, filter: { ...was.filter, q } }));
  const fill: Desk['fill'] = (q) => setHeld((was) => ({ ...was, filter: { q, status: null }, fills: was.fills + 1 }));
  const showStatus: Desk['showStatus'] = (status) => setHeld((was) => ({ ...was, filter: { ...was.filter, status } }));
  const closePane = (): void => setPane(null);

  return { filter: held.filter, fills: held.fills, paneId, type, fill, showStatus, open, openIn, start, closePane };
}
