import { describe, expect, test } from 'vitest';

import { setDemoPassword } from '../demo';
import { USERS } from '../testing';
import { serverForTest, twoServers } from '../testing/each-test';
import { hashPassword } from './passwords';
import { hashToken } from './secrets';
import { endSessions, SESSION_IDLE_MS } from './sessions';
import { FAILURES_ALLOWED, recordFailure, THROTTLE_MINUTES } from './throttle';
import { ACCESS_TOKEN_MS } from './tokens';

const PASSWORD = 'made-up-password';
const passwordHash = await hashPassword(PASSWORD);
const { clerk, solo } = USERS;

async function start() {
  const clock = { now: Date.parse('2025-03-14T02:00:00Z') };
  const server = await serverForTest({ now: () => clock.now });
  await server.db.write((writer) => setDemoPassword(writer, passwordHash));
  const login = async (email, password = PASSWORD, remoteAddress = '127.0.0.1') => {
    const payload = { email, password };
    const reply = await server.app.inject({ method: 'POST', url: '/api/auth/login', payload, remoteAddress });
    return { status: reply.statusCode, body: reply.json() };
  };
  return {
    ...server,
    clock,
    login,
    me: async ({ accessToken }) => (await server.withToken(accessToken)('GET', '/me')).status,
    refresh: ({ refreshToken }) => server.withToken()('POST', '/auth/refresh', { refreshToken }),
    disable: ({ id }) =>
      server.db.write(({ sql, at }) => sql.updateTable('users').set({ disabledAt: at }).where('id', '=', id).execute()),
    fail: (count, attemptOf) =>
      server.db.write(async (writer) => {
        for (let turn = 0; turn < count; turn++) await recordFailure(writer, attemptOf(turn), clock.now);
      }),
  };
}

describe('sign-in', () => {
  test('gives tokens and the user’s rights, whatever the e-mail’s case', async () => {
    const { login, me } = await start();
    const { body } = await login(' Clerk@Demo.Test ');
    expect(body.user).toEqual({ id: clerk.id, email: clerk.email, name: clerk.name });
    expect(body.memberships).toMatchObject([{ role: 'clerk', branchIds: ['branch-sh01', 'branch-hz01'] }]);
    expect(body.organizations).toMatchObject([{ id: 'org-eastbank' }]);
    expect(await me(body)).toBe(200);
  });

  test('answers a wrong password, an unknown e-mail and a disabled user alike', async () => {
    const { login, disable } = await start();
    await disable(solo);
    const wrong = await login(clerk.email, 'wrong');
    expect(wrong.status).toBe(401);
    expect(await login('nobody@demo.test')).toEqual(wrong);
    expect(await login(solo.email)).toEqual(wrong);
  });

  test.each([clerk.email, 'nobody@demo.test'])('throttles simultaneous guesses at %s', async (email) => {
    const { login } = await start();
    const answers = await Promise.all(Array.from({ length: 9 }, () => login(email, 'wrong')));
    expect(answers.filter(({ status }) => status === 401)).toHaveLength(FAILURES_ALLOWED.together);
    expect((await login(email)).body.code).toBe('throttled');
  });

  test('a throttle spares colleagues and other addresses, and passes', async () => {
    const { login, fail, clock } = await start();
    await fail(FAILURES_ALLOWED.together, () => ({ emailHash: hashToken(clerk.email), address: '127.0.0.1' }));
    expect((await login(clerk.email)).status).toBe(429);
    expect((await login(solo.email)).status).toBe(200);
    expect((await login(clerk.email, PASSWORD, '127.0.0.2')).status).toBe(200);
    clock.now += THROTTLE_MINUTES * 60_000;
    expect((await login(clerk.email)).status).toBe(200);
  });

  test.each([
    ['address', (turn) => ({ emailHash: `account ${turn}`, address: '127.0.0.1' })],
    ['account', (turn) => ({ emailHash: hashToken(clerk.email), address: `127.0.1.${turn}` })],
  ])('many failures of one %s leave one try, so nobody is locked out', async (kind, attemptOf) => {
    const { login, fail } = await start();
    await fail(FAILURES_ALLOWED[kind], attemptOf);
    expect((await login(clerk.email)).status).toBe(200);
    expect((await login(clerk.email, 'wrong')).status).toBe(401);
    expect((await login(clerk.email, 'wrong again')).status).toBe(429);
  });
});

describe('a session', () => {
  test('outlives its access token by a refresh, but not long disuse', async () => {
    const { openSession, me, refresh, clock } = await start();
    const first = await openSession(clerk.id);
    clock.now += ACCESS_TOKEN_MS;
    expect(await me(first)).toBe(401);
    const { body: second } = await refresh(first);
    expect(await me(second)).toBe(200);
    clock.now += SESSION_IDLE_MS + 1_000;
    expect((await refresh(second)).status).toBe(401);
  });

  test('repeats a refresh whose reply was lost, until the new token is used', async () => {
    const { openSession, refresh } = await start();
    const first = await openSession(clerk.id);
    const { body: second } = await refresh(first);
    expect(second.refreshToken).not.toBe(first.refreshToken);
    expect((await refresh(first)).body.refreshToken).toBe(second.refreshToken);
    const { body: third } = await refresh(second);
    expect((await refresh(first)).status).toBe(401);
    expect((await refresh(third)).status).toBe(200);
  });

  test('is shared by two servers, which give racing refreshes one successor', async () => {
    const servers = await twoServers();
    const { refreshToken } = await servers[0].openSession(clerk.id);
    const [a, b] = await Promise.all(servers.map((s) => s.withToken()('POST', '/auth/refresh', { refreshToken })));
    expect(a.body.refreshToken).toBe(b.body.refreshToken);
    expect((await servers[1].withToken(a.body.accessToken)('GET', '/me')).status).toBe(200);
  });

  test('ends at sign-out, and the user’s other sessions go on', async () => {
    const { openSession, me, refresh, withToken } = await start();
    const [leaving, staying] = [await openSession(clerk.id), await openSession(clerk.id)];
    expect((await withToken()('POST', '/auth/logout', leaving)).status).toBe(200);
    expect([await me(leaving), (await refresh(leaving)).status, await me(staying)]).toEqual([401, 401, 200]);
  });

  test('ends at once when the user is disabled or signed out everywhere', async () => {
    const { openSession, me, refresh, disable, db } = await start();
    const sessions = [await openSession(clerk.id), await openSession(solo.id)];
    await disable(clerk);
    await db.write((writer) => endSessions(writer, solo.id));
    for (const tokens of sessions) expect([await me(tokens), (await refresh(tokens)).status]).toEqual([401, 401]);
  });

  test('is not opened by another server’s token, an unsigned one or a refresh token', async () => {
    const { openSession, me } = await start();
    const own = await openSession(clerk.id);
    const foreign = await (await serverForTest()).openSession(clerk.id);
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${own.accessToken.split('.')[1]}.`;
    for (const accessToken of [foreign.accessToken, unsigned, own.refreshToken])
      expect(await me({ accessToken })).toBe(401);
  });

  test('stores its refresh tokens only as hashes', async () => {
    const { openSession, refresh, db } = await start();
    const first = await openSession(clerk.id);
    const { body: second } = await refresh(first);
    const stored = JSON.stringify(await db.sql.selectFrom('sessions').selectAll().execute());
    expect(stored).toContain(hashToken(second.refreshToken));
    for (const { refreshToken } of [first, second]) expect(stored).not.toContain(refreshToken);
  });
});
