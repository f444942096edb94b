import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { basename } from 'node:path';

/** Expo names bundles and assets by their content, so a name never comes to mean other bytes. */
const CONTENT_HASH = /[.-][0-9a-f]{32}[.@]/;

/** Serves the exported app. The build leaves a `.br` and a `.gz` beside each file, so no request compresses one. */
export async function webApp(app: FastifyInstance, { root }: { root: string }): Promise<void> {
  await app.register(fastifyStatic, {
    root,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.{br,gz}'],
    cacheControl: false,
    setHeaders(response, path) {
      const hashed = CONTENT_HASH.test(basename(path));
      response.setHeader('Cache-Control', hashed ? 'public, max-age=31536000, immutable' : 'no-cache');
      response.setHeader('Vary', 'Accept-Encoding');
    },
  });

  // The app routes its own pages. A missing script must stay a 404, or the browser would run HTML.
  app.setNotFoundHandler((request, reply) => {
    const isPage = ['GET', 'HEAD'].includes(request.method) && !/^[^?]*\.\w+(\?|$)/.test(request.url);
    return isPage ? reply.sendFile('index.html') : reply.code(404).type('text/plain').send('Not found');
  });
}
