import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { radius } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { frameAround, isOnEarth } from './geometry';
import { MapCanvas } from './MapCanvas';
import type { SiteMapProps } from './types';
import { useBelievedPosition } from './useBelievedPosition';

export function SiteMap({
  height = 260,
  fitKey,
  label = 'Map',
  center,
  ...rest
}: SiteMapProps): ReactElement {
  const styles = useStyles();
  const { trails, fill } = rest;
  const position = useBelievedPosition(rest.position);
  const pins = useMemo(() => rest.pins.filter(isOnEarth), [rest.pins]);
  const content = { pins, position, trails, center };

  // The view follows the first content to arrive, then stays where the user leaves it.
  const subject = [pins.some(({ stray }) => !stray), trails?.length, center, position].findIndex(
    Boolean,
  );
  const key = `${fitKey}|${subject}|${Boolean(trails?.length)}`;
  const [view, setView] = useState(() => ({ key, frame: frameAround(content) }));
  const refit = (): void => setView({ key, frame: frameAround(content) });
  if (view.key !== key) refit();

  return (
    <View
      role="group"
      aria-label={label}
      style={[styles.map, fill ? styles.fill : [styles.inset, { height }]]}
    >
      <MapCanvas {...rest} pins={pins} position={position} frame={view.frame} onRecentre={refit} />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  map: { overflow: 'hidden', backgroundColor: colors.surface },
  fill: { flex: 1 },
  inset: { borderWidth: 1, borderColor: colors.border, borderRadius: radius.card },
}));
