import type { MakeMonitor, Monitor } from './monitor';

/** For a monitor that has nothing to say until records change: the ticks in between cost nothing. */
export const onlyOnChange =
  (make: MakeMonitor): MakeMonitor =>
  (session, notifier): Monitor => {
    const monitor = make(session, notifier);
    let stale = true;
    const unsubscribe = session.store.subscribe((topics) => {
      stale ||= monitor.topics.some((topic) => topics.has(topic));
    });
    return {
      topics: monitor.topics,
      async check() {
        if (!stale) return;
        stale = false;
        await monitor.check().catch((error: unknown) => {
          stale = true;
          throw error;
        });
      },
      stop: unsubscribe,
    };
  };
