import { statSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';

import { freshDatabase } from '../testing';
import { fileForTest, serverForTest, twoServers } from '../testing/each-test';
import { NewerDatabase, openDatabase, Overloaded } from './index';

const put = (name) => (writer) => writer.sql.insertInto('secrets').values({ name, value: writer.at }).execute();
const names = async (db) =>
  (await db.sql.selectFrom('secrets').select('name').where('name', '!=', 'signing').orderBy('name').execute()).map(
    ({ name }) => name,
  );

test('a write that fails is undone, and those grouped with it are kept', async () => {
  const { db } = await serverForTest();
  const putThenFail = async (writer) => {
    await put('undone')(writer);
    throw new Error('changed its mind');
  };
  const outcomes = await Promise.allSettled([put('a'), putThenFail, put('b'), put('a'), put('c')].map(db.write));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'fulfilled', 'rejected', 'fulfilled']);
  expect(await names(db)).toEqual(['a', 'b', 'c']);
});

test('instants rise in commit order across processes, also when the clock goes back', async () => {
  let now = Date.parse('2025-03-14T02:00:00Z');
  const servers = await twoServers(() => (now -= 1_000));
  const counted = async (writer) => {
    const seen = (await names(writer)).length;
    await put(`write ${seen}`)(writer);
    return { seen, at: writer.at };
  };
  const writes = await Promise.all(Array.from({ length: 40 }, (_, turn) => servers[turn % 2].db.write(counted)));
  const instants = writes.sort((a, b) => a.seen - b.seen).map(({ at }) => at);
  expect(instants).toEqual([...new Set(instants)].sort());
});

test('while another process writes, a write waits its turn and reads go on', async () => {
  const [{ db: holder }, { db }] = await twoServers();
  let release;
  const holding = await new Promise((started) => {
    const done = holder.write(async (writer) => {
      await put('first')(writer);
      await new Promise((resolve) => ((release = resolve), started({ done })));
    });
  });
  const waiting = db.write(names);
  expect(await names(db)).toEqual([]);
  release();
  await holding.done;
  expect(await waiting).toEqual(['first']);
});

test.each(['write', 'writeRehearsed'])(
  'calls of %s past the queue’s limit are shed, and the rest finish',
  async (write) => {
    const { db } = await serverForTest();
    const outcomes = await Promise.allSettled(Array.from({ length: 5_000 }, () => db[write](async () => null)));
    expect(outcomes[0].status).toBe('fulfilled');
    expect(outcomes.at(-1).reason).toBeInstanceOf(Overloaded);
  },
);

test('closing waits for the writes that were accepted', async () => {
  const { location, db: other } = await serverForTest({ file: fileForTest() });
  const db = await openDatabase(location);
  await Promise.all([db.write(put('last')), db.close()]);
  expect(await names(other)).toEqual(['last']);
});

test('a database from a newer release is refused', async () => {
  const { location, db } = await serverForTest({ file: fileForTest() });
  await sql`insert into kysely_migration values ('999-from-the-future', '2099-01-01T00:00:00.000Z')`.execute(db.sql);
  await expect(openDatabase(location)).rejects.toBeInstanceOf(NewerDatabase);
});

test('commits are flushed to disk, in files that only their owner can read', async () => {
  const file = join(dirname(fileForTest()), 'data', 'waybills.db');
  const db = await openDatabase((await freshDatabase(file, '')).location);
  onTestFinished(db.close);
  expect((await sql`pragma synchronous`.execute(db.sql)).rows).toEqual([{ synchronous: 2 }]);
  for (const path of [dirname(file), file, `${file}-wal`]) expect(statSync(path).mode & 0o077).toBe(0);
});
