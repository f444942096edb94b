import { html } from './html';
import type { Block } from './paginate';
import { PAGE, TYPE } from './styles';
import { textHeight } from './text-height';

/** A caption over a bold line and some details. */
type Box = { caption: string; name: string | null | undefined; details?: (string | null)[] };

/** The margin, border and padding that a row of boxes adds to its content. */
export const BOXES_FRAME = 24;

/** Equal boxes across the page. */
export function boxesBlock(boxes: readonly Box[]): Block {
  const width = PAGE.width / boxes.length - 18;
  const filled = boxes.map(({ caption, name, details = [] }) => {
    const lines = details.filter((detail) => detail !== null);
    return {
      height: lines.reduce(
        (height, line) => height + textHeight(line, width, TYPE.body),
        TYPE.small.line + textHeight(name ?? null, width, TYPE.name),
      ),
      html: html`<div>
        <p class="caption">${caption}</p>
        <p class="name">${name ?? '—'}</p>
        ${lines.map((line) => html`<p>${line}</p>`)}
      </div>`,
    };
  });
  return {
    height: BOXES_FRAME + Math.max(...filled.map((box) => box.height)),
    html: html`<div class="boxes">${filled.map((box) => box.html)}</div>`,
  };
}
