import type { DeviceFix } from '@/lib/services/ports';
import { load, phone } from '../support/phone';
import { adapter } from './adapters';

const GATE = { lat: 52, lng: 4 };
const north = (metres: number) => ({ lat: GATE.lat + metres / 111_195, lng: GATE.lng });

let batches: DeviceFix[][];
const longestSilence = () => {
  const times = [...batches.map((batch) => batch.at(-1)!.timestamp), Date.now()];
  return Math.max(...times.slice(1).map((time, index) => time - times[index]!));
};

beforeEach(() => {
  jest.useFakeTimers();
  phone.reset();
  batches = [];
  phone.state.entry = () =>
    adapter('tracking').defineTrackingTask(async (fixes) => void batches.push(fixes));
  phone.open();
});
afterEach(() => void jest.useRealTimers());

async function startShift() {
  phone.allowEverything();
  await adapter('tracking').startTracking();
  await phone.placeAt(GATE);
}

describe('permission', () => {
  const explain = async () => phone.state.prompts.push('explanation') > 0;

  test.each([
    ['always', ['location', 'location always']],
    ['whileUsing', ['location', 'location always']],
    ['denied', ['location']],
  ] as const)(
    'Always is asked for only after While using is given (%s)',
    async (answer, prompts) => {
      expect((await adapter('location').readLocationAccess()).permission).toBe('undetermined');
      phone.state.answers.location = answer;
      expect((await adapter('location').requestTrackingAccess(explain)).permission).toBe(answer);
      expect(phone.state.prompts).toEqual(['explanation', ...prompts]);
    },
  );

  test('nothing is asked without the explanation, nor explained where nothing will be asked', async () => {
    const { requestTrackingAccess, requestLocationAccess } = adapter('location');
    expect((await requestTrackingAccess(async () => false)).permission).toBe('undetermined');
    expect((await requestLocationAccess()).permission).toBe('whileUsing');
    for (const permission of ['always', 'denied'] as const) {
      phone.state.location.permission = permission;
      await requestTrackingAccess(explain);
    }
    expect(phone.state.prompts).toEqual(['location']);
  });

  test('approximate location and the system switch are reported beside the grant', async () => {
    phone.state.location = { permission: 'always', precise: false, servicesOn: false };
    expect(await adapter('location').readLocationAccess()).toEqual(phone.state.location);
  });
});

describe('live position', () => {
  test('a watch that falls silent is renewed, so someone standing still has a fresh fix', async () => {
    await startShift();
    const fixes: DeviceFix[] = [];
    const stop = adapter('location').watchPosition((fix) => fixes.push(fix), jest.fn());
    await phone.passTime(62_000);
    expect(Date.now() - fixes.at(-1)!.timestamp).toBeLessThanOrEqual(5000);
    stop();
    const count = fixes.length;
    await phone.stand(10);
    expect(fixes).toHaveLength(count);
    expect(jest.getTimerCount()).toBe(0);
  });

  test('a watch reports a missing permission and recovers once it is given', async () => {
    const [onFix, onError] = [jest.fn(), jest.fn()];
    adapter('location').watchPosition(onFix, onError);
    await phone.placeAt(GATE);
    await phone.passTime(0);
    expect(onError).toHaveBeenCalledTimes(1);
    phone.allowEverything();
    await phone.passTime(5000);
    expect(onFix).toHaveBeenCalledWith(expect.objectContaining(GATE));
  });

  test('the current fix is null when none comes in time, and mocking is unknown on iOS', async () => {
    phone.allowEverything();
    const indoors = adapter('location').currentFix(3000);
    await phone.passTime(3000);
    expect(await indoors).toBeNull();
    await phone.placeAt(GATE, { accuracyM: 8, mocked: true });
    expect(await adapter('location').currentFix(3000)).toEqual({
      ...GATE,
      accuracyM: 8,
      timestamp: Date.now(),
      mocked: phone.isAndroid ? true : null,
    });
  });
});

describe('tracking', () => {
  test('a locked phone wakes the task every 5 s, walking or standing for half an hour', async () => {
    await startShift();
    phone.lock();
    await phone.walk([GATE, north(140)]);
    await phone.stand(30 * 60);
    expect(batches.at(-1)!.at(-1)!.lat).toBeCloseTo(north(140).lat, 6);
    expect(longestSilence()).toBe(5000);
  });

  test('the obvious options, 30 s and 25 m, would record nothing for someone standing', async () => {
    phone.allowEverything();
    await load<typeof import('expo-location')>('expo-location').startLocationUpdatesAsync(
      'shift-tracking',
      {
        timeInterval: 30_000,
        distanceInterval: 25,
      },
    );
    await phone.placeAt(GATE);
    await phone.stand(120);
    expect(batches).toHaveLength(1);
  });

  test('While using is enough to start', async () => {
    phone.state.location.permission = 'whileUsing';
    await adapter('tracking').startTracking();
    await phone.placeAt(GATE);
    expect(batches).toHaveLength(1);
  });

  test('starting with location switched off says so and registers nothing', async () => {
    phone.state.location = { permission: 'always', precise: true, servicesOn: false };
    await expect(adapter('tracking').startTracking()).rejects.toThrow('Location is switched off');
    expect(phone.state.registeredTasks.size).toBe(0);
  });

  test('starting again in the background leaves tracking running', async () => {
    await startShift();
    phone.lock();
    await adapter('tracking').startTracking();
    await phone.stand(20);
    expect(batches).toHaveLength(5);
  });

  test('a stop is harmless when idle and never overtakes a start', async () => {
    phone.allowEverything();
    const { startTracking, stopTracking } = adapter('tracking');
    await Promise.all([stopTracking(), startTracking(), stopTracking()]);
    await phone.walk([GATE, north(50)]);
    expect(batches).toEqual([]);
  });

  test('after a kill the system starts the entry file, and its task gets the fixes', async () => {
    await startShift();
    phone.kill();
    await phone.walk([GATE, north(1000)], { speedMps: 10 });
    expect(batches.at(-1)!.at(-1)!.lat).toBeGreaterThan(north(900).lat);
  });

  test('after a reboot, opening the app and starting again restores the rate', async () => {
    await startShift();
    phone.reboot();
    await phone.stand(120);
    expect(batches).toHaveLength(1);
    phone.open();
    await adapter('tracking').startTracking();
    phone.lock();
    batches = [];
    await phone.stand(60);
    expect(batches).toHaveLength(12);
  });

  test('an error without data still wakes the handler', async () => {
    const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
    await startShift();
    await phone.failLocation('Location unknown');
    expect(batches.at(-1)).toEqual([]);
    expect(warn).toHaveBeenCalledWith(expect.any(String), 'Location unknown');
    warn.mockRestore();
  });
});
