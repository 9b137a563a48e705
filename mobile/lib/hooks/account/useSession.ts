import { createContext, useContext } from 'react';
import type { Session } from '@/lib/services/phone';

export const SessionContext = createContext<Session | null>(null);

/** The signed-in user with their store, clock and sync. For screens behind the sign-in. */
export function useSession(): Session {
  const session = useContext(SessionContext);
  if (!session) throw new Error('Nobody is signed in.');
  return session;
}

export const useIsSupervisor = (): boolean => useSession().user.role === 'supervisor';
