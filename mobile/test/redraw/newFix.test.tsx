import { randomUUID } from 'node:crypto';
import { offsetM, SECOND, toInstant, type LatLng } from '@patrol/core';
import { fireEvent, screen } from '@testing-library/react-native';
import { Children, type ReactNode } from 'react';
import { ORIGIN } from '../../../testkit/api/api';
import { pointsOf, serverInStep, unsentPoints } from '../shift/support';
import { eventually, killApp, session, startApp } from '../support/app';
import { phone } from '../support/phone';

/**
 * Every row, card and pin is noted by its words each time that it is drawn. The iOS preset has the
 * platform's map, whose pins are markers; Android's has no map key, and draws the plan.
 */
const mockDrawn = new Set<string>();
const mockWords = (children: ReactNode) => Children.toArray(children).join('');

jest.mock('@/components/ui/Text', () => {
  const { Text, Meta } = jest.requireActual('@/components/ui/Text');
  const noted = (Part: typeof Text) =>
    function Noted(props: { children: ReactNode }) {
      if (props.children) mockDrawn.add(mockWords(props.children));
      return <Part {...props} />;
    };
  return { Text: noted(Text), Meta: noted(Meta) };
});
jest.mock('react-native-maps', () => {
  const maps = jest.requireActual('../fakes/maps');
  return {
    ...maps,
    __esModule: true,
    Marker(props: { title: string }) {
      mockDrawn.add(`Marker: ${props.title}`);
      return <maps.Marker {...props} />;
    },
  };
});
// Clocks do not tick here, so whatever is drawn is drawn for the fix.
jest.mock('@/lib/hooks/ui/useNow', () => ({
  useNow: (_ms: number, now = Date.now) => now(),
  useServerNow: () => jest.requireActual('@/lib/hooks/account/useSession').useSession().clock.now(),
}));

const server = serverInStep();
afterEach(() => {
  killApp();
  phone.setClockOffset(0);
});

const see = (text: string | RegExp) => eventually(() => screen.getAllByText(text));
const press = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const openTab = async (name: string) => fireEvent.press(await screen.findByLabelText(name));

/** Until a whole round of sync, and the reads that it sets off, draws nothing. */
async function atRest() {
  const { store, sync } = await session();
  await eventually(async () => {
    const before = mockDrawn.size;
    await sync.pull();
    await store.read(async () => {});
    await new Promise((resolve) => setTimeout(resolve));
    expect(mockDrawn.size).toBe(before);
  });
}

async function drawnBy(event: () => Promise<unknown>) {
  await atRest();
  mockDrawn.clear();
  await event();
  await atRest();
  return [...mockDrawn].sort();
}

describe("the officer's own fix", () => {
  /** On shift, with a patrol due and every tab mounted behind Home. */
  async function onShift() {
    const officer = await server.api.addUser();
    const { property, checkpoints } = await server.api.addSite({ checkpoints: 3 });
    await server.api.assignPatrol(property, officer);
    const api = await server.api.as(officer);
    await api.addReport(property);
    await startApp(server.url, officer, { rendered: true });
    await press('Start shift');
    await see('Waiting for a position');
    const shift = await eventually(async () => {
      const shifts = await api.all('shift');
      expect(shifts).toHaveLength(1);
      return shifts[0]!;
    });
    for (const name of ['Alarms', 'Reports', 'Map', 'Profile', 'Home']) await openTab(name);

    /** Resolves once the fix is shown, stored and uploaded. */
    async function walkTo(place: LatLng, accuracyM: number) {
      const known = (await pointsOf(api, shift)).length;
      await phone.passTime(40 * SECOND);
      await eventually(async () => {
        await phone.placeAt(place, { accuracyM });
        screen.getByText(new RegExp(`±${accuracyM} m`));
        await (await session()).sync.syncNow();
        expect((await pointsOf(api, shift)).length).toBeGreaterThan(known);
        expect(await unsentPoints()).toBe(0);
      });
    }
    return { walkTo, first: checkpoints[0]! };
  }

  test("redraws only the shift's card and the next visit's distance on Home", async () => {
    const { walkTo } = await onShift();
    await walkTo(ORIGIN, 5);
    const drawn = await drawnBy(() => walkTo(offsetM(ORIGIN, 60, 0), 7));
    expect(drawn).toContainEqual(expect.stringMatching(/^Position .+ ±7 m$/));
    const card = /^(On shift since .+|Position .+|[\d:])$/;
    const way = /^\d+ m away · .+ left$/;
    expect(drawn).toContainEqual(expect.stringMatching(/^60 m away · /));
    expect(drawn.filter((words) => !card.test(words) && !way.test(words))).toEqual([]);
  });

  test('redraws only what guides the officer on a patrol', async () => {
    const { walkTo, first } = await onShift();
    await press(/^Test Warehouse/);
    await see('Not started');
    await walkTo(offsetM(first, 0, 140), 5);
    expect(await drawnBy(() => walkTo(offsetM(first, 0, 80), 7))).toEqual(
      [
        ...[
          'Next · no. 1',
          'Checkpoint 1',
          '80 m',
          'west',
          "Can't check in here",
          'Report an incident',
        ],
        ...['GPS', 'Good, ±7 m'],
        ...['You are 80 m from this checkpoint', 'Check in'],
        ...(phone.isAndroid ? [] : ['Marker: Your position']),
      ].sort(),
    );
  });
});

test("one officer's fix redraws only their row and pin on the supervisor's Map", async () => {
  const { client } = await server.api.addSite({ checkpoints: 0 });
  const depot = await server.api.addProperty(client, {
    name: 'Zinc Depot',
    ...offsetM(ORIGIN, 900, 0),
  });
  async function onDuty(name: string, place: LatLng) {
    const api = await server.api.as(await server.api.addUser(name));
    const { id: shiftId } = await api.startShift();
    const report = (at: LatLng) =>
      api.post('/sync', {
        points: [
          {
            id: randomUUID(),
            shiftId,
            lat: at.lat,
            lng: at.lng,
            accuracyM: 8,
            recordedAt: toInstant(Date.now()),
          },
        ],
      });
    await report(place);
    return report;
  }
  const move = await onDuty('Ada Moves', offsetM(depot, 0, 50));
  await onDuty('Ben Stays', offsetM(depot, 0, 70));
  const { clock } = await startApp(server.url, server.api.user, { rendered: true });
  // The others' ages would otherwise read differently from one answer to the next.
  jest.spyOn(clock, 'now').mockReturnValue(clock.now());
  await openTab('Map');
  await see('50 m from Zinc Depot');
  await see('Zinc Depot');
  const drawn = await drawnBy(async () => {
    await move(offsetM(depot, 0, 120));
    await see('120 m from Zinc Depot');
  });
  const lines = /^(Last fix|Last contact|\d+ m from Zinc Depot)/;
  expect(drawn.filter((words) => !lines.test(words))).toEqual(
    phone.isAndroid ? ['AM', 'Ada Moves'] : ['Ada Moves', 'Marker: Ada Moves'],
  );
});
