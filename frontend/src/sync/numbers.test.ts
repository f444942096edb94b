import { callsTo, newServer, pass, signedInPhone } from '@/testing/phone';

let server, phone, app;

beforeEach(async () => {
  server = newServer();
  ({ phone, app } = await signedInPhone(server));
});

const prepare = (on = app) => on.workspace.numbers.prepare(on.branch());
const next = (on = app) => on.workspace.numbers.next(on.branch());
const made = (number) => ({ kind: 'made', number });

test('opening editors leases one block a day and uses up no number', async () => {
  await prepare();
  await prepare();
  expect(callsTo(server, 'leaseBlock')).toHaveLength(1);
  expect(await next()).toEqual(made('SH01250314-0001'));
});

test('two phones offline count through different blocks, from the start on each date', async () => {
  const other = await signedInPhone(server);
  await prepare();
  await prepare(other.app);
  await Promise.all([phone.setOnline(false), other.phone.setOnline(false)]);
  expect([await next(), await next(other.app), await next()]).toEqual(
    ['SH01250314-5000', 'SH01250314-5200', 'SH01250314-5001'].map(made),
  );
  jest.setSystemTime(new Date(2025, 2, 27, 23));
  expect(await next()).toEqual(made('SH01250327-5000'));
});

test('the block serves when the server takes over 2 s', async () => {
  await prepare();
  server.switches.delayMs = 3_000;
  const asking = next();
  await pass(2_000);
  expect(await asking).toEqual(made('SH01250314-5000'));
});

test('the counter outlives a crash, a sign-out and a clock that goes back', async () => {
  await prepare();
  await phone.setOnline(false);
  await next();
  jest.setSystemTime(new Date(2025, 2, 15, 12));
  await next();
  jest.setSystemTime(new Date(2025, 2, 14, 13));
  await phone.setOnline(true);
  app = await phone.relaunch();
  await app.session.signOut();
  await app.signIn('supervisor');
  await prepare();
  await phone.setOnline(false);
  expect(await next()).toEqual(made('SH01250314-5001'));
});

test('two tabs never take the same number', async () => {
  await prepare();
  const tab = await phone.launch();
  await phone.setOnline(false);
  const outcomes = await Promise.all([app, tab, app, tab].map((on) => next(on)));
  expect(new Set(outcomes.map(({ number }) => number)).size).toBe(4);
});

test('Auto says so when the block is used up, and when there is no lease for the date', async () => {
  await prepare();
  await phone.setOnline(false);
  for (let taken = 0; taken < 199; taken++) await next();
  expect(await next()).toEqual(made('SH01250314-5199'));
  expect(await next()).toEqual({ kind: 'none', message: expect.stringContaining('used up') });
  jest.setSystemTime(new Date(2025, 2, 28, 1));
  expect(await next()).toEqual({ kind: 'none', message: expect.stringContaining('no offline numbers') });
});

test('no number is shown unless its counter was stored', async () => {
  await prepare();
  await phone.setOnline(false);
  phone.disk.capacity = 0;
  expect(await next()).toEqual({ kind: 'none', message: expect.stringContaining('could not store') });
});
