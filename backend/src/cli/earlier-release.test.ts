import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import { expect, test } from 'vitest';

import { signIn } from './testing/http';
import { install, PASSWORD } from './testing/installation';

// A gzipped backup of the made-up demo data, as release 1 wrote it. Never remake it: add one for each new format.
const RELEASE_1 = new URL('fixtures/release-1.db.gz', import.meta.url);

test('a database of release 1 still signs in, finds, edits and exports', async () => {
  const waybills = await install({ DATABASE_URL: '' });
  waybills.write('old.db', gunzipSync(readFileSync(RELEASE_1)));
  await waybills.ok('restore old.db');
  const { call, input } = await signIn((await waybills.start()).url, 'supervisor@demo.test', PASSWORD);

  const list = async (query) => (await call('GET', `/waybills?branchId=branch-sh01&${query}`)).body.items;
  expect(await list('')).toHaveLength(12);
  const [old] = await list('status=submitted');
  expect(await list(`q=${old.number}`)).toEqual([old]);
  expect((await call('PUT', `/waybills/${old.id}`, { ...old, remarks: 'Edited later' })).status).toBe(200);
  expect((await call('PUT', `/waybills/${randomUUID()}`, input({ number: old.number }))).body.code).toBe('number_used');
  expect(await waybills.ok('export waybills --org org-eastbank --from 2000-01-01 --to 2099-12-31')).toContain(
    'Edited later',
  );
});
