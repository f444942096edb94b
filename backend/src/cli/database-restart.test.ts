import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { resolve } from 'node:path';

import { expect, onTestFinished, test } from 'vitest';

import { signIn } from './testing/http';
import { install } from './testing/installation';

const WITH_POSTGRES = resolve(import.meta.dirname, '../../../.ci/with-postgres');

/** A cluster that no other test uses, so that this one may stop it. It lasts as long as `cat` has input. */
async function ownCluster() {
  const report = 'echo "$WAYBILLS_TEST_DATABASE_URL|$WAYBILLS_TEST_PG_CTL" && cat';
  const holder = spawn(WITH_POSTGRES, ['sh', '-c', report], { stdio: ['pipe', 'pipe', 'inherit'] });
  onTestFinished(async () => {
    holder.stdin.end();
    await once(holder, 'exit');
  });
  const [url, pgCtl] = String(await once(holder.stdout, 'data'))
    .trim()
    .split('|');
  return { url, control: (action) => execFileSync('sh', ['-c', `${pgCtl} ${action}`], { cwd: '/' }) };
}

test.runIf(process.env.WAYBILLS_TEST_DATABASE_URL).each(['fast', 'immediate'])(
  'a %s stop of PostgreSQL under writes gives 503s, and the same server recovers',
  async (mode) => {
    const cluster = await ownCluster();
    const waybills = await install({ DATABASE_URL: cluster.url });
    await waybills.init();
    const { call, input } = await signIn((await waybills.start()).url);
    const requests = Array.from({ length: 40 }, () => ['PUT', `/waybills/${randomUUID()}`, input(), randomUUID()]);

    const during = requests.map((request) => call(...request));
    await Promise.any(during);
    cluster.control(`stop --mode ${mode}`);
    for (const { status } of await Promise.all(during)) expect([200, 503]).toContain(status);
    expect((await call('GET', '/health')).status).toBe(503);
    expect((await call(...requests[0])).status).toBe(503);

    cluster.control('start');
    expect((await call('GET', '/health')).status).toBe(200);
    for (const request of requests) expect(await call(...request)).toMatchObject({ status: 200, body: { version: 1 } });
  },
);
