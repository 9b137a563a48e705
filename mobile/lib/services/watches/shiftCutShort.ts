import { timeOfDay } from '../../utils/dates';
import { note } from '../store/notes';
import { getRecord } from '../store/records';
import { activeShift } from '../work/shifts';
import { onlyOnChange } from './onChange';

const runningNote = note<string>('runningShift');

/** An officer whose shift someone else ended would otherwise walk on, unrecorded and unaware. */
export const shiftCutShort = onlyOnChange(({ store, user }, notifier) => ({
  topics: ['shift'],
  async check() {
    const { was, is, before } = await store.read(async (tx) => {
      const was = await runningNote.read(tx);
      const is = (await activeShift(tx, user.id))?.id ?? null;
      return { was, is, before: was ? await getRecord(tx, 'shift', was) : null };
    });
    if (was === is) return;
    if (!is && before?.endedAt && before.endCause === 'supervisor') {
      await notifier.show({
        id: `shiftEnded/${before.id}`,
        title: 'A supervisor ended your shift',
        body: `It ended at ${timeOfDay(before.endedAt)}. Your position is no longer recorded.`,
        urgent: false,
        target: { kind: 'home', id: before.id },
      });
    }
    await store.write((tx) => runningNote.write(tx, is));
  },
}));
