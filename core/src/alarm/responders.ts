import { distanceM, type LatLng } from '../geo';
import type { Alarm } from '../records/alarm';
import type { Assignment } from '../records/patrol';
import type { OfficerPosition, Shift } from '../records/shift';
import type { User } from '../records/user';
import { MINUTE, spanMs, type Instant } from '../time';
import { hasDroppedOut } from './concerns';

/** A phone on shift calls the server at least once a minute. */
const OUT_OF_CONTACT_MS = 2 * MINUTE;

export interface Roster {
  users: User[];
  activeShifts: Shift[];
  openAlarms: Alarm[];
  runningPatrols: Assignment[];
  positions: OfficerPosition[];
  /** When the positions were fetched, which is the moment that their silence is judged at. */
  positionsAt: number;
}

export interface Responder {
  user: User;
  onShift: boolean;
  /** In a straight line, from the last fix. */
  distanceM: number | null;
  fixAt: Instant | null;
  lastContactAt: Instant | null;
  outOfContact: boolean;
  job: { kind: 'alarm' | 'patrol'; propertyId: string } | null;
}

function responder(user: User, roster: Roster, property: LatLng | null): Responder {
  const onShift = roster.activeShifts.some(({ userId }) => userId === user.id);
  const position = onShift ? roster.positions.find(({ userId }) => userId === user.id) : undefined;
  const { lat = null, lng = null, recordedAt = null, lastContactAt = null } = position ?? {};
  const alarm = roster.openAlarms.find((a) => a.assignedTo === user.id && !hasDroppedOut(a));
  const work = alarm ?? roster.runningPatrols.find(({ officerId }) => officerId === user.id);
  return {
    user,
    onShift,
    distanceM: property && lat !== null && lng !== null ? distanceM({ lat, lng }, property) : null,
    fixAt: recordedAt,
    lastContactAt,
    outOfContact:
      position !== undefined && spanMs(lastContactAt ?? 0, roster.positionsAt) > OUT_OF_CONTACT_MS,
    job: work ? { kind: alarm ? 'alarm' : 'patrol', propertyId: work.propertyId } : null,
  };
}

/** Everyone who could be sent: nearest first, then on shift with no position, then off shift. */
export const rankResponders = (roster: Roster, property: LatLng | null): Responder[] =>
  roster.users
    .filter(({ active }) => active)
    .map((user) => responder(user, roster, property))
    .sort(
      (a, b) =>
        Number(b.onShift) - Number(a.onShift) ||
        (a.distanceM ?? Number.MAX_VALUE) - (b.distanceM ?? Number.MAX_VALUE) ||
        a.user.displayName.localeCompare(b.user.displayName),
    );
