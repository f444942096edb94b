import { createSlice, type PayloadAction, type Store } from '@reduxjs/toolkit';

import type { Directory } from './directory-slice';
import type { OpenForm } from './open-form';
import type { RecordQueue } from './pending-op';
import type { Preferences } from './preferences-slice';
import type { PartyShelf, WaybillShelf } from './shelves';
import { createTable, type Rows } from './table';

/** Online means that our own server answers. `checking` follows a launch or a failed request. */
export type Connection = 'checking' | 'online' | 'offline';

/** A record's place on the retry ladder. `nextAt` is null once only a manual retry is left. */
export type Retry = { failures: number; nextAt: number | null };

/** A read in progress, or why the last one failed. */
export type Load = { state: 'loading' } | { state: 'failed'; message: string };

export type State = {
  directory: Directory;
  preferences: Preferences;
  connection: Connection;
  /** By branch id. */
  waybills: Rows<WaybillShelf>;
  /** By organisation id. */
  parties: Rows<PartyShelf>;
  /** By record id, as are the retries. A mirror of the disk, changed only after a write has succeeded. */
  queue: Rows<RecordQueue>;
  retries: Rows<Retry>;
  forms: Rows<OpenForm>;
  /** By `directory`, branch id (its waybills) or organisation id (its parties). */
  loads: Rows<Load>;
};

export type AppStore = Store<State>;

export const waybillTable = createTable<WaybillShelf>('waybills');
export const partyTable = createTable<PartyShelf>('parties');
export const queueTable = createTable<RecordQueue>('queue');
export const retryTable = createTable<Retry>('retries');
export const formTable = createTable<OpenForm>('forms');
export const loadTable = createTable<Load>('loads');

export const connectionSlice = createSlice({
  name: 'connection',
  initialState: 'checking' as Connection,
  reducers: { connectionChanged: (_, { payload }: PayloadAction<Connection>) => payload },
});
