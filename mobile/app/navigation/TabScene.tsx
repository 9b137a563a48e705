import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useOnScreen } from '@/lib/hooks/ui/useOnScreen';

/** In a browser the other tabs lie beneath the open one, where the Tab key would still reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const reach = { inert: !useOnScreen() };
  return (
    <View style={styles.scene} {...reach}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ scene: { flex: 1 } });
