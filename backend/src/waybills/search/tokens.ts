import type { WaybillStatus } from '@waybills/domain';

import type { Filter, Indexed, Lookup } from './types';

/**
 * The piece that starts at each position of a text: as little as is rare enough to be worth looking up. That is one
 * Chinese character, two letters or three digits. Whatever holds a text also holds all of its pieces.
 */
const PIECE = /[^\0-\x7f]|[a-z]{2}|[ -~]{3}/gu;
const EVERY_PIECE = new RegExp(`(?=(${PIECE.source}))`, 'gu');

/** For a search too short to hold a piece. One or two digits are in nearly every waybill, and need no index. */
const NON_DIGIT = /[!-/:-~]/g;

const piecesOf = (text: string): string[] => Array.from(text.matchAll(EVERY_PIECE), (match) => match[1]!);

const charactersOf = (text: string): string[] => text.match(NON_DIGIT) ?? [];

/** Each token costs a look-up, so a search asks only for enough pieces to cover its text once. */
function coverOf(text: string): string[] {
  const pieces = text.match(PIECE);
  return pieces ? [...pieces, ...piecesOf(text).slice(-1)] : charactersOf(text);
}

/** FNV-1a. A collision costs only a look at a row that does not match. It is stored, so it must never change. */
function hashOf(text: string, seed = 0x811c9dc5): number {
  let hash = seed;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash;
}

/** Each branch has tokens of its own, so a search costs the same however many other branches there are. */
function tokensOf(branchId: string, pieces: string[], status: WaybillStatus | null): number[] {
  const branch = hashOf(branchId);
  return [...new Set((status ? [...pieces, status] : pieces).map((piece) => hashOf(piece, branch) >>> 1))];
}

export function waybillTokens({ branchId, searchText, searchDigits, consignorKey, status }: Indexed): number[] {
  const pieces = [...piecesOf(`${searchText}\n${searchDigits}`), ...charactersOf(searchText)];
  return tokensOf(branchId, consignorKey ? [...pieces, consignorKey] : pieces, status);
}

/** Null when the terms are too short to look up. */
export function searchLookup({ branchId, status, text, digits }: Filter): Lookup | null {
  const covers = [...new Set([text, digits ?? text])].map(coverOf);
  if (covers.some((cover) => cover.length === 0)) return null;
  const [tokens, otherTokens = null] = covers.map((cover) => tokensOf(branchId, cover, status).join(' '));
  return { branchId, tokens: tokens!, otherTokens };
}

export function consignorLookup(branchId: string, consignorKey: string): Lookup {
  return { branchId, tokens: tokensOf(branchId, [consignorKey], null).join(' '), otherTokens: null };
}
