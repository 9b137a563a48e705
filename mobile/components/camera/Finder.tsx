import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui';
import { darkTheme, radius } from '@/constants/theme';

export interface Problem {
  title: string;
  message: string;
}

export const NO_CAMERA: Problem = {
  title: 'The camera did not start',
  message: 'Close other apps that use it, check that Patrol may use it, and open it again.',
};

/** The frame that a camera's picture fills. */
export function Finder({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.finder}>{children}</View>;
}

interface TorchButtonProps {
  on: boolean;
  onChange: (on: boolean) => void;
}

export function TorchButton({ on, onChange }: TorchButtonProps): ReactElement {
  return (
    <IconButton
      icon={on ? 'flashlight-on' : 'flashlight-off'}
      label={on ? 'Turn torch off' : 'Turn torch on'}
      outlined={on}
      onPress={() => onChange(!on)}
    />
  );
}

const styles = StyleSheet.create({
  finder: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: darkTheme.colors.background,
  },
});
