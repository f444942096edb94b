import type { Tokens } from '@waybills/domain';
import type { FastifyInstance, InjectOptions } from 'fastify';

import { buildApp, type AppOptions } from '../app';
import { openSession } from '../auth/sessions';
import { openTokenMint } from '../auth/tokens';
import { openDatabase, type Database, type DatabaseLocation } from '../db';
import { seedDirectory, setDemoServiceKey, USERS } from '../demo';
import { freshDatabase } from './database';

export const TEST_SERVICE_KEY = 'test-service-key';

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- a test asserts on whatever came back
export type Answer = { status: number; body: any };
export type Method = NonNullable<InjectOptions['method']>;

/** A request to a path under `/api`. `key` is its idempotency key. */
export type Call = (method: Method, path: string, body?: unknown, key?: string) => Promise<Answer>;

export type TestServer = {
  app: FastifyInstance;
  db: Database;
  location: DatabaseLocation;
  /** Signs a user in without the cost of a password. */
  openSession(userId: string): Promise<Tokens>;
  /** Calls with this bearer token, or with none. */
  withToken(token?: string): Call;
  as(user: keyof typeof USERS): Promise<Call>;
  close(): Promise<void>;
};

export type TestServerOptions = Pick<AppOptions, 'server'> & {
  now?: () => number;
  /** A database that is already set up, such as another test server's. */
  location?: DatabaseLocation;
  /** Where to keep a fresh SQLite database, when memory will not do. */
  file?: string;
};

/**
 * The real server on a fresh database that holds the demo's directory, and no parties or waybills. It is PostgreSQL
 * when WAYBILLS_TEST_DATABASE_URL is set.
 */
export async function startTestServer({ now, server, file, location }: TestServerOptions = {}): Promise<TestServer> {
  const fresh = location ? null : await freshDatabase(file);
  location ??= fresh!.location;
  const db = await openDatabase(location, now);
  if (fresh) {
    await db.write(async (writer) => {
      await seedDirectory(writer);
      await setDemoServiceKey(writer, TEST_SERVICE_KEY);
    });
  }
  const app = await buildApp({ db, server });
  const mint = await openTokenMint(db);

  const open = (userId: string): Promise<Tokens> => db.write((writer) => openSession(writer, mint, userId));
  const withToken =
    (token?: string): Call =>
    async (method, path, body, key) => {
      const headers = {
        'content-type': 'application/json',
        ...(token && { authorization: `Bearer ${token}` }),
        ...(key && { 'idempotency-key': key }),
      };
      const reply = await app.inject({ method, url: `/api${path}`, headers, payload: JSON.stringify(body) });
      return { status: reply.statusCode, body: reply.body === '' ? null : reply.json() };
    };

  return {
    app,
    db,
    location,
    openSession: open,
    withToken,
    as: async (user) => withToken((await open(USERS[user].id)).accessToken),
    async close() {
      await app.close();
      await db.close();
      await fresh?.drop();
    },
  };
}
