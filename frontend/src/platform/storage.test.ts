import AsyncStorage from '@react-native-async-storage/async-storage';

import { expo } from '@/app.json';
import { createCacheFiles } from '@/src/store/cache-files';
import { selectParties } from '@/src/store/select-parties';
import { newServer, pass, signedInPhone } from '@/testing/phone';

import { storage } from './storage';

const MB = 2 ** 20;
const [, { megabytes }] = expo.plugins.find(([name]) => name.includes('with-storage-size'));

const rows = new Map();
let capacity, used;

const bytesOf = (text = '') => Buffer.byteLength(text);
const times = (count, make) => Array.from({ length: count }, (_, at) => make(at));

function read(key) {
  if (bytesOf(rows.get(key)) > 2 * MB) throw new Error('Row too big to fit into CursorWindow');
  return rows.get(key) ?? null;
}

function write(key, value) {
  const growth = bytesOf(value) - bytesOf(rows.get(key));
  if (used + growth > capacity) throw new Error('database or disk is full');
  used += growth;
  if (value === undefined) rows.delete(key);
  else rows.set(key, value);
}

// AsyncStorage with Android's limits: a cap on the whole, and values over 2 MB that are written but cannot be read.
beforeEach(() => {
  rows.clear();
  [capacity, used] = [megabytes * MB, 0];
  Object.assign(AsyncStorage, {
    getAllKeys: async () => [...rows.keys()],
    getItem: async (key) => read(key),
    multiGet: async (keys) => keys.map((key) => [key, read(key)]),
    setItem: async (key, value) => write(key, value),
    removeItem: async (key) => write(key),
    multiRemove: async (keys) => keys.forEach((key) => write(key)),
  });
});

test('it holds 10,000 parties, 500 waybills for each of 10 branches and 1,000 pending changes', async () => {
  const server = newServer();
  const address = '上海市闵行区样例路一千二百三十四号物流园区三号仓库（虚构）';
  const texts = { consignorAddress: address, consigneeAddress: address, consigneeName: '样例五金机电有限公司' };
  const branches = times(10, (at) => ({
    id: `b${at}`,
    orgId: 'org',
    code: `B${at}`,
    name: `B${at}`,
    cityId: 'city-sh',
  }));
  server.records.branches.push(...branches);
  server.setMembership('user-clerk', { branchIds: branches.map(({ id }) => id) });
  times(10_000, (at) => server.putParty({ name: `样例五金 ${at}`, phone: '021 5555 0100', address }));
  for (const { id } of branches) times(500, () => server.addWaybill({ ...texts, branchId: id }));

  const { phone, app: before } = await signedInPhone(server, 'clerk', 'b0', { storage });
  for (const { id } of branches) await before.workspace.branches.choose(id).then(() => pass(1_000));
  await phone.setOnline(false);
  for (const waybill of before.list()) await before.edit(waybill, { remarks: '易碎' });
  for (let entered = 0; entered < 500; entered++) await before.enter(texts);
  await before.session.stop();

  const app = await phone.launch();
  expect([app.ops().length, app.list().length, selectParties(app.state(), 'org').length]).toEqual([
    1_000, 1_000, 10_000,
  ]);
  for (const { id } of branches.slice(0, -1)) {
    await app.workspace.branches.choose(id);
    expect(app.list()).toHaveLength(500);
  }
  expect(Math.max(...[...rows.values()].map(bytesOf))).toBeLessThan(1_000_000);
  // More than Android's default of 6 MB, with room left for SQLite's own pages.
  expect([used > 6 * MB, used < capacity / 2]).toEqual([true, true]);
});

test('a value that Android could not read back is refused, and the old one stays', async () => {
  await storage.update('key', () => 'old');
  await expect(storage.update('key', () => '货'.repeat(700_000))).rejects.toThrow('too large');
  expect(await storage.get('key')).toBe('old');
});

test('updates of one key never interleave', async () => {
  await Promise.all(times(20, () => storage.update('count', (count) => String(Number(count) + 1))));
  expect(await storage.get('count')).toBe('20');
});

test('a failed write is not read back from memory, as it would be on iOS', async () => {
  await storage.update('key', () => 'old');
  AsyncStorage.setItem = async (key, value) => {
    rows.set(key, value);
    throw new Error('Failed to write value.');
  };
  await expect(storage.update('key', () => 'new')).rejects.toThrow('Failed to write');
  expect(await storage.get('key')).toBe('old');
});

test('a cache that does not fit leaves its last whole edition, and no pieces', async () => {
  let editions = 0;
  const files = createCacheFiles({ storage, newId: () => `edition-${editions++}` }, 'owner');
  const text = `a${'🚚'.repeat(200_000)}`;
  await files.write('list', text);
  const keys = [...rows.keys()];
  capacity = used + 400_000;
  await files.write('list', 'b'.repeat(900_000));

  expect([...rows.keys()]).toEqual(keys);
  expect([...rows.values()].every((piece) => piece.isWellFormed())).toBe(true);
  expect((await files.read('list')) === text).toBe(true);
});
