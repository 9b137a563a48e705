import { useMemo, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { SiteMap } from '@/components/map';
import { useGuidance } from '@/lib/hooks/patrol/useGuidance';
import type { Stop } from '@/lib/utils/patrolStops';
import { stopPins } from './stopPins';

/** On a small phone this leaves the next checkpoint in sight beneath the map. */
const SHARE_OF_HEIGHT = 0.3;
const LEAST_HEIGHT = 180;

export function RunMap({
  stops,
  onPress,
}: {
  stops: Stop[];
  onPress: (id: string) => void;
}): ReactElement {
  const { target, fix, latest } = useGuidance();
  const pins = useMemo(() => stopPins(stops, target?.id), [stops, target?.id]);
  const position = fix ?? latest;
  return (
    <SiteMap
      label="Patrol map"
      pins={pins}
      position={position}
      fitKey={String(position !== null)}
      height={Math.max(LEAST_HEIGHT, Math.round(useWindowDimensions().height * SHARE_OF_HEIGHT))}
      onPressPin={onPress}
    />
  );
}
