import { LIMITS } from '@waybills/domain';
import { readFileSync, statSync } from 'node:fs';

import { Mistake } from '../admin/mistake';

/** A file's text, without a byte order mark. Bytes that do not fit the encoding are refused, never replaced. */
export function readCsvFile(file: string, encoding: string): string {
  if (statSync(file).size > LIMITS.importBytes) {
    throw new Mistake(`${file} is too large: the limit is ${LIMITS.importBytes / 2 ** 20} MB. Import it in parts.`);
  }
  const bytes = readFileSync(file);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new Mistake(
      `${file} cannot be read as ${encoding}. Save it as “CSV UTF-8”, or name its encoding with --encoding ` +
        '(such as gb18030, big5, windows-1252 or utf-16le).',
    );
  }
}
