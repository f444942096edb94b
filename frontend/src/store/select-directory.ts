import { createSelector } from '@reduxjs/toolkit';
import { membershipForBranch, type Branch, type City, type Organization, type Role } from '@waybills/domain';

import type { State } from './store';

export function selectBranchById(state: State, branchId: string | undefined): Branch | null {
  return state.directory.branches.find(({ id }) => id === branchId) ?? null;
}

export function selectLostBranch(state: State, branchId: string | null | undefined): Branch | null {
  return state.directory.lostBranches.find(({ branch }) => branch.id === branchId)?.branch ?? null;
}

/** Null until one is chosen, and after the chosen one is taken away. */
export function selectCurrentBranch(state: State): Branch | null {
  return selectBranchById(state, state.preferences.recentBranchIds[0]);
}

/** Null when the user may not work in that branch. */
export function selectRoleInBranch(state: State, branchId: string): Role | null {
  return membershipForBranch(state.directory.profile?.memberships ?? [], branchId)?.role ?? null;
}

export function selectRoleInOrganization(state: State, orgId: string): Role | null {
  return state.directory.profile?.memberships.find((membership) => membership.orgId === orgId)?.role ?? null;
}

export function selectOrganization(state: State, orgId: string): Organization | null {
  return state.directory.profile?.organizations.find(({ id }) => id === orgId) ?? null;
}

export const selectCities: (state: State, orgId: string) => City[] = createSelector(
  [(state: State) => state.directory.cities, (_: State, orgId: string) => orgId],
  (cities, orgId) => cities.filter((city) => city.orgId === orgId),
);

export const selectCitiesById: (state: State) => ReadonlyMap<string, City> = createSelector(
  [(state: State) => state.directory.cities],
  (cities) => new Map(cities.map((city) => [city.id, city])),
);
