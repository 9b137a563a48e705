import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { format, set, startOfMinute } from 'date-fns';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, StyleSheet } from 'react-native';
import { Dialog } from '@/components/ui/Dialog';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import type { DateTimeFieldProps } from './Field';
import { Opener } from './Opener';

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
  const { label, value, onChange, now = Date.now } = props;
  const { dark } = useTheme();
  const [draft, setDraft] = useState<Date | null>(null);

  function keep(time: Date): void {
    setDraft(null);
    onChange(startOfMinute(time).toISOString());
  }

  function open(): void {
    Keyboard.dismiss();
    const start = new Date(value || now());
    if (Platform.OS === 'android') askAndroid(start, keep);
    else setDraft(start);
  }

  return (
    <>
      <Opener
        {...props}
        text={value ? format(value, 'EEE d MMM yyyy, HH:mm') : ''}
        placeholder="Choose a time"
        icon="event"
        onPress={open}
      />
      {draft && (
        <Dialog
          visible
          title={label}
          confirmLabel="Set time"
          onConfirm={() => keep(draft)}
          onCancel={() => setDraft(null)}
        >
          <DateTimePicker
            mode="datetime"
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
