import { isWorthReporting, MINUTE, SECOND, type Readiness } from '@patrol/core';
import { isInForeground } from '../device/appState';
import { checkPhone } from '../readiness';
import { trackedShiftId } from '../shiftTracking';
import { saved } from '../store/saved';
import { enqueue } from '../sync/enqueue';
import { savedCarriedShift } from '../work/queries/shifts';
import { everyOrOnChange } from './onChange';
import type { MakeMonitor } from './monitor';

const savedReported = saved<Readiness>('readiness');

/** Settings are put right with the app at hand; in a pocket, little but the battery changes. */
const checkEveryMs = (): number => (isInForeground() ? 4 * SECOND : 2 * MINUTE);

/** Tells the supervisors how ready the phone that records a shift is, whenever that changes. */
export const readinessReports: MakeMonitor = everyOrOnChange(checkEveryMs, (session) => ({
  topics: ['shift', savedCarriedShift.topic],
  async check() {
    const { store, clock, user, newId } = session;
    const shiftId = await trackedShiftId(session);
    if (!shiftId) return;
    const state = await checkPhone();
    const last = await store.read(savedReported.read);
    const reported = last?.shiftId === shiftId ? last : null;
    if (reported && !isWorthReporting(reported, state)) return;

    // A clock that was corrected backward must not make this check look the older one.
    const checkedAt = [clock.stamp().at, reported?.checkedAt ?? ''].sort()[1] ?? '';
    const fields = { ...state, shiftId, checkedAt };
    const record = { ...fields, id: reported?.id ?? newId(), userId: user.id, updatedAt: '' };
    await store.write(async (tx) => {
      await savedReported.write(tx, record);
      await enqueue(tx, session, 'readiness', record, { op: { type: 'fact', fields } });
    });
  },
}));
