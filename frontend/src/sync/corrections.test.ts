import { callsTo, newServer, signedInPhone } from '@/testing/phone';

let server, phone, app;

beforeEach(async () => {
  server = newServer();
  ({ phone, app } = await signedInPhone(server));
});

const onServer = ({ id }) => server.records.waybills.get(id);

describe('a number clash', () => {
  const number = 'SH01250314-0007';

  test('between two offline phones leaves one submitted, and the other a draft with its data', async () => {
    const other = await signedInPhone(server, 'supervisor');
    await Promise.all([phone.setOnline(false), other.phone.setOnline(false)]);
    const { waybill: first } = await app.enter({ number });
    const { waybill: second } = await other.app.enter({ number, consigneeName: 'Li Wei' });
    await Promise.all([phone.setOnline(true), other.phone.setOnline(true)]);

    expect([...server.records.waybills.values()]).toMatchObject([{ id: first.id, status: 'submitted' }]);
    expect(other.app.view(second.id)).toMatchObject({
      waybill: { status: 'draft', number, consigneeName: 'Li Wei' },
      attention: { refusal: { message: 'Number already used' }, paperMustBeReplaced: false },
      deletable: true,
    });
  });

  test('does not arise between drafts without a number', async () => {
    const blank = () => app.enter({ status: 'draft', number: null });
    expect([await blank(), await blank()]).toMatchObject([{ kind: 'saved' }, { kind: 'saved' }]);
  });

  test('is corrected under a new key, in place of all that waited, and keeps the day of the submit', async () => {
    server.addWaybill({ number });
    await phone.setOnline(false);
    const { waybill } = await app.enter({ number });
    await app.edit(waybill, { remarks: 'Fragile' });
    await app.workspace.waybills.countPrint(waybill);
    await phone.setOnline(true);
    const view = app.view(waybill.id);
    expect(view).toMatchObject({ attention: { paperMustBeReplaced: true }, deletable: false });

    jest.setSystemTime(new Date(2025, 2, 15, 9));
    expect((await app.edit(view.waybill, { number: 'PAPER-0002', status: 'submitted' })).kind).toBe('saved');
    expect(onServer(waybill)).toMatchObject({
      version: 1,
      remarks: 'Fragile',
      printCount: 1,
      submittedOn: '2025-03-14',
    });
    expect(new Set(callsTo(server, 'saveWaybill').map(([, , key]) => key)).size).toBe(2);
  });

  test('leaves a submitted waybill its status and old number, and an editor left open can mend it', async () => {
    server.addWaybill({ number });
    const { waybill: submitted } = await app.enter({ number: 'PAPER-0001' });
    await phone.setOnline(false);
    const { waybill: inEditor } = await app.edit(submitted, { number });
    await phone.setOnline(true);

    expect(app.view(submitted.id).waybill).toMatchObject({ status: 'submitted', number: 'PAPER-0001' });
    expect((await app.edit(inEditor, { number: 'PAPER-0002' })).kind).toBe('saved');
  });

  test('can end in a void, which leaves the number to its holder', async () => {
    server.addWaybill({ number });
    ({ app } = await signedInPhone(server, 'supervisor'));
    const { kind, waybill } = await app.enter({ number });
    expect(kind).toBe('numberUsed');
    await app.workspace.waybills.void(waybill, 'Entered twice');
    expect(onServer(waybill)).toMatchObject({ status: 'voided', number: null });
  });
});

describe('a conflict', () => {
  test('shows the server’s copy, and only a confirmed merge gets past it', async () => {
    const { waybill: start } = await app.enter();
    const current = server.editWaybill(start.id, { customerRef: 'Theirs' });
    const outcome = await app.edit(start, { remarks: 'Mine' });
    expect(outcome).toMatchObject({ kind: 'conflict', start, current });

    expect((await app.edit(outcome.waybill, { remarks: 'Mine again' })).kind).toBe('conflict');
    expect(onServer(start)).toEqual(current);
    expect((await app.edit(current, { remarks: 'Mine', merged: true })).kind).toBe('saved');
    expect(onServer(start)).toMatchObject({ customerRef: 'Theirs', remarks: 'Mine', version: 3 });
  });

  test('is raised on the device when a refresh has brought the other edit while the editor was open', async () => {
    const { waybill: start } = await app.enter();
    const current = server.editWaybill(start.id, { customerRef: 'Theirs' });
    await app.workspace.syncNow();
    expect(await app.edit(start, { remarks: 'Mine' })).toEqual({ kind: 'conflict', start, current });
  });

  test('is raised again when the server moves on during the merge', async () => {
    const { waybill: start } = await app.enter();
    const seen = server.editWaybill(start.id, { customerRef: 'Second' });
    await app.edit(start, { remarks: 'Mine' });
    const current = server.editWaybill(start.id, { customerRef: 'Third' });
    expect(await app.edit(seen, { remarks: 'Mine', merged: true })).toMatchObject({ kind: 'conflict', current });
  });

  test('over a void does not spill into the next edit', async () => {
    ({ app } = await signedInPhone(server, 'supervisor'));
    const { waybill } = await app.enter();
    server.switches.conflict = true;
    const outcome = await app.workspace.waybills.void(waybill, 'Cancelled');
    expect(outcome.kind).toBe('conflict');
    expect((await app.edit(outcome.waybill, { customerRef: 'Kept after all' })).kind).toBe('saved');
  });
});

test('an edit that meets a locked waybill stays readable until it is dismissed', async () => {
  const { waybill } = await app.enter();
  await phone.setOnline(false);
  await app.edit(waybill, { remarks: 'Too late' });
  const locked = server.lock(waybill.id);
  await phone.setOnline(true);
  app = await phone.relaunch();

  expect(app.view(waybill.id)).toMatchObject({
    waybill: locked,
    attention: { refusal: { code: 'read_only' }, mine: { remarks: 'Too late' } },
  });
  await app.workspace.queue.discard(waybill.id);
  expect(app.view(waybill.id)).toMatchObject({ waybill: locked, attention: null, unsynced: false });
});
