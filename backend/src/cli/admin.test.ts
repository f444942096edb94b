import { randomUUID } from 'node:crypto';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { expect, test } from 'vitest';

import { callTo, signIn, signInStatus } from './testing/http';
import { BOSS, install, PASSWORD } from './testing/installation';

const SQLITE = { DATABASE_URL: '' };
const refused = (words, code = 1) => ({ code, out: '', err: expect.stringContaining(words) });

async function runningCompany(settings?) {
  const waybills = await install(settings);
  await waybills.init();
  const { url } = await waybills.start();
  return { waybills, url, ...(await signIn(url)) };
}

test('cities, branches and memberships change beside a running server', async () => {
  const { waybills, call } = await runningCompany();
  await waybills.ok('city add hgh --name Hangzou');
  await waybills.ok('city change HGH --name 杭州');
  await waybills.ok('branch add hz01 --name West --city 杭州');
  await waybills.ok('branch change HZ01 --name East');
  await waybills.ok(`membership change ${BOSS} --branches sh01,hz01`);
  await waybills.ok('org change --print-header "Example · 400 555 0100"');

  expect(await waybills.ok('branch list')).toBe('Code  Name   City\nHZ01  East   杭州\nSH01  Depot  Shanghai\n');
  expect(await waybills.ok('user list')).toMatch(/boss@example.test +Li Wei +supervisor +active +HZ01,SH01/);
  expect((await call('GET', '/branches')).body.items).toHaveLength(2);
  expect((await call('GET', '/me')).body.organizations[0].printHeader).toBe('Example · 400 555 0100');
});

test('a mistake is named, ends with 1, and bad usage with 2', async () => {
  const waybills = await install();
  await waybills.init();
  const cases = {
    'branch add sh01 --name Again --city SHA': refused('already has branch SH01'),
    'branch add SH-01 --name Dash --city SHA': refused('1 to 8 letters or digits'),
    'branch change NB01 --name New': refused('has no branch NB01'),
    'user add new@example.test --name New --branches SH01': refused('Enter your password'),
    'user disable nobody@example.test': refused('No such user'),
    'import cities missing.csv': refused('no such file'),
    'export waybills --from 2025-03-02 --to 2025-03-01': refused('Must not be before'),
    [`user password ${BOSS} secret-as-argument`]: refused('too many arguments', 2),
    'serve --port http': refused('from 0 to 65535', 2),
  };
  for (const [line, expected] of Object.entries(cases)) expect(await waybills.run(line), line).toEqual(expected);
});

test('a command in the wrong data folder creates no database', async () => {
  const waybills = await install(SQLITE);
  expect(await waybills.run('city list')).toEqual(refused('waybills init'));
  expect(existsSync(join(waybills.folder, 'data'))).toBe(false);
});

test('a new password and disabling each end the user’s sessions', async () => {
  const { waybills, url, call } = await runningCompany();
  await waybills.ok(`user password ${BOSS}`, 'another-password\n');
  expect((await call('GET', '/me')).status).toBe(401);
  expect(await signInStatus(url, BOSS)).toBe(401);

  const again = await signIn(url, BOSS, 'another-password');
  await waybills.ok('user disable Boss@Example.test');
  expect(await signInStatus(url, BOSS, 'another-password')).toBe(401);
  await waybills.ok(`user enable ${BOSS}`);
  expect((await again.call('GET', '/me')).status).toBe(401);
  expect(await signInStatus(url, BOSS, 'another-password')).toBe(200);
});

test('with two organisations a command must name one, and a user can be shared', async () => {
  const { waybills, call } = await runningCompany();
  await waybills.init('Second Cargo', 'second@example.test');
  expect(await waybills.run('city list')).toEqual(refused('--org'));

  const asNewUser = `user add ${BOSS} --name Li --branches SH01 --org "second cargo"`;
  expect(await waybills.run(asNewUser, PASSWORD)).toEqual(refused('belongs to another organisation'));
  await waybills.ok(`membership add ${BOSS} --role clerk --branches SH01 --org "second cargo"`);
  expect((await call('GET', '/me')).body.memberships).toHaveLength(2);
  await waybills.ok(`membership remove ${BOSS} --org "Second Cargo"`);
  expect((await call('GET', '/me')).body.memberships).toHaveLength(1);
});

test('a service key works until it is revoked', async () => {
  const { waybills, url } = await runningCompany();
  const key = (await waybills.ok('key create Dispatch')).trim();
  expect((await callTo(url, key)('GET', '/integration/changes')).status).toBe(200);
  expect(await waybills.ok('key list')).not.toContain(key);
  await waybills.ok('key revoke Dispatch');
  expect((await callTo(url, key)('GET', '/integration/changes')).status).toBe(401);
});

test('a waybill is locked by its number, and exported to a private file', async () => {
  const { waybills, call, input } = await runningCompany();
  const id = randomUUID();
  await call('PUT', `/waybills/${id}`, input({ number: 'SH01-0001' }));
  await waybills.ok('lock sh01-0001');
  expect((await call('GET', `/waybills/${id}`)).body.status).toBe('locked');

  const line = 'export waybills --from 2025-03-14 --to 2025-03-14 --output day.csv';
  await waybills.ok(line);
  expect(await waybills.run(line)).toEqual(refused('already exists'));
  const file = join(waybills.folder, 'day.csv');
  expect(readFileSync(file, 'utf8')).toContain('SH01-0001,SH01,2025-03-14,locked');
  expect(statSync(file).mode & 0o077).toBe(0);
});

test('import reads another encoding only when told, and names every bad row', async () => {
  const waybills = await install();
  await waybills.init();
  waybills.write('gbk.csv', Buffer.concat([Buffer.from('code,name\nHGH,'), Buffer.from('babcd6dd', 'hex')]));
  expect(await waybills.run('import cities gbk.csv')).toEqual(refused('--encoding'));
  expect(await waybills.ok('import cities gbk.csv --encoding gb18030')).toContain('1 added');
  expect(await waybills.ok('city list')).toContain('杭州');

  waybills.write('bad.csv', 'code,name,zone\nNGB,Ningbo,1\nPEK,,2\nX Y,Xi’an,3\n');
  const { code, err } = await waybills.run('import cities bad.csv');
  expect(code).toBe(1);
  expect(err).toMatch(/not imported: zone\nRow 3: name: Enter a name\nRow 4: code: .*\nNothing was imported/);
});

test('a backup taken under writes restores to a working server', async () => {
  const { waybills, call, input } = await runningCompany(SQLITE);
  const save = async () => (await call('PUT', `/waybills/${randomUUID()}`, input())).body;
  const before = await save();
  let done = false;
  const backup = waybills.ok('backup copy.db').finally(() => (done = true));
  while (!done) expect((await save()).version).toBe(1);
  await backup;

  const file = join(waybills.folder, 'copy.db');
  expect(statSync(file).mode & 0o077).toBe(0);
  expect(await waybills.run('backup copy.db')).toEqual(refused('never overwritten'));
  expect(await waybills.run('restore copy.db')).toEqual(refused('never overwritten'));

  const elsewhere = await install(SQLITE);
  elsewhere.write('notes.txt', 'This is not a database.');
  expect(await elsewhere.run('restore notes.txt')).toEqual(refused('not a database'));
  await elsewhere.ok(`restore "${file}"`);
  const restored = await signIn((await elsewhere.start()).url);
  const found = await restored.call('GET', `/waybills?branchId=${before.branchId}&q=${before.number}`);
  expect(found.body.items).toEqual([before]);
  expect((await restored.call('PUT', `/waybills/${randomUUID()}`, input())).status).toBe(200);
});
