import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';

import { freshDatabase, inputFor } from '../testing';
import { serverForTest } from '../testing/each-test';
import { openDatabase } from './index';

/** A relay in front of the test's database, whose `stop` looks to the server like the database going down. */
async function relayTo(url) {
  const { hostname, port } = new URL(url);
  const sockets = new Set();
  const relay = createServer((client) => {
    const database = connect(Number(port), hostname);
    for (const socket of [client, database]) sockets.add(socket.on('error', () => undefined));
    client.pipe(database).pipe(client);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  const relayPort = relay.address().port;
  const stop = () => {
    relay.close();
    for (const socket of sockets) socket.destroy();
  };
  onTestFinished(stop);
  return {
    url: Object.assign(new URL(url), { host: `127.0.0.1:${relayPort}` }).href,
    stop,
    start: () => once(relay.listen(relayPort, '127.0.0.1'), 'listening'),
  };
}

describe.runIf(process.env.WAYBILLS_TEST_DATABASE_URL)('on PostgreSQL', () => {
  test('servers that start together migrate once, and share one secret', async () => {
    const { location, drop } = await freshDatabase();
    onTestFinished(drop);
    const databases = await Promise.all([1, 2, 3].map(() => openDatabase(location)));
    for (const db of databases) onTestFinished(db.close);
    expect(await databases[0].sql.selectFrom('secrets').selectAll().execute()).toHaveLength(1);
  });

  test('an outage gives 503s and undoes the write that it cut off, and the server recovers', async () => {
    const relay = await relayTo((await serverForTest()).location.url);
    const server = await serverForTest({ location: { url: relay.url }, server: { logger: false } });
    const call = await server.as('clerk');
    const save = ['PUT', `/waybills/${randomUUID()}`, inputFor(), 'key'];
    const statuses = async () => [(await call('GET', '/health')).status, (await call(...save)).status];

    const cutOff = server.db.write(async (writer) => {
      await writer.sql.deleteFrom('sessions').execute();
      relay.stop();
      await sql`select 1`.execute(writer.sql);
    });
    await expect(cutOff).rejects.toThrow();
    expect(await statuses()).toEqual([503, 503]);
    await relay.start();
    expect(await statuses()).toEqual([200, 200]);
  });
});
