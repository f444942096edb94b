import type { WaybillStatus } from '@waybills/domain';

export const PARTS = ['consignee', 'operations', 'customer', 'company'] as const;
export type Part = (typeof PARTS)[number];

/** Only a part that stays inside the company names the counterparties of ledger lines. */
export const PART_FACTS: Record<Part, { name: string; purpose: string; internal: boolean }> = {
  consignee: { name: 'Consignee sign-off copy', purpose: 'Signed on delivery and returned', internal: false },
  operations: { name: 'Internal operations copy', purpose: 'For loading and dispatch', internal: true },
  customer: { name: 'Customer copy', purpose: 'The consignor’s receipt', internal: false },
  company: { name: 'Company copy', purpose: 'Kept for the accounts', internal: true },
};

export const COPY_COUNTS = [1, 2, 3] as const;

/** The words stamped across each page. `confirmed` means online, with no change waiting for the server. */
export function watermarks(status: WaybillStatus, confirmed: boolean): string[] {
  return [status === 'draft' && 'DRAFT', status === 'voided' && 'VOID', !confirmed && 'UNSYNCED'].filter(
    (mark) => mark !== false,
  );
}
