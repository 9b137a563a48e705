import { SECOND } from '@patrol/core';
import { Chores } from '../../utils/chores';
import { singleFlight } from '../../utils/singleFlight';
import type { Delivery, Notice, ScheduledNotice } from '../device/types';
import type { Session } from '../phone';
import type { Topic } from '../store/database';

export interface Notifier {
  show(notice: Notice): Promise<Delivery>;
  schedule(notice: ScheduledNotice): Promise<void>;
  cancel(id: string): Promise<void>;
}

/**
 * Looks at the phone's records and tells the user what they need to know, with no screen mounted.
 * What it has already told belongs in a saved value, since the app can be killed at any time.
 */
export interface Monitor {
  /** It is checked when any of these change, every few seconds, and from the location task. */
  topics: Topic[];
  check(): Promise<void>;
  stop?(): void;
}
export type MakeMonitor = (session: Session, notifier: Notifier) => Monitor;

export interface RunningMonitors {
  check(): Promise<void>;
  /** Resolves once the checks that changes have set off are over. */
  settled(): Promise<void>;
  stop(): void;
}

const TICK_MS = 5 * SECOND;

export function runMonitors(
  session: Session,
  notifier: Notifier,
  makers: MakeMonitor[],
  { ticks }: { ticks: boolean } = { ticks: true },
): RunningMonitors {
  let stopped = false;
  // A check that is under way at sign-out must not ring for the next user.
  const post = async <T>({ id }: Notice, send: () => Promise<T>): Promise<T | undefined> => {
    if (stopped) return;
    const result = await send();
    if (stopped) await notifier.cancel(id);
    return result;
  };
  const guarded: Notifier = {
    show: async (notice) => (await post(notice, () => notifier.show(notice))) ?? 'silenced',
    schedule: (notice) => post(notice, () => notifier.schedule(notice)),
    cancel: (id) => notifier.cancel(id),
  };
  const monitors = makers.map((make) => {
    const monitor = make(session, guarded);
    const run = singleFlight(async () => {
      // One failing monitor must not silence the others; it is tried again on the next tick.
      if (!stopped) await monitor.check().catch((error: unknown) => console.error(error));
    });
    return { monitor, run };
  });
  const check = async (): Promise<void> =>
    void (await Promise.all(monitors.map(({ run }) => run())));

  const checks = new Chores(console.error);
  const unsubscribe = session.store.subscribe((topics) => {
    for (const { monitor, run } of monitors)
      if (monitor.topics.some((t) => topics.has(t))) checks.add(run());
  });
  let cancelTick = (): void => {};
  const tick = (): void => {
    void check();
    cancelTick = session.clock.device.after(TICK_MS, tick);
  };
  if (ticks) tick();

  return {
    check,
    settled: () => checks.settled(),
    stop() {
      stopped = true;
      unsubscribe();
      cancelTick();
      monitors.forEach(({ monitor }) => monitor.stop?.());
    },
  };
}
