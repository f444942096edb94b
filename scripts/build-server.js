import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { basename, dirname, extname } from 'node:path';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);

/**
 * Bundles the `waybills` command into one file, and its SQLite threads' code into another beside it. Only the root's
 * dependencies, which are native, stay outside.
 */
export async function buildServer(outfile = 'dist/waybills.js') {
  const { dependencies } = JSON.parse(readFileSync(new URL('package.json', root), 'utf8'));
  const extension = extname(outfile);
  const name = basename(outfile, extension);
  const thread = `${name}-thread`;
  await build({
    absWorkingDir: fileURLToPath(root),
    entryPoints: { [name]: 'backend/src/cli/main.ts', [thread]: 'backend/src/db/sqlite/thread-main.ts' },
    outdir: dirname(outfile),
    outExtension: { '.js': extension },
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    // The CommonJS packages inside need `require`, and an ES module has none.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    define: { BUNDLED_WEB_FOLDER: JSON.stringify('web'), BUNDLED_THREAD: JSON.stringify(`./${thread}${extension}`) },
    logLevel: 'warning',
  });
}
