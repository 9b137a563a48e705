import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import mark from '@/assets/mark.json';
import { useTheme } from '@/lib/hooks/ui/useTheme';

export function Logo({ size }: { size: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Path d={mark.path} fill={colors.ink} fillRule="evenodd" />
      </Svg>
    </View>
  );
}
