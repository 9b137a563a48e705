import type { LatLng } from '@patrol/core';
import { memo, type ReactElement } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { Circle, Path, Polyline } from 'react-native-svg';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { radius, size } from '@/constants/theme';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import { pinLook, pinName, POSITION_NAME } from './pins';
import { project, scaleBar, type PlanView } from './planView';
import type { MapPin, MapPosition } from './types';

interface OnPlan {
  view: PlanView;
}

function square(view: PlanView, point: LatLng, side: number): ViewStyle {
  const { x, y } = project(view, point);
  return { left: x - side / 2, top: y - side / 2, width: side, height: side };
}

/** Its squares are one scale bar wide. */
export const PlanGrid = memo(function PlanGrid({ view }: OnPlan): ReactElement {
  const { colors } = useTheme();
  const step = scaleBar(view).pixels;
  const lines: string[] = [];
  for (let x = step / 2; x < view.width; x += step) lines.push(`M${x} 0V${view.height}`);
  for (let y = step / 2; y < view.height; y += step) lines.push(`M0 ${y}H${view.width}`);
  return <Path d={lines.join('')} stroke={colors.hairline} />;
});

export const PlanTrail = memo(function PlanTrail({
  view,
  points,
}: OnPlan & { points: readonly LatLng[] }): ReactElement {
  const { colors } = useTheme();
  const path = points.map((point) => project(view, point)).flatMap(({ x, y }) => [x, y]);
  return (
    <Polyline
      points={path}
      fill="none"
      stroke={colors.ink}
      strokeWidth={2.5}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
});

export const PlanRing = memo(function PlanRing({
  view,
  ...pin
}: OnPlan & MapPin): ReactElement | null {
  const look = pinLook(pin, useTheme().colors);
  if (!pin.radiusM) return null;
  const { x, y } = project(view, pin);
  return (
    <Circle
      cx={x}
      cy={y}
      r={pin.radiusM / view.metresPerPixel}
      stroke={look.ring}
      fill={look.ring}
      fillOpacity={look.ringOpacity}
    />
  );
});

export const PlanPin = memo(function PlanPin({
  view,
  onPress,
  ...pin
}: OnPlan & MapPin & { onPress?: (id: string) => void }): ReactElement {
  const look = pinLook(pin, useTheme().colors);
  const face = {
    minWidth: look.size,
    height: look.size,
    borderRadius: look.corner,
    borderColor: look.edge,
    backgroundColor: look.fill,
  };
  return (
    <Pressable
      role={onPress ? 'button' : 'img'}
      aria-label={pinName(pin)}
      onPress={() => onPress?.(pin.id)}
      style={({ pressed }) => [
        styles.spot,
        square(view, pin, size.target),
        { zIndex: look.layer },
        !onPress && styles.inert,
        pressed && styles.pressed,
      ]}
    >
      <View style={[styles.face, face]}>
        {pin.shape !== 'scan' && (
          <Text variant="caption" allowFontScaling={false} style={{ color: look.text }}>
            {pin.label || '•'}
          </Text>
        )}
      </View>
    </Pressable>
  );
});

/** Plain views, so that a new fix does not repaint the drawing beneath. */
export function PlanPosition({ view, position }: OnPlan & { position: MapPosition }): ReactElement {
  const { colors } = useTheme();
  const across = (2 * Math.max(0, position.accuracyM ?? 0)) / view.metresPerPixel;
  return (
    <>
      <View
        style={[
          styles.spot,
          styles.inert,
          styles.halo,
          square(view, position, across),
          { borderRadius: across / 2, borderColor: colors.ink, backgroundColor: `${colors.ink}14` },
        ]}
      />
      <View
        accessible
        role="img"
        aria-label={POSITION_NAME}
        style={[
          styles.spot,
          styles.inert,
          styles.dot,
          square(view, position, 18),
          { borderColor: colors.background, backgroundColor: colors.ink },
        ]}
      />
    </>
  );
}

export const PlanLegend = memo(function PlanLegend({ view }: OnPlan): ReactElement {
  const { colors } = useTheme();
  const { pixels, label } = scaleBar(view);
  return (
    <>
      <View
        accessible
        role="img"
        aria-label="North is up"
        style={[styles.spot, styles.inert, styles.north]}
      >
        <Icon name="navigation" size={16} tone="muted" />
        <Text variant="tab" tone="muted">
          N
        </Text>
      </View>
      <View style={[styles.inert, styles.scale]}>
        <Text variant="tab">{label}</Text>
        <View style={[styles.bar, { width: pixels, borderColor: colors.ink }]} />
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  spot: { position: 'absolute', alignItems: 'center', justifyContent: 'center' },
  inert: { pointerEvents: 'none' },
  pressed: { opacity: 0.6 },
  face: { alignItems: 'center', justifyContent: 'center', borderWidth: 2 },
  halo: { borderWidth: 1, borderStyle: 'dashed' },
  dot: { zIndex: 5, borderWidth: 3, borderRadius: radius.pill },
  north: { top: 10, left: 10 },
  scale: { position: 'absolute', left: 10, bottom: 10 },
  bar: { height: 6, borderWidth: 2, borderTopWidth: 0 },
});
