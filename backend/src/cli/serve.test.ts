import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { callTo, signIn, signInStatus } from './testing/http';
import { BOSS, install, PASSWORD } from './testing/installation';

const SQLITE = { DATABASE_URL: '' };

test('the demo makes a password and a key once, keeps them privately, and ignores DATABASE_URL', async () => {
  const waybills = await install({ DATABASE_URL: 'not-a-database', WAYBILLS_DEMO_COUNT: '3' });
  const first = await waybills.start('demo');
  const [, password, key] = /Password: (\S+)\nService key: (\S+)/.exec(first.printed);
  await first.stop();

  const { url, printed } = await waybills.start('demo');
  expect(printed).toContain(`Password: ${password}`);
  expect((await callTo(url, key)('GET', '/integration/changes')).status).toBe(200);
  const { call } = await signIn(url, 'clerk@demo.test', password);
  expect((await call('GET', '/waybills?branchId=branch-sh01')).body.items).toHaveLength(3);

  const data = join(waybills.folder, 'data');
  for (const name of ['.', ...readdirSync(data)]) expect(statSync(join(data, name)).mode & 0o077, name).toBe(0);
});

test('an empty serve says what to run, and opens no sample account', async () => {
  const waybills = await install({ WAYBILLS_DEMO_PASSWORD: PASSWORD });
  const demo = await waybills.start('demo --count 0');
  expect(demo.printed).not.toContain(PASSWORD);
  const { url, printed } = await waybills.start();

  expect(printed).toContain('waybills init');
  expect(await signInStatus(demo.url, 'clerk@demo.test')).toBe(200);
  expect(await signInStatus(url, 'clerk@demo.test')).toBe(401);
});

test('on SIGTERM a save in progress is answered, and nothing private was logged', async () => {
  const waybills = await install();
  await waybills.init();
  const server = await waybills.start();
  const { accessToken, call, input, branch } = await signIn(server.url);
  await call('GET', `/waybills?branchId=${branch.id}&q=Hardware`);

  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const save = request(`${server.url}/api/waybills/${randomUUID()}`, { method: 'PUT', headers });
  await once(save, 'continue');
  const ended = server.stop('SIGTERM');
  await expect.poll(() => fetch(server.url).catch(() => 'closed'), { timeout: 5_000 }).toBe('closed');
  save.end(JSON.stringify(input()));

  expect((await once(save, 'response'))[0].resume().statusCode).toBe(200);
  const { code, out, err } = await ended;
  expect(code).toBe(0);
  for (const secret of [PASSWORD, accessToken, 'Hardware']) expect(out + err).not.toContain(secret);
});

test('it serves HTTPS when given a certificate and its key', async () => {
  const waybills = await install();
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -keyout key.pem -out cert.pem -subj /CN=test';
  execFileSync('openssl', [...selfSigned.split(' '), '-addext', 'subjectAltName=IP:127.0.0.1'], {
    cwd: waybills.folder,
    stdio: 'ignore',
  });

  expect(await waybills.run('serve --tls-cert cert.pem')).toMatchObject({
    code: 1,
    err: expect.stringContaining('needs both'),
  });
  const { url } = await waybills.start('serve --tls-cert cert.pem --tls-key key.pem');
  const ca = readFileSync(join(waybills.folder, 'cert.pem'));
  const [reply] = await once(get(`${url}/api/health`, { ca }), 'response');
  expect(reply.resume().statusCode).toBe(200);
});

test.each([
  ['serve', 429],
  ['serve --trust-proxy 127.0.0.1', 200],
])('a forwarded address is believed only from a trusted proxy: %s', async (line, status) => {
  const waybills = await install();
  await waybills.init();
  const { url } = await waybills.start(line);
  const attempt = async (address, password) => {
    const headers = { 'content-type': 'application/json', 'x-forwarded-for': address };
    const body = JSON.stringify({ email: BOSS, password });
    return (await fetch(`${url}/api/auth/login`, { method: 'POST', headers, body })).status;
  };

  await expect.poll(() => attempt('192.0.2.1', 'wrong'), { interval: 1, timeout: 30_000 }).toBe(429);
  expect(await attempt('192.0.2.2', PASSWORD)).toBe(status);
});

test('a port in use is explained without a stack trace', async () => {
  const waybills = await install();
  const { url } = await waybills.start();
  const { code, err } = await waybills.run(`serve --port ${new URL(url).port}`);
  expect(code).toBe(1);
  expect(err).toMatch(/is in use. Choose another with --port or PORT.\n$/);
});

test('a database from a newer release is refused', async () => {
  const waybills = await install(SQLITE);
  await waybills.init();
  new Sqlite(join(waybills.folder, 'data/waybills.db'))
    .exec(`insert into kysely_migration values ('999-from-the-future', '2099-01-01')`)
    .close();
  const { code, err } = await waybills.run('serve');
  expect(code).toBe(1);
  expect(err).toContain('newer release');
});
