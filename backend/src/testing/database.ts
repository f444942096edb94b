import { randomUUID } from 'node:crypto';

import pg from 'pg';

import { IN_MEMORY, type DatabaseLocation } from '../db';

export type FreshDatabase = { location: DatabaseLocation; drop(): Promise<void> };

async function run(url: string, statement: string): Promise<void> {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A new database on the PostgreSQL server at `serverUrl`, or without one in `file`. */
export async function freshDatabase(
  file = IN_MEMORY,
  serverUrl = process.env.WAYBILLS_TEST_DATABASE_URL,
): Promise<FreshDatabase> {
  if (!serverUrl) return { location: { file }, drop: async () => undefined };
  const name = `waybills_test_${randomUUID().replaceAll('-', '')}`;
  await run(serverUrl, `create database ${name}`);
  const url = Object.assign(new URL(serverUrl), { pathname: name }).href;
  return { location: { url }, drop: () => run(serverUrl, `drop database ${name} with (force)`) };
}
