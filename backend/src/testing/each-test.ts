import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { Branch, Waybill, WaybillInput } from '@waybills/domain';
import { expect, onTestFinished } from 'vitest';

import { openDatabase } from '../db';
import { seedDemo } from '../demo';
import { freshDatabase } from './database';
import { inputFor } from './inputs';
import { startTestServer, TEST_SERVICE_KEY, type Call, type TestServer, type TestServerOptions } from './server';

/** A test server that is closed when the running test ends. */
export async function serverForTest(options?: TestServerOptions): Promise<TestServer> {
  const server = await startTestServer(options);
  onTestFinished(server.close);
  return server;
}

export function fileForTest(): string {
  const folder = mkdtempSync(join(tmpdir(), 'waybills-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return join(folder, 'waybills.db');
}

/** Two servers with connections of their own to one database, as two processes would have. */
export async function twoServers(now?: () => number): Promise<[TestServer, TestServer]> {
  const first = await serverForTest({ file: fileForTest(), now });
  return [first, await serverForTest({ location: first.location, now })];
}

/** A server on the whole demo, with `count` waybills in SH01. */
export async function demoForTest(count: number): Promise<TestServer> {
  const { location, drop } = await freshDatabase(fileForTest());
  onTestFinished(drop);
  const db = await openDatabase(location);
  await seedDemo(db, { password: 'made-up-password', serviceKey: TEST_SERVICE_KEY, count }).finally(db.close);
  return serverForTest({ location });
}

export async function addWaybill(call: Call, changes?: Partial<WaybillInput>, branch?: Branch): Promise<Waybill> {
  const { status, body } = await call('PUT', `/waybills/${randomUUID()}`, inputFor(changes, branch));
  expect(status, body.message).toBe(200);
  return body;
}

/** Every item of a list, page by page. `path` already has a query string. */
export async function walk<Item = Waybill>(call: Call, path: string): Promise<Item[]> {
  const items: Item[] = [];
  let cursor = '';
  do {
    const { status, body } = await call('GET', `${path}&cursor=${cursor}`);
    expect(status, body.message).toBe(200);
    items.push(...body.items);
    cursor = body.nextCursor;
  } while (cursor);
  return items;
}
