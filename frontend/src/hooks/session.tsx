import { createContext, useEffect, useState, useSyncExternalStore, type ReactElement, type ReactNode } from 'react';

import { device } from '@/src/platform/device';
import { createSession, type Session, type SessionState } from '@/src/sync/session';

import { useProvided } from './use-provided';

const SessionContext = createContext<Session | null>(null);

export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const [session] = useState(() => createSession(device));
  useEffect(() => {
    void session.start();
    return () => void session.stop();
  }, [session]);
  return <SessionContext value={session}>{children}</SessionContext>;
}

export function useSession(): Session {
  return useProvided(SessionContext);
}

export function useSessionState(): SessionState {
  const session = useSession();
  return useSyncExternalStore(session.subscribe, session.state);
}
