import type { TokenKeeper } from '../api/client';
import type { Vault } from '../platform/ports';

export const NO_TOKENS: TokenKeeper = {
  read: async () => null,
  write: async () => undefined,
  expired: () => undefined,
};

/**
 * Lends one owner's tokens for as long as `isCurrent`. After that a request still under way can neither use, replace
 * nor end the tokens of a later sign-in.
 */
export function lendTokens(vault: Vault, owner: string, isCurrent: () => boolean, expired: () => void): TokenKeeper {
  const read: TokenKeeper['read'] = async () => {
    const tokens = await vault.read();
    return isCurrent() && tokens?.owner === owner ? tokens : null;
  };
  return {
    read,
    expired,
    async write(tokens) {
      if (await read()) await vault.write({ ...tokens, owner });
    },
  };
}
