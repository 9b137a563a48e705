import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Row } from './Stack';

const LEAST_TILE_WIDTH = 120;

/** Two columns of equal tiles, or one where large text needs the width. */
export function Grid({ children }: { children: ReactNode }): ReactElement {
  const minWidth = LEAST_TILE_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return (
    <Row wrap style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={[styles.tile, { minWidth }]}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  grid: { alignItems: 'stretch' },
  tile: { flexBasis: '45%', flexGrow: 1 },
});
