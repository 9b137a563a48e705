import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, parse, set, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import type { DateTimeFieldProps } from './Field';
import { Opener } from './Opener';

const PARTS = {
  date: { stored: 'yyyy-MM-dd', shown: 'EEE d MMM yyyy', noun: 'date', icon: 'event' },
  time: { stored: 'HH:mm', shown: 'HH:mm', noun: 'time', icon: 'schedule' },
} as const;
const BOTH = { shown: 'EEE d MMM yyyy, HH:mm', noun: 'time', icon: 'event' } as const;

/** No clock changes on this day, so it has every time. */
const PLAIN_DAY = new Date(2021, 0, 13);

// Android has no combined picker, and its component reopens on every render, so two are chained.
function askAndroid(start: Date, onPicked: (time: Date) => void): void {
  DateTimePickerAndroid.open({
    mode: 'date',
    value: start,
    onValueChange: (_dayEvent, day) =>
      DateTimePickerAndroid.open({
        mode: 'time',
        is24Hour: true,
        value: day,
        onValueChange: (_timeEvent, time) =>
          onPicked(set(day, { hours: time.getHours(), minutes: time.getMinutes() })),
      }),
  });
}

export function DateTimeInput(props: DateTimeFieldProps): ReactElement {
  const { label, value, onChange, now = Date.now, part } = props;
  const { shown, noun, icon } = part ? PARTS[part] : BOTH;
  const chosen = value && (part ? parse(value, PARTS[part].stored, PLAIN_DAY) : new Date(value));
  const { dark } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);

  function keep(time: Date): void {
    setDraft(null);
    onChange(part ? format(time, PARTS[part].stored) : startOfMinute(time).toISOString());
  }

  function open(): void {
    Keyboard.dismiss();
    const start = chosen || new Date(now());
    if (Platform.OS !== 'android') return setDraft(start);
    if (!part) return askAndroid(start, keep);
    DateTimePickerAndroid.open({
      mode: part,
      is24Hour: true,
      value: start,
      onValueChange: (_event, time) => keep(time),
    });
  }

  return (
    <>
      <Opener
        {...props}
        text={chosen ? format(chosen, shown) : ''}
        placeholder={`Choose a ${noun}`}
        icon={icon}
        onPress={open}
      />
      {draft && (
        <Dialog
          visible
          title={label}
          confirmLabel={`Set ${noun}`}
          onConfirm={() => keep(draft)}
          onCancel={() => setDraft(null)}
        >
          <DateTimePicker
            mode={part ?? 'datetime'}
            display="spinner"
            themeVariant={dark ? 'dark' : 'light'}
            value={draft}
            onValueChange={(_event, time) => setDraft(time)}
            style={styles.wheel}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });
