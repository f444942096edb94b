export const WAYBILL_STATUSES = ['draft', 'submitted', 'locked', 'voided'] as const;
export type WaybillStatus = (typeof WAYBILL_STATUSES)[number];
