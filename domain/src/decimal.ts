import { plainText } from './text';

export type Parsed<T> = { ok: true; value: T } | { ok: false; problem: string };

/** A quantity held as a whole number of its smallest unit, so that it never passes through a float. */
export type Scale = {
  places: number;
  maxUnits: number;
};

const GROUPED = /^[1-9]\d{0,2}([., '])(?:\d{2,3}\1)*\d{3}$/;
const MARK_OR_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

const refuse = (problem: string): Parsed<never> => ({ ok: false, problem });

/** The last point or comma is the decimal mark, unless it repeats and so groups thousands. */
function splitAtMark(text: string): [whole: string, fraction: string] {
  const at = Math.max(text.lastIndexOf('.'), text.lastIndexOf(','));
  const mark = text.charAt(at);
  return at < 0 || text.indexOf(mark) < at ? [text, ''] : [text.slice(0, at), text.slice(at + 1)];
}

/** Reads typed text as whole units of the scale. It refuses rather than guesses, rounds or clamps. */
export function parseDecimal(typed: string, scale: Scale): Parsed<number> {
  const text = plainText(typed)
    .replace(/\u3002/g, '.')
    .replace(/\u2019/g, "'");
  if (/^-\s*[\d.,]/.test(text)) return refuse('Cannot be negative');

  const [whole, fraction] = splitAtMark(text);
  const wellFormed = (/^\d*$/.test(whole) || GROUPED.test(whole)) && /^\d*$/.test(fraction) && /\d/.test(text);
  if (!wellFormed) return refuse(`Use digits, like ${formatDecimal(1_234 * 10 ** scale.places + 5, scale, '')}`);

  // With three places, three digits after a lone mark are an ordinary fraction.
  if (scale.places < 3 && MARK_OR_GROUP.test(text)) {
    return refuse(`Is “${text}” thousands or decimals? Type ${whole}${fraction}, or at most ${scale.places} decimals`);
  }
  if (fraction.length > scale.places) return refuse(`Use at most ${scale.places} decimals`);

  const units = Number(whole.replace(/\D/g, '') + fraction.padEnd(scale.places, '0'));
  return units > scale.maxUnits ? refuse(tooLarge(scale)) : { ok: true, value: units };
}

export function tooLarge(scale: Scale): string {
  return `Too large: the limit is ${formatDecimal(scale.maxUnits, scale)}`;
}

/** Built from the digits, because `Intl` differs between phones. */
export function formatDecimal(units: number, { places }: Scale, groupMark = ','): string {
  const digits = String(Math.abs(units)).padStart(places + 1, '0');
  const point = digits.length - places;
  const whole = digits.slice(0, point).replace(/\B(?=(\d{3})+$)/g, groupMark);
  return `${units < 0 ? '−' : ''}${whole}${places > 0 ? '.' : ''}${digits.slice(point)}`;
}
