import { foldText } from './text';
import type { Waybill } from './waybill';
import { isCounted } from './waybill-status';
import type { LastShipmentQuery } from './wire';

/** Whether a waybill is a real shipment of this consignor, and on this route when both cities are given. */
export function isPastShipment(waybill: Waybill, query: LastShipmentQuery): boolean {
  const { originCityId, destCityId } = query;
  return (
    waybill.branchId === query.branchId &&
    isCounted(waybill.status) &&
    (!originCityId || !destCityId || (waybill.originCityId === originCityId && waybill.destCityId === destCityId)) &&
    foldText(waybill.consignorName ?? '') === foldText(query.consignorName)
  );
}
