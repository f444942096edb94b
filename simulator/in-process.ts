import { hashSync } from '@node-rs/argon2';
import axios, { type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import type { InjectOptions } from 'fastify';

import { buildApp } from '../backend/src/app';
import { IN_MEMORY, openDatabase, type Database } from '../backend/src/db';
import { seedDirectory, setDemoPassword, setDemoServiceKey } from '../backend/src/demo';

export const SERVER_URL = 'https://waybills.test';
export const PASSWORD = 'made-up-password';
export const SERVICE_KEY = 'made-up-service-key';

/** A hash carries its own cost, and this one costs next to nothing. */
const PASSWORD_HASH = hashSync(PASSWORD, { memoryCost: 8, timeCost: 1 });

export type Request = { method: string; url: string; headers: Record<string, string>; body?: string };
export type Reply = { status: number; body: string };

export type InProcessServer = { db: Database; answer(request: Request): Promise<Reply>; close(): Promise<void> };

/** The real server with the demo's directory, in memory and without a socket. */
export async function startInProcess(now: () => number): Promise<InProcessServer> {
  const db = await openDatabase({ file: IN_MEMORY }, now);
  await db.write(async (writer) => {
    await seedDirectory(writer);
    await setDemoPassword(writer, PASSWORD_HASH);
    await setDemoServiceKey(writer, SERVICE_KEY);
  });
  const app = await buildApp({ db });
  return {
    db,
    close: () => app.close().then(db.close),
    async answer(request) {
      const { statusCode, body } = await app.inject({ ...request } as InjectOptions);
      return { status: statusCode, body };
    },
  };
}

export function requestOf(config: InternalAxiosRequestConfig): Request {
  const headers = Object.entries(config.headers.toJSON(true)).map(([name, value]) => [name.toLowerCase(), value]);
  return {
    method: config.method!.toUpperCase(),
    url: axios.getUri(config).slice(SERVER_URL.length),
    headers: Object.fromEntries(headers),
    body: config.data,
  };
}

export function responseOf(config: InternalAxiosRequestConfig, { status, body }: Reply): AxiosResponse {
  return { config, status, statusText: '', headers: {}, data: body };
}
