import { looksLikePhone, phoneDigits } from './phone';
import { cleanScan, foldText } from './text';
import type { Waybill } from './waybill';

/** What a search looks for: `digits` is set when the text could be part of a phone. */
export type SearchTerms = { text: string; digits: string | null };

/** What a record can be found by. Line breaks keep a match from running across two fields. */
export type SearchKeys = { text: string; digits: string };

export function searchTerms(typed: string): SearchTerms {
  return { text: foldText(cleanScan(typed)), digits: (looksLikePhone(typed) && phoneDigits(typed)) || null };
}

export function searchKeys(texts: readonly (string | null)[], phones: readonly (string | null)[]): SearchKeys {
  return {
    text: texts.map((text) => foldText(text ?? '')).join('\n'),
    digits: phones.map((phone) => phoneDigits(phone ?? '')).join('\n'),
  };
}

export function waybillSearchKeys(
  waybill: Pick<Waybill, 'number' | 'consigneeName' | 'consigneePhone' | 'consignorPhone'>,
): SearchKeys {
  return searchKeys([waybill.number, waybill.consigneeName], [waybill.consigneePhone, waybill.consignorPhone]);
}

export function matchesSearch(keys: SearchKeys, { text, digits }: SearchTerms): boolean {
  return keys.text.includes(text) || (digits !== null && keys.digits.includes(digits));
}
