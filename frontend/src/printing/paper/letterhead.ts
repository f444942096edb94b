import type { Organization } from '@waybills/domain';

import { code128, qrCode } from '../codes';
import { PART_FACTS, type Part } from '../parts';
import { html, type Html } from './html';
import type { Block } from './paginate';
import { PAGE, TYPE } from './styles';
import { textHeight } from './text-height';

/** A whole number of dots at 300 and 600 dpi, at which a 30-character number still fits beside the QR code. */
const BAR_WIDTH = 1.28;

/** The print header's first line is the company's name on paper. */
export function titleBlock({ name, printHeader }: Organization, part: Part): Block {
  const [company = name, ...rest] = printHeader.match(/\S.*/g) ?? [];
  const details = rest.join(' · ');
  const width = PAGE.width - 228;
  return {
    height: 10 + Math.max(54, textHeight(company, width, TYPE.company) + textHeight(details, width, TYPE.small)),
    html: html`<header class="top across">
      <div>
        <h1 class="company">${company}</h1>
        <p class="small">${details}</p>
      </div>
      <div class="title">
        <p class="company">WAYBILL</p>
        <p class="part name">${PART_FACTS[part].name}</p>
      </div>
    </header>`,
  };
}

function codes(number: string): Html {
  const bars = code128(number);
  const qr = qrCode(number);
  return html`<div>
      <svg width="${bars.modules * BAR_WIDTH}" height="52" viewBox="0 0 ${bars.modules} 1" preserveAspectRatio="none">
        <path d="${bars.path}" />
      </svg>
      <p class="number">${number}</p>
    </div>
    <svg width="96" height="96" viewBox="0 0 ${qr.modules} ${qr.modules}" shape-rendering="crispEdges">
      <path d="${qr.path}" stroke="#000" />
    </svg>`;
}

export function codesBlock(number: string | null): Block {
  const content = number ? codes(number) : html`<p class="name">No number yet</p>`;
  return { height: 100, html: html`<div class="codes across">${content}</div>` };
}
