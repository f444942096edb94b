import { Unreachable } from '@/src/api/client';
import { selectParties } from '@/src/store/select-parties';
import { callsTo, newServer, pass, signedInPhone } from '@/testing/phone';

let server;

beforeEach(() => void (server = newServer()));

const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));
const namesOn = (app) => selectParties(app.state(), 'org').map(({ party }) => party.name);

describe('the address book', () => {
  test('asks only for what changed, and learns of edits and deletions', async () => {
    const [ann, bob] = ['Ann', 'Bob'].map((name) => server.putParty({ name }));
    const { app } = await signedInPhone(server);
    server.putParty({ id: ann.id, deleted: true });
    server.putParty({ id: bob.id, name: 'Robert' });
    await app.workspace.parties.refresh('org');
    expect(callsTo(server, 'parties').at(-1)[0].updatedSince).toBe(bob.updatedAt);
    expect(namesOn(app)).toEqual(['Robert']);
  });

  test('goes on where a broken walk stopped, and misses no change made meanwhile', async () => {
    const [first] = times(450, (at) => server.putParty({ name: `Party ${at}` }));
    server.switches.before = (name, [query]) => name === 'parties' && query.cursor && Promise.reject(new Unreachable());
    const { phone } = await signedInPhone(server);
    server.putParty({ id: first.id, name: 'Renamed' });
    server.switches.before = null;
    server.calls.length = 0;

    const app = await phone.relaunch();
    expect(callsTo(server, 'parties')).toHaveLength(2);
    expect([namesOn(app).length, namesOn(app).at(-1)]).toEqual([450, 'Renamed']);
  });

  test('does not skip others’ changes because of the reply to its own', async () => {
    server.putParty({ name: 'Ann' });
    const { app } = await signedInPhone(server, 'supervisor');
    server.putParty({ name: 'Bob' });
    const content = { type: 'consignee', name: 'Cy', contact: null, phone: null, cityId: null, address: null };
    await app.workspace.parties.save({ id: '00000000-0000-4000-8000-000000000009', orgId: 'org', base: null, content });
    await app.workspace.parties.refresh('org');
    expect(namesOn(app)).toEqual(['Ann', 'Bob', 'Cy']);
  });

  test('is shown with its age while the server is slow', async () => {
    server.putParty({ name: 'Ann' });
    const { phone, app: earlier } = await signedInPhone(server);
    const { loadedAt } = earlier.state().parties.org;
    await pass(60_000);
    server.switches.delayMs = 14_000;
    const app = await phone.relaunch();
    await pass(1_000);
    expect([namesOn(app), app.state().parties.org.loadedAt]).toEqual([['Ann'], loadedAt]);
  });

  test('is not written again when only its age has changed, unless it has left the disk', async () => {
    server.putParty({ name: 'Ann' });
    const { phone, app } = await signedInPhone(server);
    const bookKeys = () => [...phone.disk.values].filter(([, text]) => text.includes('Ann')).map(([key]) => key);
    const refresh = () => app.workspace.parties.refresh('org').then(() => pass(60_000));
    const before = bookKeys();
    await refresh();
    expect(bookKeys()).toEqual(before);

    phone.disk.values.delete(before[0]);
    await refresh();
    await refresh();
    await phone.setOnline(false);
    const relaunched = await phone.relaunch();
    expect([namesOn(relaunched), relaunched.state().parties.org.loadedAt]).toEqual([['Ann'], Date.now() - 60_000]);
  });
});

describe('a branch’s list', () => {
  test('keeps the newest 500 on disk, and pages on from there without a gap', async () => {
    const newestFirst = times(720, () => server.addWaybill().id).reverse();
    const { phone } = await signedInPhone(server);
    const app = await phone.relaunch();
    expect(app.list()).toHaveLength(500);
    while (app.state().waybills['branch-sh'].floor) await app.workspace.waybills.loadMore('branch-sh');
    expect(app.list().map(({ id }) => id)).toEqual(newestFirst);
  });

  test('holds no stale row after falling far behind', async () => {
    const all = times(650, () => server.addWaybill());
    const { app } = await signedInPhone(server);
    all.forEach(({ id }) => server.lock(id));
    await app.workspace.syncNow();
    await pass();
    expect(app.list().length).toBeGreaterThanOrEqual(500);
    expect(app.list().filter(({ status }) => status !== 'locked')).toEqual([]);
  });

  test('is dropped with its branch, whose unsent changes stay readable', async () => {
    server.addWaybill({ consigneeName: 'Seen before' });
    const { phone, app } = await signedInPhone(server);
    await phone.setOnline(false);
    const { waybill } = await app.enter({ remarks: 'Unsent' });
    server.setMembership('user-clerk', { branchIds: ['branch-hz'] });
    await phone.setOnline(true);
    await pass(1_000);

    expect(app.state().directory.lostBranches).toMatchObject([{ branch: { code: 'SH01' }, explained: false }]);
    expect([...phone.disk.values.values()].join()).not.toContain('Seen before');
    expect(app.view(waybill.id).attention).toMatchObject({
      refusal: { code: 'forbidden' },
      mine: { remarks: 'Unsent' },
    });
  });
});
