import { afterPartySave, allowed, invalid, judgePartySave, Refused } from '@waybills/domain';

import type { Client } from '../client';
import type { Caller } from './caller';
import { pageOfChanges } from './paging';

type Calls = Pick<Client, 'profile' | 'branches' | 'cities' | 'parties' | 'saveParty'>;

export function directoryCalls({ records, user, memberships, inOrganization, once }: Caller): Calls {
  const orgIds = memberships.map(({ orgId }) => orgId);
  const branchIds = memberships.flatMap((membership) => membership.branchIds);

  return {
    profile: async () => ({
      user,
      memberships,
      organizations: records.organizations.filter(({ id }) => orgIds.includes(id)),
    }),
    branches: async () => records.branches.filter(({ id }) => branchIds.includes(id)),
    cities: async () => records.cities.filter(({ orgId }) => orgIds.includes(orgId)),

    async parties(query) {
      const wanted = query.orgId ? [inOrganization(query.orgId).orgId] : orgIds;
      const parties = [...records.parties.values()].filter(({ orgId }) => wanted.includes(orgId));
      return pageOfChanges(parties, query);
    },

    async saveParty(id, body, key) {
      const stored = records.parties.get(id) ?? null;
      const { orgId, role } = inOrganization(stored?.orgId ?? body.orgId);
      return once(key, ['party', id, body], () => {
        const input = allowed(judgePartySave(role, stored, body));
        if (input.cityId && !records.cities.some((city) => city.id === input.cityId && city.orgId === orgId)) {
          throw new Refused(invalid({ cityId: 'No such city' }));
        }
        const party = afterPartySave(input, { id, orgId, at: records.tick() });
        records.parties.set(id, party);
        return party;
      });
    },
  };
}
