/** Tokens, ops, open forms and caches belong to one server and user. */
export function ownerOf(serverUrl: string, userId: string): string {
  return `${serverUrl}|${userId}`;
}

/** The cache of memberships, branches and cities. Without it nothing can be entered offline. */
export const DIRECTORY_FILE = 'directory';

/** Every key on the device, or the start of a family of keys. Unsynced work stands apart from what can be reloaded. */
export const KEYS = {
  session: 'session',
  installation: 'installation',
  numbers: (serverUrl: string, branchId: string) => `numbers|${serverUrl}|${branchId}`,
  preferences: (owner: string) => `preferences|${owner}`,
  queue: (owner: string) => `work|${owner}|queue|`,
  forms: (owner: string) => `work|${owner}|form|`,
  setAside: (key: string, id: string) => `set-aside|${key}|${id}`,
  allCaches: 'cache|',
  caches: (owner: string) => `cache|${owner}|`,
} as const;
