import { HOUR, offsetM, toInstant, type LatLng } from '@patrol/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { startServerProcess, type ServerProcess } from '../../../testkit/server/serverProcess';
import { world } from '../fakes/state';
import { eventually, killApp, session, showApp, startApp } from '../support/app';
import { load, phone } from '../support/phone';

let server: ServerProcess;
beforeAll(async () => void (server = await startServerProcess()));
afterEach(killApp);
afterAll(() => server.stop());

const button = (name: string | RegExp) => screen.getByRole('button', { name });
const see = (text: string | RegExp) => eventually(() => screen.getAllByText(text));

async function press(name: string | RegExp) {
  const enabled = await eventually(() => screen.getByRole('button', { name, disabled: false }));
  fireEvent.press(enabled);
}

/** The screen's watch opens a moment after the screen, so the reading is repeated until it shows. */
const standAt = (place: LatLng, shown: string | RegExp, accuracyM = 5) =>
  eventually(async () => {
    await act(async () => {
      await phone.passTime(1000);
      await phone.placeAt(place, { accuracyM });
    });
    screen.getByText(shown);
  });

async function openRun({ mapKey = false, dueInHours = 0, stops = 2, precise = true } = {}) {
  const officer = await server.api.addUser();
  const { property, checkpoints } = await server.api.addSite({ checkpoints: stops });
  const from = Date.now() + (dueInHours || -1) * HOUR;
  const due = { dueFrom: toInstant(from), dueTo: toInstant(from + 2 * HOUR) };
  const patrol = await server.api.assignPatrol(property, officer, due);
  const api = await server.api.as(officer);
  await api.startShift();
  await startApp(server.url, officer, {
    rendered: true,
    arrange() {
      phone.state.build.hasGoogleMapsKey = mapKey;
      phone.state.location.precise = precise;
    },
  });
  await press(/^Test Warehouse/);
  await see('Not started');
  return { api, patrol, property, first: checkpoints[0]!, second: checkpoints[1]! };
}

test.each(phone.isAndroid ? [true, false] : [false])(
  'a patrol is walked from Home to its draft report (Google map key: %s)',
  async (mapKey) => {
    const { api, patrol, first, second } = await openRun({ mapKey });
    const onPlan = phone.isAndroid && !mapKey;
    expect(screen.queryAllByTestId('native-map')).toHaveLength(onPlan ? 0 : 1);
    const pins = screen.getAllByLabelText(/^\d\. Checkpoint/);
    expect(pins).toHaveLength(2);

    await standAt(offsetM(first, 0, 80), 'You are 80 m from this checkpoint');
    expect(button('Check in')).toBeDisabled();
    fireEvent.press(pins[1]!);
    await see('You are 128 m from this checkpoint');

    const felt = phone.state.haptics.length;
    await standAt(offsetM(second, 0, 10), 'In range of 2. Checkpoint 2');
    expect(phone.state.haptics).toHaveLength(felt + 1);
    await press('Check in');
    await see('1 of 2 checked in');
    await eventually(() => expect(phone.state.sounds).toHaveLength(1));

    await standAt(first, 'In range of 1. Checkpoint 1');
    await press('Check in');
    await see('Route complete');
    await press('Finish patrol');
    await see('Completed');
    await eventually(async () =>
      expect(await api.all('report')).toMatchObject([{ status: 'draft', assignmentId: patrol.id }]),
    );
    expect(await api.all('assignment')).toMatchObject([{ status: 'completed' }]);
  },
);

test('Check in holds through poor fixes for 30 s, then says why it is off', async () => {
  const { first } = await openRun();
  await standAt(first, /^In range/);
  await act(() => phone.placeAt(first, { accuracyM: 90 }));
  await act(() => phone.stand(20));
  expect(button('Check in')).toBeEnabled();
  await act(() => phone.stand(11));
  await see(/^The position is not accurate to 50 m/);
  expect(button('Check in')).toBeDisabled();
});

test('approximate location is named as the cause, with the way to settings', async () => {
  const { first } = await openRun({ precise: false });
  await standAt(first, /^Precise location is off/, 2000);
  await press('Open settings');
  await eventually(() =>
    expect(
      load<typeof import('react-native')>('react-native').Linking.openSettings,
    ).toHaveBeenCalled(),
  );
});

