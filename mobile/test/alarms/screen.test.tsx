import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { eventually, showApp } from '../support/app';
import { load, phone } from '../support/phone';
import { goOnShift, openCompany } from './support';

const company = openCompany();
const button = (name: string) => screen.getByRole('button', { name });

test('the large button ignores the second half of a double tap when its meaning has changed', () => {
  jest.useFakeTimers();
  const { DOUBLE_TAP_MS, SteadyButton } = load<typeof import('@/components/alarms/SteadyButton')>(
    '@/components/alarms/SteadyButton',
  );
  const onPress = jest.fn();
  const wait = () => act(() => jest.advanceTimersByTime(DOUBLE_TAP_MS));
  render(<SteadyButton label="Acknowledge" onPress={onPress} />);
  wait();
  fireEvent.press(button('Acknowledge'));
  screen.rerender(<SteadyButton label="En route" onPress={onPress} />);
  fireEvent.press(button('En route'));
  expect(onPress).toHaveBeenCalledTimes(1);
  wait();
  fireEvent.press(button('En route'));
  expect(onPress).toHaveBeenCalledTimes(2);
  jest.useRealTimers();
});

test('a tap on the notification opens the alarm, ready to acknowledge', async () => {
  const officer = await company.api.addUser();
  await goOnShift(await company.start(officer));
  await showApp();
  phone.lock();
  const alarm = await company.dispatchTo(officer);
  await eventually(() => phone.tapNotice(`alarm/${alarm.id}`));

  await screen.findByText('Key safe 4411');
  await waitFor(() => expect(button('Acknowledge')).toBeEnabled());
  fireEvent.press(button('Acknowledge'));
  await eventually(async () => expect(await company.events(alarm.id)).toContain('acknowledged'));
});
