import { inRouteOrder, offsetM } from '@patrol/core';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ORIGIN, SUPERVISOR } from '../../../testkit/api/api';
import { startServerProcess, type ServerProcess } from '../../../testkit/server/serverProcess';
import { eventually, killApp, startApp } from '../support/app';
import { phone } from '../support/phone';

let server: ServerProcess;
beforeEach(async () => void (server = await startServerProcess()));
afterEach(async () => {
  killApp();
  await server.stop();
});

const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

const builds = phone.isAndroid
  ? [
      { map: "Google's map", hasGoogleMapsKey: true, plan: false },
      { map: 'the plan of a build with no map key', hasGoogleMapsKey: false, plan: true },
    ]
  : [{ map: "Apple's map", hasGoogleMapsKey: false, plan: false }];

test.each(builds)(
  '1 and 2. A first client, and a property whose 3 checkpoints are tapped on $map',
  async ({ hasGoogleMapsKey, plan }) => {
    const arrange = () => void (phone.state.build.hasGoogleMapsKey = hasGoogleMapsKey);
    async function tapMap(east: number) {
      if (plan) {
        const nativeEvent = { locationX: 100 + east, locationY: 80 };
        return fireEvent.press(await screen.findByLabelText('Site plan'), { nativeEvent });
      }
      const { lat: latitude, lng: longitude } = offsetM(ORIGIN, 0, east);
      const nativeEvent = { coordinate: { latitude, longitude } };
      fireEvent.press(await screen.findByTestId('native-map'), { nativeEvent });
    }
    const officer = await server.api.addUser('Test Officer');
    await startApp(server.url, SUPERVISOR, { rendered: true, arrange });

    fireEvent.press(await screen.findByLabelText(/^Profile/));
    await press('Admin');
    await screen.findByText('Add your first client.');
    await press('Add client');
    await type('Name', 'Harbour Logistics');
    await press('Save client');
    await screen.findByRole('button', { name: /Harbour Logistics/ });

    await press('Add property');
    await type('Name', 'North Depot');
    await type('Address', '1 Quay Road');
    await type('Latitude', `${ORIGIN.lat}, ${ORIGIN.lng}`);
    await press('Save property');
    await screen.findByText(/^No checkpoints yet/);
    for (const [index, label] of ['Gate', 'Yard', 'Dock'].entries()) {
      await tapMap(index * 60);
      await type('Label', label);
      await press('Save checkpoint');
      await screen.findByRole('button', { name: `Move ${label} up` });
    }
    await press('Move Dock up');
    await press('Assign patrol');
    await press('Officer');
    fireEvent.press(await screen.findByRole('radio', { name: /Test Officer/ }));
    await press('Assign patrol');

    await eventually(async () => expect(await server.api.all('assignment')).toHaveLength(1));
    const route = (await server.api.all('checkpoint')).sort(inRouteOrder);
    expect(route.map(({ radiusM }) => radiusM)).toEqual([30, 30, 30]);
    const westToEast = route.sort((a, b) => a.lng - b.lng).map(({ label }) => label);
    expect(westToEast).toEqual(['Gate', 'Yard', 'Dock']);

    await (await server.api.as(officer)).startShift();
    await startApp(server.url, officer, { rendered: true, arrange });
    await press('Next: Patrol at North Depot');
    await waitFor(() => {
      const pins = plan
        ? screen
            .getAllByLabelText(/^\d\. \w+$/)
            .map(({ props }) => props.accessibilityLabel ?? props['aria-label'])
        : screen.getAllByTestId('map-marker').map(({ props }) => props.title);
      expect(pins.filter((name) => /^\d/.test(name))).toEqual(['1. Gate', '2. Dock', '3. Yard']);
    });
  },
);
