import {
  describeSpan,
  reportTitle,
  ROUND_GRACE_MS,
  ROUND_REMINDER_MS,
  roundsLog,
} from '@patrol/core';
import { timeOfDay } from '../../utils/dates';
import type { Tx } from '../store/database';
import { getRecord } from '../store/records';
import { runningServices } from '../work/queries/reports';
import { keepScheduled, type Reminder } from './reminders';

async function remindersOf(tx: Tx, userId: string, now: number): Promise<Reminder[]> {
  const notices: Reminder[] = [];
  for (const report of await runningServices(tx, userId)) {
    const log = report.service && roundsLog(report.service);
    if (!log?.nextDueAt) continue;
    const { nextDueAt: due, rounds } = log;
    const property = await getRecord(tx, 'property', report.propertyId);
    const place = [reportTitle(report), property?.name].filter(Boolean).join(' at ');
    const lateAt = due + ROUND_GRACE_MS;
    const notice = (at: number, news: string): Reminder => ({
      id: `round/${report.id}/${at}`,
      at,
      title: `Round ${rounds.length + 1} ${news}`,
      body: `${place}, due at ${timeOfDay(due)}`,
      urgent: false,
      target: { kind: 'report', id: report.id },
      // The news that a round is late overtakes the news that it is due.
      evenIfLate: at === lateAt || now < lateAt,
    });
    notices.push(
      notice(due - ROUND_REMINDER_MS, `is due in ${describeSpan(ROUND_REMINDER_MS)}`),
      notice(lateAt, 'is late'),
    );
  }
  return notices;
}

/** Before and after the next round of each running monitor. */
export const roundReminders = keepScheduled('roundReminders', ['report'], remindersOf);
