import type { ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';
import { isChosen, choose, type Choice, type Option } from './choice';
import { Icon } from './Icon';
import { Text } from './Text';

export type ChipsProps<V extends string> = Choice<V> & {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly Option<V>[];
  /** One line that scrolls sideways, for a filter. */
  scroll?: boolean;
  /** Shares out the line, which gives a short word such as OK a target fit for a glove. */
  fill?: boolean;
};

export function Chips<V extends string>(props: ChipsProps<V>): ReactElement {
  const { label, options, multiple, scroll, fill } = props;
  const styles = useStyles();
  const group = (
    <View
      role={multiple ? 'group' : 'radiogroup'}
      aria-label={label}
      style={[styles.group, !scroll && styles.wrap]}
    >
      {options.map((option) => {
        const chosen = isChosen(props, option.value);
        const tone = chosen ? 'onInk' : 'text';
        return (
          <Pressable
            key={option.value}
            role={multiple ? 'checkbox' : 'radio'}
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => choose(props, option.value)}
            style={({ pressed }) => [
              styles.chip,
              fill && styles.fill,
              chosen && styles.chosen,
              pressed && styles.dimmed,
            ]}
          >
            {option.icon && <Icon name={option.icon} size={18} tone={tone} />}
            <Text variant="label" tone={tone}>
              {option.label}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
  if (!scroll) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bleed}
      contentContainerStyle={styles.gutter}
    >
      {group}
    </ScrollView>
  );
}

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  // Runs to the screen's edges, so that a chip cut off there shows that the line scrolls.
  bleed: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  gutter: { paddingHorizontal: space.lg },
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.pill,
  },
  fill: { flexGrow: 1 },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  dimmed: { opacity: 0.6 },
}));
