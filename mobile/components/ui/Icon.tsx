import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ComponentProps, ReactElement } from 'react';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import type { Tone } from './Text';

export type IconName = ComponentProps<typeof MaterialIcons>['name'];

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Degrees clockwise, for an arrow that points at a bearing. */
  rotate?: number;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 22, tone = 'text', rotate }: IconProps): ReactElement {
  const { colors } = useTheme();
  const turned = rotate === undefined ? undefined : { transform: [{ rotate: `${rotate}deg` }] };
  return <MaterialIcons aria-hidden name={name} size={size} color={colors[tone]} style={turned} />;
}
