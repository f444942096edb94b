import type { Html } from './html';

/** A piece of a page that is never split, with the most that it can be high, in CSS pixels. */
export type Block = {
  html: Html;
  height: number;
  /** Stands above the first of the blocks that share it, and again on each page that they run on to. */
  heading?: Block;
};

/**
 * Deals blocks onto pages with `room` each. A print view could break pages itself, but only a page made here can be
 * relied on to repeat its part's name, codes and watermark on every platform.
 */
export function paginate(blocks: readonly Block[], room: number): Html[][] {
  const pages: Html[][] = [];
  let left = 0;
  let lastHeading: Block | undefined;
  for (const { html, height, heading } of blocks) {
    const opensTable = heading !== lastHeading;
    const opensPage = height + (opensTable && heading ? heading.height : 0) > left;
    if (opensPage) {
      pages.push([]);
      left = room;
    }
    for (const placed of heading && (opensTable || opensPage) ? [heading, { html, height }] : [{ html, height }]) {
      pages.at(-1)!.push(placed.html);
      left -= placed.height;
    }
    lastHeading = heading;
  }
  return pages;
}
