import type { User } from '@waybills/domain';

import type { Client } from '../api/client';
import type { Clock, Device, DeviceEvent } from '../platform/ports';
import { createCacheFiles } from '../store/cache-files';
import { openStore } from '../store/open-store';
import { preferencesSlice, type Preferences } from '../store/preferences-slice';
import { selectCurrentBranch } from '../store/select-directory';
import { KEYS, ownerOf } from '../store/storage-keys';
import { formTable, type AppStore } from '../store/store';
import { createAddressBook } from './address-book';
import { createBranches, type Branches } from './branches';
import { createCache } from './cache';
import { watchConnection } from './connection';
import type { Context } from './context';
import { createLoads } from './loads';
import { createNumbers, type Numbers } from './numbers';
import { createOpenForms, type OpenForms } from './open-forms';
import { createOutbox, type Outbox } from './outbox';
import { saveParty, type PartyEdit, type PartyOutcome } from './party-writes';
import { createQueue } from './queue';
import { createSender } from './sender';
import type { StoredWork } from './stored-work';
import { painted } from './waiting';
import { createWaybillFinder, type WaybillFinder } from './waybill-finder';
import { createWaybillList, type WaybillList } from './waybill-list';
import { createWaybillWrites, type WaybillWrites } from './waybill-writes';

/** All that one signed-in user can see and do on this device. */
export type Workspace = {
  user: User;
  serverUrl: string;
  store: AppStore;
  /** For reads that are not cached, such as history. Writes go through the queue. */
  client: Omit<Client, 'saveWaybill' | 'voidWaybill' | 'countPrint' | 'saveParty'>;
  branches: Branches;
  waybills: WaybillWrites & WaybillList & WaybillFinder;
  parties: { save(edit: PartyEdit): Promise<PartyOutcome>; refresh(orgId: string): Promise<void> };
  numbers: Numbers;
  forms: OpenForms;
  queue: Pick<Outbox, 'retry' | 'discard'>;
  setPreferences(changes: Partial<Omit<Preferences, 'recentBranchIds'>>): void;
  /** Checks the connection, starts the retry ladder again and refreshes what is shown. */
  syncNow(): Promise<void>;
  close(): Promise<void>;
};

export type Account = { serverUrl: string; user: User };

/** Resolves once the current branch's cached list can be shown. The server is asked afterwards. */
export async function openWorkspace(
  device: Device,
  { serverUrl, user }: Account,
  plainClient: Client,
  work: StoredWork,
): Promise<Workspace> {
  const owner = ownerOf(serverUrl, user.id);
  const files = createCacheFiles(device, owner);
  const store = await openStore(device.storage, files, owner);

  let closed = false;
  const clock: Clock = { now: device.clock.now, after: (ms, run) => device.clock.after(ms, () => closed || run()) };

  const connection = watchConnection(plainClient, store, clock, {
    onOnline: (was) => (was === 'offline' ? void catchUp() : sender.pump()),
    // Either may mean that a branch or role was taken away.
    onRefusal: ({ code }) => (code === 'forbidden' || code === 'not_found') && void branches.refresh(),
  });
  const context: Context = {
    device,
    serverUrl,
    user,
    owner,
    store,
    clock,
    client: connection.client,
    isClosed: () => closed,
    isOffline: () => store.getState().connection === 'offline',
  };

  const cache = createCache(context, files);
  const queue = createQueue(context, cache);
  const sender = createSender(context, queue);
  const outbox = createOutbox(context, queue, sender);
  const forms = createOpenForms(context);
  const load = createLoads(context);
  const list = createWaybillList(context, cache, load);
  const refreshParties = createAddressBook(context, cache, load);
  const branches = createBranches(context, { cache, load, list, refreshParties });

  async function catchUp(): Promise<void> {
    sender.restartLadder();
    await Promise.all([branches.refresh(), branches.refreshCurrent()]);
  }

  function syncNow(): Promise<void> {
    if (store.getState().connection !== 'online') connection.probe();
    queue.rereadMissed().then(sender.pump, () => undefined);
    return catchUp();
  }

  const onDeviceEvent: Record<DeviceEvent, () => unknown> = {
    linkUp: connection.probe,
    linkDown: connection.linkLost,
    foreground: syncNow,
    background: cache.writeNow,
  };

  async function onOtherTabWrite(key: string): Promise<void> {
    if (key.startsWith(KEYS.forms(owner))) await forms.reread(key.slice(KEYS.forms(owner).length));
    if (key.startsWith(KEYS.queue(owner))) await queue.reread(key.slice(KEYS.queue(owner).length)).then(sender.pump);
  }

  const current = selectCurrentBranch(store.getState());
  store.dispatch(formTable.put(work.forms));
  const stopWatching = device.storage.watch((key) => void onOtherTabWrite(key).catch(() => undefined));
  await Promise.all([queue.restore(work.queues), current && cache.waybills.open(current.id)]);
  let stopListening = (): void => undefined;
  void painted(device).then(() => {
    if (closed) return;
    stopListening = device.listen((event) => void onDeviceEvent[event]());
    void syncNow();
  });

  return {
    user,
    serverUrl,
    store,
    branches,
    forms,
    syncNow,
    client: context.client,
    waybills: { ...createWaybillWrites(context, cache, outbox), ...list, ...createWaybillFinder(context, cache) },
    parties: { save: (edit) => saveParty(context, cache, outbox, edit), refresh: refreshParties },
    numbers: createNumbers(context),
    queue: { discard: outbox.discard, retry: (recordId) => (connection.probe(), outbox.retry(recordId)) },
    setPreferences: (changes) => void store.dispatch(preferencesSlice.actions.preferencesChanged(changes)),
    close() {
      closed = true;
      stopWatching();
      stopListening();
      return files.close();
    },
  };
}
