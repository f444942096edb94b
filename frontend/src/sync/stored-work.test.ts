import { newServer, pass, signedInPhone } from '@/testing/phone';

let server, phone, app, first, second;

beforeEach(async () => {
  server = newServer();
  server.addWaybill();
  ({ phone, app } = await signedInPhone(server));
  await phone.setOnline(false);
  [{ waybill: first }, { waybill: second }] = [await app.enter(), await app.enter()];
});

const keyOf = ({ id }) => [...phone.disk.values.keys()].find((key) => key.endsWith(id));
const waiting = () =>
  app
    .ops()
    .map(({ recordId }) => recordId)
    .sort();

describe('loading', () => {
  test.each(['work|', 'session'])(
    'a failed read of %s leads to recovery, changes nothing and can be tried again',
    async (prefix) => {
      const before = [new Map(phone.disk.values), phone.disk.tokens];
      phone.beforeDisk = ({ key }) => key.startsWith(prefix) && Promise.reject(new Error('Disk I/O error.'));
      app = await phone.relaunch();
      await pass(60_000);
      expect(app.session.state()).toEqual({ kind: 'recovery', message: 'Disk I/O error.', damaged: [] });
      expect([phone.disk.values, phone.disk.tokens]).toEqual(before);

      phone.beforeDisk = null;
      await app.session.start();
      expect(waiting()).toEqual([first.id, second.id].sort());
    },
  );

  test('a slow load is waited for', async () => {
    phone.beforeDisk = ({ kind }) => kind === 'read' && new Promise((resolve) => setTimeout(resolve, 20_000));
    app = await phone.relaunch();
    await pass(19_000);
    expect(app.session.state().kind).toBe('starting');
    await pass(200_000);
    expect([app.branch().code, app.list().length]).toEqual(['SH01', 3]);
  });

  test.each([
    ['cut short', (text) => text.slice(0, 100), 'It is damaged.'],
    ['of the wrong shape', (text) => text.replace('"payload"', '"other"'), 'It is damaged.'],
    [
      'of a newer format',
      (text) => text.replace('"format":1', '"format":2'),
      'It was stored by a newer version of the app.',
    ],
  ])('a value %s is never overwritten, and can be set aside whole', async (_, spoil, message) => {
    const key = keyOf(first);
    const text = spoil(phone.disk.values.get(key));
    phone.disk.values.set(key, text);
    app = await phone.relaunch();
    await phone.setOnline(true);
    expect(app.session.state()).toMatchObject({ kind: 'recovery', message, damaged: [{ key, text }] });
    expect(phone.disk.values.get(key)).toBe(text);

    await app.session.setDamagedAside();
    await pass(1_000);
    expect([...phone.disk.values].filter(([, held]) => held === text)).toEqual([
      [expect.stringMatching(/^set-aside/), text],
    ]);
    expect(server.records.waybills.has(second.id)).toBe(true);
  });

  test('damaged caches are only read again', async () => {
    for (const key of phone.disk.values.keys()) if (key.startsWith('cache|')) phone.disk.values.set(key, '{"form');
    app = await phone.relaunch();
    expect(waiting()).toHaveLength(2);
    await phone.setOnline(true);
    expect([app.branch().code, app.list().length]).toEqual(['SH01', 3]);
  });

  test('preferences that could not be read are not overwritten', async () => {
    phone.beforeDisk = ({ kind, key }) =>
      kind === 'read' && key.startsWith('preferences') && Promise.reject(new Error('Disk I/O error.'));
    app = await phone.relaunch();
    app.workspace.setPreferences({ autoNumber: true });
    await pass(1_000);
    phone.beforeDisk = null;
    app = await phone.relaunch();
    expect(app.branch().code).toBe('SH01');
  });
});

describe('a full disk', () => {
  test('costs the cached lists first, and the app still works offline afterwards', async () => {
    for (let added = 0; added < 5; added++) server.addWaybill();
    await phone.setOnline(true);
    await pass(10_000);
    await phone.setOnline(false);
    phone.disk.capacity = phone.disk.used();

    const { kind, waybill } = await app.enter();
    expect(kind).toBe('queued');
    app = await phone.relaunch();
    expect([app.branch().code, app.list()]).toEqual(['SH01', [waybill]]);
  });

  test('is reported, with nothing shown as saved, nothing sent and nothing lost', async () => {
    phone.disk.capacity = 0;
    expect(await app.enter()).toEqual({ kind: 'notStored', message: expect.stringContaining('Free some space') });
    expect((await app.edit(first, { remarks: 'Fragile' })).kind).toBe('notStored');
    expect(app.view(first.id).waybill.remarks).toBeNull();

    phone.disk.capacity = Infinity;
    await phone.setOnline(true);
    expect(server.records.waybills.size).toBe(3);
  });

  test('that fails a confirmation leads to a replay, not to a second write', async () => {
    server.switches.before = (name) => {
      if (name === 'saveWaybill')
        phone.beforeDisk = ({ kind }) => kind === 'write' && Promise.reject(new Error('Full.'));
    };
    await phone.setOnline(true);
    expect(waiting()).toHaveLength(2);
    server.switches.before = phone.beforeDisk = null;
    await pass(5_000);
    expect([waiting(), server.records.history.get(first.id).length]).toEqual([[], 1]);
  });
});
