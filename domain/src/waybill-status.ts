export const WAYBILL_STATUSES = ['draft', 'submitted', 'locked', 'voided'] as const;
export type WaybillStatus = (typeof WAYBILL_STATUSES)[number];

/** A real shipment, whose money counts: neither a draft nor a void. */
export function isCounted(status: WaybillStatus): boolean {
  return status === 'submitted' || status === 'locked';
}
