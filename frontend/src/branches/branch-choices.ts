import { dotted, foldText, type Branch, type City, type Organization } from '@waybills/domain';

import { sortByName } from '@/src/store/sort-by-name';

/** A longer list gets a search field, and its recent branches stand apart at the top. */
export const LONG_LIST = 8;
const RECENT_ROWS = 5;

export type BranchChoice = { kind: 'heading'; title: string } | { kind: 'branch'; branch: Branch; place: string };

type Known = {
  branches: readonly Branch[];
  organizations: readonly Organization[];
  cities: ReadonlyMap<string, City>;
  /** The current branch first. */
  recentIds: readonly string[];
};

/** The picker's lines: recent branches first, the rest by name, and under their organisations when there are several. */
export function branchChoices({ branches, organizations, cities, recentIds }: Known, typed: string): BranchChoice[] {
  const text = foldText(typed);
  const cityOf = ({ cityId }: Branch): string => cities.get(cityId)?.name ?? '';
  const ownerOf = ({ orgId }: Branch): string => organizations.find(({ id }) => id === orgId)?.name ?? '';
  const hasSeveralOwners = new Set(branches.map(({ orgId }) => orgId)).size > 1;

  const matches = branches.filter((branch) =>
    [branch.name, branch.code, cityOf(branch)].some((words) => foldText(words).includes(text)),
  );
  const recent = recentIds.flatMap((id) => matches.find((branch) => branch.id === id) ?? []);
  const ordered = [...new Set([...recent, ...sortByName(matches, ({ name }) => name)])];
  const apart =
    branches.length > LONG_LIST && text === '' ? ordered.splice(0, Math.min(recent.length, RECENT_ROWS)) : [];

  function group(title: string, members: Branch[], namesOwner = false): BranchChoice[] {
    const lines = members.map((branch): BranchChoice => {
      const place = dotted(cityOf(branch), namesOwner && ownerOf(branch));
      return { kind: 'branch', branch, place };
    });
    return title && lines.length > 0 ? [{ kind: 'heading', title }, ...lines] : lines;
  }

  const rest = [...new Set(ordered.map(({ orgId }) => orgId))].flatMap((orgId) => {
    const members = ordered.filter((branch) => branch.orgId === orgId);
    return group(hasSeveralOwners ? ownerOf(members[0]!) : apart.length > 0 ? 'Other branches' : '', members);
  });
  return [...group('Recent', apart, hasSeveralOwners), ...rest];
}
