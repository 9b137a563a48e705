import type { LatLng } from '@patrol/core';
import { memo, useEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Circle, Marker, Polyline, type Region } from 'react-native-maps';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import { tidyPoint } from './geometry';
import { MapControls } from './MapControls';
import { pinLook, pinName, POSITION_NAME } from './pins';
import type { CanvasProps, Frame, MapPin } from './types';
import { useLatest } from './useLatest';

// Custom markers clip and crash, so the pins are stock. Android keeps only a stock pin's hue and
// draws every grey as red, so these are the one place where the app has colours.
const PIN_COLORS = {
  normal: '#3F6C9E',
  done: '#3E7D55',
  next: '#D98A00',
  alert: '#A32D2D',
  muted: '#8E86A8',
} as const;
const POSITION_COLOR = '#00A3B4';
const MARGIN = 1.4;

function coordinate({ lat, lng }: LatLng): { latitude: number; longitude: number } {
  return { latitude: lat, longitude: lng };
}

function region({ center, latSpan, lngSpan }: Frame): Region {
  return {
    ...coordinate(center),
    // A region that reaches past a pole is invalid.
    latitudeDelta: Math.min(latSpan * MARGIN, 2 * (89 - Math.abs(center.lat))),
    longitudeDelta: Math.min(lngSpan * MARGIN, 340),
  };
}

const Pin = memo(function Pin({
  onPress,
  ...pin
}: MapPin & { onPress: (id: string) => void }): ReactElement {
  const look = pinLook(pin, useTheme().colors);
  return (
    <>
      {pin.radiusM ? (
        <Circle
          center={coordinate(pin)}
          radius={pin.radiusM}
          strokeColor={look.ring}
          fillColor={`${look.ring}1F`}
        />
      ) : null}
      <Marker
        identifier={pin.id}
        coordinate={coordinate(pin)}
        title={pinName(pin)}
        titleVisibility="adaptive"
        accessibilityLabel={pinName(pin)}
        pinColor={PIN_COLORS[pin.tone]}
        zIndex={look.layer}
        tracksViewChanges={false}
        stopPropagation
        onPress={() => onPress(pin.id)}
      />
    </>
  );
});

const Trail = memo(function Trail({ points }: { points: readonly LatLng[] }): ReactElement {
  const { colors } = useTheme();
  return <Polyline coordinates={points.map(coordinate)} strokeColor={colors.ink} strokeWidth={3} />;
});

/** Apple's map on iOS, and Google's on Android when the company has a key. */
export function PlatformMap({
  pins,
  position,
  trails,
  frame,
  onPressPin,
  onPressMap,
  onRecentre,
}: CanvasProps): ReactElement {
  const { dark } = useTheme();
  const map = useRef<MapView>(null);
  const [ready, setReady] = useState(false);
  const pressPin = useLatest(onPressPin);

  useEffect(() => {
    if (ready) map.current?.animateToRegion(region(frame), 250);
  }, [frame, ready]);

  return (
    <>
      <MapView
        ref={map}
        style={StyleSheet.absoluteFill}
        initialRegion={region(frame)}
        userInterfaceStyle={dark ? 'dark' : 'light'}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        showsScale
        onMapReady={() => setReady(true)}
        onPress={({ nativeEvent: { action, coordinate: at } }) => {
          if (action !== 'marker-press')
            onPressMap?.(tidyPoint({ lat: at.latitude, lng: at.longitude }));
        }}
      >
        {trails?.map((points, index) => points.length > 1 && <Trail key={index} points={points} />)}
        {pins.map((pin) => (
          <Pin key={pin.id} {...pin} onPress={pressPin} />
        ))}
        {position && (position.accuracyM ?? 0) > 0 && (
          <Circle
            center={coordinate(position)}
            radius={position.accuracyM ?? 0}
            strokeColor={POSITION_COLOR}
            fillColor={`${POSITION_COLOR}26`}
          />
        )}
        {position && (
          <Marker
            coordinate={coordinate(position)}
            title={POSITION_NAME}
            accessibilityLabel={POSITION_NAME}
            pinColor={POSITION_COLOR}
            zIndex={5}
            tracksViewChanges={false}
            stopPropagation
          />
        )}
      </MapView>
      <MapControls onRecentre={onRecentre} />
    </>
  );
}
