import { build } from 'esbuild';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';

const root = new URL('..', import.meta.url);

/** Bundles the `waybills` command into one file. Only the root's dependencies, which are native, stay outside. */
export async function buildServer(outfile = 'dist/waybills.js') {
  const { dependencies } = JSON.parse(readFileSync(new URL('package.json', root), 'utf8'));
  await build({
    absWorkingDir: fileURLToPath(root),
    entryPoints: ['backend/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(dependencies),
    // The CommonJS packages inside need `require`, and an ES module has none.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
    define: { BUNDLED_WEB_FOLDER: JSON.stringify('web') },
    logLevel: 'warning',
  });
}
