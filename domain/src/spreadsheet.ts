/** Starts a CSV file. Without it a spreadsheet reads UTF-8 in the computer's own code page, and garbles Chinese names. */
export const BYTE_ORDER_MARK = '\ufeff';

const FORMULA = /^[=+\-@\t\r]/;
const NUMBER_OR_DATE = /^\d[\d\s.,/:%e-]*$/i;

/**
 * Users' text as a cell that stays text. A spreadsheet would run a formula, drop the zeros of `007`, round a phone and
 * turn `3-4` into a date, so these get a leading apostrophe.
 */
export function textCell(text: string | null | undefined): string {
  return text && (FORMULA.test(text) || NUMBER_OR_DATE.test(text)) ? `'${text}` : (text ?? '');
}
