import type { DeviceFix } from '../ports';
import { createPositionFeed, type OnError, type OnFix, type Watch } from './positionFeed';
import type { LocationAccess } from './types';

export const tracksWhileLocked: boolean = false;
export const canSimulate: boolean = true;

const SIMULATED_ACCURACY_M = 5;
const NOT_ALLOWED = "Location is not allowed. Allow it in the browser's settings for this site.";

let simulated: { lat: number; lng: number } | null = null;
/** Safari, and a consent given "this time only", still read as 'prompt' after the answer. */
let lastAnswer: LocationAccess['permission'] = 'undetermined';

async function readPermission(): Promise<LocationAccess['permission']> {
  if (simulated) return 'always';
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'prompt') return lastAnswer;
  return state === 'granted' ? 'always' : 'denied';
}

export async function readLocationAccess(): Promise<LocationAccess> {
  const permission = await readPermission();
  return { permission, precise: permission === 'always', servicesOn: true };
}

export async function requestLocationAccess(): Promise<LocationAccess> {
  if ((await readPermission()) !== 'always') {
    lastAnswer = await new Promise<LocationAccess['permission']>((resolve) => {
      navigator.geolocation.getCurrentPosition(
        () => resolve('always'),
        (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'always'),
        // Only the consent matters here, and the timeout starts after it is given.
        { maximumAge: Infinity, timeout: 1000 },
      );
    });
    feed.renew();
  }
  return readLocationAccess();
}

/** A page tracks nothing in the background, so there is nothing more to ask or to explain. */
export const requestTrackingAccess = requestLocationAccess;

function watchGeolocation(onFix: OnFix, onError: OnError): () => void {
  let located = false;
  const id = navigator.geolocation.watchPosition(
    ({ coords }) => {
      located = true;
      // Chromium dates a position from when it last changed. With `maximumAge: 0` the browser
      // vouches that it holds now, so it is dated on arrival.
      const timestamp = Date.now();
      onFix({
        lat: coords.latitude,
        lng: coords.longitude,
        accuracyM: coords.accuracy,
        timestamp,
        mocked: null,
      });
    },
    (cause) => {
      if (cause.code === cause.PERMISSION_DENIED) onError(new Error(NOT_ALLOWED, { cause }));
      // A blip between two fixes is no news; one that lasts is met again by the renewed watch.
      else if (!located) onError(new Error('The browser cannot find your position.', { cause }));
    },
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return (): void => navigator.geolocation.clearWatch(id);
}

function watchBrowser(onFix: OnFix, onError: OnError): () => void {
  let stopped = false;
  let stop = (): void => {};
  // As on a phone, watching never raises the permission prompt by itself.
  readPermission()
    .then((permission) => {
      if (stopped) return;
      if (simulated) {
        const { lat, lng } = simulated;
        onFix({ lat, lng, accuracyM: SIMULATED_ACCURACY_M, timestamp: Date.now(), mocked: true });
      } else if (permission === 'always') stop = watchGeolocation(onFix, onError);
      else onError(new Error(NOT_ALLOWED));
    })
    .catch(onError);
  return (): void => {
    stopped = true;
    stop();
  };
}

// Renewing the watch is the only way to poll: while one is open, Chromium leaves
// `getCurrentPosition` unanswered until the position changes.
const feed = createPositionFeed(watchBrowser);

export const watchPosition: Watch = feed.watch;
export const currentFix: (timeoutMs: number) => Promise<DeviceFix | null> = feed.next;

/** For the demo: every fix comes from `place`, marked as mocked, until this is called with null. */
export function simulatePosition(place: { lat: number; lng: number } | null): void {
  simulated = place;
  feed.renew();
}
