import { hash, verify } from '@node-rs/argon2';

/** Argon2id at the library's defaults, which are OWASP's. It is slow, so call it outside a write. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

/** Takes as long when there is no such user, so that the time does not tell which e-mails exist. */
export async function passwordMatches(passwordHash: string | null | undefined, password: string): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  await hashPassword(password);
  return false;
}
