import { CONCERNS } from '@patrol/core';
import { describeCauses } from '../../utils/concernWords';
import { sameData } from '../../utils/sameData';
import { saved } from '../store/saved';
import { savedFeedPosition } from '../sync/feed';
import { readConcerns } from '../work/queries/concerns';
import { onlyOnChange } from './onChange';

/** By concern, the `raisedAt` that was told. */
const savedTold = saved<Record<string, string>>('concernsTold');

/** Tells a supervisor once of each concern that is louder than the list, until it is answered or ends. */
export const concernNotices = onlyOnChange(({ store, clock, user }, notifier) => ({
  topics: user.role === 'supervisor' ? ['concern', savedFeedPosition.topic] : [],
  async check() {
    if (user.role !== 'supervisor') return;
    const found = await store.read(async (tx) =>
      (await savedFeedPosition.read(tx))?.complete
        ? { open: await readConcerns(tx, 'open'), told: await savedTold.read(tx) }
        : null,
    );
    if (!found) return;
    const { told } = found;
    const loud = found.open.filter(({ concern }) => CONCERNS[concern.type].loudness !== 'list');
    const next = Object.fromEntries(loud.map(({ concern }) => [concern.id, concern.raisedAt]));
    if (sameData(told, next)) return;

    for (const id of Object.keys(told ?? {})) if (!next[id]) await notifier.cancel(`concern/${id}`);
    for (const view of loud) {
      const { id, type, raisedAt } = view.concern;
      const urgent = CONCERNS[type].loudness === 'ring';
      // Whoever has just signed in sees on Home what was there before.
      if (told ? told[id] === raisedAt : !urgent) continue;
      await notifier.show({
        id: `concern/${id}`,
        title: view.title,
        body: [view.who, describeCauses(view, clock.now())].filter(Boolean).join(': '),
        urgent,
        target: { kind: 'home', id },
      });
    }
    await store.write((tx) => savedTold.write(tx, next));
  },
}));
