import { html } from './html';
import type { Block } from './paginate';
import { PAGE, TYPE } from './styles';
import { textHeight } from './text-height';

/** Columns of the kind `grow` share what the others leave, and wrap. */
const FIXED_WIDTHS = { index: 38, kind: 112, figure: 112, grow: 0 } as const;

/** A row's padding and rule. */
const ROW_FRAME = 5;

export type Column = { title: string; kind: keyof typeof FIXED_WIDTHS };
type Cells = readonly (string | null)[];

/** One block a row, so that a table can run on to further pages under its heading. */
export function tableBlocks(columns: readonly Column[], rows: readonly Cells[], sums?: Cells): Block[] {
  const spare = columns.reduce((width, { kind }) => width - FIXED_WIDTHS[kind], PAGE.width - 2);
  const textWidth = spare / columns.filter(({ kind }) => kind === 'grow').length - 17;

  function row(cells: Cells, look: string, heading?: Block): Block {
    let height = 0;
    const filled = columns.map(({ kind }, at) => {
      const text = cells[at] ?? null;
      if (kind === 'grow') height = Math.max(height, textHeight(text, textWidth, TYPE.body));
      return html`<p class="${kind}">${text}</p>`;
    });
    return { heading, height: ROW_FRAME + height, html: html`<div class="row ${look}">${filled}</div>` };
  }

  const titles = columns.map(({ title }) => title);
  const heading = { ...row(titles, 'head caption'), height: 30 };
  return [...rows.map((cells) => row(cells, '', heading)), ...(sums ? [row(sums, 'sum', heading)] : [])];
}
