import { instantOf, type Reader, type Tables, type Writer } from '../db';

export const THROTTLE_MINUTES = 15;
export const FAILURES_ALLOWED = { together: 5, account: 25, address: 50 } as const;

/** The e-mail is hashed, since people sometimes type their password there. */
export type Attempt = Omit<Tables['signInFailures'], 'at'>;

const windowStart = (now: number): string => instantOf(now - THROTTLE_MINUTES * 60_000);

/**
 * Each account gets a few tries from each address. When many have failed for the account, or from the address, that
 * drops to one try, and never to none: a stranger cannot lock a user out, nor one clerk a branch that shares an address.
 */
export async function isThrottled({ sql }: Reader, attempt: Attempt, now: number): Promise<boolean> {
  const failures = async (filter: Partial<Attempt>): Promise<number> => {
    const { count } = await sql
      .selectFrom('signInFailures')
      .select(({ fn }) => fn.countAll<number>().as('count'))
      .where((where) => where.and(filter))
      .where('at', '>', windowStart(now))
      .executeTakeFirstOrThrow();
    return count;
  };
  const together = await failures(attempt);
  if (together === 0) return false;
  return (
    together >= FAILURES_ALLOWED.together ||
    (await failures({ emailHash: attempt.emailHash })) >= FAILURES_ALLOWED.account ||
    (await failures({ address: attempt.address })) >= FAILURES_ALLOWED.address
  );
}

export async function recordFailure({ sql }: Writer, attempt: Attempt, now: number): Promise<void> {
  await sql.deleteFrom('signInFailures').where('at', '<=', windowStart(now)).execute();
  await sql
    .insertInto('signInFailures')
    .values({ ...attempt, at: instantOf(now) })
    .execute();
}

export async function forgetFailures({ sql }: Writer, attempt: Attempt): Promise<void> {
  await sql
    .deleteFrom('signInFailures')
    .where((where) => where.and(attempt))
    .execute();
}
