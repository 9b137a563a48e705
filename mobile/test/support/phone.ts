import { rmSync } from 'node:fs';
import { join } from 'node:path';
import type { DeviceFix } from '@/lib/services/ports';
import { metresApart, sense, toLocation } from '../fakes/gps';
import { runTask } from '../fakes/jobs';
import {
  isAndroid,
  type OpenPicker,
  type Place,
  replaceDevice,
  replaceProcess,
  world,
} from '../fakes/state';
import { toNotification } from '../fakes/tray';
import { passTime } from './clock';

type Device = typeof world.device;

interface Reception {
  accuracyM?: number;
  mocked?: boolean;
}

function setAppState(state: Device['appState']): void {
  if (world.device.appState === state) return;
  world.device.appState = state;
  world.process.events.emit('appState change', state);
}

async function placeAt(
  place: Place,
  { accuracyM = 5, mocked = false }: Reception = {},
): Promise<void> {
  const { device } = world;
  if (!device.position || metresApart(device.position, place) > 0) device.movedAt = Date.now();
  device.position = { lat: place.lat, lng: place.lng, accuracyM, mocked };
  await sense();
}

function kill(): void {
  replaceProcess();
  const { device } = world;
  device.appState = 'background';
  device.killedAt = device.position;
  for (const task of device.registeredTasks.values()) {
    task.deferred = [];
    // Android restores the task without its interval; iOS waits for a significant move.
    if (isAndroid) delete task.options.timeInterval;
    else task.keptAwake = false;
  }
  jest.resetModules();
}

function open(): void {
  Object.assign(world.device, { locked: false, unlockedSinceBoot: true });
  world.process.headless = false;
  setAppState('active');
  if (!world.process.tasks) world.device.entry?.();
}

async function sendToTasks(data: unknown, error: unknown): Promise<void> {
  for (const name of [...world.device.registeredTasks.keys()]) await runTask(name, data, error);
}

/** The fake phone that the app under test runs on. Each test file starts with a new one. */
export const phone = {
  isAndroid,

  /** Settings to arrange and records to assert on. */
  get state(): Device {
    return world.device;
  },

  /** The date or time picker that is showing. */
  get picker(): OpenPicker | null {
    return world.process.picker;
  },

  /** A new phone, on the right time, with nothing installed. Load the app's modules again. */
  reset(): void {
    kill();
    replaceDevice();
    Object.assign(world, { clockOffsetMs: 0, stoppedAt: null });
  },

  /** Ends the app at once. Files, keychain and registrations stay; load its modules again. */
  kill,
  /** Unlocks the phone and brings the app to the front, running `state.entry` if it is dead. */
  open,

  reboot(): void {
    kill();
    Object.assign(world.device, { locked: true, unlockedSinceBoot: false });
    world.device.tray.clear();
    for (const task of world.device.registeredTasks.values()) task.keptAwake = false;
  },

  lock(): void {
    if (!isAndroid && world.device.appState === 'active') setAppState('inactive');
    setAppState('background');
    world.device.locked = true;
  },

  allowEverything(): void {
    world.device.location = { permission: 'always', precise: true, servicesOn: true };
    Object.assign(world.device, { notificationAccess: 'granted', cameraAccess: 'granted' });
    world.device.alarmChannel = { bypassDnd: true };
  },

  /** Losing the network fails the requests under way; moving to another leaves them hanging. */
  setNetwork(network: Device['network']): void {
    if (world.device.network === network) return;
    world.device.network = network;
    world.process.events.emit('network');
  },

  /** Moves the clock and raises notifications that fall due, with no GPS reading. */
  passTime,

  /** From now on time passes only by `passTime`, round trips and native calls, as jobs count it. */
  stopClock(): void {
    world.stoppedAt = Date.now();
  },

  /** Puts the clock this far from the true time; negative is behind. */
  setClockOffset(ms: number): void {
    world.clockOffsetMs = ms;
  },

  /** One GPS reading here and now. Like all movement, it resolves when the task has handled it. */
  placeAt,

  /** A reading each second along the route, from its first place. */
  async walk(route: Place[], options: Reception & { speedMps?: number } = {}): Promise<void> {
    for (const [index, to] of route.entries()) {
      const from = route[index - 1] ?? to;
      const steps = Math.max(1, Math.round(metresApart(from, to) / (options.speedMps ?? 1.4)));
      for (let step = 1; step <= steps; step += 1) {
        const along = (a: number, b: number): number => a + ((b - a) * step) / steps;
        await passTime(1000);
        await placeAt({ lat: along(from.lat, to.lat), lng: along(from.lng, to.lng) }, options);
      }
    }
  },

  async stand(seconds: number): Promise<void> {
    for (let second = 0; second < seconds; second += 1) {
      await passTime(1000);
      await sense();
    }
  },

  /** Hands the task this very batch, for late, shuffled or repeated deliveries. */
  deliver(fixes: DeviceFix[]): Promise<void> {
    return sendToTasks({ locations: fixes.map(toLocation) }, null);
  },

  failLocation(message: string): Promise<void> {
    return sendToTasks(null, { code: 0, message });
  },

  tapNotice(id: string): void {
    const notice = world.device.tray.get(id);
    if (!notice) throw new Error(`No notification "${id}" is showing`);
    world.device.tray.delete(id);
    const response = { notification: toNotification(notice), actionIdentifier: 'default' };
    world.device.lastTap = response;
    open();
    world.process.events.emit('noticeTap', response);
  },

  /** Android's NullPointerException: every open database handle stops working. */
  loseDatabaseHandle(): void {
    world.process.events.emit('sqliteHandleLost');
  },

  /** The address of a real JPEG in the cache, as if the camera had just taken it. */
  makePicture(width: number, height: number): Promise<string> {
    return load<typeof import('../fakes/pictures')>('../fakes/pictures').makePicture(width, height);
  },

  purgeCache(): void {
    rmSync(join(world.device.folder, 'cache'), { recursive: true, force: true });
  },
};

/** Loads a module into the running app. After `kill` or `reset`, top-level imports are dead code. */
export function load<Module>(path: string): Module {
  return jest.requireActual<Module>(path);
}
