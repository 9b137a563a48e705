import { describeSpan, MINUTE, silenceMs, SILENT_AFTER_MS } from '@patrol/core';
import { LinkFailure, ServerRefusal } from '../../api/errors';
import { fetchPositions } from '../../api/tracks';
import { ageOf } from '../../utils/dates';
import { saved } from '../store/saved';
import { byId, findRecords, getRecord } from '../store/records';
import { savedFeedPosition } from '../sync/feed';
import type { MakeMonitor } from './monitor';

interface Vigil {
  /** The first moment at which anyone else can have been silent for long enough. */
  nextAt: number;
  /** For each silent shift, its last fix. A later silence has another, and is told again. */
  told: Record<string, string> | null;
}

const savedVigil = saved<Vigil>('silentOfficers');

/** No signal is normal, and shows in the sync status; so does a sign-in that has ended. */
function unanswered(error: unknown): null {
  if (error instanceof LinkFailure || error instanceof ServerRefusal) return null;
  throw error;
}

/** Tells supervisors of an officer on shift with no fix. A sound company costs 4 or 5 calls an hour. */
export const silentOfficers: MakeMonitor = ({ store, clock, api, user }, notifier) => ({
  topics: [],
  async check() {
    if (user.role !== 'supervisor') return;
    const due = await store.read(async (tx) => {
      const { nextAt, told } = (await savedVigil.read(tx)) ?? { nextAt: 0, told: null };
      const wait = nextAt - clock.now();
      if ((wait > 0 && wait <= SILENT_AFTER_MS) || !(await savedFeedPosition.read(tx))?.complete)
        return null;
      const shifts = await findRecords(tx, 'shift', { status: 'active' });
      return { told, shifts: shifts.filter(({ userId }) => userId !== user.id) };
    });
    if (!due) return;

    const positions = due.shifts.length ? await fetchPositions(api).catch(unanswered) : [];
    const now = clock.now();
    const shifts = byId(due.shifts);
    const told: Record<string, string> = {};
    let wait = positions && due.shifts.length ? SILENT_AFTER_MS : MINUTE;
    for (const position of positions ?? []) {
      const { shiftId: id, userId, recordedAt, lastContactAt } = position;
      const shift = shifts[id];
      if (!shift) continue;
      const silence = silenceMs(position, shift.startedAt, now);
      if (silence < SILENT_AFTER_MS) {
        wait = Math.min(wait, Math.max(MINUTE, SILENT_AFTER_MS - silence));
        continue;
      }
      told[id] = recordedAt ?? shift.startedAt;
      if (!due.told || due.told[id] === told[id]) continue;
      const officer = await store.read((tx) => getRecord(tx, 'user', userId));
      await notifier.show({
        id: `silent/${id}`,
        title: `${officer?.displayName ?? 'An officer'} has gone silent`,
        body: `No position for ${describeSpan(silence)}.${lastContactAt ? ` Last contact ${ageOf(lastContactAt, now)}.` : ''}`,
        urgent: false,
        target: { kind: 'shift', id },
      });
    }
    const over = positions ? Object.keys(due.told ?? {}).filter((id) => !told[id]) : [];
    for (const id of over) await notifier.cancel(`silent/${id}`);
    await store.write((tx) =>
      savedVigil.write(tx, { nextAt: now + wait, told: positions ? told : due.told }),
    );
  },
});
