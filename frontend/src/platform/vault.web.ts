import type { Vault } from './ports';

const KEY = 'waybills.tokens';

/** A browser has no keychain. The content security policy keeps foreign scripts away from these. */
export const vault: Vault = {
  read: async () => JSON.parse(localStorage.getItem(KEY) ?? 'null'),
  write: async (tokens) => localStorage.setItem(KEY, JSON.stringify(tokens)),
  clear: async () => localStorage.removeItem(KEY),
};
