import { Refused, type Credentials, type Refusal, type Tokens } from '@waybills/domain';

import type { Database, Reader } from '../db';
import { passwordMatches } from './passwords';
import { hashToken } from './secrets';
import { openSession } from './sessions';
import { forgetFailures, isThrottled, recordFailure, THROTTLE_MINUTES } from './throttle';
import type { TokenMint } from './tokens';

const WRONG: Refusal = { code: 'unauthenticated', message: 'Wrong e-mail or password.' };
const THROTTLED: Refusal = {
  code: 'throttled',
  message: `Too many wrong passwords. Try again in ${THROTTLE_MINUTES} minutes.`,
};

function activeUser({ sql }: Reader, email: string): Promise<{ id: string; passwordHash: string | null } | undefined> {
  return sql
    .selectFrom('users')
    .select(['id', 'passwordHash'])
    .where('email', '=', email)
    .where('disabledAt', 'is', null)
    .executeTakeFirst();
}

/** An unknown e-mail, a disabled user and a wrong password all get the same answer. */
export async function signIn(
  db: Database,
  mint: TokenMint,
  { email, password }: Credentials,
  address: string,
): Promise<Tokens> {
  const attempt = { emailHash: hashToken(email), address };
  if (await isThrottled(db, attempt, db.now())) throw new Refused(THROTTLED);
  const checked = await activeUser(db, email);
  const matches = await passwordMatches(checked?.passwordHash, password);

  // Both are read again, because other guesses or a password reset may have come in while the hash was computed.
  const tokens = await db.write(async (writer) => {
    if (await isThrottled(writer, attempt, db.now())) throw new Refused(THROTTLED);
    const user = await activeUser(writer, email);
    if (!matches || !user || user.passwordHash !== checked?.passwordHash) {
      await recordFailure(writer, attempt, db.now());
      return null;
    }
    await forgetFailures(writer, attempt);
    return openSession(writer, mint, user.id);
  });
  if (!tokens) throw new Refused(WRONG);
  return tokens;
}
