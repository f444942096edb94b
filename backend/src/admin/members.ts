import { randomUUID } from 'node:crypto';

import { forbidden, notFound, Refused, ROLES, userSchema } from '@waybills/domain';
import * as z from 'zod';

import { hashPassword } from '../auth/passwords';
import type { Reader, Writer } from '../db';
import { afterChanges, changeAccount, findAccount, type Account, type AccountChanges } from './accounts';
import { listBranches } from './branches';
import type { UserInput } from './inputs';
import { saveMembership, standingOf } from './memberships';
import { outcomeOf, type Outcome } from './outcome';

/** A user as one organisation sees them. */
export const memberSchema = userSchema.extend({
  role: z.enum(ROLES),
  branches: z.array(z.string()).describe('Branch codes'),
  disabled: z.boolean(),
  hasPassword: z.boolean(),
});
export type Member = z.infer<typeof memberSchema>;

export type MemberInput = Omit<UserInput, 'password'> & AccountChanges;

/** Hashing is slow, so it is done before the write starts. */
export async function withHashedPassword({ password, ...input }: UserInput): Promise<MemberInput> {
  return { ...input, passwordHash: password && (await hashPassword(password)) };
}

export async function listMembers(reader: Reader, orgId: string, email?: string): Promise<Member[]> {
  const codeById = new Map((await listBranches(reader, orgId)).map(({ id, code }) => [id, code]));
  const rows = await reader.sql
    .selectFrom('memberships')
    .innerJoin('users', 'users.id', 'memberships.userId')
    .select(['id', 'email', 'name', 'role', 'branchIds', 'disabledAt', 'passwordHash'])
    .where('orgId', '=', orgId)
    .$if(email !== undefined, (query) => query.where('email', '=', email!))
    .orderBy('email')
    .execute();
  return rows.map(({ branchIds, disabledAt, passwordHash, ...user }) => ({
    ...user,
    branches: (JSON.parse(branchIds) as string[]).flatMap((id) => codeById.get(id) ?? []),
    disabled: disabledAt !== null,
    hasPassword: passwordHash !== null,
  }));
}

/** Another organisation's user is no more found than one who does not exist. */
export async function requireMember(reader: Reader, orgId: string, email: string): Promise<Member> {
  const [member] = await listMembers(reader, orgId, email);
  if (!member) throw new Refused(notFound(`user: ${email}`));
  return member;
}

async function addMember(writer: Writer, orgId: string, input: MemberInput): Promise<Outcome> {
  const blank: Account = {
    id: randomUUID(),
    email: input.email,
    name: input.name,
    passwordHash: null,
    disabledAt: null,
  };
  await writer.sql
    .insertInto('users')
    .values(afterChanges(blank, input, writer.at))
    .execute();
  return saveMembership(writer, orgId, blank.id, input);
}

/**
 * Saves a user on one organisation's behalf. Whoever sets a password can sign in with it, and would then be inside
 * the user's other organisations too. So an organisation changes only accounts that are its own alone, and it takes
 * in none from another: `waybills membership add` does that.
 */
export async function saveMember(writer: Writer, orgId: string, input: MemberInput): Promise<Outcome> {
  const account = await findAccount(writer, input.email);
  if (!account) return addMember(writer, orgId, input);

  const { membership, elsewhere } = await standingOf(writer, orgId, account.id);
  if (!membership) {
    throw new Refused(
      forbidden(`${input.email} belongs to another organisation. Share the user with “waybills membership add”.`),
    );
  }
  const accountChanged = outcomeOf(account, afterChanges(account, input, writer.at)) === 'changed';
  if (accountChanged && elsewhere) {
    throw new Refused(
      forbidden(`${input.email} is shared with another organisation. Only “waybills user” can change the account.`),
    );
  }
  if (accountChanged) await changeAccount(writer, account, input);
  const outcome = await saveMembership(writer, orgId, account.id, input);
  return accountChanged ? 'changed' : outcome;
}
