import { createHttpClient } from '@/src/api/http-client';
import type { Clock, DeviceEvent } from '@/src/platform/ports';
import { createSession, type Session } from '@/src/sync/session';
import { createMemoryDisk, type Gate, type MemoryDisk } from '@/testing/memory-disk';

import { SERVER_URL } from '../in-process';
import { createNetwork, type Link } from './network';
import type { World } from './world';

/** One run of the app, or one tab. Once it is killed nothing that it waits for ever arrives. */
export type App = {
  session: Session;
  started: Promise<void>;
  killed: Promise<void>;
  isAlive(): boolean;
  /** It dies at its nth await from now: a disk access, just before or after the effect, a timer or a reply. */
  killAfter(awaits: number): void;
  /** Calls off a kill that has not yet happened. */
  spare(): void;
  tell(event: DeviceEvent): void;
};

export type Handset = {
  name: string;
  disk: MemoryDisk;
  link: Link;
  clockErrorMs: number;
  /** One place for each tab. */
  apps: (App | null)[];
};

export function createHandset(name: string, tabs: number): Handset {
  return { name, disk: createMemoryDisk(), link: 'up', clockErrorMs: 0, apps: Array(tabs).fill(null) };
}

export function setLink(handset: Handset, link: Link): void {
  handset.link = link;
  for (const app of handset.apps) app?.tell(link === 'down' ? 'linkDown' : 'linkUp');
}

export function launch(world: World, handset: Handset): App {
  const listeners = new Set<(event: DeviceEvent) => void>();
  let awaitsLeft = Infinity;
  let diskFreeAt = 0;
  let announceDeath = (): void => undefined;
  const killed = new Promise<void>((resolve) => (announceDeath = resolve));

  function survives(): boolean {
    if (--awaitsLeft === 0) {
      world.note('app died', handset.name);
      announceDeath();
    }
    return awaitsLeft > 0;
  }

  const clock: Clock = {
    now: () => world.now() + handset.clockErrorMs,
    after: (ms, run) => world.after(ms, () => void (survives() && run())),
  };

  const gate: Gate = ({ kind }, carryOut) =>
    new Promise((resolve, reject) => {
      diskFreeAt = Math.max(diskFreeAt, world.elapsed()) + world.dice.between(0, 12);
      clock.after(diskFreeAt - world.elapsed(), () => {
        try {
          if (kind !== 'read' && world.strikes('failed disk write')) throw new Error('Disk I/O error.');
          const result = carryOut();
          if (survives()) resolve(result);
        } catch (error) {
          reject(error);
        }
      });
    });

  const network = createNetwork(world, () => handset.link, clock);
  const session = createSession({
    ...handset.disk.mount(gate),
    clock,
    connect: (url, tokens) => createHttpClient(url, tokens, network),
    newId: world.dice.uuid,
    listen: (listener) => (listeners.add(listener), () => void listeners.delete(listener)),
    defaultServerUrl: SERVER_URL,
    allowsPlainHttp: false,
  });

  return {
    session,
    killed,
    started: session.start(),
    isAlive: () => awaitsLeft > 0,
    killAfter: (awaits) => void (awaitsLeft = Math.min(awaitsLeft, awaits)),
    spare: () => void (awaitsLeft > 0 && (awaitsLeft = Infinity)),
    tell: (event) => void (awaitsLeft > 0 && listeners.forEach((listener) => listener(event))),
  };
}
