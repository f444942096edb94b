import { randomUUID } from 'node:crypto';

import { localDate } from '@waybills/domain';
import { expect, test } from 'vitest';

import { callTo, signIn } from './testing/http';
import { install } from './testing/installation';

const KILLS = 20;
const WRITERS = 6;

test('after twenty kills under writes, every acknowledged waybill is whole', { timeout: 240_000 }, async () => {
  const waybills = await install();
  await waybills.init();
  let server = await waybills.start();
  const { accessToken, input, branch } = await signIn(server.url);
  const ledgerLines = [{ id: 'fee', direction: 'receivable', counterparty: 'Porter', label: null, amountCents: 500 }];
  const submittedOn = localDate(Date.now());
  const acknowledged = [];
  const cutOff = [];

  for (let kill = 0; kill < KILLS; kill++) {
    const call = callTo(server.url, accessToken);
    // Each kill comes after a different number of saves, while the other writers' are on their way.
    const killAt = acknowledged.length + 1 + ((kill * 7) % 13);
    const write = async () => {
      for (;;) {
        const request = ['PUT', `/waybills/${randomUUID()}`, input({ ledgerLines, submittedOn }), randomUUID()];
        const answer = await call(...request).catch(() => null);
        if (!answer) return cutOff.push(request);
        expect(answer.status).toBe(200);
        if (acknowledged.push(answer.body) === killAt) void server.stop('SIGKILL');
      }
    };
    await Promise.all(Array.from({ length: WRITERS }, write));
    await server.stop('SIGKILL');
    server = await waybills.start();
  }

  // A save that got no answer may or may not have been stored. Sent again under its key, it is stored once.
  const call = callTo(server.url, accessToken);
  for (const request of cutOff) acknowledged.push((await call(...request)).body);

  for (const waybill of acknowledged) {
    expect((await call('GET', `/waybills?branchId=${branch.id}&q=${waybill.number}`)).body.items).toEqual([waybill]);
    expect((await call('GET', `/waybills/${waybill.id}/history`)).body.items).toHaveLength(1);
  }
  const summary = await call('GET', `/waybills/day-summary?branchId=${branch.id}&date=${submittedOn}`);
  expect(summary.body).toMatchObject({
    count: acknowledged.length,
    receivables: [{ amountCents: 500 * acknowledged.length }],
  });
});
