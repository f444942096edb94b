import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { generateSW } from 'workbox-build';

import { precompress } from './precompress.js';
import { root, run } from './shell.js';

/** Exports the web app, with a service worker that lets it start while the server is out of reach. */
export async function buildWeb() {
  const folder = join(root, 'dist', 'web');
  rmSync(folder, { recursive: true, force: true });
  run('expo export --platform web --output-dir ../dist/web', { cwd: 'frontend', env: { NODE_ENV: 'production' } });
  rmSync(join(folder, 'metadata.json'), { force: true });

  await generateSW({
    swDest: join(folder, 'sw.js'),
    globDirectory: folder,
    globPatterns: ['**/*'],
    // The default leaves out `node_modules`, which is also where Expo files a package's fonts.
    globIgnores: [],
    maximumFileSizeToCacheInBytes: 8 * 2 ** 20,
    dontCacheBustURLsMatching: /[\da-f]{32}/,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [/^\/api\//],
    // A new release takes over once every tab is closed, so no open form loses the files that it still needs.
    clientsClaim: true,
    skipWaiting: false,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  await precompress(folder);
}
