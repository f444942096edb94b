import {
  afterPrint,
  afterSave,
  afterVoid,
  allowed,
  invalid,
  isPastShipment,
  judgeSave,
  judgeVoid,
  localDate,
  matchesSearch,
  newestFirst,
  normalizeNumber,
  NUMBER_USED,
  Refused,
  searchTerms,
  waybillSearchKeys,
  type WaybillInput,
} from '@waybills/domain';

import type { Client } from '../client';
import type { Caller } from './caller';
import { holderOf } from './number-calls';
import { pageOfChanges, pageOfNewest } from './paging';
import { storeWaybill, type Records } from './records';

type Reads = 'waybills' | 'waybill' | 'lookUp' | 'lastShipment' | 'history';
type Calls = Pick<Client, Reads | 'saveWaybill' | 'voidWaybill' | 'countPrint'>;

function checkReferences({ cities, parties }: Records, orgId: string, input: WaybillInput): void {
  for (const field of ['originCityId', 'destCityId', 'consignorId', 'consigneeId'] as const) {
    const id = input[field];
    if (id === null) continue;
    const isCity = field.endsWith('CityId');
    const record = isCity ? cities.find((city) => city.id === id) : parties.get(id);
    if (record?.orgId !== orgId) throw new Refused(invalid({ [field]: isCity ? 'No such city' : 'No such party' }));
  }
}

export function waybillCalls({ records, user, memberships, inBranch, waybill, waybillsOf, once }: Caller): Calls {
  return {
    waybill: async (id) => waybill(id),
    history: async (id) => records.history.get(waybill(id).id) ?? [],

    async waybills(query) {
      const terms = searchTerms(query.q ?? '');
      const rows = waybillsOf(query.branchId).filter(
        (row) => (!query.status || row.status === query.status) && matchesSearch(waybillSearchKeys(row), terms),
      );
      return query.updatedSince ? pageOfChanges(rows, query) : pageOfNewest(rows, query);
    },

    lookUp: async (number) =>
      memberships.flatMap(({ orgId, branchIds }) => {
        const holder = holderOf(records, orgId, normalizeNumber(number));
        return holder && branchIds.includes(holder.branchId) ? holder : [];
      }),

    lastShipment: async (query) =>
      waybillsOf(query.branchId)
        .filter((row) => isPastShipment(row, query))
        .sort(newestFirst)[0] ?? null,

    async saveWaybill(id, body, key) {
      const stored = records.waybills.has(id) ? waybill(id) : null;
      const { orgId, role } = inBranch((stored ?? body).branchId);
      return once(key, ['save', id, body], () => {
        const input = allowed(judgeSave(role, stored, body));
        checkReferences(records, orgId, input);
        const holder = input.number && holderOf(records, orgId, input.number);
        if (holder && holder.id !== id) throw new Refused(NUMBER_USED);
        const stamp = { id, orgId, userId: user.id, at: records.tick(), today: localDate(records.now()) };
        return storeWaybill(records, afterSave(stored, input, stamp), user);
      });
    },

    async voidWaybill(id, body, key) {
      const stored = waybill(id);
      return once(key, ['void', id, body], () => {
        const { reason } = allowed(judgeVoid(inBranch(stored.branchId).role, stored, body));
        return storeWaybill(records, afterVoid(stored, reason, records.tick()), user);
      });
    },

    async countPrint(id, key) {
      const stored = waybill(id);
      return once(key, ['print', id], () => storeWaybill(records, afterPrint(stored, records.tick()), user));
    },
  };
}
