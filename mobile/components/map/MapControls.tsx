import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { space } from '@/constants/theme';

interface MapControlsProps {
  onRecentre: () => void;
  /** Left out where the map zooms by pinching alone. */
  onZoom?: (steps: number) => void;
}

/** Room that a fitted view leaves for the controls, and for a pin at its edge. */
export const FIT_MARGIN = { controls: 72, edge: 24 } as const;

export function MapControls({ onRecentre, onZoom }: MapControlsProps): ReactElement {
  return (
    <View style={styles.controls}>
      <IconButton
        outlined
        repeats
        icon="filter-center-focus"
        label="Recentre"
        onPress={onRecentre}
      />
      {onZoom && (
        <IconButton outlined repeats icon="add" label="Zoom in" onPress={() => onZoom(1)} />
      )}
      {onZoom && (
        <IconButton outlined repeats icon="remove" label="Zoom out" onPress={() => onZoom(-1)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  controls: { position: 'absolute', top: space.sm, right: space.sm, gap: space.xs },
});
