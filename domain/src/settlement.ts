import { duesOf, sumOf, totalCents, type Charges, type Dues, type LedgerDirection } from './charges';
import { formatMoney, type Cents } from './money';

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

export type SplitSide = 'splitPrepaidCents' | 'splitCollectCents';

export const OTHER_SIDE: Record<SplitSide, SplitSide> = {
  splitPrepaidCents: 'splitCollectCents',
  splitCollectCents: 'splitPrepaidCents',
};

/** What one side of a split must be for the two to make the total. Null when the other alone is already over it. */
export function splitRemainder(charges: Charges, side: SplitSide): Cents | null {
  const remainder = totalCents(charges) - charges[OTHER_SIDE[side]];
  return remainder < 0 ? null : remainder;
}
