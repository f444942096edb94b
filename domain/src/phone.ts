import { plainText } from './text';

const PHONE_CHARACTERS = /^[\d+\s\-.()[\]]+$/;

/** A phone's digits are what is counted and searched. */
export function phoneDigits(phone: string): string {
  return plainText(phone).replace(/\D/g, '');
}

export function looksLikePhone(text: string): boolean {
  return PHONE_CHARACTERS.test(plainText(text));
}

export function phoneProblem(phone: string): string | null {
  const count = phoneDigits(phone).length;
  if (count < 7 || count > 20) return `A phone needs 7 to 20 digits; this has ${count}`;
  return looksLikePhone(phone) ? null : 'Use only digits, spaces and + - . ( )';
}
