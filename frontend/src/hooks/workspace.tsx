import type { Branch } from '@waybills/domain';
import { createContext, type ReactElement, type ReactNode } from 'react';
import { Provider, useSelector } from 'react-redux';

import { selectCurrentBranch } from '@/src/store/select-directory';
import type { State } from '@/src/store/store';
import type { Workspace } from '@/src/sync/workspace';

import { useProvided } from './use-provided';

const WorkspaceContext = createContext<Workspace | null>(null);

export function WorkspaceProvider({
  workspace,
  children,
}: {
  workspace: Workspace;
  children: ReactNode;
}): ReactElement {
  return (
    <WorkspaceContext value={workspace}>
      <Provider store={workspace.store}>{children}</Provider>
    </WorkspaceContext>
  );
}

export function useWorkspace(): Workspace {
  return useProvided(WorkspaceContext);
}

export const useAppSelector = useSelector.withTypes<State>();

/** Null until one is chosen, and after the chosen one is taken away. */
export function useCurrentBranch(): Branch | null {
  return useAppSelector(selectCurrentBranch);
}

export function useIsOffline(): boolean {
  return useAppSelector((state) => state.connection === 'offline');
}
