import { autoNumber, LAST_SERVER_SEQUENCE, numberKey, Refused, type LocalDate } from '@waybills/domain';

import { prepared, slotsOf, type Reader, type Slots, type Tables, type Writer } from '../db';

const selectHolder = prepared((db, { orgId, key, ownId }: Slots<{ orgId: string; key: string; ownId: string }>) =>
  db
    .selectFrom('waybills')
    .select('id')
    .where('orgId', '=', orgId)
    .where('numberKey', '=', key)
    .where('id', '!=', ownId),
);
const selectCounter = prepared((db, { branchId, date }: Slots<{ branchId: string; date: LocalDate }>) =>
  db
    .selectFrom('branches')
    .leftJoin('numberCounters', (join) => join.onRef('branchId', '=', 'id').on('date', '=', date))
    .select(['orgId', 'code', 'lastSequence'])
    .where('id', '=', branchId),
);
const putCounter = prepared((db, counter: Slots<Tables['numberCounters']>) =>
  db
    .insertInto('numberCounters')
    .values(slotsOf(counter, ['branchId', 'date', 'lastSequence']))
    .onConflict((conflict) => conflict.columns(['branchId', 'date']).doUpdateSet(slotsOf(counter, ['lastSequence']))),
);

/** Whether a waybill other than `ownId` has the number, voided or not. */
export async function isNumberUsed(reader: Reader, orgId: string, number: string, ownId = ''): Promise<boolean> {
  const holders = await selectHolder(reader, { orgId, key: numberKey(number), ownId }, { expectsNone: true });
  return holders.length > 0;
}

/** Hands out a branch's next number of a date, skipping any that somebody typed. None is handed out twice. */
export async function reserveNumber(writer: Writer, branchId: string, date: LocalDate): Promise<string> {
  const { orgId, code, lastSequence } = (await selectCounter(writer, { branchId, date }))[0]!;
  for (let sequence = (lastSequence ?? 0) + 1; sequence <= LAST_SERVER_SEQUENCE; sequence++) {
    const number = autoNumber(code, date, sequence);
    if (await isNumberUsed(writer, orgId, number)) continue;
    await putCounter(writer, { branchId, date, lastSequence: sequence });
    return number;
  }
  throw new Refused({
    code: 'numbers_exhausted',
    message: `All ${LAST_SERVER_SEQUENCE} automatic numbers of this day are used. Type or scan a number.`,
  });
}
