import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, and a counter may use a plain LAN address. */
export function newId(): string {
  const random = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) =>
    (slot === 'x' ? random[at]! & 15 : 8 + (random[at]! & 3)).toString(16),
  );
}
