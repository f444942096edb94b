import { Refused, type Credentials, type Tokens, type User } from '@waybills/domain';

import type { TokenKeeper } from '../client';
import type { Records } from './records';
import { SAMPLE_PASSWORD } from './sample-directory';

export type Sessions = {
  open(credentials: Credentials): Tokens & { user: User };
  end(refreshToken: string): void;
  /** Whose tokens these are. As over HTTP, an expired access token is refreshed and a dead session is reported. */
  userOf(keeper: TokenKeeper): Promise<User>;
  expireAccessTokens(): void;
  endAll(): void;
};

const unauthenticated = (message: string): Refused => new Refused({ code: 'unauthenticated', message });

export function createSessions(records: Records): Sessions {
  const users = new Map<string, User>();
  let opened = 0;
  let generation = 0;
  const tokensOf = (refreshToken: string): Tokens => ({ refreshToken, accessToken: `${refreshToken}.${generation}` });

  return {
    end: (refreshToken) => void users.delete(refreshToken),
    endAll: () => users.clear(),
    expireAccessTokens: () => void generation++,

    open({ email, password }) {
      const user = records.users.find((held) => held.email === email.trim().toLowerCase());
      if (!user || password !== SAMPLE_PASSWORD) throw unauthenticated('Wrong e-mail or password.');
      const refreshToken = `session-${++opened}`;
      users.set(refreshToken, user);
      return { ...tokensOf(refreshToken), user };
    },

    async userOf(keeper) {
      const held = await keeper.read();
      const user = held && users.get(held.refreshToken);
      if (!held || !user) {
        keeper.expired();
        throw unauthenticated('Sign in again.');
      }
      const fresh = tokensOf(held.refreshToken);
      if (fresh.accessToken !== held.accessToken) await keeper.write(fresh);
      return user;
    },
  };
}
