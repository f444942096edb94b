import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Vault } from './ports';

const KEY = 'tokens';

export const vault: Vault = {
  read: async () => JSON.parse((await getItemAsync(KEY)) ?? 'null'),
  write: (tokens) => setItemAsync(KEY, JSON.stringify(tokens)),
  clear: () => deleteItemAsync(KEY),
};
