import { expect, test } from 'vitest';

import { fileForTest, serverForTest, twoServers } from '../testing/each-test';
import { openDatabase, prepared } from './index';

const select = prepared((db, { name }) => db.selectFrom('secrets').select('value').where('name', '=', name));
const insert = prepared((db, { name, value }) => db.insertInto('secrets').values({ name, value }));
const update = prepared((db, { name, value }) => db.updateTable('secrets').set({ value }).where('name', '=', name));

const valueOf = async (reader, name, hint) => (await select(reader, { name }, hint))[0]?.value;
const put = (name) => (writer) => insert(writer, { name, value: writer.at });
const statuses = async (writes) => (await Promise.allSettled(writes)).map(({ status }) => status);

test('writes that read what the others change lose no update, and their instants rise in commit order', async () => {
  let now = Date.parse('2025-03-14T02:00:00Z');
  const servers = await twoServers(() => (now -= 1_000));
  await servers[0].db.write((writer) => insert(writer, { name: 'count', value: '0' }));
  const increment = async (writer) => {
    const count = Number(await valueOf(writer, 'count')) + 1;
    await update(writer, { name: 'count', value: String(count) });
    return { count, at: writer.at };
  };

  const writes = await Promise.all(
    Array.from({ length: 60 }, (_, turn) =>
      servers[turn % 2].db[turn % 7 === 6 ? 'write' : 'writeRehearsed'](increment),
    ),
  );

  expect(await valueOf(servers[1].db, 'count')).toBe('60');
  const instants = writes.sort((a, b) => a.count - b.count).map(({ at }) => at);
  expect(instants).toEqual([...new Set(instants)].sort());
});

test('a write is later than one of another process whose clock is ahead', async () => {
  const now = Date.parse('2025-03-14T02:00:00Z');
  const { location, db } = await serverForTest({ file: fileForTest(), now: () => now });
  const ahead = await serverForTest({ location, now: () => now + 60_000 });

  await ahead.db.writeRehearsed(put('first'));
  await db.writeRehearsed(put('second'));

  expect((await valueOf(db, 'second')) > (await valueOf(db, 'first'))).toBe(true);
});

test('a write finds a row that it did not expect', async () => {
  const { db } = await serverForTest();
  const claim = (value) => async (writer) =>
    (await valueOf(writer, 'claim', { expectsNone: true })) ??
    insert(writer, { name: 'claim', value }).then(() => value);

  expect(await Promise.all([claim('first'), claim('second')].map(db.writeRehearsed))).toEqual(['first', 'first']);
});

test('a write sees its own changes, which are made once', async () => {
  const { db } = await serverForTest();
  const putThenRead = async (writer) => {
    await insert(writer, { name: 'own', value: 'seen' });
    return valueOf(writer, 'own');
  };

  expect(await db.writeRehearsed(putThenRead)).toBe('seen');
});

test('a write that throws or breaks a constraint is undone, also what it did without a prepared query', async () => {
  const { db } = await serverForTest();
  const putThenThrow = async (writer) => {
    await writer.sql.insertInto('secrets').values({ name: 'thrown', value: '' }).execute();
    throw new Error('changed its mind');
  };
  const putThenClash = (writer) => put('clashed')(writer).then(() => put('signing')(writer));

  const outcomes = await statuses([put('a'), putThenClash, put('b'), putThenThrow, put('c')].map(db.writeRehearsed));

  expect(outcomes).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected', 'fulfilled']);
  const stored = await db.sql.selectFrom('secrets').select('name').orderBy('name').execute();
  expect(stored.map(({ name }) => name)).toEqual(['a', 'b', 'c', 'signing']);
});

test('a prepared query sees nothing of a write in progress', async () => {
  const { db } = await serverForTest();
  let read;
  const undone = db.write(async (writer) => {
    await put('undone')(writer);
    read = valueOf(db, 'undone');
    throw new Error('changed its mind');
  });

  await expect(undone).rejects.toThrow();
  expect(await read).toBeUndefined();
});

test('closing waits for the writes that were accepted', async () => {
  const { location, db: other } = await serverForTest({ file: fileForTest() });
  const db = await openDatabase(location);

  await Promise.all([db.writeRehearsed(put('last')), db.close()]);

  expect(await valueOf(other, 'last')).toBeDefined();
});
