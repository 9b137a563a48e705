import type { Property } from '@patrol/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { set, startOfMinute, subDays } from 'date-fns';
import { startServerProcess } from '../../../testkit/server/serverProcess';
import { eventually, killApp, session, showApp, startApp } from '../support/app';
import { load, phone } from '../support/phone';

let server: Awaited<ReturnType<typeof startServerProcess>>;
let property: Property;

beforeAll(async () => {
  server = await startServerProcess();
  ({ property } = await server.api.addSite({ checkpoints: 0 }));
});
afterAll(async () => {
  killApp();
  await server.stop();
});

const findButton = (name: string | RegExp) => screen.findByRole('button', { name });
const press = async (name: string | RegExp) => fireEvent.press(await findButton(name));
const narrative = () => screen.findByLabelText('Narrative');

async function openReports() {
  fireEvent.press(await screen.findByLabelText(/^Reports(,|$)/));
}

async function startIncident(arrange?: () => void) {
  const officer = await server.api.addUser();
  await startApp(server.url, officer, { rendered: true, arrange });
  await openReports();
  await press('New report');
  await press(/Incident/);
  await press(new RegExp(property.name));
  await narrative();
  return server.api.as(officer);
}

async function chooseTime(time: Date) {
  await press('Time');
  if (!phone.isAndroid) {
    await act(async () => phone.picker!.choose(time));
    return press('Set time');
  }
  for (const mode of ['date', 'time']) {
    expect(phone.picker?.mode).toBe(mode);
    await act(async () => phone.picker!.choose(time));
  }
}

test('a report with a photo and a picked time survives a kill, is submitted and shared', async () => {
  const api = await startIncident(() =>
    Object.assign(phone.state.camera, { width: 64, height: 48 }),
  );
  phone.setNetwork('none');
  await press('Add photo');
  await press('Take photo');
  await findButton('Remove Photo 1');
  const time = startOfMinute(set(subDays(new Date(), 1), { hours: 22, minutes: 40 }));
  await chooseTime(time);

  // Keys pressed while a write is under way are saved by the one after it.
  const text = 'The side door was forced.';
  const input = await narrative();
  for (let typed = 1; typed <= text.length; typed += 1) {
    fireEvent.changeText(input, text.slice(0, typed));
  }
  const { store } = await session();
  const { findRecords } = load<typeof import('@/lib/services/store/records')>(
    '@/lib/services/store/records',
  );
  await eventually(async () =>
    expect(await store.read((tx) => findRecords(tx, 'report'))).toMatchObject([
      { narrative: text },
    ]),
  );
  killApp();

  phone.setNetwork('wifi');
  await showApp();
  await openReports();
  fireEvent.press(await screen.findByTestId('report-card'));
  expect(await narrative()).toHaveDisplayValue(text);
  await press('Submit');
  await screen.findByText('Submit this report?');
  fireEvent.press(screen.getAllByRole('button', { name: 'Submit' }).at(-1)!);
  await eventually(async () => expect(await api.all('photo')).toHaveLength(1));
  expect(await api.all('report')).toMatchObject([
    { status: 'submitted', narrative: text, occurredAt: time.toISOString(), timeTyped: true },
  ]);

  await screen.findByRole('heading', { name: 'Reports' });
  fireEvent.press(screen.getByTestId('report-card'));
  await press('Share PDF');
  await eventually(() => expect(JSON.stringify(phone.state.shared)).toMatch(/report-\d+\.pdf/));
});

test('a denied camera disables the photo button and says why', async () => {
  await startIncident(() => {
    phone.state.cameraAccess = 'undetermined';
    phone.state.answers.camera = 'denied';
  });
  await press('Add photo');
  await screen.findByText('The camera is not allowed. Allow it in settings to add photos.');
  expect(await findButton('Add photo')).toBeDisabled();
  expect(await findButton('Open settings')).toBeEnabled();
});

test('in a conflict over a draft, the author can put their own text over the other', async () => {
  const otherDevice = await startIncident();
  const id = await eventually(async () => (await otherDevice.all('report'))[0]!.id);
  await screen.findByText('Uploaded');
  phone.setNetwork('none');
  fireEvent.changeText(await narrative(), 'Written in the yard.');
  await screen.findByText('Waiting to upload');
  await otherDevice.save('report', { id, narrative: 'Written at the desk.' });
  phone.setNetwork('wifi');

  expect(await screen.findByTestId('On the server')).toHaveTextContent('Written at the desk.');
  await press('Replace it with mine');
  await press('Replace');
  expect(await narrative()).toHaveDisplayValue('Written in the yard.');
  await (await session()).sync.syncNow();
  await eventually(async () =>
    expect(await otherDevice.all('report')).toMatchObject([{ narrative: 'Written in the yard.' }]),
  );
});
