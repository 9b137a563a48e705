import type { Assignment } from '@patrol/core';
import { useEffect } from 'react';
import type { Session } from '@/lib/services/phone';
import { patrolToResume, rememberRun } from '@/lib/services/work/patrolAgenda';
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

/** Marks a run as the one to come back to. A patrol that is only being looked at is not. */
export function useResumable({ id, startedAt }: Assignment): void {
  const session = useSession();
  useEffect(() => {
    if (startedAt) rememberRun(session, id).catch((error: unknown) => console.error(error));
  }, [session, id, startedAt]);
}
