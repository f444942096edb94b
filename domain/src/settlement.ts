import { duesOf, sumOf, totalCents, type Charges, type Dues, type LedgerDirection } from './charges';
import { formatMoney, parseMoney, plainMoney, type Cents } from './money';

/** The total with its working, and who hands over what. */
export type Settlement = Dues & {
  receivablesCents: Cents;
  payablesCents: Cents;
  totalCents: Cents;
  /** What is due on delivery, and the cash on delivery beside it. */
  driverCollectsCents: Cents;
};

export function settlementOf(charges: Charges): Settlement {
  const total = totalCents(charges);
  const dues = duesOf({ ...charges, totalCents: total });
  return {
    ...dues,
    receivablesCents: sumOf(charges.ledgerLines, 'receivable'),
    payablesCents: sumOf(charges.ledgerLines, 'payable'),
    totalCents: total,
    driverCollectsCents: dues.dueOnDeliveryCents + charges.codCents,
  };
}

export const DUE_WORDS: Record<keyof Dues, string> = {
  dueNowCents: 'Due now',
  dueOnDeliveryCents: 'Due on delivery',
  onAccountCents: 'On account',
  onReceiptCents: 'On receipt',
};
export const DUE_FIELDS = Object.keys(DUE_WORDS) as (keyof Dues)[];

export const DIRECTION_WORDS: Record<LedgerDirection, { name: string; sign: string }> = {
  receivable: { name: 'Receivable', sign: '+' },
  payable: { name: 'Payable', sign: '−' },
};

/** With a sign, so that colour is not the only cue to money in or out: `− 50.00`. */
export function signedMoney(cents: Cents, direction: LedgerDirection): string {
  return `${DIRECTION_WORDS[direction].sign} ${formatMoney(cents)}`;
}

/** The text for one side of a split, given the other as typed. It is blank when that leaves no remainder to name. */
export function splitRemainder(total: Cents, otherSide: string): string {
  const other = parseMoney(otherSide);
  return other.ok && other.value <= total ? plainMoney(total - other.value) : '';
}
