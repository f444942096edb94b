import { useIsFocused } from 'expo-router';
import type { ReactElement } from 'react';

import { openKept, openStored } from './editing/opening';
import { FoundEditor } from './found-editor';

type Props = { waybillId: string; embedded?: boolean; onClosed(): void };

/** The editor of a stored waybill, or of a form that was kept under that id. */
export function WaybillEditor({ waybillId, embedded = false, onClosed }: Props): ReactElement | null {
  // A pane under another screen lets go of its form, which is kept, so that no waybill is ever open twice.
  if (!useIsFocused() && embedded) return null;
  return (
    <FoundEditor
      key={waybillId}
      waybillId={waybillId}
      embedded={embedded}
      onClosed={onClosed}
      open={(branch, view, kept) => (kept ? openKept(branch, kept, view) : view && openStored(branch, view))}
    />
  );
}
