import { endSessions, openSession } from '../../backend/src/auth/sessions';
import { ACCESS_TOKEN_MS, openTokenMint } from '../../backend/src/auth/tokens';
import { BRANCHES, USERS } from '../../backend/src/demo';
import { SERVICE_KEY } from '../in-process';
import { waybillsOn } from '../oracle/journal';
import { MISHAPS, type Mishap } from './faults';
import { setLink, type Handset } from './handset';
import type { World } from './world';

const DAY_MS = 86_400_000;

/** Does its harm, and returns the way to undo it if it is one that passes. */
type Strike = (world: World, handset: Handset) => Promise<(() => unknown) | void>;

/** A request straight to the server, from outside the simulated devices. */
async function call({ server }: World, token: string, method: string, path: string, body: object): Promise<void> {
  const headers = { authorization: `Bearer ${token}`, 'content-type': 'application/json' };
  await server.answer({ method, url: `/api${path}`, headers, body: JSON.stringify(body) });
}

async function asSupervisor(world: World, method: string, path: string, body: object): Promise<void> {
  const mint = await openTokenMint(world.server.db);
  const { accessToken } = await world.server.db.write((writer) => openSession(writer, mint, USERS.supervisor.id));
  await call(world, accessToken, method, path, body);
}

async function changeMembership(
  { server }: World,
  userId: string,
  change: { role: 'clerk' } | { branchIds: string },
): Promise<() => unknown> {
  const { role, branches } = Object.values(USERS).find(({ id }) => id === userId)!;
  const set = (values: object): Promise<unknown> =>
    server.db.write(({ sql }) => sql.updateTable('memberships').set(values).where('userId', '=', userId).execute());
  await set(change);
  return () => set({ role, branchIds: JSON.stringify(branches.map(({ id }) => id)) });
}

const STRIKES: Record<Mishap, Strike> = {
  async 'link down'(_, handset) {
    setLink(handset, 'down');
    return () => setLink(handset, 'up');
  },
  // Nothing tells the app when these two end.
  async 'captive portal'(_, handset) {
    setLink(handset, 'portal');
    return () => (handset.link === 'portal' ? (handset.link = 'up') : undefined);
  },
  async 'server down'({ server }) {
    server.isDown = true;
    return () => (server.isDown = false);
  },
  'app killed': async ({ dice }, { apps }) => dice.pick(apps)?.killAfter(dice.between(1, 40)),
  async 'full disk'({ dice }, { disk }) {
    disk.capacity = dice.between(0, disk.used());
    return () => (disk.capacity = Infinity);
  },
  async 'wrong clock'({ dice }, handset) {
    handset.clockErrorMs = dice.pick([-400, -1, -0.02, 0.02, 1, 20]) * DAY_MS;
    return () => (handset.clockErrorMs = 0);
  },
  async 'expired token'(world) {
    world.skip(ACCESS_TOKEN_MS);
    world.journal.skippedAt.push(world.elapsed());
  },
  async 'session ended'({ dice, server, journal }) {
    const { id } = dice.pick([USERS.clerk, USERS.supervisor, USERS.colleague]);
    journal.sessionsEnded.add(id);
    await server.db.write((writer) => endSessions(writer, id));
  },
  'branch taken away': (world) =>
    changeMembership(world, USERS.clerk.id, {
      branchIds: JSON.stringify([world.dice.pick([BRANCHES.SH01, BRANCHES.HZ01]).id]),
    }),
  'role taken away': (world) => changeMembership(world, USERS.supervisor.id, { role: 'clerk' }),

  async 'locked by the wider system'(world) {
    const waybill = world.dice.pick(waybillsOn(world.journal).filter(({ status }) => status === 'submitted'));
    if (waybill) await call(world, SERVICE_KEY, 'POST', `/integration/waybills/${waybill.id}/lock`, {});
  },
  async 'voided by someone else'(world) {
    const waybill = world.dice.pick(waybillsOn(world.journal));
    if (waybill) await asSupervisor(world, 'POST', `/waybills/${waybill.id}/void`, { reason: 'Cancelled' });
  },
  async 'edited by someone else'(world) {
    const waybill = world.dice.pick(waybillsOn(world.journal));
    if (!waybill) return;
    const author = { handset: 'office', userId: USERS.supervisor.id };
    const { text } = world.journal.edit(author, waybill.id, waybill.remarks, waybill);
    await asSupervisor(world, 'PUT', `/waybills/${waybill.id}`, { ...waybill, remarks: text });
  },
};

/** Troubles the handsets every few seconds. Returns the way to end that, and all that is still wrong. */
export function startMishaps(world: World, handsets: Handset[]): () => Promise<void> {
  const cures = new Set<() => unknown>();
  let cancel = world.after(1_000, turn);
  world.sicken();

  async function turn(): Promise<void> {
    for (const mishap of (Object.keys(MISHAPS) as Mishap[]).filter(world.strikes)) {
      const undo = await STRIKES[mishap](world, world.dice.pick(handsets));
      if (!undo) continue;
      const cure = (): unknown => cures.delete(cure) && undo();
      cures.add(cure);
      world.after(world.dice.between(2_000, 40_000), cure);
    }
    cancel = world.after(world.dice.between(500, 6_000), turn);
  }

  return () =>
    new Promise((resolve) => {
      cancel();
      world.heal();
      for (const cure of cures) world.after(0, cure);
      world.after(0, resolve);
    });
}
