import { formatDecimal, parseDecimal, type Parsed, type Scale } from './decimal';
import { LIMITS } from './limits';

export type Cents = number;

export const MONEY: Scale = { places: 2, maxUnits: LIMITS.amountCents };

/** The one parser for every money field. A blank field is zero. */
export function parseMoney(text: string): Parsed<Cents> {
  return text.trim() === '' ? { ok: true, value: 0 } : parseDecimal(text, MONEY);
}

/** The one formatter for money on screen and on paper: `1,234.50`. */
export function formatMoney(cents: Cents): string {
  return formatDecimal(cents, MONEY);
}

/** Money without grouping, for fields and spreadsheets: `1234.50`. */
export function plainMoney(cents: Cents): string {
  return formatDecimal(cents, MONEY, '');
}
