import type { DeviceFix } from '../ports';
import { watchPosition } from './location';

let handleFixes: ((fixes: DeviceFix[]) => Promise<void>) | null = null;
let stopWatching: (() => void) | null = null;

function deliver(fixes: DeviceFix[]): void {
  handleFixes?.(fixes).catch((error: unknown) => console.error('Tracking failed', error));
}

export function defineTrackingTask(handler: (fixes: DeviceFix[]) => Promise<void>): void {
  handleFixes = handler;
}

/** Runs only while the page is open. As on a phone, an error arrives as an empty batch. */
export async function startTracking(): Promise<void> {
  stopWatching ??= watchPosition(
    (fix) => deliver([fix]),
    () => deliver([]),
  );
}

export async function stopTracking(): Promise<void> {
  stopWatching?.();
  stopWatching = null;
}
