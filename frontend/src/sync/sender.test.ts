import { Refused } from '@waybills/domain';

import { callsTo, failCalls, newServer, pass, signedInPhone } from '@/testing/phone';

let server, phone, app;

beforeEach(async () => {
  server = newServer();
  ({ phone, app } = await signedInPhone(server));
});

const saves = () => callsTo(server, 'saveWaybill');

test('a change is on disk, and frozen, before its request leaves', async () => {
  let onDisk;
  server.switches.before = (name, [id]) => {
    if (name === 'saveWaybill') onDisk = JSON.parse([...phone.disk.values].find(([key]) => key.endsWith(id))[1]);
  };
  expect((await app.enter()).kind).toBe('saved');
  expect(onDisk.value.ops).toMatchObject([{ id: saves()[0][2], frozen: true }]);

  await pass(5_000);
  expect([...phone.disk.values.keys()].filter((key) => key.startsWith('work|'))).toEqual([]);
});

test('a failed change is retried after 5 s, 30 s and 2 min, and then only by hand', async () => {
  failCalls(server, 'saveWaybill');
  const { kind, waybill } = await app.enter();
  expect(kind).toBe('queued');

  for (const [step, wait] of [5_000, 30_000, 120_000].entries()) {
    await pass(wait - 1);
    expect(saves()).toHaveLength(step + 1);
    await pass(1);
    expect(saves()).toHaveLength(step + 2);
  }
  server.switches.before = null;
  await pass(3_600_000);
  expect(app.ops()).toMatchObject([{ attempts: 4, lastError: 'The server could not be reached.' }]);
  expect(app.state().retries[waybill.id].nextAt).toBeNull();

  await app.workspace.queue.retry(waybill.id);
  await pass();
  expect(app.ops()).toEqual([]);
  expect(new Set(saves().map(([, , key]) => key)).size).toBe(1);
});

test('time offline spends no attempts', async () => {
  await phone.setOnline(false);
  await app.enter();
  await pass(600_000);
  expect([app.state().connection, app.ops()[0].attempts]).toEqual(['offline', 0]);
  await phone.setOnline(true);
  expect([app.ops(), server.records.waybills.size]).toEqual([[], 1]);
});

test.each([
  ['a reconnect', () => phone.setOnline(false).then(() => phone.setOnline(true))],
  ['a return to the foreground', () => app.tell('foreground')],
  ['a launch', () => phone.relaunch()],
])('%s starts the ladder again', async (_, event) => {
  failCalls(server, 'saveWaybill');
  await app.enter();
  await pass(600_000);
  await event();
  await pass(5_000);
  expect(saves()).toHaveLength(4 + 2);
});

test('a server that comes back is noticed although the link never changed', async () => {
  server.switches.failure = 'unreachable';
  await app.enter();
  await pass(600_000);
  expect([app.state().connection, saves().length]).toEqual(['offline', 1]);
  server.switches.failure = null;
  await pass(2_000);
  expect([app.state().connection, app.ops()]).toEqual(['online', []]);
});

async function queueBacklog(count) {
  await phone.setOnline(false);
  const waybills = [];
  while (waybills.length < count) waybills.push((await app.enter()).waybill);
  return waybills;
}

test('a backlog cut short spends attempts only on what was sent, and later arrives whole', async () => {
  await queueBacklog(30);
  server.switches.before = () => void (saves().length > 10 && (server.switches.failure = 'unreachable'));
  await phone.setOnline(true);
  const tried = app.ops().filter(({ attempts }) => attempts > 0);
  expect([app.state().connection, app.ops().length + server.records.waybills.size]).toEqual(['offline', 30]);
  expect(tried.length).toBeLessThanOrEqual(3);

  Object.assign(server.switches, { before: null, failure: null });
  await pass(2_000);
  expect([app.ops(), server.records.waybills.size]).toEqual([[], 30]);
});

test('a change discarded while it waits its turn in a backlog is not sent', async () => {
  const last = (await queueBacklog(30)).at(-1);
  server.switches.delayMs = 100;
  await phone.setOnline(true);
  await pass(250);
  expect(app.ops().at(-1)).toMatchObject({ recordId: last.id, frozen: true });
  await app.workspace.queue.discard(last.id);
  await pass(5_000);
  expect([app.ops(), server.records.waybills.size, server.records.waybills.has(last.id)]).toEqual([[], 29, false]);
});

test('a refusal stops the retries of its own record only', async () => {
  await phone.setOnline(false);
  const [{ waybill: bad }, { waybill: good }] = [await app.enter(), await app.enter()];
  const refusal = new Refused({ code: 'invalid', message: 'Not valid' });
  server.switches.before = (name, [id]) => id === bad.id && Promise.reject(refusal);
  await phone.setOnline(true);
  await pass(600_000);

  expect(app.ops()).toMatchObject([{ recordId: bad.id, attempts: 1, lastError: 'Not valid' }]);
  expect([...server.records.waybills.keys()]).toEqual([good.id]);
});

test('a lost reply, with a reconnect and a manual retry together, makes one waybill and no conflict', async () => {
  phone.losesReplyTo = 'saveWaybill';
  const { waybill } = await app.enter();
  await phone.setOnline(false);
  phone.losesReplyTo = null;
  await Promise.all([phone.setOnline(true), app.workspace.queue.retry(waybill.id)]);
  await pass();

  expect([...server.records.waybills.values()]).toMatchObject([{ id: waybill.id, version: 1 }]);
  expect([app.ops(), app.view(waybill.id).attention]).toEqual([[], null]);
});

test('a replay does not turn back a newer copy', async () => {
  phone.losesReplyTo = 'saveWaybill';
  const { waybill } = await app.enter();
  server.editWaybill(waybill.id, { remarks: 'Newer' });
  await app.workspace.waybills.refresh('branch-sh');
  phone.losesReplyTo = null;
  await pass(5_000);
  expect(app.view(waybill.id)).toMatchObject({ unsynced: false, waybill: { version: 2, remarks: 'Newer' } });
});

test('a slow server is waited for only briefly', async () => {
  server.switches.delayMs = 10_000;
  const saving = app.enter();
  await pass(2_500);
  expect((await saving).kind).toBe('queued');
  await pass(7_500);
  expect(app.ops()).toEqual([]);
});

test('changes of a hidden branch keep syncing, and stay out of the list shown', async () => {
  await phone.setOnline(false);
  const { waybill } = await app.enter();
  await app.workspace.branches.choose('branch-hz');
  expect([app.list(), app.ops().length]).toEqual([[], 1]);
  await phone.setOnline(true);
  expect([app.list(), server.records.waybills.get(waybill.id).branchId]).toEqual([[], 'branch-sh']);
});
