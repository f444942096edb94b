import type {
  Branch,
  BranchDay,
  City,
  Credentials,
  DaySummary,
  DayWaybillsQuery,
  HistoryEntry,
  LastShipmentQuery,
  Lease,
  LeaseInput,
  Page,
  Party,
  PartyInput,
  PartyQuery,
  Profile,
  SignIn,
  Tokens,
  VoidInput,
  Waybill,
  WaybillInput,
  WaybillQuery,
} from '@waybills/domain';

/** No usable answer came: a timeout, a dead link, a 5xx or somebody else's page. A write may or may not have happened. */
export class Unreachable extends Error {
  constructor(message = 'The server could not be reached.') {
    super(message);
  }
}

/** Where a client finds and leaves the tokens of one server and user. */
export type TokenKeeper = {
  read(): Promise<Tokens | null>;
  write(tokens: Tokens): Promise<void>;
  /** The server has refused the refresh token, so only a new sign-in helps. */
  expired(): void;
};

/**
 * Everything that the app asks of its server. A call rejects with the domain's `Refused` when the server says no,
 * and with `Unreachable` otherwise. `key` is the write's idempotency key.
 */
export type Client = {
  health(): Promise<void>;
  signIn(credentials: Credentials): Promise<SignIn>;
  signOut(refreshToken: string): Promise<void>;
  profile(): Promise<Profile>;

  branches(): Promise<Branch[]>;
  cities(): Promise<City[]>;
  parties(query: PartyQuery): Promise<Page<Party>>;
  saveParty(id: string, input: PartyInput, key: string): Promise<Party>;

  waybills(query: WaybillQuery): Promise<Page<Waybill>>;
  waybill(id: string): Promise<Waybill>;
  lookUp(number: string): Promise<Waybill[]>;
  lastShipment(query: LastShipmentQuery): Promise<Waybill | null>;
  /** Oldest first. */
  history(id: string): Promise<HistoryEntry[]>;
  saveWaybill(id: string, input: WaybillInput, key: string): Promise<Waybill>;
  voidWaybill(id: string, input: VoidInput, key: string): Promise<Waybill>;
  countPrint(id: string, key: string): Promise<Waybill>;

  nextNumber(query: BranchDay): Promise<string>;
  leaseBlock(input: LeaseInput): Promise<Lease>;

  daySummary(query: BranchDay): Promise<DaySummary>;
  dayWaybills(query: DayWaybillsQuery): Promise<Page<Waybill>>;
};

export type Connect = (serverUrl: string, tokens: TokenKeeper) => Client;
