import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import type { Session } from '@/lib/services/phone';
import { patrolToResume } from '@/lib/services/work/queries/patrols';
import type { Routes } from '../navigation/routes';

/** Once at start-up, goes from Home back to the patrol that was being walked. */
export function useResumePatrol(
  navigation: NavigationContainerRef<Routes> | null,
  session: Session | null,
): void {
  useEffect(() => {
    if (!navigation || !session) return;
    session.store
      .read((tx) => patrolToResume(tx, session))
      .then((id) => {
        // A tapped notification or a web address may have opened something else by now.
        const showing: string | undefined = navigation.getCurrentRoute()?.name;
        if (id && showing === 'Home') navigation.navigate('PatrolRun', { id });
      })
      .catch((error: unknown) => console.error(error));
  }, [navigation, session]);
}
