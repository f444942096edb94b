import dayjs from 'dayjs';

import { PART_FACTS, PARTS, type Part } from '../parts';
import { html, type Html } from './html';
import { codesBlock, titleBlock } from './letterhead';
import { chargesBlock, ledgerBlocks, signOffBlock } from './money-blocks';
import { paginate } from './paginate';
import type { Paper } from './paper';
import { remarksBlocks, shipmentBlocks } from './shipment-blocks';
import { PAGE, STYLES, TYPE } from './styles';
import { textHeight } from './text-height';

/** One document with the chosen parts. No printer dialog takes a number of copies, so their pages are repeated. */
export function buildPrintSet(paper: Paper, parts: readonly Part[], copies: number): string {
  const { waybill, branch } = paper;
  const codes = codesBlock(waybill.number);
  const shipment = shipmentBlocks(paper);
  const ledger = ledgerBlocks(waybill);
  const closing = [chargesBlock(waybill), ...remarksBlocks(waybill)];
  const watermark = html`<div class="watermark">${paper.watermarks.map((mark) => html`<p>${mark}</p>`)}</div>`;
  const issued = `Issued by ${branch.name} (${branch.code}) · Printed ${dayjs().format('D MMM YYYY HH:mm')}`;
  const footHeight = 8 + textHeight(issued, PAGE.width - 80, TYPE.small);

  function pagesOf(part: Part): Html[] {
    const title = titleBlock(paper.organization, part);
    const blocks = [
      ...shipment,
      ...(PART_FACTS[part].internal ? ledger : []),
      ...closing,
      ...(part === 'consignee' ? [signOffBlock(waybill)] : []),
    ];
    return paginate(blocks, PAGE.height - title.height - codes.height - footHeight).map(
      (content, at, { length }) =>
        html`<section class="page">
          ${[watermark, title.html, codes.html, content]}
          <footer class="foot across small">
            <p class="grow">${issued}</p>
            <p>Page ${at + 1} of ${length}</p>
          </footer>
        </section>`,
    );
  }

  const pages = PARTS.filter((part) => parts.includes(part)).map((part) => Array<Html[]>(copies).fill(pagesOf(part)));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>Waybill ${waybill.number}</title>
        ${STYLES}
      </head>
      <body>
        ${pages}
      </body>
    </html>`.markup;
}
