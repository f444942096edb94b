import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { precompress } from '../../../scripts/precompress.js';
import { startTestServer } from '../testing';
import { webApp } from './web-app';

const BUNDLE = `[id]-${'0a'.repeat(16)}.js`;
const root = mkdtempSync(join(tmpdir(), 'waybills-web-'));
let server;

beforeAll(async () => {
  for (const name of ['index.html', 'sw.js', BUNDLE]) writeFileSync(join(root, name), `This is ${name}`);
  await precompress(root);
  server = await startTestServer();
  await server.app.register(webApp, { root });
});
afterAll(async () => {
  await server.close();
  rmSync(root, { recursive: true });
});

const get = (url, headers) => server.app.inject({ url, headers });

test('a hashed file is sent as the build compressed it, and cached for ever', async () => {
  const { headers, rawPayload } = await get(encodeURI(`/${BUNDLE}`), { 'accept-encoding': 'gzip, br' });
  expect(String(brotliDecompressSync(rawPayload))).toBe(`This is ${BUNDLE}`);
  expect(headers).toMatchObject({ 'cache-control': expect.stringContaining('immutable'), vary: 'Accept-Encoding' });
  expect(headers['content-type']).toContain('javascript');
});

test.each(['/', '/sw.js', '/waybill/42?from=a.b'])('%s is revalidated, and has the security policy', async (url) => {
  const { headers, body } = await get(url);
  expect(body).toBe(url === '/sw.js' ? 'This is sw.js' : 'This is index.html');
  expect(headers['cache-control']).toBe('no-cache');
  expect(headers['content-security-policy']).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect((await get(url, { 'if-none-match': headers.etag })).statusCode).toBe(304);
});

test('a missing script or API route is not answered with the page', async () => {
  expect((await get('/old-bundle.js')).statusCode).toBe(404);
  expect((await get('/api/nothing')).json().code).toBe('not_found');
});

test('large API replies are compressed, and small ones are not', async () => {
  const gzip = { 'accept-encoding': 'gzip' };
  expect(JSON.parse(gunzipSync((await get('/api/openapi.json', gzip)).rawPayload)).paths).toBeDefined();
  expect((await get('/api/health', gzip)).json()).toEqual({ status: 'ok' });
});
