import type { ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

/** A gloved double tap is slower than a bare one. */
export const DOUBLE_TAP_MS = 700;
/** Under the distance between two controls' centres, so that a quick tap on the next one counts. */
const REACH = 32;

const useTappedSpot = create<{ spot: { left: number; top: number } | null }>(() => ({
  spot: null,
}));
let lowering: ReturnType<typeof setTimeout> | undefined;

/** Covers the spot that was just tapped, so that a second tap reaches nothing that the first uncovers. */
export function shieldTap(event: GestureResponderEvent | undefined): void {
  const { pageX = 0, pageY = 0 } = event?.nativeEvent ?? {};
  // A key press has no spot.
  if (!pageX && !pageY) return;
  useTappedSpot.setState({ spot: { left: pageX - REACH, top: pageY - REACH } });
  clearTimeout(lowering);
  lowering = setTimeout(() => useTappedSpot.setState({ spot: null }), DOUBLE_TAP_MS);
}

/** Goes last in each window: the app's own and every modal's. */
export function TapShield(): ReactElement | null {
  const spot = useTappedSpot((state) => state.spot);
  return (
    spot && (
      <View
        aria-hidden
        collapsable={false}
        onStartShouldSetResponder={() => true}
        style={[styles.shield, spot]}
      />
    )
  );
}

const styles = StyleSheet.create({
  shield: { position: 'absolute', width: 2 * REACH, height: 2 * REACH },
});