test('a killed app reopens the run offline, and a note typed key by key goes up once', async () => {
  const { api, first } = await openRun();
  phone.setNetwork('none');
  await standAt(first, /^In range/);
  await press('Check in');
  await press(/^Add a note or photo/);
  const field = await eventually(() => screen.getByLabelText('Note'));
  for (const text of ['L', 'Lamp', 'Lamp out']) fireEvent.changeText(field, text);
  const { unsentEntries } = load<typeof import('@/lib/services/store/outbox')>(
    '@/lib/services/store/outbox',
  );
  const queue = await act(async () => (await session()).store.read(unsentEntries));
  expect(queue.filter(({ kind }) => kind === 'scan')).toHaveLength(2);

  killApp();
  await showApp();
  await see('1 of 2 checked in');
  await phone.passTime(5000);
  await act(async () => phone.setNetwork('wifi'));
  await eventually(async () => expect(await api.all('scan')).toMatchObject([{ note: 'Lamp out' }]));
});

test('a tapped notification wins over reopening the run', async () => {
  const { patrol } = await openRun();
  await press('Start patrol');
  await see('0 of 2 checked in');
  const { showNotice } = load<typeof import('@/lib/services/device/notifications')>(
    '@/lib/services/device/notifications',
  );
  const target = { kind: 'assignment', id: patrol.id } as const;
  await showNotice({
    id: 'overdue',
    title: 'Patrol',
    body: 'Nearly overdue',
    urgent: false,
    target,
  });

  killApp();
  phone.tapNotice('overdue');
  await showApp();
  await eventually(() => button('Resume patrol'));
  await press('Back');
  await see('Running, 0 of 2');
  expect(screen.queryByLabelText('Check in')).toBeNull();
  await press('Resume: Patrol at Test Warehouse');
  await eventually(() => button('Check in'));
});

test('an alarm keeps the reopened app from the run, which Home offers to resume', async () => {
  const { api, property } = await openRun();
  await press('Start patrol');
  await see('0 of 2 checked in');
  const alarm = await server.api.dispatchAlarm(property, api.user);
  await api.post(`/alarms/${alarm.id}/status`, { status: 'acknowledged' });
  await act(async () => (await session()).sync.syncNow());

  killApp();
  await showApp();
  await see('Interrupted by an alarm');
  expect(screen.queryByText('0 of 2 checked in')).toBeNull();
  await press('Resume: Patrol at Test Warehouse');
  await see('0 of 2 checked in');
});

test('a patrol that is not due yet asks before its first check-in starts it', async () => {
  const { api, first } = await openRun({ dueInHours: 3 });
  await standAt(first, /^In range/);
  await press('Check in');
  await press('Cancel');
  await press('Check in');
  await press('Start early');
  await eventually(async () => expect(await api.all('scan')).toHaveLength(1));
});

test('an incident starts from the checkpoint', async () => {
  const { api, first } = await openRun();
  await press('Report an incident');
  await eventually(async () =>
    expect(await api.all('report')).toMatchObject([{ type: 'incident', checkpointId: first.id }]),
  );
});

test("a deleted draft is made again from the patrol's record", async () => {
  const { api, first } = await openRun({ stops: 1 });
  await standAt(first, /^In range/);
  await press('Check in');
  await see('Route complete');
  await press('Finish patrol');
  await see('Completed');
  const reports = (count: number) =>
    eventually(async () => {
      const all = await api.all('report');
      expect(all).toHaveLength(count);
      return all;
    });
  const [draft] = await reports(1);
  const { deleteReport } = load<typeof import('@/lib/services/work/commands/reports')>(
    '@/lib/services/work/commands/reports',
  );
  await act(async () => deleteReport(await session(), draft!.id));
  await reports(0);

  await press(/^Test Warehouse/);
  await press('Make the report again');
  expect(await reports(1)).toMatchObject([{ id: draft!.id }]);
});

test('the run stops watching the position in a pocket, and watches again when unlocked', async () => {
  const { first } = await openRun();
  await standAt(offsetM(first, 0, 80), 'You are 80 m from this checkpoint');
  const watches = () => world.process.events.listenerCount('position');
  expect(watches()).toBe(1);
  phone.lock();
  await eventually(() => expect(watches()).toBe(0));
  phone.open();
  await standAt(offsetM(first, 0, 70), 'You are 70 m from this checkpoint');
});
