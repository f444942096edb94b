import type { SearchTerms, WaybillStatus } from '@waybills/domain';

import type { Indexed } from './types';

/**
 * The piece that starts at each position of a text: as little as is rare enough to be worth looking up. That is one
 * Chinese character, two letters or three digits. Whatever holds a text also holds all of its pieces.
 */
const PIECES = /(?=([^\0-\x7f]|[a-z]{2}|[ -~]{3}))/gu;

/** FNV-1a. A collision costs only a look at a row that does not match. It is stored, so it must never change. */
function hashOf(text: string, seed = 0x811c9dc5): number {
  let hash = seed;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash;
}

/** Each branch has tokens of its own, so a search costs the same however many other branches there are. */
function tokensOf(branchId: string, text: string, status: WaybillStatus | undefined): number[] {
  const branch = hashOf(branchId);
  const tokens = new Set<number>();
  for (const [, piece] of text.matchAll(PIECES)) tokens.add(hashOf(piece!, branch) >>> 1);
  if (status && tokens.size > 0) tokens.add(hashOf(status, branch) >>> 1);
  return [...tokens];
}

export function waybillTokens({ branchId, searchText, searchDigits, status }: Indexed): number[] {
  return tokensOf(branchId, `${searchText}\n${searchDigits}`, status);
}

/** A match holds every token of at least one of these lists. Null when the terms are too short to look up. */
export function wantedTokens(branchId: string, terms: SearchTerms, status?: WaybillStatus): number[][] | null {
  const texts = new Set([terms.text, terms.digits ?? terms.text]);
  const lists = [...texts].map((text) => tokensOf(branchId, text, status));
  return lists.every((tokens) => tokens.length > 0) ? lists : null;
}
