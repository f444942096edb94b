import { blankForm } from '@waybills/domain';

import { callsTo, createPhone, newServer, pass, SERVER_URL, signedInPhone } from '@/testing/phone';

let server, phone, app;

beforeEach(async () => {
  server = newServer();
  ({ phone, app } = await signedInPhone(server));
});

const keys = (prefix) => [...phone.disk.values.keys()].filter((key) => key.startsWith(prefix));
const form = {
  ...blankForm({ date: '2025-03-14', originCityId: 'city-sh', settlementMethod: 'prepaid', cargoLineId: 'line' }),
  consigneeName: 'Li Wei',
};
const keepForm = () => app.workspace.forms.keep({ id: 'typing', branchId: 'branch-sh', form, base: null });

test('a wrong password, an unreachable server and plain HTTP are told apart', async () => {
  const { session } = await createPhone(server).launch();
  const attempt = async (url) => (await session.signIn(url, { email: 'clerk@demo.test', password: 'wrong' })).kind;
  expect([await attempt(SERVER_URL), await attempt('http://waybills.test')]).toEqual(['refused', 'badAddress']);
  server.switches.failure = 'unreachable';
  expect(await attempt(SERVER_URL)).toBe('unreachable');
});

test('killed and launched offline, the app has its user, branch, list, queue and typing', async () => {
  const held = server.addWaybill({ branchId: 'branch-hz' });
  await app.workspace.branches.choose('branch-hz');
  await pass(1_000);
  await phone.setOnline(false);
  const { waybill } = await app.enter({ status: 'draft' });
  await keepForm();

  app = await phone.relaunch();
  expect([app.branch().code, app.state().connection]).toEqual(['HZ01', 'offline']);
  expect(app.list()).toEqual([waybill, held]);
  expect(app.state().forms.typing.form.consigneeName).toBe('Li Wei');
});

test('a branch chosen just before a crash is the branch after it', async () => {
  await app.workspace.branches.choose('branch-hz');
  app = await phone.relaunch();
  expect(app.branch().code).toBe('HZ01');
});

test('sign-out clears caches and tokens, and unsent work waits for its own user alone', async () => {
  server.addWaybill();
  await app.workspace.syncNow();
  await phone.setOnline(false);
  const { waybill } = await app.enter();
  await keepForm();
  await app.session.signOut();
  await pass(1_000);
  expect([keys('cache|'), phone.disk.tokens]).toEqual([[], null]);

  await phone.setOnline(true);
  await app.signIn('solo', null);
  await pass(600_000);
  expect(app.branch().code).toBe('NB01');
  expect([app.ops(), app.state().forms, Object.keys(app.state().waybills)]).toEqual([[], {}, ['branch-nb']]);
  expect(callsTo(server, 'saveWaybill')).toEqual([]);

  await app.session.signOut();
  await app.signIn('clerk', null);
  expect(server.records.waybills.get(waybill.id).createdBy).toBe('user-clerk');
  expect([app.branch().code, app.list().length, Object.keys(app.state().forms)]).toEqual(['SH01', 2, ['typing']]);
});

test('the same user on another server sees nothing of the first', async () => {
  await phone.setOnline(false);
  await app.enter();
  await app.session.signOut();
  await phone.setOnline(true);
  await app.session.signIn('https://elsewhere.test', { email: 'clerk@demo.test', password: 'sample-password' });
  await pass(10_000);
  expect([app.ops(), server.records.waybills.size]).toEqual([[], 0]);
});

test('an expired session leads to sign-in, also after a launch, and keeps the queue', async () => {
  server.endSessions();
  const { waybill } = await app.enter();
  await pass();
  const expired = { kind: 'signedOut', expired: true, email: 'clerk@demo.test', serverUrl: SERVER_URL };
  expect(app.session.state()).toEqual(expired);
  app = await phone.relaunch();
  expect(app.session.state()).toEqual(expired);

  await app.signIn();
  expect([server.records.waybills.get(waybill.id).version, app.ops()]).toEqual([1, []]);
});

test('a request left over from before a sign-out neither uses nor ends the next session', async () => {
  const { client } = app.workspace;
  await app.session.signOut();
  await app.signIn();
  await expect(client.profile()).rejects.toThrow('Sign in again');
  await pass();
  expect(app.session.state().kind).toBe('open');
});

test('tokens that outlived a reinstall are cleared', async () => {
  phone.disk.values.clear();
  app = await phone.relaunch();
  expect([app.session.state().kind, phone.disk.tokens]).toEqual(['signedOut', null]);
});

test.each([
  null,
  { serverUrl: SERVER_URL, expired: false },
  { serverUrl: SERVER_URL, user: { id: 7, email: 'clerk@demo.test', name: 'Clerk' }, expired: false },
])('a misshapen note of who was signed in leads to sign-in: %j', async (value) => {
  phone.disk.values.set('session', JSON.stringify({ format: 1, value }));
  app = await phone.relaunch();
  expect(app.session.state()).toMatchObject({ kind: 'signedOut', serverUrl: SERVER_URL, email: null });
});
