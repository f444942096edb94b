import { forbidden, membershipForBranch, notFound, Refused, type Membership } from '@waybills/domain';

import type { Reader } from '../db';
import type { Caller } from './caller';

/** Another organisation's records do not exist, as far as the caller can tell. */
export function orgAccess({ memberships }: Caller, orgId: string | undefined, what: string): Membership {
  const membership = memberships.find((held) => held.orgId === orgId);
  if (!membership) throw new Refused(notFound(what));
  return membership;
}

/** The membership by which the caller works in a branch. `what` names the record that was asked for. */
export async function branchAccess(
  { sql }: Reader,
  caller: Caller,
  branchId: string,
  what = 'branch',
): Promise<Membership> {
  const membership = membershipForBranch(caller.memberships, branchId);
  if (membership) return membership;
  const branch = await sql.selectFrom('branches').select('orgId').where('id', '=', branchId).executeTakeFirst();
  orgAccess(caller, branch?.orgId, what);
  throw new Refused(forbidden('You do not have access to this branch.'));
}

export const orgIdsOf = ({ memberships }: Caller): string[] => memberships.map(({ orgId }) => orgId);

export const branchIdsOf = ({ memberships }: Caller): string[] => memberships.flatMap(({ branchIds }) => branchIds);
