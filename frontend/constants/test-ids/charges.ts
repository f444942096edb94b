import type { Dues, LedgerDirection, SettlementMethod } from '@waybills/domain';

export const chargeIds = {
  section: 'charges-section',
  closed: 'charges-closed',
  freight: 'charges-freight',
  otherFees: 'charges-other-fees',
  cod: 'charges-cod',
  unitPrices: 'charges-unit-prices',
  lastFreight: 'charges-last-freight',
  whoPays: 'charges-who-pays',
  splitPrepaid: 'charges-split-prepaid',
  splitCollect: 'charges-split-collect',
  splitBalance: 'charges-split-balance',
  splitRest: 'charges-split-rest',
  total: 'charges-total',
  totalError: 'charges-total-error',
  takeNow: 'charges-take-now',
  working: 'charges-working',
  driverCollects: 'charges-driver-collects',
  tiles: 'charges-tiles',
  method: (method: SettlementMethod) => `charges-method-${method}`,
  due: (due: keyof Dues) => `charges-${due.replace('Cents', '')}`,
} as const;

export const ledgerIds = {
  undo: 'ledger-undo',
  add: (direction: LedgerDirection) => `ledger-add-${direction}`,
  line: (at: number) => `ledger-line-${at}`,
  direction: (direction: LedgerDirection, at: number) => `ledger-${direction}-${at}`,
  amount: (at: number) => `ledger-amount-${at}`,
  label: (at: number) => `ledger-label-${at}`,
  counterparty: (at: number) => `ledger-counterparty-${at}`,
  remove: (at: number) => `ledger-remove-${at}`,
} as const;
