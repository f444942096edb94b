import { localDate, type Branch, type City, type Waybill } from '@waybills/domain';
import { sampleInput } from '@waybills/domain/testing';
import { randomUUID } from 'node:crypto';

import { PASSWORD, SERVICE_KEY, USERS, type DemoUser } from './demo-server';

export type Send = <Reply>(method: string, path: string, body?: object) => Promise<Reply>;

/** A signed-in user's direct line to the server, for setting a scene and checking what was stored. */
export type Api = {
  send: Send;
  cities: City[];
  branch(code: string): Branch;
  /** Stores a complete made-up waybill with a number of its own. `changes` may hold an `id` and `version` to edit one. */
  save(branchCode: string, changes?: Partial<Waybill>): Promise<Waybill>;
  find(branchCode: string, q: string): Promise<Waybill[]>;
};

function sendAs(url: string, token: string): Send {
  return async (method, path, body) => {
    const headers = { authorization: `Bearer ${token}`, ...(body && { 'content-type': 'application/json' }) };
    const response = await fetch(`${url}/api${path}`, { method, headers, body: body && JSON.stringify(body) });
    const text = await response.text();
    if (!response.ok) throw new Error(`${method} ${path}: ${response.status} ${text}`);
    return JSON.parse(text || 'null');
  };
}

/** The wider system of the first organisation. */
export function widerSystem(url: string): Send {
  return sendAs(url, SERVICE_KEY);
}

export async function openApi(url: string, user: DemoUser): Promise<Api> {
  const { accessToken } = await sendAs(url, '')<{ accessToken: string }>('POST', '/auth/login', {
    email: USERS[user],
    password: PASSWORD,
  });
  const send = sendAs(url, accessToken);
  const list = async <Item>(path: string): Promise<Item[]> => (await send<{ items: Item[] }>('GET', path)).items;
  const [branches, cities] = await Promise.all([list<Branch>('/branches?limit=200'), list<City>('/cities?limit=200')]);

  function branch(code: string): Branch {
    const found = branches.find((held) => held.code === code);
    if (!found) throw new Error(`${user} does not work in ${code}.`);
    return found;
  }

  return {
    send,
    cities,
    branch,
    find: (branchCode, q) => list(`/waybills?${new URLSearchParams({ branchId: branch(branchCode).id, q })}`),
    save(branchCode, changes = {}) {
      const { id: branchId, cityId } = branch(branchCode);
      const id = changes.id ?? randomUUID();
      const route = { originCityId: cityId, destCityId: cities.find((city) => city.id !== cityId)!.id };
      const input = sampleInput({ branchId, ...route, number: `T-${id.slice(0, 8)}`, date: localDate(Date.now()) });
      return send('PUT', `/waybills/${id}`, { ...input, ...changes });
    },
  };
}
