import type { ReactElement } from 'react';

import { printIds } from '@/constants/test-ids/print';
import { Sheet } from '@/src/components/sheet';
import { EmptyState } from '@/src/components/states';
import { useAppSelector, useIsOffline } from '@/src/hooks/workspace';
import { selectBranchById, selectCitiesById, selectOrganization } from '@/src/store/select-directory';
import { selectWaybillView } from '@/src/store/select-waybills';

import { watermarks } from './parts';
import { PrintForm } from './print-form';

type Props = { waybillId: string; onClose(): void };

/** Prints a waybill as this device last saved it. Open it with `openPrintSheet`, which loads it on demand. */
export function PrintSheet({ waybillId, onClose }: Props): ReactElement {
  const view = useAppSelector((state) => selectWaybillView(state, waybillId));
  const branch = useAppSelector((state) => selectBranchById(state, view?.waybill.branchId));
  const organization = useAppSelector((state) => branch && selectOrganization(state, branch.orgId));
  const cities = useAppSelector(selectCitiesById);
  const offline = useIsOffline();

  return (
    <Sheet title="Print waybill" subtitle={view?.waybill.number ?? undefined} onClose={onClose} testID={printIds.sheet}>
      {view && branch && organization ? (
        <PrintForm
          paper={{
            waybill: view.waybill,
            organization,
            branch,
            cities,
            watermarks: watermarks(view.waybill.status, !offline && !view.unsynced),
          }}
          onDone={onClose}
        />
      ) : (
        <EmptyState
          icon="document-outline"
          tone="amber"
          title="This waybill is no longer on this device"
          hint="Open it from the list, then print."
        />
      )}
    </Sheet>
  );
}
