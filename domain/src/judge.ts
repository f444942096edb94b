import { sameCharges } from './changes';
import type { Role } from './directory';
import { problemsOf } from './fields';
import { partyInputSchema, type Party, type PartyInput } from './party';
import { forbidden, invalid, notFound, Refused, versionConflict, type Refusal } from './refusal';
import {
  canEditCharges,
  canEditParties,
  canVoid,
  CHARGES_CLOSED_REASON,
  isReadOnly,
  READ_ONLY_REASONS,
} from './rights';
import type { Waybill } from './waybill';
import { voidInputSchema, waybillInputSchema, type VoidInput, type WaybillInput } from './waybill-input';
import { ruleProblems } from './waybill-rules';

export type Verdict<Input> = { kind: 'allowed'; input: Input } | { kind: 'refused'; refusal: Refusal };

const refuse = (refusal: Refusal): Verdict<never> => ({ kind: 'refused', refusal });

/** The input that a judge allowed. A refusal is thrown. */
export function allowed<Input>(verdict: Verdict<Input>): Input {
  if (verdict.kind === 'refused') throw new Refused(verdict.refusal);
  return verdict.input;
}

function readOnlyRefusal(stored: Waybill | null): Refusal | null {
  if (!stored || !isReadOnly(stored.status)) return null;
  return { code: 'read_only', message: READ_ONLY_REASONS[stored.status], current: stored };
}

/** A version that is missing or no number is left for the schema to report. */
function versionRefusal(stored: Waybill | Party | null, body: unknown): Refusal | null {
  const version = (body as { version?: unknown } | null)?.version;
  if (typeof version !== 'number' || !Number.isInteger(version) || version < 0) return null;
  if (version === (stored?.version ?? 0)) return null;
  return stored ? versionConflict(stored) : notFound('record to update; version 0 creates one');
}

/**
 * Whether a save is allowed, for the app, the server and the stand-in alike. The caller checks access and replays
 * before it, and the cities, parties and number after it, because those need the database.
 */
export function judgeSave(role: Role, stored: Waybill | null, body: unknown): Verdict<WaybillInput> {
  const early = readOnlyRefusal(stored) ?? versionRefusal(stored, body);
  if (early) return refuse(early);

  const parsed = waybillInputSchema.safeParse(body);
  if (!parsed.success) return refuse(invalid(problemsOf(parsed.error)));
  const input = parsed.data;
  if (input.settlementMethod !== 'split') input.splitPrepaidCents = input.splitCollectCents = 0;

  if (stored && !canEditCharges(role, stored.status) && !sameCharges(stored, input)) {
    return refuse(forbidden(CHARGES_CLOSED_REASON));
  }

  const problems = ruleProblems(input, input.status);
  if (stored && stored.branchId !== input.branchId) problems.branchId = 'A waybill’s branch never changes';
  if (stored?.status === 'submitted' && input.status === 'draft')
    problems.status = 'A submitted waybill cannot return to draft';
  return Object.keys(problems).length > 0 ? refuse(invalid(problems)) : { kind: 'allowed', input };
}

export function judgeVoid(role: Role, stored: Waybill, body: unknown): Verdict<VoidInput> {
  const early = readOnlyRefusal(stored) ?? versionRefusal(stored, body);
  if (early) return refuse(early);
  if (!canVoid(role, stored.status)) return refuse(forbidden('Only a supervisor can void a waybill.'));

  const parsed = voidInputSchema.safeParse(body ?? {});
  return parsed.success ? { kind: 'allowed', input: parsed.data } : refuse(invalid(problemsOf(parsed.error)));
}

/** Null allows the lock. Locking a locked waybill again is allowed, and changes nothing. */
export function lockRefusal(stored: Waybill): Refusal | null {
  if (stored.status === 'draft') return invalid({ status: 'Only a submitted waybill can be locked' });
  return stored.status === 'voided' ? readOnlyRefusal(stored) : null;
}

export function judgePartySave(role: Role, stored: Party | null, body: unknown): Verdict<PartyInput> {
  if (!canEditParties(role)) return refuse(forbidden('Only a supervisor can change the address book.'));

  const parsed = partyInputSchema.safeParse(body);
  const stale = versionRefusal(stored, parsed.data ?? body);
  if (stale) return refuse(stale);
  return parsed.success ? { kind: 'allowed', input: parsed.data } : refuse(invalid(problemsOf(parsed.error)));
}
