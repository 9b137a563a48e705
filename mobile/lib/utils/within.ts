import type { DeviceClock } from '../services/ports';

/** Waits for `work`, but no longer than `ms`. The work itself goes on. */
export function within(clock: DeviceClock, ms: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve, reject) => {
    const cancel = clock.after(ms, resolve);
    work.then(() => resolve(), reject).finally(cancel);
  });
}
