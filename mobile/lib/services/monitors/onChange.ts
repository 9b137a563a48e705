import type { MakeMonitor, Monitor } from './monitor';

/** Checks when records change, and otherwise this seldom: the ticks in between cost nothing. */
export const everyOrOnChange =
  (everyMs: () => number, make: MakeMonitor): MakeMonitor =>
  (session, notifier): Monitor => {
    const monitor = make(session, notifier);
    let stale = true;
    let checkedAt = 0;
    const unsubscribe = session.store.subscribe((topics) => {
      stale ||= monitor.topics.some((topic) => topics.has(topic));
    });
    return {
      topics: monitor.topics,
      async check() {
        const now = session.clock.device.now();
        if (!stale && Math.abs(now - checkedAt) < everyMs()) return;
        [stale, checkedAt] = [false, now];
        await monitor.check().catch((error: unknown) => {
          stale = true;
          throw error;
        });
      },
      stop: unsubscribe,
    };
  };

/** For a monitor that has nothing to say until records change. */
export const onlyOnChange = (make: MakeMonitor): MakeMonitor =>
  everyOrOnChange(() => Infinity, make);
