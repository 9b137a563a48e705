import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space, type Space } from '@/constants/theme';
import { useTheme } from '@/lib/hooks/ui/useTheme';

const FLEX = { start: 'flex-start', center: 'center', end: 'flex-end' } as const;

interface StackProps extends ViewProps {
  gap?: Space;
  align?: keyof typeof FLEX;
  justify?: keyof typeof FLEX | 'between';
  /** `true` or a share of the free space. */
  grow?: boolean | number;
  wrap?: boolean;
}

function Flex({
  direction,
  gap = 'md',
  align,
  justify,
  grow,
  wrap,
  style,
  ...rest
}: StackProps & { direction: 'row' | 'column' }): ReactElement {
  const layout: ViewStyle = {
    flexDirection: direction,
    gap: space[gap],
    alignItems: align && FLEX[align],
    justifyContent: justify === 'between' ? 'space-between' : justify && FLEX[justify],
    flex: grow ? Number(grow) : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View {...rest} style={[layout, style]} />;
}

export function Stack(props: StackProps): ReactElement {
  return <Flex direction="column" {...props} />;
}

export function Row(props: StackProps): ReactElement {
  return <Flex direction="row" gap="sm" align="center" {...props} />;
}

export function Divider(): ReactElement {
  return <View style={{ height: 1, backgroundColor: useTheme().colors.hairline }} />;
}
