import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import Sqlite from 'better-sqlite3';
import { expect, test } from 'vitest';

import { signIn } from './testing/http';
import { install } from './testing/installation';

// Only the bundled command gives SQLite's work to other threads.
async function bundledServer() {
  const waybills = await install({ DATABASE_URL: '' });
  await waybills.init();
  const server = await waybills.start();
  const { call, input, branch } = await signIn(server.url);
  return {
    server,
    data: join(waybills.folder, 'data'),
    save: () => call('PUT', `/waybills/${randomUUID()}`, input(), randomUUID()),
    list: (query = '') => call('GET', `/waybills?branchId=${branch.id}&${query}`),
  };
}

test('a search finds each save as soon as it is answered, and a stop leaves one whole file', async () => {
  const { server, data, save, list } = await bundledServer();
  const clerk = async () => {
    for (let turn = 0; turn < 40; turn++) {
      const { body: saved } = await save();
      expect((await list(`q=${saved.number}`)).body.items).toEqual([saved]);
    }
  };

  await Promise.all(Array.from({ length: 8 }, clerk));

  const created = (await list('limit=200')).body.items.map(({ createdAt }) => createdAt);
  expect(created).toHaveLength(200);
  expect(created).toEqual([...created].sort().reverse());
  expect(await server.stop()).toMatchObject({ code: 0, err: expect.not.stringContaining('Error') });
  expect(readdirSync(data)).toEqual(['waybills.db']);
});

test('saves wait for another process’s write, and lists go on meanwhile', async () => {
  const { data, save, list } = await bundledServer();
  await save();
  const other = new Sqlite(join(data, 'waybills.db')).exec('begin immediate');

  const saves = Promise.all([save(), save(), save()]);
  expect((await list()).body.items).toHaveLength(1);
  other.exec('commit').close();

  expect((await saves).map(({ status }) => status)).toEqual([200, 200, 200]);
  expect((await list()).body.items).toHaveLength(4);
});

test('a query that fails in another thread is answered with an error, and the next one works', async () => {
  const { data, save, list } = await bundledServer();
  await save();
  const other = new Sqlite(join(data, 'waybills.db')).exec('alter table waybills rename to elsewhere');

  expect([(await list()).status, (await save()).status]).toEqual([500, 500]);
  other.exec('alter table elsewhere rename to waybills').close();

  expect([(await list()).status, (await save()).status]).toEqual([200, 200]);
});
