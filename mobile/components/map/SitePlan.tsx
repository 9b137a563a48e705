import { useLayoutEffect, useMemo, useState, type ReactElement } from 'react';
import { Animated, PanResponder, Pressable, StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { CLUSTER_ZOOM_STEPS, clusterProperties, isCluster } from './clusters';
import { MapControls } from './MapControls';
import { PlanGrid, PlanLegend, PlanPin, PlanPosition, PlanRing, PlanTrail } from './PlanLayers';
import { fitted, panned, project, unproject, zoomed, type PlanView, type Size } from './planView';
import type { CanvasProps, Frame } from './types';
import { useLatest } from './useLatest';

const UNMEASURED: Size = { width: 328, height: 260 };
// Less than Android's own slop, so that a drag on the plan is ours before the page can take it.
const DRAG_SLOP = 6;

/** A to-scale drawing of the site, for Android builds with no map key. */
export function SitePlan({
  pins: allPins,
  position,
  trails,
  frame,
  onPressPin,
  onPressMap,
  onRecentre,
}: CanvasProps): ReactElement {
  const [size, setSize] = useState(UNMEASURED);
  // Where the user has moved to. It lapses when a new frame is asked for.
  const [moved, setMoved] = useState<{ frame: Frame; view: PlanView } | null>(null);
  const view = useMemo(
    () => (moved?.frame === frame ? { ...moved.view, ...size } : fitted(frame, size)),
    [moved, frame, size],
  );
  const pins = clusterProperties(allPins, { ...size, project: (pin) => project(view, pin) });
  const pressPin = useLatest((id: string): void => {
    const center = isCluster(id) && pins.find((pin) => pin.id === id);
    if (center) setMoved({ frame, view: zoomed({ ...view, center }, CLUSTER_ZOOM_STEPS) });
    else onPressPin?.(id);
  });

  // A drag slides the drawing as one layer; it is projected again only on release.
  const [drag] = useState(() => new Animated.ValueXY());
  useLayoutEffect(() => drag.setValue({ x: 0, y: 0 }), [drag, view]);
  const gesture = useMemo(
    () =>
      PanResponder.create({
        onMoveShouldSetPanResponderCapture: (_event, { dx, dy }) => Math.hypot(dx, dy) > DRAG_SLOP,
        onPanResponderMove: (_event, { dx, dy }) => drag.setValue({ x: dx, y: dy }),
        onPanResponderRelease: (_event, { dx, dy }) =>
          setMoved({ frame, view: panned(view, dx, dy) }),
        onPanResponderTerminate: () => drag.setValue({ x: 0, y: 0 }),
        onPanResponderTerminationRequest: () => false,
      }),
    [drag, frame, view],
  );

  return (
    <>
      <View
        style={StyleSheet.absoluteFill}
        onLayout={({ nativeEvent: { layout } }) =>
          setSize({ width: layout.width, height: layout.height })
        }
        {...gesture.panHandlers}
      >
        <Pressable
          role={onPressMap ? 'button' : 'img'}
          aria-label="Site plan"
          style={StyleSheet.absoluteFill}
          onPress={({ nativeEvent }) =>
            onPressMap?.(unproject(view, nativeEvent.locationX, nativeEvent.locationY))
          }
        />
        <Animated.View
          style={[
            StyleSheet.absoluteFill,
            styles.layer,
            { transform: drag.getTranslateTransform() },
          ]}
        >
          <View style={styles.drawing}>
            <Svg width={view.width} height={view.height}>
              <PlanGrid view={view} />
              {pins.map((pin) => (
                <PlanRing key={pin.id} {...pin} view={view} />
              ))}
              {trails?.map(
                (points, index) =>
                  points.length > 1 && <PlanTrail key={index} points={points} view={view} />,
              )}
            </Svg>
          </View>
          {pins.map((pin) => (
            <PlanPin key={pin.id} {...pin} view={view} onPress={onPressPin && pressPin} />
          ))}
          {position && <PlanPosition position={position} view={view} />}
        </Animated.View>
      </View>
      <PlanLegend view={view} />
      <MapControls
        onRecentre={onRecentre}
        onZoom={(steps) => setMoved({ frame, view: zoomed(view, steps) })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { pointerEvents: 'box-none' },
  drawing: { pointerEvents: 'none' },
});
