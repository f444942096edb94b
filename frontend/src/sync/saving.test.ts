import { randomUUID } from 'node:crypto';

import { callsTo, newServer, pass, signedInPhone } from '@/testing/phone';

let server, phone, app;

beforeEach(async () => {
  server = newServer();
  ({ phone, app } = await signedInPhone(server));
});

const actionsOn = (id) => server.records.history.get(id).map(({ action }) => action);

test('drafts that were never sent merge, and a submit never does', async () => {
  await phone.setOnline(false);
  let { waybill } = await app.enter({ status: 'draft' });
  ({ waybill } = await app.edit(waybill, { remarks: 'One' }));
  expect(app.ops()).toHaveLength(1);
  ({ waybill } = await app.edit(waybill, { status: 'submitted' }));
  ({ waybill } = await app.edit(waybill, { remarks: 'Two' }));
  expect(app.ops()).toHaveLength(3);

  await phone.setOnline(true);
  expect(actionsOn(waybill.id)).toEqual(['created', 'submitted', 'edited']);
  expect(app.view(waybill.id).waybill).toEqual(server.records.waybills.get(waybill.id));
});

test('an edit waits behind a change that may have arrived, and takes the version that it returns', async () => {
  phone.losesReplyTo = 'saveWaybill';
  const { waybill } = await app.enter({ status: 'draft' });
  await phone.setOnline(false);
  await app.edit(waybill, { remarks: 'Later' });
  app = await phone.relaunch();
  phone.losesReplyTo = null;
  await phone.setOnline(true);

  const [first, replay, next] = callsTo(server, 'saveWaybill');
  expect(replay).toEqual(first);
  expect(next[1]).toMatchObject({ version: 1, remarks: 'Later' });
  expect(app.ops()).toEqual([]);
});

test('a double tap, or a save without an edit, writes once', async () => {
  const id = randomUUID();
  const outcomes = await Promise.all([app.enter({ id }), app.enter({ id })]);
  outcomes.push(await app.edit(outcomes[0].waybill, {}));
  expect(outcomes.map(({ kind }) => kind)).toEqual(['saved', 'saved', 'saved']);
  expect(actionsOn(id)).toEqual(['created']);
});

test('an offline submit closes the charges to a clerk at once', async () => {
  await phone.setOnline(false);
  const { waybill } = await app.enter();
  expect(await app.edit(waybill, { freightCents: 1, status: 'draft' })).toMatchObject({
    kind: 'notAllowed',
    code: 'forbidden',
  });
  expect(app.ops()).toHaveLength(1);
});

test('an offline submit counts for the day on which it was made', async () => {
  await phone.setOnline(false);
  const { waybill } = await app.enter();
  jest.setSystemTime(new Date(2025, 2, 16));
  await phone.setOnline(true);
  expect(server.records.waybills.get(waybill.id).submittedOn).toBe('2025-03-14');
});

test('a submit, a print and a void made offline each sync once and in order', async () => {
  ({ phone, app } = await signedInPhone(server, 'supervisor'));
  await phone.setOnline(false);
  const { waybill } = await app.enter();
  await app.workspace.waybills.countPrint(waybill);
  expect((await app.workspace.waybills.void(waybill, 'Cancelled')).waybill).toMatchObject({
    status: 'voided',
    printCount: 1,
  });

  phone.losesReplyTo = 'countPrint';
  await phone.setOnline(true);
  phone.losesReplyTo = null;
  await pass(5_000);
  expect(actionsOn(waybill.id)).toEqual(['created', 'printed', 'voided']);
  expect(app.ops()).toEqual([]);
});

test('a print’s reply does not let a later edit slip over someone else’s', async () => {
  const { waybill } = await app.enter();
  await phone.setOnline(false);
  await app.workspace.waybills.countPrint(waybill);
  await app.edit(waybill, { remarks: 'Mine' });
  server.editWaybill(waybill.id, { remarks: 'Theirs' });
  await phone.setOnline(true);
  expect(app.view(waybill.id).attention.refusal.code).toBe('version_conflict');
});

test('a synced waybill is still listed after a crash that came before the cache was written', async () => {
  const { waybill } = await app.enter();
  await phone.setOnline(false);
  app = await phone.relaunch();
  expect([app.list(), app.ops()]).toEqual([[waybill], []]);
});

describe('deleting', () => {
  const isRefused = async (waybill) => (await app.workspace.waybills.deleteDraft(waybill))?.kind === 'notAllowed';

  test('removes a draft that was never sent', async () => {
    await phone.setOnline(false);
    expect(await isRefused((await app.enter({ status: 'draft' })).waybill)).toBe(false);
    await phone.setOnline(true);
    expect([app.list(), server.records.waybills.size]).toEqual([[], 0]);
  });

  test('is refused once the server holds the draft, or may', async () => {
    const { waybill: held } = await app.enter({ status: 'draft' });
    phone.losesReplyTo = 'saveWaybill';
    const { waybill: doubtful } = await app.enter({ status: 'draft' });
    expect([await isRefused(held), await isRefused(doubtful)]).toEqual([true, true]);
  });

  test('stays refused when an editor left open saves again after a discard', async () => {
    phone.losesReplyTo = 'saveWaybill';
    const { waybill } = await app.enter({ status: 'draft' });
    await phone.setOnline(false);
    await app.workspace.queue.discard(waybill.id);
    expect((await app.edit(waybill, { remarks: 'Again' })).kind).toBe('queued');
    expect(await isRefused(waybill)).toBe(true);
  });

  test('stays refused after correcting a change whose refusal proves nothing', async () => {
    phone.losesReplyTo = 'saveWaybill';
    const { waybill } = await app.enter({ status: 'draft' });
    server.setMembership('user-clerk', { branchIds: ['branch-hz'] });
    await pass(5_000);
    server.setMembership('user-clerk', { branchIds: ['branch-sh', 'branch-hz'] });
    server.switches.before = (name) => name === 'waybills' && new Promise(() => undefined);
    await app.workspace.branches.refresh();
    await phone.setOnline(false);

    expect((await app.edit(waybill, { remarks: 'Again' })).kind).toBe('queued');
    expect(await isRefused(waybill)).toBe(true);
  });
});
