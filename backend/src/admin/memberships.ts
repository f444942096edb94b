import { invalid, notFound, Refused } from '@waybills/domain';

import type { Reader, Tables, Writer } from '../db';
import { changeAccount, requireAccount } from './accounts';
import { listBranches } from './branches';
import type { MembershipInput } from './inputs';
import { outcomeOf, type Outcome } from './outcome';

type Standing = { membership: Tables['memberships'] | undefined; elsewhere: boolean };

/** A user's membership of this organisation, and whether they have one of any other. */
export async function standingOf({ sql }: Reader, orgId: string, userId: string): Promise<Standing> {
  const all = await sql.selectFrom('memberships').selectAll().where('userId', '=', userId).execute();
  return {
    membership: all.find((membership) => membership.orgId === orgId),
    elsewhere: all.some((membership) => membership.orgId !== orgId),
  };
}

async function branchIdsOf(reader: Reader, orgId: string, codes: string[]): Promise<string[]> {
  const branches = await listBranches(reader, orgId);
  const unknown = codes.filter((code) => !branches.some((branch) => branch.code === code));
  if (unknown.length > 0) throw new Refused(invalid({ branches: `No branch has the code ${unknown.join(' or ')}` }));
  return branches.filter(({ code }) => codes.includes(code)).map(({ id }) => id);
}

export async function saveMembership(
  writer: Writer,
  orgId: string,
  userId: string,
  { role, branches }: Omit<MembershipInput, 'email'>,
): Promise<Outcome> {
  const { membership: stored } = await standingOf(writer, orgId, userId);
  const branchIds = branches ? JSON.stringify(await branchIdsOf(writer, orgId, branches)) : (stored?.branchIds ?? '[]');
  const membership = { userId, orgId, role, branchIds };
  await writer.sql
    .insertInto('memberships')
    .values(membership)
    .onConflict((conflict) => conflict.columns(['userId', 'orgId']).doUpdateSet({ role, branchIds }))
    .execute();
  return outcomeOf(stored, membership);
}

/**
 * An account always stays with some organisation: with none, any other could claim it, and with it the name on old
 * waybills. So a user's only membership is emptied instead, and the account disabled.
 */
export async function removeMembership(writer: Writer, orgId: string, email: string): Promise<'removed' | 'disabled'> {
  const account = await requireAccount(writer, email);
  const { membership, elsewhere } = await standingOf(writer, orgId, account.id);
  if (!membership) throw new Refused(notFound(`user: ${account.email}`));
  if (elsewhere) {
    await writer.sql.deleteFrom('memberships').where('userId', '=', account.id).where('orgId', '=', orgId).execute();
    return 'removed';
  }
  await saveMembership(writer, orgId, account.id, { role: membership.role, branches: [] });
  await changeAccount(writer, account, { disabled: true });
  return 'disabled';
}
