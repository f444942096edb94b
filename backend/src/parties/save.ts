import {
  afterPartySave,
  allowed,
  idField,
  invalid,
  judgePartySave,
  Refused,
  type Membership,
  type Party,
} from '@waybills/domain';
import type { FastifyRequest } from 'fastify';

import { orgAccess } from '../auth/access';
import type { Writer } from '../db';
import { checkReferences } from '../directory/references';
import { once } from '../http/idempotency';
import { peek } from '../http/validation';
import { findParty } from './queries';
import { partyRowOf } from './rows';

function partyAccess({ caller, body }: FastifyRequest, stored: Party | null): Membership {
  if (stored) return orgAccess(caller, stored.orgId, 'party');
  const named = peek(body, 'orgId', idField);
  if (!named && caller.memberships.length > 1) throw new Refused(invalid({ orgId: 'Say which organisation' }));
  return orgAccess(caller, named ?? caller.memberships[0]?.orgId, 'organisation');
}

/** Creates, changes or deletes a party, and returns it as JSON. */
export async function saveParty(writer: Writer, request: FastifyRequest, id: string): Promise<string> {
  const stored = await findParty(writer, id);
  const { orgId, role } = partyAccess(request, stored);

  return once(writer, request, async () => {
    const input = allowed(judgePartySave(role, stored, request.body));
    if ((input.id ?? id) !== id) throw new Refused(invalid({ id: 'Must be the id in the address' }));
    if ((input.orgId ?? orgId) !== orgId) throw new Refused(invalid({ orgId: 'A party’s organisation never changes' }));

    const party = afterPartySave(input, { id, orgId, at: writer.at });
    await checkReferences(writer, party);
    const row = partyRowOf(party);
    await writer.sql
      .insertInto('parties')
      .values(row)
      .onConflict((conflict) => conflict.column('id').doUpdateSet(row))
      .execute();
    return JSON.stringify(party);
  });
}
