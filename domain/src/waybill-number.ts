import dayjs from 'dayjs';

import type { LocalDate } from './dates';
import { cleanScan, plainText } from './text';

/** The server hands out sequences 1 to this; the rest are leased in blocks for offline use. */
export const LAST_SERVER_SEQUENCE = 4_999;
export const BLOCK_COUNT = 25;
export const BLOCK_SIZE = 200;
export const LEASE_DAYS = 14;

/** Case is kept, and text that breaks the rule is left whole for the clerk to see. */
export function normalizeNumber(typed: string): string {
  return cleanScan(plainText(typed));
}

export function numberProblem(number: string): string | null {
  if (!/^[A-Za-z0-9-]*$/.test(number)) return 'Use only letters, digits and hyphens';
  return number.length < 6 || number.length > 30 ? `A number has 6 to 30 characters; this has ${number.length}` : null;
}

/** Two numbers with the same key are the same number. */
export function numberKey(number: string): string {
  return number.toUpperCase();
}

export function autoNumber(branchCode: string, date: LocalDate, sequence: number): string {
  return `${branchCode}${dayjs(date).format('YYMMDD')}-${String(sequence).padStart(4, '0')}`;
}

/** The sequence at a position (from 0) of a leased block (from 0). */
export function blockSequence(block: number, position: number): number {
  return LAST_SERVER_SEQUENCE + 1 + block * BLOCK_SIZE + position;
}
