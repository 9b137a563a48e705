import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect } from 'react';
import { onNoticeTap } from '@/lib/services/device/notifications';
import type { Routes } from './routes';

const SCREENS = {
  alarm: 'Alarm',
  assignment: 'PatrolDetail',
  report: 'Report',
  shift: 'ShiftTrail',
} as const;

/** Opens what a tapped notification is about, also when the tap launched the app. */
export function useNoticeNavigation(navigation: NavigationContainerRef<Routes> | null): void {
  useEffect(() => {
    if (!navigation) return;
    return onNoticeTap(({ kind, id }) => {
      if (kind === 'home') navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      else if (kind === 'patrols') navigation.navigate('PatrolBoard');
      else if (kind !== 'signIn') navigation.navigate(SCREENS[kind], { id });
    });
  }, [navigation]);
}
