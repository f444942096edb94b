import { refusalSchema, Refused, tokensSchema, type Tokens } from '@waybills/domain';
import { create, type AxiosAdapter, type AxiosInstance, type AxiosRequestConfig } from 'axios';
import type * as z from 'zod';

import { Unreachable, type TokenKeeper } from './client';

const TIMEOUT_MS = 15_000;

type Send = <Reply>(request: AxiosRequestConfig, reply: z.ZodType<Reply>) => Promise<Reply>;

export type Transport = {
  /** A request that needs no sign-in. */
  open: Send;
  /** A request with the access token, tried once more after a refresh if that has run out. */
  signed: Send;
};

const isUnauthenticated = (error: unknown): boolean =>
  error instanceof Refused && error.refusal.code === 'unauthenticated';

export function createTransport(serverUrl: string, keeper: TokenKeeper, adapter?: AxiosAdapter): Transport {
  // Made by the first request, so that axios does not load before the cached list is shown.
  let http: AxiosInstance | undefined;
  let refreshing: Promise<Tokens> | null = null;

  // A captive portal can answer with any status, so only a body in our own shapes counts as an answer.
  const open: Send = async (request, reply) => {
    http ??= create({ baseURL: `${serverUrl}/api`, timeout: TIMEOUT_MS, validateStatus: null, adapter });
    const { status, data } = await http.request(request).catch(() => {
      throw new Unreachable();
    });
    if (status >= 500) throw new Unreachable('The server is busy or restarting.');
    const refusal = status >= 400 ? refusalSchema.safeParse(data).data : undefined;
    if (refusal) throw new Refused(refusal);
    const answer = reply.safeParse(data);
    if (status >= 300 || !answer.success) throw new Unreachable('Something other than the waybill server answered.');
    return answer.data;
  };

  async function storedTokens(): Promise<Tokens> {
    // A locked iPhone cannot read its keychain, and that is no sign-out.
    const tokens = await keeper.read().catch(() => {
      throw new Unreachable('The sign-in could not be read on this device.');
    });
    if (tokens) return tokens;
    keeper.expired();
    throw new Refused({ code: 'unauthenticated', message: 'Sign in again.' });
  }

  async function refresh(stale: Tokens): Promise<Tokens> {
    const { accessToken, refreshToken } = await storedTokens();
    if (accessToken !== stale.accessToken) return { accessToken, refreshToken };
    try {
      const tokens = await open({ method: 'POST', url: '/auth/refresh', data: { refreshToken } }, tokensSchema);
      // The old refresh token stays good until the new one is used, so a failed write only costs another refresh.
      await keeper.write(tokens).catch(() => undefined);
      return tokens;
    } catch (error) {
      throw error instanceof Refused && !isUnauthenticated(error) ? new Unreachable(error.message) : error;
    }
  }

  const signed: Send = async (request, reply) => {
    const attempt = ({ accessToken }: Tokens): Promise<z.output<typeof reply>> =>
      open({ ...request, headers: { ...request.headers, Authorization: `Bearer ${accessToken}` } }, reply);
    const tokens = await storedTokens();
    try {
      return await attempt(tokens);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
    }
    try {
      refreshing ??= refresh(tokens).finally(() => (refreshing = null));
      return await attempt(await refreshing);
    } catch (error) {
      if (isUnauthenticated(error)) keeper.expired();
      throw error;
    }
  };

  return { open, signed };
}
