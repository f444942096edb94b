import {
  forbidden,
  invalid,
  membershipForBranch,
  notFound,
  Refused,
  type Membership,
  type User,
  type Waybill,
} from '@waybills/domain';

import type { Records } from './records';

/** One signed-in user's view of the records. Each check throws the refusal that the server would give. */
export type Caller = {
  records: Records;
  user: User;
  memberships: Membership[];
  inBranch(branchId: string): Membership;
  /** The id may be left out by a user of one organisation. */
  inOrganization(orgId: string | undefined): Membership;
  waybill(id: string): Waybill;
  waybillsOf(branchId: string): Waybill[];
  /** Runs a write once for its key, and gives the same reply from then on. */
  once<Reply>(key: string, request: unknown, write: () => Reply): Reply;
};

export function callerOf(records: Records, user: User): Caller {
  const memberships = records.memberships.filter(({ userId }) => userId === user.id);
  const inOwnOrganization = (record?: { orgId: string }): boolean =>
    memberships.some(({ orgId }) => orgId === record?.orgId);

  function inBranch(branchId: string): Membership {
    const membership = membershipForBranch(memberships, branchId);
    if (membership) return membership;
    const isKnown = inOwnOrganization(records.branches.find(({ id }) => id === branchId));
    throw new Refused(isKnown ? forbidden('You do not work in this branch.') : notFound('branch'));
  }

  return {
    records,
    user,
    memberships,
    inBranch,

    inOrganization(orgId) {
      const [membership, another] = memberships.filter((held) => orgId === undefined || held.orgId === orgId);
      if (another) throw new Refused(invalid({ orgId: 'Say which organisation' }));
      if (!membership) throw new Refused(notFound('organisation'));
      return membership;
    },

    waybill(id) {
      const waybill = records.waybills.get(id);
      if (!waybill || !inOwnOrganization(waybill)) throw new Refused(notFound('waybill'));
      inBranch(waybill.branchId);
      return waybill;
    },

    waybillsOf(branchId) {
      inBranch(branchId);
      return [...records.waybills.values()].filter((waybill) => waybill.branchId === branchId);
    },

    once<Reply>(key: string, asked: unknown, write: () => Reply) {
      const slot = `${user.id} ${key}`;
      const request = JSON.stringify(asked);
      const earlier = records.replies.get(slot) ?? { request, reply: write() };
      if (earlier.request !== request) throw new Refused(invalid({ 'Idempotency-Key': 'Used for another request' }));
      records.replies.set(slot, earlier);
      return earlier.reply as Reply;
    },
  };
}
