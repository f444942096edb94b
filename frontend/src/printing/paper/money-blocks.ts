import {
  DIRECTION_WORDS,
  formatMoney,
  METHOD_WORDS,
  settlementOf,
  signedMoney,
  type Cents,
  type Waybill,
} from '@waybills/domain';

import { BOXES_FRAME } from './boxes';
import { html, type Html } from './html';
import type { Block } from './paginate';
import { tableBlocks, type Column } from './table';

const LEDGER_COLUMNS: Column[] = [
  { title: 'Other items', kind: 'kind' },
  { title: 'Counterparty', kind: 'grow' },
  { title: 'For', kind: 'grow' },
  { title: 'Amount', kind: 'figure' },
];

const line = (label: string, amount: Cents | string, look = ''): Html =>
  html`<p class="across ${look}">
    <span>${label}</span> <span class="figure">${typeof amount === 'string' ? amount : formatMoney(amount)}</span>
  </p>`;

export function ledgerBlocks({ ledgerLines }: Waybill): Block[] {
  const rows = ledgerLines.map(({ direction, counterparty, label, amountCents }) => [
    DIRECTION_WORDS[direction].name,
    counterparty,
    label,
    signedMoney(amountCents, direction),
  ]);
  return tableBlocks(LEDGER_COLUMNS, rows);
}

/** How the waybill is paid, beside charges that add up to its total. */
export function chargesBlock(waybill: Waybill): Block {
  const method = METHOD_WORDS[waybill.settlementMethod];
  const { receivablesCents, payablesCents } = settlementOf(waybill);
  const isSplit = waybill.settlementMethod === 'split';
  return {
    height: BOXES_FRAME + 112,
    html: html`<div class="boxes">
      <div>
        <p class="caption">Settlement method</p>
        <p class="name">${method.name}</p>
        <p>${method.whoPays}</p>
        ${isSplit && [line('Prepaid', waybill.splitPrepaidCents), line('Collect', waybill.splitCollectCents)]}
        ${waybill.codCents > 0 && line('Cash on delivery (outside the total)', waybill.codCents)}
      </div>
      <div>
        <p class="caption">Charges</p>
        ${[
          line('Freight', waybill.freightCents),
          line('Other fees', waybill.otherFeesCents),
          line('Other receivables', signedMoney(receivablesCents, 'receivable')),
          line('Other payables', signedMoney(payablesCents, 'payable')),
          line('Total', waybill.totalCents, 'total name'),
        ]}
      </div>
    </div>`,
  };
}

/** What the driver collects, beside the box that the consignee signs. */
export function signOffBlock(waybill: Waybill): Block {
  const { dueOnDeliveryCents, driverCollectsCents } = settlementOf(waybill);
  return {
    height: BOXES_FRAME + 86,
    html: html`<div class="boxes collect">
      <div>
        <p class="caption">Collect from the consignee</p>
        ${[
          line('Charges due on delivery', dueOnDeliveryCents),
          line('Cash on delivery', waybill.codCents),
          line('To collect', driverCollectsCents, 'total name'),
        ]}
      </div>
      <div class="sign">
        <p class="caption">Received in good order and condition</p>
        <div class="across small">
          <p class="grow">Consignee’s signature</p>
          <p class="grow">Date</p>
        </div>
      </div>
    </div>`,
  };
}
