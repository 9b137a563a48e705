import { MINUTE, SECOND } from '@patrol/core';
import { sameData } from '../../utils/sameData';
import type { ScheduledNotice } from '../device/types';
import type { Topic, Tx } from '../store/database';
import { saved } from '../store/saved';
import type { MakeMonitor } from './monitor';

/** Its time is by the corrected clock. */
export interface Reminder extends ScheduledNotice {
  /** Rings at once if it is first seen after its time. Otherwise it then stays quiet. */
  evenIfLate?: boolean;
}

/** Scheduling again makes up for a permission granted late. */
const RENEW_EVERY_MS = MINUTE;
/** One due this soon is left to the system, or it could ring twice. */
const RINGING_MS = 5 * SECOND;

/** Hands reminders to the system ahead of time, so that they ring also while the app is suspended. */
export function keepScheduled(
  name: string,
  topics: Topic[],
  remindersOf: (tx: Tx, userId: string, now: number) => Promise<Reminder[]>,
): MakeMonitor {
  /** Each reminder's time by the device's clock. */
  const savedPlanned = saved<Record<string, number>>(name);

  return ({ store, clock, user }, notifier) => {
    let renewedAt = -Infinity;
    let scheduled: Reminder[] | null = null;
    return {
      topics,
      async check() {
        const { reminders, planned } = await store.read(async (tx) => ({
          reminders: await remindersOf(tx, user.id, clock.now()),
          planned: (await savedPlanned.read(tx)) ?? {},
        }));
        const wanted = reminders.map((notice) => ({ ...notice, at: notice.at - clock.offsetMs }));
        const now = clock.device.now();
        if (sameData(wanted, scheduled) && Math.abs(now - renewedAt) < RENEW_EVERY_MS) return;

        const plan = Object.fromEntries(wanted.map(({ id, at }) => [id, at]));
        for (const id of Object.keys(planned)) if (!(id in plan)) await notifier.cancel(id);
        for (const { evenIfLate, ...notice } of wanted) {
          const stillToRing = Math.max(notice.at, planned[notice.id] ?? 0) > now + RINGING_MS;
          const owed = evenIfLate && !(notice.id in planned);
          if (stillToRing || owed) await notifier.schedule(notice);
        }
        [scheduled, renewedAt] = [wanted, now];
        if (!sameData(plan, planned)) await store.write((tx) => savedPlanned.write(tx, plan));
      },
    };
  };
}
