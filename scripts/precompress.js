import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';

const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|wasm|ico|webmanifest)$/;

// Quality 11 saves another tenth, but takes many times as long.
const BROTLI = { params: { [zlib.constants.BROTLI_PARAM_QUALITY]: 9 } };

/** Leaves a `.br` and a `.gz` beside each file of the web app, for the server to send as they are. */
export async function precompress(folder) {
  const names = (await readdir(folder, { recursive: true })).filter((name) => COMPRESSIBLE.test(name));
  await Promise.all(
    names.map(async (name) => {
      const file = join(folder, name);
      const bytes = await readFile(file);
      await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, BROTLI));
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes, { level: 9 }));
    }),
  );
}
