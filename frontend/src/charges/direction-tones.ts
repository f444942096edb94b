import type { LedgerDirection } from '@waybills/domain';

/** Green comes in and red goes out. */
export const DIRECTION_TONES = { receivable: 'green', payable: 'red' } as const satisfies Record<
  LedgerDirection,
  string
>;
