import { DAY, LONG_SHIFT_MS, MINUTE, SECOND, spanMs, toInstant } from '@patrol/core';
import { timeOfDay } from '../../utils/dates';
import { sameData } from '../../utils/merge';
import type { ScheduledNotice } from '../device/types';
import type { Tx } from '../store/database';
import { note } from '../store/notes';
import { findRecords } from '../store/records';
import { activeShift } from '../work/shifts';
import { propertyName } from './patrolWords';
import type { MakeWatch } from './watch';

const NEARLY_OVERDUE_MS = 15 * MINUTE;
/** iOS keeps 64 scheduled notifications for the whole app. */
const MOST_PATROLS = 20;
/** Scheduling again makes up for a permission granted late and for a clock that was corrected. */
const RENEW_EVERY_MS = MINUTE;

/** One due this soon is left to the system, or it could ring twice. */
const RINGING_MS = 5 * SECOND;

/** Each scheduled notice's time by the device's clock. */
const plannedNote = note<Record<string, number>>('dutyReminders');

/** Their times are by the corrected clock. */
async function remindersOf(tx: Tx, ownerId: string, now: number): Promise<ScheduledNotice[]> {
  const notices: ScheduledNotice[] = [];
  const shift = await activeShift(tx, ownerId);
  if (shift) {
    notices.push({
      id: `longShift/${shift.id}`,
      at: Date.parse(shift.startedAt) + LONG_SHIFT_MS,
      title: 'Still on shift?',
      body: 'Your shift began 12 hours ago. If you are done, end it to stop tracking.',
      urgent: false,
      target: { kind: 'home', id: shift.id },
    });
  }
  const patrols = await findRecords(tx, 'assignment', {
    ...{ ownerId, status: ['assigned', 'in_progress'], order: 'oldest', limit: MOST_PATROLS },
    ...{ from: toInstant(now), to: toInstant(now + DAY) },
  });
  for (const { id, propertyId, dueFrom, dueTo, startedAt, completedAt, withdrawn } of patrols) {
    if (completedAt || withdrawn) continue;
    const state = startedAt ? 'not finished' : 'not started';
    notices.push({
      id: `nearlyOverdue/${id}`,
      at: Date.parse(dueTo) - Math.min(NEARLY_OVERDUE_MS, spanMs(dueFrom, dueTo) / 2),
      title: 'Patrol nearly overdue',
      body: `${await propertyName(tx, propertyId)} is due by ${timeOfDay(dueTo)} and ${state}.`,
      urgent: false,
      target: { kind: 'assignment', id },
    });
  }
  return notices;
}

/**
 * The 12-hour reminder and nearly overdue patrols. The system is given them ahead of time, so they
 * ring also while the app is suspended. One that is first seen after its time stays quiet.
 */
export const dutyReminders: MakeWatch = ({ store, clock, user }, notifier) => {
  let renewedAt = -Infinity;
  let scheduled: ScheduledNotice[] | null = null;
  return {
    topics: ['shift', 'assignment'],
    async check() {
      const [reminders, planned] = await store.read(
        async (tx) =>
          [
            await remindersOf(tx, user.id, clock.now()),
            (await plannedNote.read(tx)) ?? {},
          ] as const,
      );
      const wanted = reminders.map((notice) => ({ ...notice, at: notice.at - clock.offsetMs }));
      const now = clock.device.now();
      if (sameData(wanted, scheduled) && Math.abs(now - renewedAt) < RENEW_EVERY_MS) return;

      const plan = Object.fromEntries(wanted.map(({ id, at }) => [id, at]));
      for (const id of Object.keys(planned)) if (!(id in plan)) await notifier.cancel(id);
      for (const notice of wanted) {
        const stillToRing = Math.max(notice.at, planned[notice.id] ?? 0) > now + RINGING_MS;
        if (stillToRing) await notifier.schedule(notice);
      }
      [scheduled, renewedAt] = [wanted, now];
      if (!sameData(plan, planned)) await store.write((tx) => plannedNote.write(tx, plan));
    },
  };
};
