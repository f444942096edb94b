import {
  describeWrite,
  type Branch,
  type City,
  type HistoryEntry,
  type Lease,
  type Membership,
  type Organization,
  type Party,
  type User,
  type Waybill,
} from '@waybills/domain';

import {
  SAMPLE_BRANCHES,
  SAMPLE_CITIES,
  SAMPLE_MEMBERSHIPS,
  SAMPLE_ORGANIZATIONS,
  SAMPLE_USERS,
} from './sample-directory';

/** The stand-in's database. Tests may read and change it directly. */
export type Records = {
  organizations: Organization[];
  cities: City[];
  branches: Branch[];
  users: User[];
  memberships: Membership[];
  waybills: Map<string, Waybill>;
  parties: Map<string, Party>;
  history: Map<string, HistoryEntry[]>;
  /** The successful writes, by user and idempotency key. */
  replies: Map<string, { request: string; reply: unknown }>;
  /** The last sequence given out, by branch and date. */
  sequences: Map<string, number>;
  leases: (Lease & { installationId: string })[];
  /** An instant later than every one before it. */
  tick(): string;
  now(): number;
};

export function createRecords(now: () => number): Records {
  let last = 0;
  return {
    organizations: [...SAMPLE_ORGANIZATIONS],
    cities: [...SAMPLE_CITIES],
    branches: [...SAMPLE_BRANCHES],
    users: [...SAMPLE_USERS],
    memberships: [...SAMPLE_MEMBERSHIPS],
    waybills: new Map(),
    parties: new Map(),
    history: new Map(),
    replies: new Map(),
    sequences: new Map(),
    leases: [],
    tick: () => new Date((last = Math.max(last + 1, now()))).toISOString(),
    now,
  };
}

/** A null user is the wider system. */
export function storeWaybill({ waybills, history }: Records, after: Waybill, user: User | null): Waybill {
  const entry: HistoryEntry = {
    ...describeWrite(waybills.get(after.id) ?? null, after),
    at: after.updatedAt,
    version: after.version,
    actorId: user?.id ?? null,
    actorName: user?.name ?? 'Wider system',
  };
  history.set(after.id, [...(history.get(after.id) ?? []), entry]);
  waybills.set(after.id, after);
  return after;
}
