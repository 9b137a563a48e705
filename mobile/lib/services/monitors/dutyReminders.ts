import { DAY, LONG_SHIFT_MS, MINUTE, spanMs, toInstant } from '@patrol/core';
import { timeOfDay } from '../../utils/dates';
import type { Tx } from '../store/database';
import { findRecords } from '../store/records';
import { activeShift } from '../work/queries/shifts';
import { propertyName } from './patrolWords';
import { keepScheduled, type Reminder } from './reminders';

const NEARLY_OVERDUE_MS = 15 * MINUTE;
/** iOS keeps 64 scheduled notifications for the whole app. */
const MOST_PATROLS = 20;

async function remindersOf(tx: Tx, ownerId: string, now: number): Promise<Reminder[]> {
  const notices: Reminder[] = [];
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

/** The 12-hour reminder and nearly overdue patrols. */
export const dutyReminders = keepScheduled('dutyReminders', ['shift', 'assignment'], remindersOf);
