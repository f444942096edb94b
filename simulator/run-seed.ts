import { USERS } from '../backend/src/demo';
import { auditPrints, auditSaves, auditScreens, type Flagged } from './oracle/audit';
import { appOf, openUp, signIn, workShift, workspaceOf } from './users/shift';
import { createHandset, type Handset } from './world/handset';
import { startMishaps } from './world/mishaps';
import type { Sabotage } from './world/server';
import { createWorld, type Tally, type World } from './world/world';

const TURNS = 14;

/** Longer than any request can stay under way, and than the ladder's first step after it. */
const SETTLE_MS = 45_000;
const LIMIT_MS = 3_600_000;

export type SeedResult = { seed: number; violations: string[]; tally: Tally; trace: string[] };

/** Everyone who worked on a healed handset comes back to it and looks at their branches. Nobody retries by hand. */
async function inspect(world: World, handset: Handset): Promise<Flagged['ops']> {
  const { journal } = world;
  const worked = journal.acts.filter((act) => act.handset === handset.name);
  const waiting: Flagged['ops'] = [];
  const app = appOf(world, handset, 0);

  // The user who is still signed in goes first, so that the cache that lived through the faults is the one judged.
  const userIds = new Set([workspaceOf(app)?.user.id ?? [], worked.map(({ userId }) => userId)].flat());
  for (const userId of userIds) {
    const user = Object.values(USERS).find(({ id }) => id === userId)!;
    if (workspaceOf(app)?.user.id !== userId) {
      await app.session.signOut();
      await signIn(world, handset, app, user);
      await world.sleep(SETTLE_MS);
    }
    const workspace = workspaceOf(app)!;
    const author = { handset: handset.name, userId };
    const flagged: Flagged = { marks: [], ops: [] };
    for (const branch of user.branches) {
      await workspace.branches.choose(branch.id);
      const { marks, ops } = auditScreens(journal, author, workspace.store.getState(), branch);
      Object.assign(flagged, { ops, marks: [...flagged.marks, ...marks] });
    }
    auditSaves(journal, author, flagged);
    for (const { ops } of Object.values(workspace.store.getState().queue))
      world.note(`left flagged: ${ops[0]?.refusal?.code}`);
    waiting.push(...flagged.ops);
  }
  return waiting;
}

async function script(world: World): Promise<void> {
  const { dice } = world;
  const handsets = ['A', 'B', 'C']
    .slice(0, dice.pick([2, 2, 3]))
    .map((name) => createHandset(name, dice.chance(0.15) ? 2 : 1));
  await Promise.all(handsets.map((handset) => openUp(world, handset)));
  const heal = startMishaps(world, handsets);
  await Promise.all(handsets.map((handset) => workShift(world, handset, TURNS)));
  await heal();
  for (const app of handsets.flatMap(({ apps }) => apps)) app?.spare();
  await world.sleep(SETTLE_MS);
  // A change that has run out of retries waits for this.
  for (const { apps } of handsets) apps[0]?.tell('foreground');
  for (const handset of handsets) appOf(world, handset, 0);
  await world.sleep(SETTLE_MS);

  const waiting: Flagged['ops'] = [];
  for (const handset of handsets) waiting.push(...(await inspect(world, handset)));
  auditPrints(world.journal, waiting);
}

/** One shift on two or three handsets under faults, then healing and an audit. The same seed always gives the same run. */
export async function runSeed(seed: number, sabotage?: Sabotage): Promise<SeedResult> {
  const world = await createWorld(seed, sabotage);
  const { journal, tally, trace } = world;
  await world.play(script(world), LIMIT_MS).catch((error: Error) => journal.violations.push(`crash: ${error.stack}`));
  await world.server.close();
  tally['edits applied'] = journal.applied.size;
  return { seed, violations: journal.violations, tally, trace };
}
