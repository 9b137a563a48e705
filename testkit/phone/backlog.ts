import {
  DAY,
  HOUR,
  offsetM,
  pointId,
  roundDegrees,
  roundMetres,
  toInstant,
  type LatLng,
  type LocationPoint,
  type Shift,
} from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { savedClock } from '@/lib/services/serverClock';
import { addPoints } from '@/lib/services/store/points';
import { systemClock } from '@/lib/services/systemClock';
import { checkIn } from '@/lib/services/work/commands/patrols';
import { createReport, submitReport } from '@/lib/services/work/commands/reports';
import { endOwnShift, startShift } from '@/lib/services/work/commands/shifts';
import { ORIGIN, type Account, type Api } from '../api/api';
import { Dice } from '../dice';
import { openNodePhone, type NodePhone } from './nodePhone';
import { proseWriter } from '../prose';

export const PER_SHIFT = { points: 2000, scans: 100, reports: 20 };
const SHIFT_MS = 12 * HOUR;
const CHECKPOINTS_PER_SITE = 10;

/** A wandering track that ends at the given time. */
export function wanderingTrack(
  dice: Dice,
  shift: Shift,
  count: number,
  endMs: number,
): LocationPoint[] {
  const start = Date.parse(shift.startedAt);
  const gapMs = (endMs - start) / count;
  let place: LatLng = ORIGIN;
  return Array.from({ length: count }, (_, index) => {
    place = offsetM(place, (dice.fraction() - 0.5) * 44, (dice.fraction() - 0.5) * 42);
    const at = Math.floor(start + gapMs * (index + 0.37 * dice.fraction()));
    return {
      id: pointId(shift.id, at),
      shiftId: shift.id,
      ...{ lat: roundDegrees(place.lat), lng: roundDegrees(place.lng) },
      accuracyM: roundMetres(3 + dice.fraction() * 20),
      recordedAt: toInstant(at),
    };
  });
}

export interface Backlog {
  officer: Account;
  device: NodePhone;
  session: Session;
}

/**
 * A phone that has worked 12-hour shifts with no signal, one a day up to now. Scans and reports are
 * made through the app's own services.
 */
export async function workOffline(
  api: Api,
  {
    dir,
    url = api.url,
    shifts = 1,
    seed = 1,
  }: { dir: string; url?: string; shifts?: number; seed?: number },
): Promise<Backlog> {
  const dice = new Dice(seed);
  const prose = proseWriter(dice);
  const officer = await api.addUser();
  const sites = [];
  for (let site = 0; site < 5; site++) {
    const place = offsetM(ORIGIN, dice.below(20_000), dice.below(14_000));
    sites.push(await api.addSite({ ...place, checkpoints: CHECKPOINTS_PER_SITE }));
  }
  const nights = [];
  for (let night = shifts; night > 0; night--) {
    const start = Date.now() - night * DAY;
    const due = { dueFrom: toInstant(start), dueTo: toInstant(start + SHIFT_MS) };
    const stops = [];
    for (const { property, checkpoints } of [...sites, ...sites]) {
      const patrol = await api.assignPatrol(property, officer, due);
      stops.push(...checkpoints.map((checkpoint) => ({ patrol, checkpoint })));
    }
    nights.push({ start, stops });
  }

  let now: number | null = null;
  const clock = { ...systemClock, now: () => now ?? Date.now() };
  let device = await openNodePhone(dir, { clock });
  const { sync, store } = await device.signIn(url, officer);
  await sync.pull();
  // The server's clock cannot be moved, so the phone is made to have last heard it before the first night.
  const heardAt = toInstant(nights[0]!.start);
  await store.write((tx) => savedClock.write(tx, { offsetMs: 0, setBackMs: 0, heardAt }));
  now = nights[0]!.start;
  device = await device.restart();
  const session = device.phone.session!;

  for (const { start, stops } of nights) {
    now = start;
    const shift = await startShift(session);
    for (const [index, { patrol, checkpoint }] of stops.entries()) {
      now = start + (index * SHIFT_MS) / stops.length + dice.below(60_000);
      const place = offsetM(checkpoint, dice.fraction() * 20, dice.fraction() * 20);
      const fix = { ...place, accuracyM: 3 + dice.fraction() * 20, mocked: false, timestamp: now };
      await checkIn(session, patrol.id, checkpoint.id, fix);
      if (index % (PER_SHIFT.scans / PER_SHIFT.reports)) continue;
      const type = dice.pick(['incident', 'service', 'patrol'] as const)!;
      const content = { type, propertyId: patrol.propertyId, narrative: prose(600) };
      await submitReport(session, await createReport(session, content));
    }
    now = start + SHIFT_MS;
    const track = wanderingTrack(dice, shift, PER_SHIFT.points, now);
    await session.store.write((tx) => addPoints(tx, track));
    await endOwnShift(session);
  }
  now = null;
  return { officer, device, session };
}
