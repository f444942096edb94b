/** A font's size and line height, in CSS pixels. */
export type Type = { size: number; line: number };

/** No narrower than in any system sans-serif, bold included. */
function ems(letter: string): number {
  if (letter > '\u036f' || 'MWmw@%ÆæŒœ'.includes(letter)) return letter.length > 1 ? 1.3 : 1.02;
  return letter === letter.toLowerCase() ? 0.62 : 0.8;
}

/** The most that a text can be high when wrapped to a width. The print view cannot be asked, so this errs high. */
export function textHeight(text: string | null, width: number, { size, line }: Type): number {
  const room = width / size;
  let lines = 1;
  let used = 0;
  for (const word of (text ?? '').split(/[ \t\r\n]+/)) {
    let length = 0;
    for (const letter of word) length += ems(letter);
    if (used > 0 && used + length > room) {
      lines += 1;
      used = 0;
    }
    // A word longer than the line is broken, and may leave a letter's width unused on each.
    for (; length > room; length -= room - 1) lines += 1;
    used += length + 0.3;
  }
  return lines * line;
}
