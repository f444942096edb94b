import { waybillContentSchema } from '@waybills/domain';
import { sampleInput } from '@waybills/domain/testing';
import { randomUUID } from 'node:crypto';

import { Unreachable } from '@/src/api/client';
import { SAMPLE_PASSWORD } from '@/src/api/memory/sample-directory';
import { createStandIn } from '@/src/api/memory/stand-in';
import { selectCurrentBranch } from '@/src/store/select-directory';
import { selectPendingOps } from '@/src/store/select-queue';
import { selectBranchWaybills, selectWaybillView } from '@/src/store/select-waybills';
import { createSession } from '@/src/sync/session';

import { createMemoryDisk } from './memory-disk';

// The store and the queue without a screen: real sessions on made-up phones, against the stand-in.

export const SERVER_URL = 'https://waybills.test';

const NEVER = new Promise(() => undefined);

/** Lets time pass on the fake clock, with all that it sets off. */
export const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A new server, at noon on 14 March 2025. */
export function newServer() {
  jest.useFakeTimers({ now: new Date(2025, 2, 14, 12) });
  jest.clearAllTimers();
  return createStandIn();
}

/** The arguments of each call of one kind that has been made to the server. */
export const callsTo = (server, name) => server.calls.filter((call) => call.name === name).map(({ args }) => args);

/** Fails the calls of one kind, while the health check still answers. */
export function failCalls(server, name, error = new Unreachable()) {
  server.switches.before = (called) => (called === name ? Promise.reject(error) : undefined);
}

function createApp(phone, ports) {
  const listeners = new Set();
  let isAlive = true;

  const gate = async (access, carryOut) => {
    await phone.beforeDisk?.(access);
    return isAlive ? carryOut() : NEVER;
  };
  const overLink =
    (name, call) =>
    async (...args) => {
      if (!phone.isOnline) throw new Unreachable();
      const reply = await call(...args);
      if (phone.losesReplyTo === name) throw new Unreachable();
      return isAlive ? reply : NEVER;
    };

  const session = createSession({
    ...phone.disk.mount(gate),
    clock: {
      now: () => Date.now(),
      after(ms, run) {
        const timer = setTimeout(() => isAlive && run(), ms);
        return () => clearTimeout(timer);
      },
    },
    connect: (url, tokens) =>
      Object.fromEntries(
        Object.entries(phone.server.connect(url, tokens)).map(([name, call]) => [name, overLink(name, call)]),
      ),
    newId: randomUUID,
    listen: (listener) => (listeners.add(listener), () => listeners.delete(listener)),
    defaultServerUrl: SERVER_URL,
    allowsPlainHttp: false,
    ...ports,
  });

  const state = () => app.workspace.store.getState();
  const app = {
    session,
    state,
    get workspace() {
      return session.state().workspace;
    },
    branch: () => selectCurrentBranch(state()),
    ops: () => selectPendingOps(state()),
    view: (id) => selectWaybillView(state(), id),
    list: () => selectBranchWaybills(state(), app.branch().id).map(({ waybill }) => waybill),
    kill: () => void (isAlive = false),
    tell: (event) => isAlive && listeners.forEach((listener) => listener(event)),

    /** Saves a new waybill that is complete enough to submit, with a number of its own. */
    enter({ id = randomUUID(), status = 'submitted', ...changes } = {}) {
      const content = waybillContentSchema.parse(sampleInput({ number: `T-${id.slice(0, 13)}`, ...changes }));
      return app.workspace.waybills.save({ id, branchId: app.branch().id, base: null, content, status });
    },

    edit(base, { status = base.status, merged, ...changes }) {
      const content = waybillContentSchema.parse({ ...base, ...changes });
      return app.workspace.waybills.save({ id: base.id, branchId: base.branchId, base, content, status, merged });
    },

    /** With `branchId` null, the app is left to find the branch itself. */
    async signIn(login = 'clerk', branchId = 'branch-sh') {
      const outcome = await session.signIn(SERVER_URL, { email: `${login}@demo.test`, password: SAMPLE_PASSWORD });
      await pass();
      if (branchId) await app.workspace.branches.choose(branchId);
      await pass(1_000);
      return outcome;
    },
  };
  return app;
}

/** `ports` replace parts of the device, such as its storage. */
export function createPhone(server, ports = {}) {
  const apps = [];
  const phone = {
    server,
    disk: createMemoryDisk(),
    isOnline: true,
    /** The name of a call that reaches the server, but whose reply is lost. */
    losesReplyTo: null,
    /** Runs before each disk access. It may hold the access back with a promise, or fail it with a throw. */
    beforeDisk: null,

    /** Starts the app, or another tab beside one that is running. */
    async launch() {
      const app = createApp(phone, ports);
      apps.push(app);
      void app.session.start();
      await pass();
      return app;
    },

    relaunch() {
      apps.forEach((app) => app.kill());
      return phone.launch();
    },

    async setOnline(isOnline) {
      phone.isOnline = isOnline;
      apps.forEach((app) => app.tell(isOnline ? 'linkUp' : 'linkDown'));
      await pass();
    },
  };
  return phone;
}

/** A phone on which someone has signed in and chosen a branch. */
export async function signedInPhone(server, login, branchId, ports) {
  const phone = createPhone(server, ports);
  const app = await phone.launch();
  await app.signIn(login, branchId);
  return { phone, app };
}
