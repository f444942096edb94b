import { notFound, Refused } from '@waybills/domain';

import { endSessions } from '../auth/sessions';
import type { Reader, Tables, Writer } from '../db';

/** One sign-in. It belongs to the whole server, and may be a member of several organisations. */
export type Account = Tables['users'];

export type AccountChanges = { name?: string; passwordHash?: string; disabled?: boolean };

export function findAccount({ sql }: Reader, email: string): Promise<Account | undefined> {
  return sql.selectFrom('users').selectAll().where('email', '=', email.toLowerCase()).executeTakeFirst();
}

export async function requireAccount(reader: Reader, email: string): Promise<Account> {
  const account = await findAccount(reader, email);
  if (!account) throw new Refused(notFound(`user: ${email}`));
  return account;
}

export function afterChanges(account: Account, { name, passwordHash, disabled }: AccountChanges, at: string): Account {
  return {
    ...account,
    name: name ?? account.name,
    passwordHash: passwordHash ?? account.passwordHash,
    disabledAt: disabled === false ? null : (account.disabledAt ?? (disabled ? at : null)),
  };
}

/** A new password and disabling each end the user's sessions at once. */
export async function changeAccount(writer: Writer, account: Account, changes: AccountChanges): Promise<void> {
  const { name, passwordHash, disabledAt } = afterChanges(account, changes, writer.at);
  await writer.sql.updateTable('users').set({ name, passwordHash, disabledAt }).where('id', '=', account.id).execute();
  if (changes.passwordHash || changes.disabled) await endSessions(writer, account.id);
}
