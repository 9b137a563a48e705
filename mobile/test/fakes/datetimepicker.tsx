import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import { app, isAndroid } from './state';

interface PickerProps {
  mode?: string;
  value: Date;
  testID?: string;
  onValueChange?: (event: object, date: Date) => void;
  onDismiss?: () => void;
}

/** A picker changes only the part that it shows, and Android's zeroes the seconds. */
function merge(mode: string, value: Date, chosen: Date): Date {
  const day = mode === 'time' ? value : chosen;
  const time = mode === 'date' ? value : chosen;
  return new Date(
    day.getFullYear(),
    day.getMonth(),
    day.getDate(),
    time.getHours(),
    time.getMinutes(),
    isAndroid ? 0 : value.getSeconds(),
  );
}

function show({ mode = 'date', value, onValueChange, onDismiss }: PickerProps): void {
  if (isAndroid && mode !== 'date' && mode !== 'time')
    throw new TypeError(`Android has no ${mode} picker`);
  app.picker = {
    mode,
    value,
    choose(chosen: Date): void {
      // Android's dialog closes on a choice; the iOS view stays.
      if (isAndroid) app.picker = null;
      const date = merge(mode, value, chosen);
      onValueChange?.({ nativeEvent: { timestamp: date.getTime() } }, date);
    },
    dismiss(): void {
      app.picker = null;
      onDismiss?.();
    },
  };
}

function hide(): void {
  app.picker = null;
}

export const DateTimePickerAndroid = {
  open(props: PickerProps): void {
    if (!isAndroid) throw new Error('DateTimePickerAndroid is not supported on iOS');
    show(props);
  },
  dismiss: async (): Promise<void> => hide(),
};

/** On Android the component reopens its dialog whenever the value or a handler changes. */
export default function DateTimePicker(props: PickerProps): ReactElement | null {
  const { mode, value, onValueChange, onDismiss } = props;
  const time = value.getTime();
  useEffect(() => {
    show({ mode, value: new Date(time), onValueChange, onDismiss });
    return hide;
  }, [mode, time, onValueChange, onDismiss]);
  return isAndroid ? null : <View testID="date-time-picker" {...props} />;
}
