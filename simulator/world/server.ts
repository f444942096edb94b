import type { Party, Waybill } from '@waybills/domain';

import { prepared, type Slots } from '../../backend/src/db';
import { startInProcess, type InProcessServer, type Request } from '../in-process';
import type { Journal } from '../oracle/journal';
import { watchReply, watchWrite } from '../oracle/watch-server';

/** Rewrites requests at the server's door, so that a test can break a guarantee and see the oracle notice. */
export type Sabotage = (request: Request, journal: Journal) => Request;

export type Server = InProcessServer & { isDown: boolean };

const waybillsAfter = prepared((db, { at }: Slots<{ at: string }>) =>
  db
    .selectFrom('waybills')
    .innerJoin('history', (join) => join.onRef('waybillSeq', '=', 'seq').onRef('at', '=', 'updatedAt'))
    .select(['document', 'actorId'])
    .where('updatedAt', '>', at),
);
const partiesAfter = prepared((db, { at }: Slots<{ at: string }>) =>
  db.selectFrom('parties').selectAll().where('updatedAt', '>', at),
);

/** The real server, with the oracle reading its tables after every request that could write. */
export async function startServer(now: () => number, journal: Journal, sabotage?: Sabotage): Promise<Server> {
  const real = await startInProcess(now);
  let seenUpTo = '';

  async function watchTables(): Promise<void> {
    const waybills = await waybillsAfter(real.db, { at: seenUpTo });
    const parties = await partiesAfter(real.db, { at: seenUpTo });
    const written: [Waybill | Party, string | null][] = [
      ...waybills.map(({ document, actorId }): [Waybill, string | null] => [JSON.parse(document), actorId]),
      ...parties.map((row): [Party, null] => [{ ...row, deleted: row.deleted === 1 }, null]),
    ];
    for (const [record, actorId] of written) {
      watchWrite(journal, record, actorId);
      if (record.updatedAt > seenUpTo) seenUpTo = record.updatedAt;
    }
  }

  return {
    ...real,
    isDown: false,
    async answer(request) {
      const reply = await real.answer(sabotage ? sabotage(request, journal) : request);
      if (request.method !== 'GET') await watchTables();
      watchReply(journal, request, reply);
      return reply;
    },
  };
}
