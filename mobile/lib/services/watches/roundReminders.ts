import {
  describeSpan,
  MINUTE,
  reportTitle,
  ROUND_GRACE_MS,
  ROUND_REMINDER_MS,
  roundsLog,
} from '@patrol/core';
import { timeOfDay } from '../../utils/dates';
import { sameData } from '../../utils/merge';
import type { ScheduledNotice } from '../device/types';
import type { Tx } from '../store/database';
import { note } from '../store/notes';
import { getRecord } from '../store/records';
import { runningServices } from '../work/services';
import type { MakeWatch } from './watch';

const plannedNote = note<string[]>('roundReminders');

/** Scheduling again makes up for a permission granted late and for a clock that was corrected. */
const RENEW_EVERY_MS = MINUTE;

/** Their times are by the corrected clock. */
async function remindersOf(tx: Tx, userId: string): Promise<ScheduledNotice[]> {
  const notices: ScheduledNotice[] = [];
  for (const report of await runningServices(tx, userId)) {
    const log = report.service && roundsLog(report.service);
    if (!log?.nextDueAt) continue;
    const { nextDueAt: due, rounds } = log;
    const property = await getRecord(tx, 'property', report.propertyId);
    const place = [reportTitle(report), property?.name].filter(Boolean).join(' at ');
    const notice = (at: number, news: string): ScheduledNotice => ({
      id: `round/${report.id}/${at}`,
      at,
      title: `Round ${rounds.length + 1} ${news}`,
      body: `${place}, due at ${timeOfDay(due)}`,
      urgent: false,
      target: { kind: 'report', id: report.id },
    });
    notices.push(
      notice(due - ROUND_REMINDER_MS, `is due in ${describeSpan(ROUND_REMINDER_MS)}`),
      notice(due + ROUND_GRACE_MS, 'is late'),
    );
  }
  return notices;
}

/** Hands the next round's reminders to the system ahead of time, so they ring on a locked phone. */
export const roundReminders: MakeWatch = ({ store, clock, user }, notifier) => {
  let renewedAt = -Infinity;
  return {
    topics: ['report'],
    async check() {
      const { wanted, planned } = await store.read(async (tx) => ({
        wanted: await remindersOf(tx, user.id),
        planned: (await plannedNote.read(tx)) ?? [],
      }));
      const ids = wanted.map(({ id }) => id);
      const now = clock.now();
      const changed = !sameData(ids, planned);
      if (!changed && Math.abs(now - renewedAt) < RENEW_EVERY_MS) return;

      for (const id of planned) if (!ids.includes(id)) await notifier.cancel(id);
      for (const notice of wanted) {
        // One whose time has passed has rung already, or is overtaken by the news that it is late.
        const overtaken = wanted.some(
          ({ target, at }) => target.id === notice.target.id && at > notice.at && at <= now,
        );
        if (notice.at <= now && (planned.includes(notice.id) || overtaken)) continue;
        await notifier.schedule({ ...notice, at: notice.at - clock.offsetMs });
      }
      renewedAt = now;
      if (changed) await store.write((tx) => plannedNote.write(tx, ids));
    },
  };
};
