/** A font's size and line height, in CSS pixels. */
export type Type = { size: number; line: number };

/** Each Latin letter's width in ems, no narrower than in any system sans-serif, bold included. */
const LATIN_WIDTHS = Array.from({ length: 256 }, (_, code) => {
  const letter = String.fromCharCode(code);
  return 'MWmw@%&Ææ'.includes(letter) ? 1.02 : letter === letter.toLowerCase() ? 0.62 : 0.8;
});

/** Any other is taken to be as wide as a Chinese character. */
const OTHER_WIDTH = 1.02;

/** The most that a text can be high when wrapped to a width. The print view cannot be asked, so this errs high. */
export function textHeight(text: string | null, width: number, { size, line }: Type): number {
  const room = width / size;
  let lines = 1;
  let used = 0;
  for (const word of (text ?? '').split(/[ \t\r\n]+/)) {
    let length = 0;
    for (let at = 0; at < word.length; at++) length += LATIN_WIDTHS[word.charCodeAt(at)] ?? OTHER_WIDTH;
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
