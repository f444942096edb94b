import { html } from './html';

/** What is left inside the margins on the smaller of A4 and Letter, on every platform, in CSS pixels. */
export const PAGE = { width: 664, height: 940 } as const;

export const TYPE = {
  company: { size: 18, line: 22 },
  name: { size: 14, line: 18 },
  body: { size: 12, line: 16 },
  small: { size: 10, line: 14 },
} as const;

/**
 * Black lines and text only, since iOS drops backgrounds. The margins are padding, since the platforms disagree about
 * `@page`. Each block states its own height, so a change of spacing here needs the same change there.
 */
export const STYLES = html`<style>
  @page {
    margin: 0;
  }
  * {
    box-sizing: border-box;
    margin: 0;
    min-width: 0;
  }
  body {
    font:
      ${TYPE.body.size}px/${TYPE.body.line}px Helvetica,
      Arial,
      'PingFang SC',
      'Noto Sans CJK SC',
      'Microsoft YaHei',
      sans-serif;
    color: #000;
    overflow-wrap: anywhere;
    -webkit-text-size-adjust: none;
  }
  .page {
    position: relative;
    padding: 40px 40px 0;
  }
  .page + .page {
    page-break-before: always;
  }
  .page > * {
    page-break-inside: avoid;
  }
  .company {
    font: inherit;
    font-size: ${TYPE.company.size}px;
    line-height: ${TYPE.company.line}px;
    font-weight: 700;
  }
  .name {
    font-size: ${TYPE.name.size}px;
    line-height: ${TYPE.name.line}px;
    font-weight: 700;
  }
  .small,
  .caption {
    font-size: ${TYPE.small.size}px;
    line-height: ${TYPE.small.line}px;
  }
  .caption {
    font-weight: 700;
    text-transform: uppercase;
    color: #444;
  }
  .figure {
    text-align: right;
    white-space: nowrap;
    font-variant-numeric: tabular-nums;
  }
  .across {
    display: flex;
    justify-content: space-between;
    gap: 12px;
  }
  .grow {
    flex: 1;
  }
  .top {
    padding-bottom: 8px;
    border-bottom: 2px solid;
  }
  .title {
    flex: none;
    width: 216px;
    text-align: right;
  }
  .part {
    margin-top: 4px;
    padding: 3px 0;
    border: 2px solid;
    text-align: center;
  }
  .codes {
    height: 100px;
    align-items: center;
  }
  .codes svg {
    display: block;
    flex: none;
  }
  .number {
    margin-top: 4px;
    text-align: center;
    font:
      700 16px/20px Menlo,
      Consolas,
      monospace;
  }
  .boxes {
    display: flex;
    margin-top: 10px;
    border: 1px solid;
  }
  .boxes > * {
    flex: 1;
    padding: 6px 8px;
  }
  .boxes > * + * {
    border-left: 1px solid;
  }
  .codes + .boxes,
  .codes + .head {
    margin-top: 0;
  }
  .row {
    display: flex;
    border: solid;
    border-width: 0 1px 1px;
    border-bottom-color: #999;
  }
  .row > * {
    padding: 2px 8px;
  }
  .row > * + * {
    border-left: 1px solid #999;
  }
  .row .index {
    flex: none;
    width: 38px;
    white-space: nowrap;
  }
  .row .kind,
  .row .figure {
    flex: none;
    width: 112px;
  }
  .head {
    margin-top: 10px;
    border-width: 1px;
    border-color: #000;
  }
  .sum {
    border-bottom-color: #000;
    font-weight: 700;
  }
  .total {
    margin-top: 4px;
    padding-top: 4px;
    border-top: 1px solid;
  }
  .collect {
    border-width: 2px;
  }
  .sign {
    height: 96px;
  }
  .sign .across {
    margin-top: 55px;
  }
  .sign .grow {
    border-top: 1px solid;
  }
  .foot {
    margin-top: 8px;
    color: #444;
  }
  .watermark {
    position: absolute;
    top: 380px;
    left: 0;
    right: 0;
    font:
      700 92px/100px Helvetica,
      Arial,
      sans-serif;
    text-align: center;
    opacity: 0.17;
    transform: rotate(-20deg);
  }
</style>`;
