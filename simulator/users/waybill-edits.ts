import { waybillContentSchema, type SaveStatus, type Waybill, type WaybillContent } from '@waybills/domain';
import { sampleInput } from '@waybills/domain/testing';

import { selectParties } from '@/src/store/select-parties';
import type { SaveOutcome } from '@/src/sync/waybill-writes';

import { marksOf } from '../oracle/journal';
import { record, type Desk } from './desk';

/** So few that typed numbers often clash. */
const TYPED_NUMBERS = ['TYPED-1', 'typed-1', 'TYPED-2', 'TYPED-3', 'TYPED-4'];

type Save = { id: string; base: Waybill | null; content: WaybillContent; status: SaveStatus; merged?: boolean };

async function autoNumber({ world, workspace, branch }: Desk): Promise<string | null> {
  const outcome = await workspace.numbers.next(branch);
  const number = outcome.kind === 'made' ? outcome.number : null;
  world.note(
    `auto number: ${number ? (Number(number.slice(-4)) >= 5_000 ? 'offline block' : 'server') : 'none'}`,
    number ?? '',
  );
  if (!number) return null;
  world.journal.require(!world.journal.autoNumbers.has(number), 'auto number made twice', number);
  world.journal.autoNumbers.add(number);
  return number;
}

async function someNumber(desk: Desk): Promise<string> {
  const { dice } = desk.world;
  if (dice.chance(0.25)) return dice.pick(TYPED_NUMBERS);
  return (await autoNumber(desk)) ?? `PAPER-${dice.digits(9)}`;
}

function someCharges({ world: { dice } }: Desk): Partial<WaybillContent> {
  return {
    freightCents: dice.between(10_000, 99_999),
    otherFeesCents: dice.between(0, 999),
    ledgerLines: Array.from({ length: dice.between(0, 2) }, (_, at) => ({
      id: `line-${at}`,
      direction: dice.pick(['receivable', 'payable'] as const),
      counterparty: 'Sample Haulage',
      label: null,
      amountCents: dice.between(1, 4_999),
    })),
  };
}

/** Saves with a new mark, now and then with a double tap, and mostly goes on to confirm a conflict. */
async function save(desk: Desk, { id, base, content, status, merged }: Save): Promise<void> {
  const { world, author, workspace, branch, editor } = desk;
  const { journal, dice } = world;
  // The app lets an edit follow a void only as the correction of a refusal, which replaces that void.
  if (journal.refusedRecords.has(id)) journal.giveUp(author, id, ['void']);
  const edit = journal.edit(author, id, content.remarks, { ...content, status });
  const tap = (): Promise<SaveOutcome> =>
    workspace.waybills.save({
      id,
      branchId: branch.id,
      base,
      status,
      merged,
      content: { ...content, remarks: edit.text },
    });

  const outcomes = await Promise.all(dice.chance(0.1) ? [tap(), tap()] : [tap()]);
  for (const outcome of outcomes) {
    record(desk, edit, outcome, merged ? 'merge' : 'save');
    if ('waybill' in outcome && outcome.waybill) editor.shown = outcome.waybill;
    const isOnServer = marksOf(journal.onServer.get(id)).includes(edit.mark);
    journal.require(outcome.kind !== 'saved' || isOnServer, 'called synced too early', `${edit.mark} in ${id}`);
  }

  const last = outcomes.at(-1);
  if (last?.kind !== 'conflict' || !dice.chance(0.8)) return;
  await world.sleep(dice.between(200, 3_000));
  const { current } = last;
  const both = { ...waybillContentSchema.parse(current), remarks: `${current.remarks} ${edit.text}` };
  await save(desk, { id, base: current, content: both, status: both.number ? status : 'draft', merged: true });
}

export async function enterWaybill(desk: Desk): Promise<void> {
  const { world, workspace, branch } = desk;
  const { dice } = world;
  void workspace.numbers.prepare(branch);
  await world.sleep(dice.between(100, 2_000));

  const status = dice.pick(['draft', 'submitted'] as const);
  const consignee = dice.pick(selectParties(workspace.store.getState(), branch.orgId));
  const content = waybillContentSchema.parse({
    ...sampleInput({ originCityId: branch.cityId, destCityId: branch.cityId }),
    ...someCharges(desk),
    number: status === 'draft' && dice.chance(0.4) ? null : await someNumber(desk),
    consigneeId: consignee?.party.id,
  });
  await save(desk, { id: dice.uuid(), base: null, content, status });
}

export async function editWaybill(desk: Desk, base: Waybill, renumber = false): Promise<void> {
  const { dice } = desk.world;
  const status = dice.pick(['draft', 'submitted'] as const);
  const needsNumber = renumber || dice.chance(0.1) || (status === 'submitted' && base.number === null);
  const content = {
    ...waybillContentSchema.parse(base),
    ...(dice.chance(base.status === 'draft' ? 0.6 : 0.2) && someCharges(desk)),
    ...(needsNumber && { number: await someNumber(desk) }),
  };
  await save(desk, { id: base.id, base, content, status });
}
