import type {
  Branch,
  City,
  HistoryEntry,
  Lease,
  LedgerDirection,
  Organization,
  Party,
  Role,
  User,
  Waybill,
} from '@waybills/domain';

/** The waybill whole, as JSON, beside the copies of its fields that queries filter, sort and sum by. */
export type WaybillRow = Pick<
  Waybill,
  | 'id'
  | 'orgId'
  | 'branchId'
  | 'status'
  | 'date'
  | 'originCityId'
  | 'destCityId'
  | 'settlementMethod'
  | 'totalCents'
  | 'splitPrepaidCents'
  | 'splitCollectCents'
  | 'codCents'
  | 'submittedBy'
  | 'updatedAt'
> & {
  /** `createdAt` in milliseconds. The write clock never repeats, so it is also the row's key. */
  seq: number;
  numberKey: string | null;
  /** The day summary that it stands in. */
  day: string | null;
  consignorKey: string | null;
  searchText: string;
  searchDigits: string;
  document: string;
};

/** Instants are ISO text, and names are snake_case in the database itself. */
export type Tables = {
  clock: { lastTick: number };
  secrets: { name: string; value: string };

  organizations: Organization;
  cities: City;
  branches: Branch;
  /** `email` is lower case. Without a password hash, nobody can sign in as the user. */
  users: User & { passwordHash: string | null; disabledAt: string | null };
  /** `branchIds` is a JSON list of branches of that organisation. */
  memberships: { userId: string; orgId: string; role: Role; branchIds: string };
  serviceKeys: {
    id: string;
    orgId: string;
    name: string;
    keyHash: string;
    createdAt: string;
    revokedAt: string | null;
  };

  sessions: { id: string; userId: string; tokenHash: string; previousHash: string | null; expiresAt: string };
  signInFailures: { emailHash: string; address: string; at: string };
  idempotencyKeys: { userId: string; key: string; requestHash: string; result: string };

  parties: Omit<Party, 'deleted'> & { deleted: 0 | 1 };
  waybills: WaybillRow;
  /** A waybill's ledger lines summed by direction and counterparty, for the day summary. Nobody is `''`. */
  ledgerSums: { waybillSeq: number; direction: LedgerDirection; counterparty: string; amountCents: number };
  /** SQLite only: the waybills that its search index has yet to take in. */
  searchBacklog: { seq: number; branchId: string; tokens: string };
  history: Omit<HistoryEntry, 'changes'> & { waybillSeq: number; changes: string };
  numberCounters: { branchId: string; date: string; lastSequence: number };
  numberLeases: Lease & { installationId: string };
};
