import { Refused, type Branch, type City, type Refusal, type Tokens, type WaybillInput } from '@waybills/domain';
import { sampleInput } from '@waybills/domain/testing';
import { randomUUID } from 'node:crypto';

import type { Client, Connect, TokenKeeper } from '@/src/api/client';
import { createHttpClient } from '@/src/api/http-client';
import { SAMPLE_PASSWORD } from '@/src/api/memory/sample-directory';
import { createStandIn } from '@/src/api/memory/stand-in';

import { ACCESS_TOKEN_MS } from '../../backend/src/auth/tokens';
import { PASSWORD, requestOf, responseOf, SERVER_URL, SERVICE_KEY, startInProcess } from '../in-process';

/** One of the two things that stand behind the client interface, with what a test may do behind a client's back. */
export type Backend = {
  connect: Connect;
  password: string;
  lock(waybillId: string): Promise<unknown>;
  leaveOnly(userId: string, branchId: string): Promise<unknown>;
  expireTokens(): void;
  close(): Promise<void>;
};

export const TODAY = '2025-03-14';
const NOON = new Date(2025, 2, 14, 12).getTime();

export async function startStandIn(): Promise<Backend> {
  const standIn = createStandIn(() => NOON);
  return {
    connect: standIn.connect,
    password: SAMPLE_PASSWORD,
    lock: async (id) => standIn.lock(id),
    leaveOnly: async (userId, branchId) => standIn.setMembership(userId, { branchIds: [branchId] }),
    expireTokens: standIn.expireTokens,
    close: async () => undefined,
  };
}

export async function startRealServer(): Promise<Backend> {
  let now = NOON;
  const { answer, db, close } = await startInProcess(() => now);
  const headers = { authorization: `Bearer ${SERVICE_KEY}` };
  return {
    connect: (url, tokens) =>
      createHttpClient(url, tokens, async (config) => responseOf(config, await answer(requestOf(config)))),
    password: PASSWORD,
    lock: (id) => answer({ method: 'POST', url: `/api/integration/waybills/${id}/lock`, headers }),
    leaveOnly: (userId, branchId) =>
      db.write(({ sql }) =>
        sql
          .updateTable('memberships')
          .set({ branchIds: JSON.stringify([branchId]) })
          .where('userId', '=', userId)
          .execute(),
      ),
    expireTokens: () => void (now += ACCESS_TOKEN_MS),
    close,
  };
}

export const BACKENDS = [
  { name: 'the stand-in', start: startStandIn },
  { name: 'axios on the real server', start: startRealServer },
];

export type Keeper = TokenKeeper & { tokens: Tokens | null; isExpired: boolean };

export function createKeeper(): Keeper {
  const keeper: Keeper = {
    tokens: null,
    isExpired: false,
    read: async () => keeper.tokens,
    write: async (tokens) => void (keeper.tokens = tokens),
    expired: () => void (keeper.isExpired = true),
  };
  return keeper;
}

export type SignedIn = {
  client: Client;
  keeper: Keeper;
  cities: City[];
  branch(code: string): Branch;
  /** A complete waybill with a number of its own, in SH01 or else in the user's only branch. */
  input(changes?: Partial<WaybillInput>): WaybillInput;
  create(changes?: Partial<WaybillInput>): ReturnType<Client['saveWaybill']>;
};

export async function signIn(
  { connect, password }: Pick<Backend, 'connect' | 'password'>,
  login: string,
): Promise<SignedIn> {
  const keeper = createKeeper();
  const client = connect(SERVER_URL, keeper);
  keeper.tokens = await client.signIn({ email: `${login}@demo.test`, password });
  const [branches, cities] = await Promise.all([client.branches(), client.cities()]);
  const branch = (code: string): Branch => branches.find((held) => held.code === code)!;
  const { id: branchId, cityId } = branch('SH01') ?? branches[0];

  const input: SignedIn['input'] = (changes) =>
    sampleInput({
      branchId,
      originCityId: cityId,
      destCityId: cityId,
      number: `T-${randomUUID().slice(0, 18)}`,
      ...changes,
    });
  const create: SignedIn['create'] = (changes) => client.saveWaybill(randomUUID(), input(changes), randomUUID());
  return { client, keeper, cities, branch, input, create };
}

/** The refusal that a call must end in. */
export async function refusalOf(call: Promise<unknown>): Promise<Refusal> {
  const error = await call.then(
    () => new Error('The call was not refused.'),
    (thrown: unknown) => thrown,
  );
  if (error instanceof Refused) return error.refusal;
  throw error;
}
