import { toInstant } from '@patrol/core';
import { sameData } from '../../utils/sameData';
import type { Notice } from '../device/types';
import type { Tx } from '../store/database';
import { saved } from '../store/saved';
import { byId, findRecords, getRecord } from '../store/records';
import { savedFeedPosition } from '../sync/feed';
import { onlyOnChange } from './onChange';
import { describePatrols, type PatrolPlan } from './patrolWords';

/** The coming patrols as the officer last heard of them. */
const savedTold = saved<PatrolPlan[]>('patrolsTold');

const TITLES = {
  added: ['New patrol', 'new patrols'],
  moved: ['Patrol moved', 'patrols moved'],
  taken: ['Patrol no longer yours', 'patrols no longer yours'],
} as const;
type News = Record<keyof typeof TITLES, PatrolPlan[]>;

async function compare(
  tx: Tx,
  told: PatrolPlan[],
  coming: PatrolPlan[],
  userId: string,
  now: number,
): Promise<News> {
  const [before, after] = [byId(told), byId(coming)];
  const news: News = { added: [], moved: [], taken: [] };
  for (const plan of [...coming, ...told.filter(({ id }) => !after[id])]) {
    const { id } = plan;
    if (sameData(before[id], after[id])) continue;
    const held = await getRecord(tx, 'assignment', id);
    // A supervisor needs no news of their own edit.
    if (held && held.syncState !== 'synced' && !held.startedAt) continue;
    if (after[id]) news[before[id] ? 'moved' : 'added'].push(plan);
    else if (plan.dueTo > toInstant(now) && (held?.officerId !== userId || held.withdrawn)) {
      news.taken.push(plan);
    }
  }
  return news;
}

/** Tells an officer of patrols given, moved or taken away. What arrives together is one notice. */
export const patrolNews = onlyOnChange(({ store, clock, user }, notifier) => ({
  topics: ['assignment', savedFeedPosition.topic],
  async check() {
    const now = clock.now();
    const found = await store.read(async (tx) => {
      if (!(await savedFeedPosition.read(tx))?.complete) return null;
      const filter = { ownerId: user.id, from: toInstant(now), order: 'oldest' } as const;
      const coming = (await findRecords(tx, 'assignment', filter))
        .filter(({ withdrawn, completedAt, unplanned }) => !withdrawn && !completedAt && !unplanned)
        .map(({ id, propertyId, dueFrom, dueTo }) => ({ id, propertyId, dueFrom, dueTo }));
      const told = await savedTold.read(tx);
      if (sameData(told, coming)) return null;

      const news = await compare(tx, told ?? coming, coming, user.id, now);
      const notices: Notice[] = [];
      for (const kind of ['taken', 'moved', 'added'] as const) {
        const [first, second] = news[kind];
        if (!first) continue;
        notices.push({
          id: `patrol/${first.id}`,
          title: second ? `${news[kind].length} ${TITLES[kind][1]}` : TITLES[kind][0],
          body: await describePatrols(tx, news[kind], now),
          urgent: false,
          target: { kind: second || kind === 'taken' ? 'home' : 'assignment', id: first.id },
        });
      }
      return { coming, notices };
    });
    if (!found) return;
    for (const notice of found.notices) await notifier.show(notice);
    await store.write((tx) => savedTold.write(tx, found.coming));
  },
}));
