import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';

import { expect, test } from 'vitest';

import { signIn } from '../cli/testing/http';
import { install } from '../cli/testing/installation';

const doc = readFileSync(new URL('../../../docs/integration.md', import.meta.url), 'utf8');

test('the documented example locks each submitted waybill once', async () => {
  const waybills = await install();
  await waybills.init();
  const env = { KEY: (await waybills.ok('key create Dispatch')).trim(), SERVER: (await waybills.start()).url };
  waybills.write('dispatch.mjs', /```js\n(.*?)```/s.exec(doc)[1]);
  const dispatch = async () =>
    (await promisify(execFile)(process.execPath, ['dispatch.mjs'], { cwd: waybills.folder, env })).stdout;
  const { call, input } = await signIn(env.SERVER);
  const save = async (changes) => (await call('PUT', `/waybills/${randomUUID()}`, input(changes))).body;

  const first = await save({ number: 'SH01-0001' });
  await save({ status: 'draft' });
  expect(await dispatch()).toBe('Locked SH01-0001\n');
  expect((await call('GET', `/waybills/${first.id}`)).body.status).toBe('locked');

  await save({ number: 'SH01-0002' });
  expect(await dispatch()).toBe('Locked SH01-0002\n');
});
