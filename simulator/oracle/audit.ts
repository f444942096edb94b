import { isDeepStrictEqual } from 'node:util';

import type { Branch } from '@waybills/domain';

import { selectParties } from '@/src/store/select-parties';
import { selectBranchWaybills } from '@/src/store/select-waybills';
import type { State } from '@/src/store/store';

import { isBy, marksIn, marksOf, waybillsOn, type Act, type Author, type Journal } from './journal';

/** What one author's screens showed after healing: the marks flagged as needing attention, and the ops still listed. */
export type Flagged = { marks: string[]; ops: { recordId: string; op: string }[] };

/** Compares a branch's list and address book on a healed device with the server, and returns what is flagged there. */
export function auditScreens(journal: Journal, author: Author, state: State, branch: Branch): Flagged {
  const { require, onServer } = journal;
  const where = `${author.userId} on ${author.handset}`;
  const waybills = selectBranchWaybills(state, branch.id);
  const parties = selectParties(state, branch.orgId);
  const queues = Object.values(state.queue).map(({ ops }) => ops);

  for (const [head] of queues) require(head?.refusal, 'neither applied nor flagged', `${head?.recordId}, ${where}`);
  for (const { waybill } of waybills) require(waybill.branchId === branch.id, 'shown in another branch', waybill.id);

  const shown = [...waybills.map(({ waybill }) => waybill), ...parties.map(({ party }) => party)];
  const held = [...onServer.values()].filter((record) => !('branchId' in record) || record.branchId === branch.id);
  for (const { id } of [...shown, ...held]) {
    const copy = shown.find((record) => record.id === id);
    const agrees = state.queue[id] ? copy : isDeepStrictEqual(copy, onServer.get(id));
    require(agrees, 'device disagrees with the server', `${id}, ${where}`);
  }

  return {
    ops: queues.flat(),
    marks: [
      ...waybills.flatMap(({ attention }) => marksIn(attention?.mine.remarks)),
      ...parties.flatMap(({ party, attention }) => (attention ? marksIn(party.address) : [])),
    ],
  };
}

/** Everything that the author was told is saved must be on the server, or flagged on their device. */
export function auditSaves({ require, acts, onServer }: Journal, author: Author, flagged: Flagged): void {
  for (const act of acts.filter((held) => held.fate === 'stored' && isBy(held, author))) {
    const record = onServer.get(act.recordId);
    if (act.kind === 'edit') {
      require([...marksOf(record), ...flagged.marks].includes(
        act.mark,
      ), 'saved but lost', `${act.mark} in ${act.recordId}`);
    } else if (act.kind === 'void') {
      const waits = flagged.ops.some(({ recordId, op }) => recordId === act.recordId && op === 'void');
      require(waits ||
        (record && 'status' in record && record.status === 'voided'), 'saved but lost', `void of ${act.recordId}`);
    }
  }
}

/** `waiting` are the ops that all devices still list. */
export function auditPrints(journal: Journal, waiting: Flagged['ops']): void {
  for (const { id, printCount } of waybillsOn(journal)) {
    const prints = (isCounted: (act: Act) => boolean): number =>
      journal.acts.filter((act) => act.kind === 'print' && act.recordId === id && isCounted(act)).length;
    const waits = waiting.filter(({ recordId, op }) => recordId === id && op === 'print').length;
    journal.require(printCount <= prints(({ fate }) => fate !== 'notStored'), 'applied twice', `a print of ${id}`);
    journal.require(
      printCount + waits >= prints(({ fate }) => fate === 'stored'),
      'saved but lost',
      `a print of ${id}`,
    );
  }
}
