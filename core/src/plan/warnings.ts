import { isUnderWay } from '../patrol/agenda';
import type { Assignment } from '../records/patrol';
import type { Beat, Schedule } from '../records/plan';
import type { Checkpoint, Property } from '../records/site';
import { inDrivingOrder, isAhead, isAssignment, isPatrol, workOf, type Visit } from './visits';

/** What a supervisor is about to disable or retire. */
export interface Retirement {
  kind: 'user' | 'client' | 'property' | 'checkpoint';
  id: string;
}

export interface SiteRecords {
  /** Assignments and uncovered visits together. */
  visits: Visit[];
  properties: Pick<Property, 'id' | 'clientId'>[];
  checkpoints: Pick<Checkpoint, 'id' | 'propertyId' | 'active'>[];
}

export interface Touched {
  /** The visits that have not started, and what the server will make of them. */
  ahead: Visit[];
  become: 'uncovered' | 'withdrawn';
  /** These stay as they are, until they are finished, handed over or closed. */
  underWay: Assignment[];
}

function touches({ kind, id }: Retirement, sites: SiteRecords): (visit: Visit) => boolean {
  if (kind === 'user') return (visit) => visit.officerId === id;
  if (kind === 'property') return (visit) => visit.propertyId === id;
  if (kind === 'client') {
    const owned = new Set(
      sites.properties.flatMap((site) => (site.clientId === id ? site.id : [])),
    );
    return (visit) => owned.has(visit.propertyId);
  }
  const propertyId = sites.checkpoints.find((stop) => stop.id === id)?.propertyId;
  const isLast = !sites.checkpoints.some(
    (stop) => stop.propertyId === propertyId && stop.active && stop.id !== id,
  );
  return (visit) => isLast && visit.propertyId === propertyId && isPatrol(visit);
}

export function visitsTouchedBy(retirement: Retirement, sites: SiteRecords, now: number): Touched {
  const visits = sites.visits.filter(touches(retirement, sites)).sort(inDrivingOrder);
  return {
    ahead: visits.filter((visit) => !visit.withdrawn && isAhead(visit, now)),
    become: retirement.kind === 'user' ? 'uncovered' : 'withdrawn',
    underWay: visits.filter(isAssignment).filter((visit) => isUnderWay(visit, now)),
  };
}

/** The beats that name an officer for a weekday, or for a night from `today` on. */
export const beatsOf = (officerId: string, beats: Beat[], today: string): Beat[] =>
  beats.filter(
    ({ active, officerIds, covers }) =>
      active &&
      (officerIds.includes(officerId) ||
        covers.some((night) => night.officerId === officerId && night.date >= today)),
  );

type Planned = Pick<Visit, 'propertyId' | 'dueFrom' | 'dueTo'> & { id?: string; work?: string };

/** The visits that already owe the same work at the same property in an overlapping window. */
export const duplicatesOf = (plan: Planned, visits: Visit[]): Visit[] =>
  visits.filter(
    (visit) =>
      visit.id !== plan.id &&
      !visit.withdrawn &&
      visit.propertyId === plan.propertyId &&
      workOf(visit) === workOf(plan) &&
      visit.dueFrom < plan.dueTo &&
      plan.dueFrom < visit.dueTo,
  );

type Line = Pick<
  Schedule,
  'propertyId' | 'work' | 'weekdays' | 'from' | 'to' | 'firstDate' | 'lastDate'
>;

/** The other schedules of the same work, property and window that share a weekday and a period. */
export const duplicateSchedules = (line: Line & { id?: string }, all: Schedule[]): Schedule[] =>
  all.filter(
    (other) =>
      other.active &&
      other.id !== line.id &&
      (['propertyId', 'work', 'from', 'to'] as const).every((key) => other[key] === line[key]) &&
      other.weekdays.some((day) => line.weekdays.includes(day)) &&
      other.firstDate <= (line.lastDate ?? other.firstDate) &&
      line.firstDate <= (other.lastDate ?? line.firstDate),
  );
