import {
  afterLock,
  afterPartySave,
  afterVoid,
  lockRefusal,
  partyInputSchema,
  Refused,
  totalCents,
  type Membership,
  type Party,
  type Waybill,
} from '@waybills/domain';
import { sampleWaybill } from '@waybills/domain/testing';

import { storeWaybill, type Records } from './records';

/** What other users and the wider system do behind a device's back. */
export type Others = {
  /** The domain's sample waybill with an id and number of its own, and with these changes. */
  addWaybill(changes?: Partial<Waybill>): Waybill;
  editWaybill(id: string, changes: Partial<Waybill>): Waybill;
  voidWaybill(id: string, reason: string): Waybill;
  lock(id: string): Waybill;
  /** Adds a party, or changes the one with the given id. */
  putParty(changes?: Partial<Party>): Party;
  /** Changes or adds a user's membership, by default in the first organisation. */
  setMembership(userId: string, changes: Partial<Omit<Membership, 'userId'>>): void;
};

export function createOthers(records: Records): Others {
  let made = 0;
  const nextId = (): string => `00000000-0000-4000-9000-${String(++made).padStart(12, '0')}`;
  const supervisor = records.users.find(({ id }) => id === 'user-supervisor')!;
  const stored = (id: string): Waybill => records.waybills.get(id)!;
  const store = (waybill: Waybill): Waybill =>
    storeWaybill(records, { ...waybill, totalCents: totalCents(waybill) }, supervisor);

  return {
    addWaybill(changes = {}) {
      const [id, at] = [nextId(), records.tick()];
      const number = `SAMPLE-${String(made).padStart(4, '0')}`;
      return store(sampleWaybill({ id, number, createdAt: at, updatedAt: at, ...changes }));
    },

    editWaybill: (id, changes) =>
      store({ ...stored(id), ...changes, version: stored(id).version + 1, updatedAt: records.tick() }),

    voidWaybill: (id, reason) => store(afterVoid(stored(id), reason, records.tick())),

    lock(id) {
      const refusal = lockRefusal(stored(id));
      if (refusal) throw new Refused(refusal);
      if (stored(id).status === 'locked') return stored(id);
      return storeWaybill(records, afterLock(stored(id), records.tick()), null);
    },

    putParty({ id = nextId(), ...changes } = {}) {
      const wanted = {
        orgId: 'org',
        type: 'consignee',
        name: 'Sample Hardware',
        ...records.parties.get(id),
        ...changes,
      };
      const input = partyInputSchema.parse({ ...wanted, id: undefined });
      const party = afterPartySave(input, { id, orgId: wanted.orgId, at: records.tick() });
      records.parties.set(id, party);
      return party;
    },

    setMembership(userId, { orgId = 'org', ...changes }) {
      const held = records.memberships.find((membership) => membership.userId === userId && membership.orgId === orgId);
      const rest = records.memberships.filter((membership) => membership !== held);
      records.memberships = [...rest, { userId, orgId, role: 'clerk', branchIds: [], ...held, ...changes }];
    },
  };
}
