import {
  fixesToRecord,
  knownAccuracy,
  MINUTE,
  pointId,
  roundDegrees,
  roundMetres,
  toInstant,
  type DatedFix,
  type Fix,
  type LocationPoint,
  type Shift,
  type Skip,
} from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import type { Tx } from '../../store/database';
import { addPoints, shiftPoints } from '../../store/points';
import { findRecords } from '../../store/records';

/** How far back to look for the last accurate point that movement is measured from. */
const LOOK_BACK_MS = 10 * MINUTE;

type Whereabouts = Pick<Skip, 'lat' | 'lng' | 'accuracyM' | 'mocked'>;

/** A fix as records keep it. With no fix, every field is null. */
export function whereabouts(fix: DeviceFix | null): Whereabouts {
  const accuracyM = knownAccuracy(fix?.accuracyM);
  return {
    lat: fix && roundDegrees(fix.lat),
    lng: fix && roundDegrees(fix.lng),
    accuracyM: accuracyM && Math.max(0.1, roundMetres(accuracyM)),
    mocked: fix?.mocked ?? null,
  };
}

async function recordForShift(
  tx: Tx,
  shift: Shift,
  fixes: DatedFix<Fix>[],
  offsetMs: number,
): Promise<void> {
  const [start, end] = [Date.parse(shift.startedAt), Date.parse(shift.endedAt ?? '') || Infinity];
  const within = fixes.filter(({ timestamp }) => timestamp >= start && timestamp <= end);
  if (!within.length) return;
  const earliest = within.reduce((least, fix) => Math.min(least, fix.timestamp), Infinity);
  const recorded = (await shiftPoints(tx, shift.id, toInstant(earliest - LOOK_BACK_MS))).map(
    (point): Fix => ({ ...point, mocked: null, timestamp: Date.parse(point.recordedAt) }),
  );
  const points = fixesToRecord(recorded, within).map((fix): LocationPoint => ({
    id: pointId(shift.id, fix.timestamp - offsetMs - fix.redatedMs),
    shiftId: shift.id,
    lat: roundDegrees(fix.lat),
    lng: roundDegrees(fix.lng),
    accuracyM: whereabouts(fix).accuracyM,
    recordedAt: toInstant(fix.timestamp),
    mocked: fix.mocked ?? undefined,
    // A fix in true time needed no correction, but its phone's clock was wrong all the same.
    clockOffsetMs: offsetMs + fix.redatedMs || offsetMs || undefined,
  }));
  await addPoints(tx, points);
}

/**
 * Stores the fixes that the track needs. A batch can arrive after its shift has ended; a fix from
 * outside every shift is the officer's own time and is dropped.
 */
export const recordFixes = (account: Account, fixes: DeviceFix[]): Promise<void> =>
  account.store.write(async (tx) => {
    const { clockOffsetMs } = account.clock.stamp();
    const corrected = account.clock.dateFixes(fixes).map((fix) => ({
      ...fix,
      timestamp: fix.timestamp + clockOffsetMs,
    }));
    const filter = { ownerId: account.user.id, order: 'newest', limit: 2 } as const;
    for (const shift of await findRecords(tx, 'shift', filter)) {
      await recordForShift(tx, shift, corrected, clockOffsetMs);
    }
  });
