import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { useSeen } from '@/lib/hooks/ui/useOnScreen';
import { PlatformMap } from './PlatformMap';
import { SitePlan } from './SitePlan';
import type { CanvasProps } from './types';

export function MapCanvas(props: CanvasProps): ReactElement | null {
  // A phone's map holds much memory, so a screen that is drawn ahead does without it.
  if (!useSeen()) return null;
  // Google's map crashes the app when it is mounted without a key.
  const hasBasemap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return hasBasemap ? <PlatformMap {...props} /> : <SitePlan {...props} />;
}
