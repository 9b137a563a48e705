import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EventEmitter } from 'node:events';
import type { LocationObject, LocationTaskOptions } from 'expo-location';
import type { NotificationContentInput, NotificationHandler } from 'expo-notifications';
import config from '@/app.config';
import type { Access, LocationAccess } from '@/lib/services/device/types';

export const isAndroid = process.env.EXPO_OS === 'android';

export interface Place {
  lat: number;
  lng: number;
}

export interface RegisteredTask {
  options: LocationTaskOptions;
  /** Android's foreground service, or an iOS session begun on screen. */
  keptAwake: boolean;
  paused: boolean;
  last: LocationObject | null;
  lastReported: LocationObject | null;
  deferred: LocationObject[];
}

export interface PostedNotice {
  id: string;
  content: NotificationContentInput;
  channelId: string | null;
  at: number;
}

export interface OpenPicker {
  mode: string;
  value: Date;
  choose(date: Date): void;
  dismiss(): void;
}

/** What dies with the app: listeners, definitions and open handles. */
function newProcess() {
  return {
    alive: true,
    events: new EventEmitter().setMaxListeners(0),
    /** Null until the app has loaded expo-task-manager. */
    tasks: null as Map<string, (body: unknown) => Promise<unknown>> | null,
    noticeHandler: null as NotificationHandler | null,
    picker: null as OpenPicker | null,
    /** Android started it for a task, and no screen has used it since. */
    headless: false,
    /** When the task library will next look whether it may destroy the runtime. */
    idleChecks: [] as number[],
    /** Native calls under way that will be answered. */
    awaited: 0,
    /** Open connections and requests, each able to say what it is. */
    holds: new Set<() => string>(),
  };
}

/** What outlives the app: the system's settings, its registrations and the disk. */
function newDevice(root: string) {
  return {
    folder: mkdtempSync(join(root, 'install-')),
    appState: 'active' as 'active' | 'inactive' | 'background',
    locked: false,
    unlockedSinceBoot: true,
    network: 'wifi' as 'wifi' | 'cellular' | 'none',
    /** A connection is there, but nothing comes back through it. */
    linkDead: false,
    roundTripMs: 300,
    /** The location task's callbacks. Their time is counted only while the clock is stopped. */
    jobs: { count: 0, spentMs: 0, leftBehind: new Set<string>() },
    /** What the app's own configuration changes in the native projects. */
    plugins: {
      backgroundLaunch: Boolean(config.plugins?.includes('./plugins/withBackgroundLaunch')),
      lastingRuntime: Boolean(config.plugins?.includes('./plugins/withLastingRuntime')),
      backgroundAudio: Boolean(config.ios?.infoPlist?.UIBackgroundModes?.includes('audio')),
    },
    /** Loads the app's entry file, when the system or the user starts it. */
    entry: null as (() => unknown) | null,
    /** The `extra` of the app's build configuration. */
    build: { hasGoogleMapsKey: false } as { hasGoogleMapsKey: boolean; serverUrl?: string },

    location: { permission: 'undetermined', precise: true, servicesOn: true } as LocationAccess,
    notificationAccess: 'undetermined' as Access,
    cameraAccess: 'undetermined' as Access,
    /** The ringer switch, which no library can read. */
    muted: false,
    /** iOS's "Sounds" switch among the app's notification settings. */
    noticeSounds: true,
    /** Android's interruption filter: 1 lets all through, 2 priority, 3 nothing, 4 alarms. */
    interruptionFilter: 1,
    /** What the user has made of the alarm channel, over what the app asked for. */
    alarmChannel: { bypassDnd: false } as Record<string, unknown>,
    exactAlarms: true,
    battery: { level: 0.8, charging: false, saving: false, optimised: false },
    /** What the user will choose at each system prompt. */
    answers: {
      location: 'always' as 'always' | 'whileUsing' | 'denied',
      notifications: 'granted' as Access,
      camera: 'granted' as Access,
    },
    prompts: [] as string[],

    position: null as (Place & { accuracyM: number; mocked: boolean }) | null,
    movedAt: 0,
    killedAt: null as Place | null,
    registeredTasks: new Map<string, RegisteredTask>(),

    keychain: new Map<string, { value: string; accessible: number }>(),
    channels: new Map<string, Record<string, unknown>>(),
    tray: new Map<string, PostedNotice>(),
    scheduled: new Map<string, PostedNotice>(),
    /** Every notification that alerted the user, repeats included. */
    rung: [] as PostedNotice[],
    lastTap: null as unknown,

    camera: {
      width: 4000,
      height: 3000,
      torch: false,
      failures: [] as Error[],
      broken: false,
      /** Holds a QR code before the open camera, for one frame. */
      showCode: null as ((data: string) => void) | null,
    },
    sounds: [] as string[],
    haptics: [] as string[],
    shared: [] as { uri: string; mimeType?: string }[],
    reachabilityProbes: 0,
  };
}

function newWorld() {
  const root = mkdtempSync(join(tmpdir(), 'patrol-phone-'));
  /** Once set, the phone's time, which then passes only where a test or a fake says so. */
  const stoppedAt = null as number | null;
  return { root, device: newDevice(root), process: newProcess(), clockOffsetMs: 0, stoppedAt };
}

// On the global object, so that it survives `jest.resetModules()` as a phone survives its apps.
const holder = globalThis as { fakePhone?: ReturnType<typeof newWorld> };
export const world = (holder.fakePhone ??= newWorld());

/** The process that loaded this copy of the fakes. It stays the same after that one is killed. */
export const app = world.process;

export function replaceProcess(): void {
  world.process.alive = false;
  world.process.events.emit('killed');
  world.process.events.removeAllListeners();
  world.process = newProcess();
}

export function replaceDevice(): void {
  world.device = newDevice(world.root);
}

export const now = (): number => Date.now();

/** Counts on a stopped clock. A running one has seen the real time pass. */
export function spend(ms: number): void {
  if (world.stoppedAt !== null && ms > 0) world.stoppedAt += ms;
}

/** An assumption, of the order of a call to SQLite on a mid-range phone. */
const NATIVE_CALL_MS = 1;
const never = new Promise<never>(() => {});

/** An asynchronous native call. Code left over from a killed app neither acts nor resumes. */
export async function native<Result>(
  work: () => Result | Promise<Result>,
  { awaited = true } = {},
): Promise<Result> {
  app.awaited += Number(awaited);
  try {
    await Promise.resolve();
    if (!app.alive) return never;
    spend(NATIVE_CALL_MS);
    const result = await work();
    return app.alive ? result : never;
  } catch (error) {
    if (!app.alive) return never;
    throw error;
  } finally {
    app.awaited -= Number(awaited);
  }
}

export function listen<Args extends unknown[]>(
  event: string,
  listener: (...args: Args) => void,
): { remove(): void } {
  const relay = (...args: unknown[]): void => listener(...(args as Args));
  app.events.on(event, relay);
  return { remove: () => void app.events.off(event, relay) };
}

export function codedError(code: string, message: string): Error {
  return Object.assign(new Error(message), { code });
}

export function permissionResponse(status: Access) {
  return {
    status,
    granted: status === 'granted',
    canAskAgain: status !== 'denied',
    expires: 'never',
  };
}

/** Loads a native addon outside Jest's registry, which would load it anew after every kill. */
export const requireOutsideJest = process.getBuiltinModule('module').createRequire(__filename);
