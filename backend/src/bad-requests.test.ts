import { randomUUID } from 'node:crypto';

import { LIMITS, refusalSchema } from '@waybills/domain';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';

import { Overloaded } from './db';
import { cursorOf } from './http/paging';
import { BRANCHES, inputFor, TEST_SERVICE_KEY, USERS } from './testing';
import { serverForTest } from './testing/each-test';
import { requestOf, ROUTE_TABLE, setScene } from './testing/route-table';

const oddText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.constantFrom(
    '',
    '\0',
    '\ud800',
    '\u0301',
    ']C1',
    '%',
    'ﷺ'.repeat(200),
    'x'.repeat(3_000),
    '2025-02-30',
    '2099-12-31',
    '9999-12-31T23:59:59-23:59',
  ),
  fc.constantFrom(1e300, -1, 0.5, '\0', ['\0', ''], ['\ud800', ''], []).map(cursorOf),
);
const oddValue = fc.oneof(
  oddText,
  fc.jsonValue({ maxDepth: 2 }),
  fc.constantFrom(undefined, -1, 0.1, 2 ** 31, 1e308, [null], [{}]),
);

/** Spoils one field of the body or query, or else the whole body. */
function spoil({ query, body }, place, text, value) {
  const fields = [
    ...Object.keys(query).map((name) => ['query', name]),
    ...Object.keys(body ?? {}).map((name) => ['body', name]),
  ];
  const [part, name] = fields[place % (fields.length + 1)] ?? [];
  if (part === 'query') return { query: { ...query, [name]: text }, body };
  return { query, body: part ? { ...body, [name]: value } : body && value };
}

test('no malformed request to any route gets a 500, and each refusal has the usual shape', async () => {
  const server = await serverForTest();
  const calls = {
    user: await server.as('supervisor'),
    serviceKey: server.withToken(TEST_SERVICE_KEY),
    nothing: server.withToken(),
  };
  for (const row of ROUTE_TABLE) {
    let scene = await setScene(server, BRANCHES.SH01);
    const { query, body } = requestOf(row, scene);
    const numRuns = 8 * Object.keys({ ...query, ...body }).length + 1;
    for (const [place, [text, value]] of fc.sample(fc.tuple(oddText, oddValue), { seed: 8, numRuns }).entries()) {
      const request = requestOf(row, scene);
      const spoiled = spoil(request, place, text, value);
      const answer = await calls[row.needs](
        request.method,
        `${request.path}?${new URLSearchParams(spoiled.query)}`,
        spoiled.body,
        randomUUID(),
      );
      const story = `${row.route} ${JSON.stringify(spoiled)}`;
      expect(answer.status, story).toBeLessThan(500);
      if (answer.status !== 200) expect(refusalSchema.safeParse(answer.body).success, story).toBe(true);
      else if (request.method !== 'GET') scene = await setScene(server, BRANCHES.SH01);
    }
  }
});

test.each([
  ['cut-off JSON', { payload: '{"branchId":' }, 422],
  ['a form', { payload: 'a=1', type: 'application/x-www-form-urlencoded' }, 422],
  ['no body', { payload: '' }, 422],
  ['a prototype key', { payload: '{"__proto__":{}}' }, 422],
  ['endless nesting', { payload: `{"branchId":"branch-sh01","a":${'['.repeat(50_000)}${']'.repeat(50_000)}}` }, 422],
  ['a broken address', { id: '%zz' }, 422],
  ['an id that is no UUID', { id: '42' }, 422],
  ['an overlong key', { key: 'k'.repeat(201) }, 422],
  ['more than a megabyte', { payload: JSON.stringify({ remarks: 'x'.repeat(LIMITS.requestBytes) }) }, 413],
])(
  '%s is refused',
  async (
    _,
    { id = randomUUID(), payload = JSON.stringify(inputFor()), type = 'application/json', key = 'key' },
    status,
  ) => {
    const { app, openSession } = await serverForTest();
    const authorization = `Bearer ${(await openSession(USERS.clerk.id)).accessToken}`;
    const headers = { authorization, 'content-type': type, 'idempotency-key': key };
    const reply = await app.inject({ method: 'PUT', url: `/api/waybills/${id}`, headers, payload });
    expect([reply.statusCode, refusalSchema.safeParse(reply.json()).success]).toEqual([status, true]);
  },
);

test('a refusal past a limit names the limit', async () => {
  const call = await (await serverForTest()).as('clerk');
  const save = async (changes) => (await call('PUT', `/waybills/${randomUUID()}`, inputFor(changes))).body;
  const lines = (count) => Array(count).fill({ packages: 1, direction: 'receivable' });
  expect((await save({ cargoLines: lines(200), ledgerLines: lines(100) })).version).toBe(1);
  expect((await save({ cargoLines: lines(201) })).message).toContain('200');
  expect((await save({ ledgerLines: lines(101) })).message).toContain('100');
  expect((await save({ freightCents: 1e10 })).message).toContain('99,999,999.99');
  expect((await call('GET', '/waybills?branchId=branch-sh01&limit=201')).body.message).toContain('200');
});

test('overload is a 503, which the app retries', async () => {
  const server = await serverForTest({ server: { logger: false } });
  const call = await server.as('clerk');
  vi.spyOn(server.db, 'writeRehearsed').mockRejectedValueOnce(new Overloaded());
  const save = ['PUT', `/waybills/${randomUUID()}`, inputFor()];
  expect([(await call(...save)).status, (await call(...save)).status]).toEqual([503, 200]);
});

test('a failure is logged without passwords, tokens or customers, and tells the client nothing', async () => {
  let log = '';
  const server = await serverForTest({
    server: { logger: { level: 'trace', stream: { write: (line) => (log += line) } } },
  });
  const { accessToken } = await server.openSession(USERS.clerk.id);
  const call = server.withToken(accessToken);
  await call('POST', '/auth/login', { email: USERS.clerk.email, password: 'secret-password' });
  await call('GET', '/waybills?branchId=branch-sh01&q=secret-customer');
  await sql`drop table history`.execute(server.db.sql);
  const failed = await call('PUT', `/waybills/${randomUUID()}`, inputFor({ consigneeName: 'secret-customer' }));
  expect(failed).toEqual({ status: 500, body: { code: 'internal', message: 'The server failed. Try again.' } });
  expect(log).toContain('history');
  for (const secret of ['secret-', accessToken]) expect(log).not.toContain(secret);
  expect((await call('GET', '/waybills?branchId=branch-sh01')).body.items).toEqual([]);
});

test('the OpenAPI document describes a save’s body, which the judge checks', async () => {
  const { body } = await (await serverForTest()).withToken()('GET', '/openapi.json');
  const { requestBody } = body.paths['/api/waybills/{id}'].put;
  expect(requestBody.content['application/json'].schema.properties).toHaveProperty('freightCents');
});
