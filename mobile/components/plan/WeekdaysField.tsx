import { WEEKDAY_NAMES } from '@patrol/core';
import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { Field, type Binding } from '@/components/forms';
import { Row, Text } from '@/components/ui';
import { radius, size } from '@/constants/theme';
import { makeStyles } from '@/lib/hooks/ui/useTheme';

/** The week on one line, which chips of their usual width would not fit. */
export function WeekdaysField({ value, onChange, error }: Binding<number[]>): ReactElement {
  const styles = useStyles();
  return (
    <Field label="Weekdays" hint="The days on which the window opens." error={error}>
      <Row role="group" aria-label="Weekdays" style={styles.week}>
        {WEEKDAY_NAMES.map((name, index) => {
          const chosen = value.includes(index + 1);
          const others = value.filter((day) => day !== index + 1);
          return (
            <Pressable
              key={name}
              role="checkbox"
              aria-label={name}
              aria-checked={chosen}
              onPress={() => onChange(chosen ? others : [...others, index + 1])}
              style={({ pressed }) => [
                styles.day,
                chosen && styles.chosen,
                pressed && styles.dimmed,
              ]}
            >
              <Text variant="label" tone={chosen ? 'onInk' : 'text'} numberOfLines={1}>
                {name.slice(0, 3)}
              </Text>
            </Pressable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = makeStyles((colors) => ({
  week: { gap: 3 },
  day: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.input,
  },
  chosen: { backgroundColor: colors.ink, borderColor: colors.ink },
  dimmed: { opacity: 0.6 },
}));
