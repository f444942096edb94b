export const NO_COUNTERPARTY = 'No counterparty';

export function waybillCount(count: number): string {
  return count === 1 ? '1 waybill' : `${count} waybills`;
}
