import type { Membership, Role } from './directory';
import type { WaybillStatus } from './waybill-status';

export const READ_ONLY_REASONS = {
  locked: 'This waybill is locked and read-only: it has been dispatched or reviewed.',
  voided: 'This waybill is voided and read-only.',
} as const;

export const CHARGES_CLOSED_REASON = 'Only a supervisor can change the charges of a submitted waybill.';

export function membershipForBranch(memberships: readonly Membership[], branchId: string): Membership | null {
  return memberships.find(({ branchIds }) => branchIds.includes(branchId)) ?? null;
}

export function isReadOnly(status: WaybillStatus): status is 'locked' | 'voided' {
  return status === 'locked' || status === 'voided';
}

/** An admin works in the wider system; at the counter they have a clerk's rights. */
export function canEditCharges(role: Role, status: WaybillStatus): boolean {
  return status === 'draft' || (status === 'submitted' && role === 'supervisor');
}

export function canVoid(role: Role, status: WaybillStatus): boolean {
  return role === 'supervisor' && !isReadOnly(status);
}

export function canEditParties(role: Role): boolean {
  return role === 'supervisor';
}
