import { partyContentSchema, type Party } from '@waybills/domain';

import { selectParties } from '@/src/store/select-parties';
import { selectPendingOps } from '@/src/store/select-queue';
import { selectBranchWaybills } from '@/src/store/select-waybills';
import type { WaybillView } from '@/src/store/waybill-view';

import { record, type Desk } from './desk';
import { editWaybill, enterWaybill } from './waybill-edits';

type Chore = (desk: Desk) => Promise<unknown>;

const listOf = ({ workspace, branch }: Desk): readonly WaybillView[] =>
  selectBranchWaybills(workspace.store.getState(), branch.id);

/** Picks from the list as users do, mostly near the top, and enters a new waybill when there is none to pick. */
const onRow =
  (
    chore: (desk: Desk, row: WaybillView) => Promise<unknown>,
    suits: (row: WaybillView) => unknown = () => true,
  ): Chore =>
  (desk) => {
    const row = desk.world.dice.favourite(listOf(desk).filter(suits));
    return row ? chore(desk, row) : enterWaybill(desk);
  };

const openAndEdit = onRow(async (desk, { waybill }) => {
  void desk.workspace.waybills.fetch(waybill.id);
  await desk.world.sleep(desk.world.dice.between(0, 3_000));
  await editWaybill(desk, waybill);
});

const editAgain: Chore = (desk) =>
  desk.editor.shown?.branchId === desk.branch.id ? editWaybill(desk, desk.editor.shown) : openAndEdit(desk);

const correct = onRow(
  (desk, { waybill, attention }) => editWaybill(desk, waybill, attention?.refusal.code === 'number_used'),
  (row) => row.attention,
);

const print = onRow(async (desk, { waybill }) => {
  const act = desk.world.journal.act(desk.author, waybill.id, 'print');
  record(desk, act, await desk.workspace.waybills.countPrint(waybill));
});

const voidWaybill = onRow(async (desk, { waybill }) => {
  const { journal } = desk.world;
  // Voiding a waybill that needs attention replaces the refused changes.
  if (journal.refusedRecords.has(waybill.id)) journal.giveUp(desk.author, waybill.id, ['edit']);
  const act = journal.act(desk.author, waybill.id, 'void');
  record(desk, act, await desk.workspace.waybills.void(waybill, 'Cancelled'));
});

const deleteDraft = onRow(
  async ({ world: { journal, note }, author, workspace }, { waybill }) => {
    journal.giveUp(author, waybill.id);
    const stop = await workspace.waybills.deleteDraft(waybill);
    note(`delete: ${stop?.kind ?? 'deleted'}`, `${author.handset} ${waybill.id}`);
    const isOnServer = journal.onServer.has(waybill.id) && !journal.acceptedLate.has(waybill.id);
    journal.require(stop || !isOnServer, 'deleted though the server holds it', waybill.id);
  },
  (row) => row.deletable,
);

const tendQueue: Chore = async ({ world, author, workspace }) => {
  const op = world.dice.pick(selectPendingOps(workspace.store.getState()));
  if (!op) return;
  const action = world.dice.chance(0.7) ? 'retry' : 'discard';
  world.note(action, `${author.handset} ${op.recordId}`);
  if (action === 'discard') world.journal.giveUp(author, op.recordId);
  await workspace.queue[action](op.recordId);
};

async function saveParty(
  desk: Desk,
  id: string,
  base: Party | null,
  seen: string | null,
  merged = false,
): Promise<void> {
  const edit = desk.world.journal.edit(desk.author, id, seen, null);
  const content = partyContentSchema.parse({ type: 'consignee', name: 'Sample Hardware', address: edit.text });
  const outcome = await desk.workspace.parties.save({ id, orgId: desk.branch.orgId, base, content, merged });
  record(desk, edit, outcome, 'party');
  if (outcome.kind === 'conflict' && desk.world.dice.chance(0.8)) {
    await saveParty(desk, id, outcome.current, `${outcome.current.address} ${edit.text}`, true);
  }
}

const tendAddressBook: Chore = (desk) => {
  const { dice } = desk.world;
  const parties = selectParties(desk.workspace.store.getState(), desk.branch.orgId);
  const base = (dice.chance(0.7) && dice.pick(parties)?.party) || null;
  return saveParty(desk, base?.id ?? dice.uuid(), base, base?.address ?? null);
};

const switchBranch: Chore = async ({ world, author, workspace }) => {
  const { id } = world.dice.pick(workspace.store.getState().directory.branches);
  world.note('branch switch', `${author.handset} ${id}`);
  void workspace.branches.choose(id);
};

const pullToRefresh: Chore = async ({ workspace }) => void workspace.syncNow();

const WEIGHTS: [Chore, number][] = [
  [enterWaybill, 3],
  [openAndEdit, 5],
  [editAgain, 4],
  [correct, 3],
  [print, 2],
  [voidWaybill, 1],
  [deleteDraft, 2],
  [tendQueue, 2],
  [tendAddressBook, 2],
  [switchBranch, 1],
  [pullToRefresh, 1],
];

/** Each as many times as its weight. */
export const CHORES: Chore[] = WEIGHTS.flatMap(([chore, weight]) => Array(weight).fill(chore));
