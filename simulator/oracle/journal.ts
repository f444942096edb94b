import type { Party, Waybill } from '@waybills/domain';

/** One user on one handset. */
export type Author = { handset: string; userId: string };

/** What an edit of a waybill must leave on the server. */
export type Wanted = Pick<Waybill, 'number' | 'status' | 'freightCents' | 'otherFeesCents'> & {
  ledgerLines: readonly { direction: string; amountCents: number }[];
};

/** `unknown` stays when the app dies before it answers. `givenUp` is a discard or delete by the user. */
export type Fate = 'unknown' | 'stored' | 'notStored' | 'givenUp';

export type Act = Author & { recordId: string; fate: Fate } & (
    { kind: 'edit'; mark: string; text: string; wanted: Wanted | null } | { kind: 'void' } | { kind: 'print' }
  );
export type Edit = Extract<Act, { kind: 'edit' }>;

/**
 * What the users did and were told, and what the server's tables held. Every edit adds a mark of its own to the text
 * that its user saw (a waybill's remarks, a party's address) and none removes one. So a missing mark is a lost or
 * overwritten edit, whatever the app believes, and the oracle needs none of the product's logic.
 */
export type Journal = {
  acts: Act[];
  edit(author: Author, recordId: string, seen: string | null, wanted: Wanted | null): Edit;
  act(author: Author, recordId: string, kind: 'void' | 'print'): Act;
  /** The user knowingly drops what they had saved of a record on this handset. */
  giveUp(author: Author, recordId: string, kinds?: Act['kind'][]): void;
  onServer: Map<string, Waybill | Party>;
  /** The marks that a write has carried as its own. */
  applied: Set<string>;
  /** The statuses that the server has answered each idempotency key with. */
  answers: Map<string, number[]>;
  refusedRecords: Set<string>;
  givenUpRecords: Set<string>;
  /** Records that a late copy of a request created after the device had been told no. */
  acceptedLate: Set<string>;
  autoNumbers: Set<string>;
  sessionsEnded: Set<string>;
  skippedAt: number[];
  violations: string[];
  require(holds: unknown, invariant: string, detail: string): void;
};

export const marksIn = (text: string | null | undefined): string[] => text?.split(' ') ?? [];

export const marksOf = (record: Waybill | Party | undefined): string[] =>
  marksIn(record && ('remarks' in record ? record.remarks : record.address));

export const waybillsOn = ({ onServer }: Journal): Waybill[] =>
  [...onServer.values()].filter((held) => 'remarks' in held);

export const isBy = (act: Act, { handset, userId }: Author): boolean =>
  act.handset === handset && act.userId === userId;

export function createJournal(): Journal {
  const acts: Act[] = [];
  const violations: string[] = [];
  const givenUpRecords = new Set<string>();
  const add = <Added extends Act>(act: Added): Added => (acts.push(act), act);

  return {
    acts,
    violations,
    givenUpRecords,
    onServer: new Map(),
    applied: new Set(),
    answers: new Map(),
    refusedRecords: new Set(),
    acceptedLate: new Set(),
    autoNumbers: new Set(),
    sessionsEnded: new Set(),
    skippedAt: [],
    act: (author, recordId, kind) => add({ ...author, recordId, kind, fate: 'unknown' }),
    require: (holds, invariant, detail) => void (holds || violations.push(`${invariant}: ${detail}`)),

    edit(author, recordId, seen, wanted) {
      const mark = `e${acts.length}`;
      const text = [...new Set(marksIn(seen)), mark].join(' ');
      return add({ ...author, recordId, kind: 'edit', fate: 'unknown', mark, text, wanted });
    },

    giveUp(author, recordId, kinds = ['edit', 'void', 'print']) {
      givenUpRecords.add(recordId);
      for (const act of acts) {
        if (act.recordId === recordId && isBy(act, author) && act.fate === 'stored' && kinds.includes(act.kind))
          act.fate = 'givenUp';
      }
    },
  };
}
