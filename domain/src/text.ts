const LOOK_ALIKE_DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
const ACCENTS = /[\u0300-\u036f]/g;

/** Turns full-width characters and look-alike dashes into their ASCII forms. */
export function plainText(text: string): string {
  return text.normalize('NFKC').replace(LOOK_ALIKE_DASHES, '-').trim();
}

/** The form in which names are compared and searched: no case, accents or repeated spaces. */
export function foldText(text: string): string {
  return plainText(text).normalize('NFD').replace(ACCENTS, '').normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

/** Drops what a scanner adds around a code: the GS1-128 prefix and the closing CR/LF. */
export function cleanScan(text: string): string {
  return text.trim().replace(/^\]C1/, '').trim();
}
