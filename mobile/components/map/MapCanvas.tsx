import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';
import { PlatformMap } from './PlatformMap';
import { SitePlan } from './SitePlan';
import type { CanvasProps } from './types';

export function MapCanvas(props: CanvasProps): ReactElement {
  // Google's map crashes the app when it is mounted without a key.
  const hasBasemap =
    Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return hasBasemap ? <PlatformMap {...props} /> : <SitePlan {...props} />;
}
