import {
  draftPatrolReport,
  inRouteOrder,
  isPatrol,
  newUnplannedPatrol,
  Refusal,
  serviceStampInput,
  workOf,
  type Assignment,
  type Instant,
  type Report,
  type ServiceDetails,
  type ServiceStamp,
} from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import { findRecords } from '../../store/records';
import { enqueue } from '../../sync/enqueue';
import { newServiceAt } from '../queries/checklists';
import { savedLastRun } from '../queries/patrols';
import { readRoutineDrafts } from '../queries/routineDrafts';
import { readUnplannedPlaces } from '../queries/night';
import { ownPatrol } from './patrols';
import { ensureDraft, submitIn } from './reports';
import { stampService } from './services';
import { momentOnShift } from './shifts';

const tappedAt = (at: Instant | null | undefined): ServiceStamp | null =>
  at ? serviceStampInput.parse({ at, typed: false }) : null;

/** A draft that is made again begins with what the visit has kept of the deleted one. */
function draftOf(
  visit: Assignment,
  at: Instant,
  blank: ServiceDetails,
  entered: Partial<ServiceDetails>,
): Report {
  const { startedAt, service: kept } = visit;
  const service = {
    ...blank,
    start: startedAt ? serviceStampInput.parse({ at: startedAt, typed: true }) : null,
    end: tappedAt(kept?.endedAt),
    result: kept?.result ?? null,
    ...entered,
  };
  return { ...draftPatrolReport(visit), type: 'service', service, occurredAt: startedAt ?? at };
}

/** Makes a service visit's report unless it has one, and gives its id. */
export const openServiceReport = (
  account: Account,
  visitId: string,
  entered: Partial<ServiceDetails> = {},
): Promise<string> =>
  account.store.write(async (tx) => {
    const visit = await ownPatrol(tx, account, visitId);
    if (isPatrol(visit)) throw new Refusal('invalid', 'This visit is a patrol.');
    if (!visit.startedAt) await momentOnShift(tx, account);
    const blank = await newServiceAt(tx, workOf(visit), visit.propertyId);
    return ensureDraft(tx, account, draftOf(visit, account.clock.stamp().at, blank, entered));
  });

/** Starting twice starts one. */
export async function startServiceVisit(
  account: Account,
  visitId: string,
  locate: () => Promise<DeviceFix | null>,
): Promise<string> {
  const id = await openServiceReport(account, visitId);
  await stampService(account, id, 'start', locate);
  return id;
}

/** Gives the patrol's id. While one is under way at the property, it gives that one. */
export const startUnplannedPatrol = (account: Account, propertyId: string): Promise<string> =>
  account.store.write(async (tx) => {
    const { shiftId, at, ...clockFacts } = await momentOnShift(tx, account);
    const places = await readUnplannedPlaces(tx, account);
    const place = places.find(({ property }) => property.id === propertyId);
    if (!place) throw new Refusal('forbidden', 'You have no visit at this property tonight.');
    if (place.underWayId) return place.underWayId;

    const checkpoints = await findRecords(tx, 'checkpoint', { propertyId });
    const checkpointIds = checkpoints
      .filter(({ active }) => active)
      .sort(inRouteOrder)
      .map(({ id }) => id);
    const patrol: Assignment = {
      ...newUnplannedPatrol(account.newId(), account.user.id, { propertyId, startedAt: at }),
      ...{ shiftId, startedAt: at, checkpointIds, ...clockFacts },
      status: 'in_progress',
    };
    await enqueue(tx, account, 'assignment', patrol, { after: [shiftId] });
    await savedLastRun.write(tx, patrol.id);
    return patrol.id;
  });

/** Submits those of the listed drafts that are still routine, and gives how many. */
export const submitRoutineDrafts = (account: Account, listedIds: string[]): Promise<number> =>
  account.store.write(async (tx) => {
    const routine = await readRoutineDrafts(tx, account);
    const listed = routine.filter(({ id }) => listedIds.includes(id));
    for (const { id } of listed) await submitIn(tx, account, id);
    return listed.length;
  });
