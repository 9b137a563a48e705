import { DAY, MINUTE, missToldFrom, toInstant } from '@patrol/core';
import { sameData } from '../../utils/sameData';
import type { Notice } from '../device/types';
import { saved } from '../store/saved';
import { findRecords, getRecord } from '../store/records';
import { savedRestore } from '../sync/epoch';
import { savedFeedPosition } from '../sync/feed';
import { everyOrOnChange } from './onChange';
import { describePatrols } from './patrolWords';

const savedTold = saved<string[]>('missedPatrolsTold');

/** A walk is given up by time alone, with no record changing. */
const lookEveryMs = (): number => 15 * MINUTE;

/** Tells supervisors of a patrol that the server has marked missed, once it is worth telling. */
export const missedPatrols = everyOrOnChange(lookEveryMs, ({ store, clock, user }, notifier) => ({
  topics: user.role === 'supervisor' ? ['assignment', savedFeedPosition.topic] : [],
  async check() {
    if (user.role !== 'supervisor') return;
    const now = clock.now();
    const found = await store.read(async (tx) => {
      if (!(await savedFeedPosition.read(tx))?.complete) return null;
      const filter = { status: 'missed', from: toInstant(now - DAY), order: 'newest' } as const;
      const missed = (await findRecords(tx, 'assignment', filter)).filter(
        (patrol) => (missToldFrom(patrol) ?? Infinity) <= now,
      );
      const ids = missed.map(({ id }) => id);
      const told = await savedTold.read(tx);
      if (sameData(told, ids)) return null;

      // A restored server marks as missed what phones have yet to bring back.
      const restoredAt = (await savedRestore.read(tx))?.at ?? '';
      const fresh = missed.filter(
        ({ id, dueTo }) => told && !told.includes(id) && dueTo > restoredAt,
      );
      const [first, second] = fresh;
      const officer = first && (await getRecord(tx, 'user', first.officerId))?.displayName;
      const notice: Notice | undefined = first && {
        id: `missed/${first.id}`,
        title: second ? `${fresh.length} patrols missed` : 'Patrol missed',
        body: [officer, await describePatrols(tx, fresh, now)].filter(Boolean).join(': '),
        urgent: false,
        target: { kind: second ? 'patrols' : 'assignment', id: first.id },
      };
      return { ids, notice, reversed: (told ?? []).filter((id) => !ids.includes(id)) };
    });
    if (!found) return;
    // Scans that upload late can show that the patrol was done in time after all.
    for (const id of found.reversed) await notifier.cancel(`missed/${id}`);
    if (found.notice) await notifier.show(found.notice);
    await store.write((tx) => savedTold.write(tx, found.ids));
  },
}));
