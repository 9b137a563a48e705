import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { EventEmitter } from 'node:events';
import type { LocationObject, LocationTaskOptions } from 'expo-location';
import type { NotificationContentInput, NotificationHandler } from 'expo-notifications';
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
    /** Loads the app's entry file, when the system or the user starts it. */
    entry: null as (() => unknown) | null,
    /** The `extra` of the app's build configuration. */
    build: { hasGoogleMapsKey: false } as { hasGoogleMapsKey: boolean; serverUrl?: string },

    location: { permission: 'undetermined', precise: true, servicesOn: true } as LocationAccess,
    notificationAccess: 'undetermined' as Access,
    cameraAccess: 'undetermined' as Access,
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

    camera: { width: 4000, height: 3000, torch: false, failures: [] as Error[], broken: false },
    sounds: [] as string[],
    haptics: [] as string[],
    shared: [] as { uri: string; mimeType?: string }[],
    reachabilityProbes: 0,
  };
}

function newWorld() {
  const root = mkdtempSync(join(tmpdir(), 'patrol-phone-'));
  return { root, device: newDevice(root), process: newProcess(), clockOffsetMs: 0 };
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

const never = new Promise<never>(() => {});

/** An asynchronous native call. Code left over from a killed app neither acts nor resumes. */
export async function native<Result>(work: () => Result | Promise<Result>): Promise<Result> {
  await Promise.resolve();
  if (!app.alive) return never;
  try {
    const result = await work();
    return app.alive ? result : never;
  } catch (error) {
    if (!app.alive) return never;
    throw error;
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
