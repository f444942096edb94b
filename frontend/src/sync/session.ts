import { Refused, type Credentials, type SignIn, type User } from '@waybills/domain';

import type { Device } from '../platform/ports';
import { createTurns } from '../platform/turns';
import { NOT_STORED, withRoom } from '../store/safe-update';
import { KEYS, ownerOf } from '../store/storage-keys';
import { decode, encode } from '../store/stored-format';
import { messageOf } from './message-of';
import { parseServerUrl } from './server-url';
import { readStoredWork, setAside, type Damaged } from './stored-work';
import { lendTokens, NO_TOKENS } from './token-keeper';
import { openWorkspace, type Account, type Workspace } from './workspace';

export type SessionState =
  | { kind: 'starting' }
  /** `email` is given when a session has expired, and its unsent changes wait for that user. */
  | { kind: 'signedOut'; serverUrl: string; expired: boolean; email: string | null }
  | { kind: 'open'; workspace: Workspace }
  /** Stored work could not be read, and nothing is written over it. `damaged` is empty when the read itself failed. */
  | { kind: 'recovery'; message: string; damaged: Damaged[] };

export type SignInOutcome =
  { kind: 'signedIn' } | { kind: 'badAddress' | 'refused' | 'unreachable' | 'notStored'; message: string };

export type Session = {
  state(): SessionState;
  subscribe(listener: () => void): () => void;
  /** Opens what the device remembers. It is also the recovery screen's "Try again". */
  start(): Promise<void>;
  /** Ends all timers and listeners without signing out. */
  stop(): Promise<void>;
  signIn(serverUrl: string, credentials: Credentials): Promise<SignInOutcome>;
  /** Clears the caches, and keeps unsent changes and open forms for this user's return. */
  signOut(): Promise<void>;
  /** Leaves the recovery screen by moving the damaged values out of the way. */
  setDamagedAside(): Promise<void>;
};

type Remembered = { serverUrl: string; user: User | null; expired: boolean };

/** Checked by hand, because loading zod for this alone would add a tenth to the app's start. */
function isWellFormed({ serverUrl, user, expired }: Remembered): boolean {
  const texts = user === null ? [serverUrl] : [serverUrl, user.id, user.email, user.name];
  return typeof expired === 'boolean' && texts.every((text) => typeof text === 'string');
}

export function createSession(device: Device): Session {
  const { storage, vault } = device;
  const listeners = new Set<() => void>();
  const inTurn = createTurns();
  let state: SessionState = { kind: 'starting' };
  let stopWatching: (() => void) | null = null;

  const alone = <Result>(task: () => Promise<Result>): Promise<Result> => inTurn('session', task);
  const remember = (remembered: Remembered): Promise<void> =>
    withRoom(storage, () => storage.update(KEYS.session, () => encode(remembered)));
  const openOwner = (): string | null =>
    state.kind === 'open' ? ownerOf(state.workspace.serverUrl, state.workspace.user.id) : null;

  async function become(next: SessionState): Promise<void> {
    const before = state;
    state = next;
    listeners.forEach((listener) => listener());
    if (before.kind === 'open') await before.workspace.close();
  }

  const signedOut = ({ serverUrl, user, expired }: Remembered): Promise<void> =>
    become({ kind: 'signedOut', serverUrl, expired, email: user?.email ?? null });

  async function clearCaches(except: string | null): Promise<void> {
    const keys = await storage.keys(KEYS.allCaches);
    await storage.remove(keys.filter((key) => except === null || !key.startsWith(KEYS.caches(except))));
  }

  async function expire(account: Account): Promise<void> {
    const wasOurs = encode({ ...account, expired: false });
    // Another tab may have signed someone else in meanwhile.
    await storage
      .update(KEYS.session, (text) => (text === wasOurs ? encode({ ...account, expired: true }) : text))
      .catch(() => undefined);
    await signedOut({ ...account, expired: true });
  }

  async function open(account: Account): Promise<void> {
    const owner = ownerOf(account.serverUrl, account.user.id);
    const work = await readStoredWork(storage, owner);
    const [first] = work.damaged;
    if (first) return become({ kind: 'recovery', message: first.problem, damaged: work.damaged });

    let workspace: Workspace | null = null;
    const isCurrent = (): boolean => !workspace || (state.kind === 'open' && state.workspace === workspace);
    const expired = (): void => void alone(async () => isCurrent() && expire(account));
    const client = device.connect(account.serverUrl, lendTokens(vault, owner, isCurrent, expired));
    workspace = await openWorkspace(device, account, client, work);
    await become({ kind: 'open', workspace });
  }

  /** Without a readable note of who was signed in, the way on is to sign in, which finds their work again. */
  async function recall(): Promise<Remembered> {
    const text = await storage.get(KEYS.session);
    try {
      const remembered = decode<Remembered>(text ?? '');
      if (isWellFormed(remembered)) return remembered;
    } catch {}
    // iOS keeps the keychain across a reinstall.
    await vault.clear().catch(() => undefined);
    return { serverUrl: device.defaultServerUrl, user: null, expired: false };
  }

  async function restore(): Promise<void> {
    try {
      const { serverUrl, user, expired } = await recall();
      if (!user || expired) await signedOut({ serverUrl, user, expired });
      else if (openOwner() !== ownerOf(serverUrl, user.id)) await open({ serverUrl, user });
    } catch (error) {
      await become({ kind: 'recovery', message: messageOf(error), damaged: [] });
    }
  }

  async function enter(serverUrl: string, { user, accessToken, refreshToken }: SignIn): Promise<SignInOutcome> {
    const owner = ownerOf(serverUrl, user.id);
    try {
      await clearCaches(owner);
      await vault.write({ owner, accessToken, refreshToken });
      await remember({ serverUrl, user, expired: false });
    } catch {
      return { kind: 'notStored', message: NOT_STORED };
    }
    await restore();
    return { kind: 'signedIn' };
  }

  async function leave(): Promise<void> {
    if (state.kind !== 'open') return;
    const { serverUrl } = state.workspace;
    const tokens = await vault.read().catch(() => null);
    if (tokens)
      device
        .connect(serverUrl, NO_TOKENS)
        .signOut(tokens.refreshToken)
        .catch(() => undefined);
    const remembered = { serverUrl, user: null, expired: false };
    await Promise.allSettled([vault.clear(), remember(remembered)]);
    await signedOut(remembered);
    await clearCaches(null).catch(() => undefined);
  }

  return {
    state: () => state,
    subscribe: (listener) => (listeners.add(listener), () => void listeners.delete(listener)),
    start() {
      stopWatching ??= storage.watch((key) => key === KEYS.session && void alone(restore));
      return alone(restore);
    },
    stop() {
      stopWatching?.();
      stopWatching = null;
      return alone(() => become({ kind: 'starting' }));
    },
    signOut: () => alone(leave),
    setDamagedAside: () =>
      alone(async () => {
        if (state.kind === 'recovery') await setAside(device, state.damaged).catch(() => undefined);
        await restore();
      }),

    async signIn(typedUrl, credentials) {
      const address = parseServerUrl(typedUrl, device.allowsPlainHttp);
      if (!address.ok) return { kind: 'badAddress', message: address.problem };
      try {
        const answer = await device.connect(address.value, NO_TOKENS).signIn(credentials);
        return await alone(() => enter(address.value, answer));
      } catch (error) {
        return { kind: error instanceof Refused ? 'refused' : 'unreachable', message: messageOf(error) };
      }
    },
  };
}
