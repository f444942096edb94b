import { canEditParties } from '@waybills/domain';

import { useAppSelector } from '@/src/hooks/workspace';
import { selectRoleInOrganization } from '@/src/store/select-directory';

export function useMayEditParties(orgId: string): boolean {
  return useAppSelector((state) => canEditParties(selectRoleInOrganization(state, orgId) ?? 'clerk'));
}
