import type { Topic } from '../store/database';
import type { MakeWatch, Watch } from './watch';

/** For a watch that has nothing to say until records change: the ticks in between cost nothing. */
export const onlyOnChange =
  (make: MakeWatch): MakeWatch =>
  (session, notifier): Watch => {
    const watch = make(session, notifier);
    let stale = true;
    const unsubscribe = session.store.subscribe((topics: ReadonlySet<Topic>) => {
      stale ||= watch.topics.some((topic) => topics.has(topic));
    });
    return {
      topics: watch.topics,
      async check() {
        if (!stale) return;
        stale = false;
        await watch.check().catch((error: unknown) => {
          stale = true;
          throw error;
        });
      },
      stop: unsubscribe,
    };
  };
