import { zodResolver } from '@hookform/resolvers/zod';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { z } from 'zod';
import {
  Bound,
  ChipsField,
  DateTimeField,
  NumberField,
  PickerField,
  TextField,
} from '@/components/forms';
import { Button, DialogHost, Screen, Sheet, ToastHost } from '@/components/ui';
import { askText } from '@/lib/stores/dialog';
import { app, isAndroid } from '../fakes/state';

const metrics = {
  frame: { x: 0, y: 0, width: 360, height: 740 },
  insets: { top: 24, bottom: 16, left: 0, right: 0 },
};

function wrapper({ children }) {
  return (
    <SafeAreaProvider initialMetrics={metrics}>
      <Screen title="Kit">{children}</Screen>
      <DialogHost />
      <ToastHost />
    </SafeAreaProvider>
  );
}

const press = (name) => act(async () => fireEvent.press(screen.getByLabelText(name)));

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a button ignores taps until its work settles, and shows a failure', async () => {
  let fail;
  const save = jest.fn(() => new Promise((_, reject) => (fail = reject)));
  render(<Button label="Save" onPress={save} />, { wrapper });
  act(() => {
    fireEvent.press(screen.getByLabelText('Save'));
    fireEvent.press(screen.getByLabelText('Save'));
  });
  expect(save).toHaveBeenCalledTimes(1);
  await act(async () => fail(new Error('The phone is full')));
  expect(screen.getByText('The phone is full')).toBeTruthy();
  await press('Save');
  expect(save).toHaveBeenCalledTimes(2);
});

test('a toast shows once over a sheet and outlives it', () => {
  const sheet = (visible) => <Sheet visible={visible} title="Note" onClose={() => {}} />;
  render(sheet(true), { wrapper });
  act(() => Toast.show({ type: 'success', text1: 'Saved' }));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  screen.rerender(sheet(false));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
});

test('a required reason cannot be blank, and a quick answer keeps typed words', async () => {
  render(<></>, { wrapper });
  let answer;
  act(() => {
    answer = askText({
      title: 'Why?',
      label: 'Reason',
      confirmLabel: 'Finish',
      choices: ['Locked'],
    });
  });
  fireEvent.changeText(screen.getByLabelText('Reason'), '  ');
  await press('Finish');
  expect(screen.getByText('Fill this in to continue')).toBeTruthy();
  fireEvent.changeText(screen.getByLabelText('Reason'), 'New padlock');
  await press('Locked');
  await press('Finish');
  expect(await answer).toBe('Locked. New padlock');
});

const schema = z.object({
  name: z.string().min(1, 'Enter a name'),
  lat: z.number(),
  kind: z.enum(['gate', 'door']),
  officers: z.array(z.string()),
  at: z.string(),
});

function Form({ onSave }: { onSave: (values: z.output<typeof schema>) => void }) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: '', kind: 'gate', officers: [] },
  });
  return (
    <>
      <Bound control={control} name="name">
        {(field) => <TextField label="Name" {...field} />}
      </Bound>
      <Bound control={control} name="lat">
        {(field) => <NumberField label="Latitude" {...field} />}
      </Bound>
      <Bound control={control} name="kind">
        {(field) => (
          <ChipsField label="Kind" options={[{ value: 'door', label: 'Door' }]} {...field} />
        )}
      </Bound>
      <Bound control={control} name="officers">
        {(field) => (
          <PickerField
            multiple
            label="Officers"
            options={[
              { value: 'a', label: 'Zoë' },
              { value: 'b', label: 'Bo' },
            ]}
            {...field}
          />
        )}
      </Bound>
      <Bound control={control} name="at">
        {(field) => <DateTimeField label="Time" {...field} />}
      </Bound>
      <Button label="Save" onPress={handleSubmit((values) => onSave(values))} />
    </>
  );
}

test('a refused form keeps what was typed, and then saves every kind of field', async () => {
  const onSave = jest.fn();
  const at = new Date(2027, 2, 5, 23, 40);
  render(<Form onSave={onSave} />, { wrapper });
  fireEvent.changeText(screen.getByLabelText('Latitude'), ' 52,10');
  await press('Door');
  await press('Officers');
  fireEvent.changeText(screen.getByLabelText('Search'), 'ZOE ');
  expect(screen.queryByText('Bo')).toBeNull();
  fireEvent.press(screen.getByText('Zoë'));
  await press('Done');
  await press('Time');
  await act(async () => app.picker!.choose(at));
  await (isAndroid ? act(async () => app.picker!.choose(at)) : press('Set time'));

  await press('Save');
  expect(screen.getByText('Enter a name')).toBeTruthy();
  expect(screen.getByDisplayValue(/52,10/)).toBeTruthy();
  expect(onSave).not.toHaveBeenCalled();

  await act(async () => fireEvent.changeText(screen.getByLabelText('Name'), 'North'));
  await press('Save');
  expect(onSave).toHaveBeenCalledWith({
    name: 'North',
    lat: 52.1,
    kind: 'door',
    officers: ['a'],
    at: at.toISOString(),
  });
});
