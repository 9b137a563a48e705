import {
  allowsUnplanned,
  DAY,
  inDrivingOrder,
  isUnderWay,
  nightOfVisits,
  toInstant,
  type Assignment,
  type OfficersNight,
  type Property,
} from '@patrol/core';
import { endOfDay, startOfDay } from 'date-fns';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { findRecords, type Local } from '../../store/records';
import { listPatrols, type ListedPatrol } from './patrols';
import { activeShift } from './shifts';

const WEEK_MS = 7 * DAY;

/** Visits are indexed by the end of their window, which may lie far beyond its start. */
const ownVisits = (tx: Tx, { user, clock }: Account): Promise<Local<'assignment'>[]> =>
  findRecords(tx, 'assignment', { ownerId: user.id, from: toInstant(clock.now() - 2 * DAY) });

export interface Night extends Omit<OfficersNight, 'visits' | 'outstanding'> {
  /** The most pressing first. */
  visits: ListedPatrol[];
  outstanding: ListedPatrol[];
  /** The plan has more for the user after tonight. */
  goesOn: boolean;
}

const isAheadThisWeek = (visit: Assignment, now: number): boolean =>
  !visit.withdrawn &&
  !visit.startedAt &&
  Date.parse(visit.dueTo) > now &&
  // A beat's night is listed whole or not at all.
  Date.parse(visit.beatStartsAt ?? visit.dueFrom) < now + WEEK_MS;

export async function readNight(tx: Tx, account: Account): Promise<Night> {
  const now = account.clock.now();
  const own = await ownVisits(tx, account);
  const near = own.filter(
    ({ dueFrom, startedAt }) => startedAt || dueFrom < toInstant(now + 2 * DAY),
  );
  // With the scans that are still on the phone counted, a visit stands as the server will see it.
  const listed = (await listPatrols(tx, account, near)).map((item) => ({
    ...item.patrol,
    tally: item.tally,
    item,
  }));
  const { visits, outstanding, beatName } = nightOfVisits(listed, {
    now,
    today: { start: +startOfDay(now), end: +endOfDay(now) },
    onShiftSince: (await activeShift(tx, account.user.id))?.startedAt ?? null,
  });
  const tonight = new Set(visits.map(({ id }) => id));
  return {
    beatName,
    visits: visits.map(({ item }) => item),
    outstanding: outstanding.map(({ item }) => item),
    goesOn: own.some((visit) => !tonight.has(visit.id) && isAheadThisWeek(visit, now)),
  };
}

/** The user's visits that are still to come, night by night and in driving order. */
export async function readComingWeek(tx: Tx, account: Account): Promise<ListedPatrol[]> {
  const now = account.clock.now();
  const ahead = (await ownVisits(tx, account)).filter((visit) => isAheadThisWeek(visit, now));
  return listPatrols(tx, account, ahead.sort(inDrivingOrder));
}

export interface UnplannedPlace {
  property: Property;
  /** An unplanned patrol that the user has begun there and not finished. */
  underWayId: string | undefined;
}

/** Where the user can make an unplanned patrol now. */
export async function readUnplannedPlaces(tx: Tx, account: Account): Promise<UnplannedPlace[]> {
  const now = account.clock.now();
  const own = await ownVisits(tx, account);
  const visited = own.filter((visit) => !visit.withdrawn && allowsUnplanned(visit, now));
  const tonight = new Set(visited.map(({ propertyId }) => propertyId));
  const theirs = (await findRecords(tx, 'property')).filter(
    ({ id, active, regular, regularOfficerIds }) =>
      active && (tonight.has(id) || regular || regularOfficerIds?.includes(account.user.id)),
  );
  const stops = await findRecords(tx, 'checkpoint', { propertyId: theirs.map(({ id }) => id) });
  const routed = new Set(stops.flatMap(({ active, propertyId }) => (active ? propertyId : [])));
  const running = own.filter((visit) => visit.unplanned && isUnderWay(visit, now));
  return theirs
    .filter(({ id }) => routed.has(id))
    .map((property) => ({
      property,
      underWayId: running.find(({ propertyId }) => propertyId === property.id)?.id,
    }));
}
