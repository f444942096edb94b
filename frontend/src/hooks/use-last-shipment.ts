import { isPastShipment, LIMITS, type LastShipmentQuery, type Waybill } from '@waybills/domain';

import { selectBranchWaybills } from '@/src/store/select-waybills';

import { useServerRead } from './use-server-read';
import { useAppSelector, useWorkspace } from './workspace';

const SETTLE_MS = 300;

/**
 * A consignor's last shipment other than `exceptId`: at once and offline from what the device holds, then as the
 * server knows it. A null query finds nothing.
 */
export function useLastShipment(query: LastShipmentQuery | null, exceptId?: string): Waybill | null {
  const { client } = useWorkspace();
  const asked = query?.consignorName.trim() && query.consignorName.length <= LIMITS.name ? query : null;
  const views = useAppSelector((state) => asked && selectBranchWaybills(state, asked.branchId));
  const { value: told } = useServerRead(asked && JSON.stringify(asked), () => client.lastShipment(asked!), SETTLE_MS);
  if (!asked || !views) return null;

  const held = views.find(({ waybill }) => waybill.id !== exceptId && isPastShipment(waybill, asked));
  // The server cannot know of what still waits on this device.
  const overtaken = held?.unsynced || views.some(({ waybill, unsynced }) => unsynced && waybill.id === told?.id);
  return told === undefined || (told && told.id === exceptId) || overtaken ? (held?.waybill ?? null) : told;
}
