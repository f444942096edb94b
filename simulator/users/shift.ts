import { selectCurrentBranch } from '@/src/store/select-directory';
import type { Workspace } from '@/src/sync/workspace';

import { BRANCHES, USERS, type DemoUser } from '../../backend/src/demo';
import { PASSWORD, SERVER_URL } from '../in-process';
import { launch, type App, type Handset } from '../world/handset';
import type { World } from '../world/world';
import { CHORES } from './chores';
import type { Desk } from './desk';
import { enterWaybill } from './waybill-edits';

const STAFF = [USERS.clerk, USERS.clerk, USERS.supervisor, USERS.supervisor, USERS.colleague];

/** Longer than a refresh and its replay can take together. */
const REFRESH_SPAN_MS = 60_000;

/** The handset's app in one of its tabs, launched again if it has died. */
export function appOf(world: World, handset: Handset, tab: number): App {
  const held = handset.apps[tab];
  return held?.isAlive() ? held : (handset.apps[tab] = launch(world, handset));
}

export function workspaceOf({ session }: App): Workspace | null {
  const state = session.state();
  return state.kind === 'open' ? state.workspace : null;
}

export async function signIn(world: World, handset: Handset, { session }: App, { email }: DemoUser): Promise<void> {
  const { kind } = await session.signIn(SERVER_URL, { email, password: PASSWORD });
  world.note(`sign-in: ${kind}`, `${handset.name} ${email}`);
}

/** Someone signs in at the branch that all share, and enters a first waybill for the others to contend for. */
export async function openUp(world: World, handset: Handset): Promise<void> {
  const app = appOf(world, handset, 0);
  await app.started;
  await signIn(world, handset, app, world.dice.pick(STAFF));
  const workspace = workspaceOf(app)!;
  await world.sleep(1_000);
  const author = { handset: handset.name, userId: workspace.user.id };
  await enterWaybill({ world, author, workspace, branch: BRANCHES.SH01, editor: { shown: null } });
  await world.sleep(3_000);
  await workspace.branches.choose(BRANCHES.SH01.id);
}

/** People take turns at one handset for `turns` chores. */
export async function workShift(world: World, handset: Handset, turns: number): Promise<void> {
  const { dice, journal } = world;
  const editors = new WeakMap<Workspace, Desk['editor']>();
  let user = STAFF.find(({ id }) => id === workspaceOf(appOf(world, handset, 0))?.user.id)!;
  let isSettledIn = true;

  /** Network and disk faults alone never end a session. */
  function noteExpiry(): void {
    world.note('session expired', handset.name);
    const sleptLately = journal.skippedAt.some((at) => world.elapsed() - at < REFRESH_SPAN_MS);
    journal.require(
      !isSettledIn || sleptLately || journal.sessionsEnded.has(user.id),
      'signed out for nothing',
      handset.name,
    );
  }

  async function takeTurn(app: App): Promise<void> {
    await app.started;
    const state = app.session.state();
    journal.require(state.kind !== 'recovery', 'stored work unreadable', handset.name);
    if (state.kind === 'signedOut') {
      if (state.expired) noteExpiry();
      isSettledIn = false;
      await signIn(world, handset, app, user);
      isSettledIn = workspaceOf(app) !== null;
      return world.sleep(500);
    }
    if (state.kind !== 'open') return;

    const { workspace } = state;
    if (dice.chance(0.025)) {
      world.note('user switch', handset.name);
      [user, isSettledIn] = [dice.pick(STAFF), false];
      return app.session.signOut();
    }
    if (dice.chance(0.05)) app.tell(dice.pick(['background', 'foreground'] as const));

    const branch = selectCurrentBranch(workspace.store.getState());
    if (!branch) return void workspace.branches.choose(BRANCHES.SH01.id).then(workspace.syncNow);
    if (!editors.has(workspace)) editors.set(workspace, { shown: null });
    const author = { handset: handset.name, userId: workspace.user.id };
    await dice.pick(CHORES)({ world, author, workspace, branch, editor: editors.get(workspace)! });
  }

  for (let turn = 0; turn < turns; turn++) {
    const app = appOf(world, handset, dice.between(0, handset.apps.length - 1));
    await Promise.race([takeTurn(app), app.killed]);
    await world.sleep(dice.between(50, 3_000));
  }
}
