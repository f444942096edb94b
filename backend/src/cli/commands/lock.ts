import { normalizeNumber, numberKey } from '@waybills/domain';
import type { Command } from 'commander';

import { lockWaybill } from '../../admin/lock';
import { Mistake } from '../../admin/mistake';
import { inOrganization, orgCommand, type OrgOption } from '../context';

export function addLockCommand(program: Command): void {
  orgCommand(program, 'lock <number>', 'make a submitted waybill read-only for good').action(
    (number: string, options: OrgOption) =>
      inOrganization(options, async (db, { id: orgId }) => {
        const locked = await db.write(async (writer) => {
          const found = await writer.sql
            .selectFrom('waybills')
            .select('id')
            .where('orgId', '=', orgId)
            .where('numberKey', '=', numberKey(normalizeNumber(number)))
            .executeTakeFirst();
          if (!found) throw new Mistake(`No waybill has the number ${number}.`);
          return lockWaybill(writer, { orgId, id: found.id, actorName: 'Administrator' });
        });
        console.log(`Locked ${locked.number}.`);
      }),
  );
}
