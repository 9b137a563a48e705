import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { Icon, type IconName } from '@/components/ui/Icon';
import { useInputStyles } from '@/components/ui/Input';
import { Text } from '@/components/ui/Text';
import { space } from '@/constants/theme';
import type { FieldProps } from './Field';

interface OpenerProps extends FieldProps {
  /** Empty while nothing is chosen. */
  text: string;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
}

/** Looks like an input and opens a picker. */
export function Opener({
  label,
  error,
  text,
  placeholder,
  icon,
  onPress,
}: OpenerProps): ReactElement {
  const input = useInputStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-valuetext={text || placeholder}
      accessibilityHint={error}
      onPress={onPress}
      style={({ pressed }) => [
        input.box,
        styles.opener,
        error ? input.invalid : null,
        pressed && input.pressed,
      ]}
    >
      <Text grow tone={text ? 'text' : 'muted'} numberOfLines={3}>
        {text || placeholder}
      </Text>
      <Icon name={icon} tone="muted" />
    </Pressable>
  );
}

const styles = StyleSheet.create({ opener: { paddingVertical: space.sm } });
