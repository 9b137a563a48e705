import { useEffect } from 'react';
import type { Session } from '@/lib/services/phone';
import { patrolToResume } from '@/lib/services/work/patrolAgenda';
import { useAppNavigation } from './useAppNavigation';
import { useSession } from './useSession';

const looked = new WeakSet<Session>();

/** Once after start-up, goes from Home back to the patrol that was being walked. */
export function useResumePatrol(): void {
  const session = useSession();
  const navigation = useAppNavigation();
  useEffect(() => {
    if (looked.has(session)) return;
    looked.add(session);
    session.store
      .read((tx) => patrolToResume(tx, session))
      // A tapped notification or a web address may have opened something else by now.
      .then((id) => id && navigation.isFocused() && navigation.navigate('PatrolRun', { id }))
      .catch((error: unknown) => console.error(error));
  }, [session, navigation]);
}
