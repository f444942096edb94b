import { newServer, pass, signedInPhone } from '@/testing/phone';

let server, phone, one, two;

beforeEach(async () => {
  server = newServer();
  ({ phone, app: one } = await signedInPhone(server));
  two = await phone.launch();
  await phone.setOnline(false);
});

test('each tab sees the other’s changes, and each change is applied once', async () => {
  const [{ waybill }] = await Promise.all([one.enter(), two.enter()]);
  await Promise.all([one, two].map(({ workspace }) => workspace.waybills.countPrint(waybill)));
  await pass();
  expect([one.ops().length, two.ops().length]).toEqual([4, 4]);

  await phone.setOnline(true);
  expect([one.ops(), two.ops()]).toEqual([[], []]);
  expect(server.records.waybills.size).toBe(2);
  expect(server.records.waybills.get(waybill.id)).toMatchObject({ version: 1, printCount: 2 });
  expect(one.list()).toEqual(two.list());
});

test('two edits of one draft at the same moment conflict instead of replacing each other', async () => {
  const { waybill } = await one.enter({ status: 'draft' });
  const outcomes = await Promise.all([one.edit(waybill, { remarks: 'One' }), two.edit(waybill, { remarks: 'Two' })]);
  expect(outcomes).toMatchObject([{ kind: 'queued' }, { kind: 'conflict', current: { remarks: 'One' } }]);
});

test('a tab that slept through a change sends it after the other tab has closed', async () => {
  phone.beforeDisk = ({ kind, key }) =>
    kind === 'read' && key.startsWith('work|') && Promise.reject(new Error('Asleep.'));
  await one.enter();
  one.kill();
  phone.beforeDisk = null;
  expect(two.ops()).toEqual([]);

  await phone.setOnline(true);
  two.tell('foreground');
  await pass();
  expect(server.records.waybills.size).toBe(1);
});

test('a busy tab still learns the server’s answer from the tab that got it', async () => {
  const { waybill } = await one.enter();
  await pass();
  // The second tab stays offline, and hears of each change a second late.
  phone.beforeDisk = ({ kind, key }) =>
    kind === 'read' && key.endsWith(waybill.id) && new Promise((resolve) => setTimeout(resolve, 1_000));
  phone.isOnline = true;
  one.tell('linkUp');
  await pass();
  phone.isOnline = false;
  await pass(10_000);
  expect([two.ops(), two.list()]).toEqual([[], [server.records.waybills.get(waybill.id)]]);
});

test('a change of user in one tab is followed in the other', async () => {
  await one.enter();
  await one.session.signOut();
  await pass();
  expect(two.session.state().kind).toBe('signedOut');
  await phone.setOnline(true);
  await one.signIn('supervisor');
  expect([two.workspace.user.id, two.ops(), server.records.waybills.size]).toEqual(['user-supervisor', [], 0]);
});
