import { world } from '../fakes/state';
import { presentDue } from '../fakes/tray';

const realNow = Date.now.bind(Date);

/** Makes `Date` read the phone's clock, which keeps running but can be moved. */
export function installPhoneClock(): void {
  const now = (): number => world.stoppedAt ?? realNow() + world.clockOffsetMs;
  // The runtime's own count keeps step, or time that a test lets pass would not count as uptime.
  performance.now = now;
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [now()], newTarget),
    get: (target, key) => (key === 'now' ? now : Reflect.get(target, key)),
  });
}

/** Under Jest's fake timers this runs the timers too; otherwise only the clock jumps. */
export async function passTime(ms: number): Promise<void> {
  if ('clock' in setTimeout) await jest.advanceTimersByTimeAsync(ms);
  else if (world.stoppedAt === null) world.clockOffsetMs += ms;
  // A server that follows the offset keeps up with the stopped clock too.
  else world.clockOffsetMs = (world.stoppedAt += ms) - realNow();
  await presentDue();
}

/** Returns what cancels every timer still waiting, which a killed app cannot do for itself. */
export function trackTimers(): () => void {
  const timers: NodeJS.Timeout[] = [];
  for (const name of ['setTimeout', 'setInterval'] as const) {
    const tracked = new Proxy(globalThis[name], {
      apply(target, self, args): NodeJS.Timeout {
        const timer = Reflect.apply(target, self, args) as NodeJS.Timeout;
        timers.push(timer);
        return timer;
      },
    });
    Object.assign(globalThis, { [name]: tracked });
  }
  const cancel = clearTimeout;
  return (): void => timers.forEach((timer) => cancel(timer));
}
