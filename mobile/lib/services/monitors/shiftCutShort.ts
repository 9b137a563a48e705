import { timeOfDay } from '../../utils/dates';
import { saved } from '../store/saved';
import { getRecord } from '../store/records';
import { activeShift } from '../work/queries/shifts';
import { onlyOnChange } from './onChange';

const savedRunningShift = saved<string>('runningShift');

/** An officer whose shift someone else ended would otherwise walk on, unrecorded and unaware. */
export const shiftCutShort = onlyOnChange(({ store, user }, notifier) => ({
  topics: ['shift'],
  async check() {
    const { was, is, before } = await store.read(async (tx) => {
      const was = await savedRunningShift.read(tx);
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
    await store.write((tx) => savedRunningShift.write(tx, is));
  },
}));
