import type { LocationObject, LocationOptions } from 'expo-location';
import { runTask } from './jobs';
import { isAndroid, type Place, type RegisteredTask, world } from './state';

/** Android's interval (ms) and distance (m) for each accuracy, used for an option left out. */
const ANDROID_PRESETS: Record<number, [number, number]> = {
  1: [10_000, 3000],
  2: [5000, 1000],
  3: [3000, 100],
  4: [2000, 50],
  5: [1000, 25],
  6: [500, 0],
};
const APPROXIMATE_M = 2000;
/** The systems document no figures for these three; they are of the order that is reported. */
const ANDROID_THROTTLE_MS = 20 * 60_000;
const IOS_PAUSE_AFTER_MS = 10 * 60_000;
const IOS_SIGNIFICANT_MOVE_M = 500;

/** Flat-earth metres: the fake must not lean on the distance code that it helps to test. */
export function metresApart(a: Place, b: Place): number {
  const east = (a.lng - b.lng) * Math.cos((a.lat * Math.PI) / 180);
  return Math.hypot(a.lat - b.lat, east) * 111_195;
}

function placeOf({ coords }: LocationObject): Place {
  return { lat: coords.latitude, lng: coords.longitude };
}

export function hasLocationPermission(): boolean {
  return ['whileUsing', 'always'].includes(world.device.location.permission);
}

export function toLocation(
  fix: Place & { accuracyM: number | null; timestamp: number; mocked?: boolean | null },
): LocationObject {
  const unmeasured = { altitude: null, altitudeAccuracy: null, heading: null, speed: null };
  return {
    coords: { latitude: fix.lat, longitude: fix.lng, accuracy: fix.accuracyM, ...unmeasured },
    timestamp: fix.timestamp,
    ...(isAndroid ? { mocked: fix.mocked ?? false } : {}),
  };
}

export function readSensor(): LocationObject | null {
  const { position, location } = world.device;
  if (!position || !location.servicesOn || !hasLocationPermission()) return null;
  const accuracyM = location.precise ? position.accuracyM : APPROXIMATE_M;
  return toLocation({ ...position, accuracyM, timestamp: Date.now() });
}

function isBeyond(
  last: LocationObject | null,
  next: LocationObject,
  ms: number,
  metres: number,
): boolean {
  if (!last) return true;
  return (
    next.timestamp - last.timestamp >= ms && metresApart(placeOf(last), placeOf(next)) >= metres
  );
}

/** Android wants the interval AND the distance; iOS knows only the distance. */
export function passesFilter(
  options: LocationOptions,
  last: LocationObject | null,
  next: LocationObject,
): boolean {
  if (!isAndroid) return isBeyond(last, next, 0, options.distanceInterval ?? 0);
  const [ms, metres] = ANDROID_PRESETS[options.accuracy ?? 3] ?? [0, 0];
  return isBeyond(last, next, options.timeInterval ?? ms, options.distanceInterval ?? metres);
}

function runsInBackground(task: RegisteredTask, fix: LocationObject): boolean {
  const { location, movedAt, killedAt } = world.device;
  const always = location.permission === 'always';
  if (isAndroid)
    return task.keptAwake || (always && isBeyond(task.last, fix, ANDROID_THROTTLE_MS, 0));
  if (!task.keptAwake && always && killedAt) {
    task.keptAwake = metresApart(killedAt, placeOf(fix)) >= IOS_SIGNIFICANT_MOVE_M;
  }
  const mayPause = task.options.pausesUpdatesAutomatically ?? true;
  task.paused ||= mayPause && fix.timestamp - movedAt >= IOS_PAUSE_AFTER_MS;
  return task.keptAwake && !task.paused;
}

/** One reading of the GPS, offered to every watch and task under the options that each gave. */
export async function sense(): Promise<void> {
  const fix = readSensor();
  if (!fix) return;
  const background = world.device.appState === 'background';
  if (!background) world.process.events.emit('position', fix);
  for (const [name, task] of [...world.device.registeredTasks]) {
    if (background && !runsInBackground(task, fix)) continue;
    if (!passesFilter(task.options, task.last, fix)) continue;
    task.last = fix;
    task.deferred.push(fix);
    const { deferredUpdatesInterval = 0, deferredUpdatesDistance = 0 } = task.options;
    const due = isBeyond(task.lastReported, fix, deferredUpdatesInterval, deferredUpdatesDistance);
    if (background && !due) continue;
    task.lastReported = fix;
    await runTask(name, { locations: task.deferred.splice(0) });
  }
}
