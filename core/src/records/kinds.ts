import type { Alarm } from './alarm';
import type { Assignment, Scan } from './patrol';
import type { Photo, Report } from './report';
import type { Shift } from './shift';
import type { Checkpoint, Client, Property } from './site';
import type { User } from './user';

export interface RecordOf {
  user: User;
  client: Client;
  property: Property;
  checkpoint: Checkpoint;
  shift: Shift;
  assignment: Assignment;
  scan: Scan;
  alarm: Alarm;
  report: Report;
  photo: Photo;
}
export type Kind = keyof RecordOf;
export type AnyRecord = RecordOf[Kind];

export const KINDS = [
  'user',
  'client',
  'property',
  'checkpoint',
  'shift',
  'assignment',
  'scan',
  'alarm',
  'report',
  'photo',
] as const satisfies Kind[];

/** What both databases index a record by. */
export interface RecordKeys {
  /** The user whose own or assigned record it is. */
  ownerId: string | null;
  propertyId: string | null;
  /** A property's client, a scan's patrol, a report's patrol or alarm, a photo's subject. */
  parentId: string | null;
  /** The time that lists of this kind are sorted by. */
  at: string | null;
  status: string | null;
}

const KEYS: { [K in Kind]: (record: RecordOf[K]) => Partial<RecordKeys> } = {
  user: (r) => ({ ownerId: r.id }),
  client: () => ({}),
  property: (r) => ({ propertyId: r.id, parentId: r.clientId }),
  checkpoint: (r) => ({ propertyId: r.propertyId }),
  shift: (r) => ({ ownerId: r.userId, at: r.startedAt, status: r.status }),
  assignment: (r) => ({
    ownerId: r.officerId,
    propertyId: r.propertyId,
    at: r.dueTo,
    status: r.withdrawn && !r.startedAt ? 'withdrawn' : r.status,
  }),
  scan: (r) => ({ ownerId: r.userId, parentId: r.assignmentId, at: r.scannedAt }),
  alarm: (r) => ({
    ownerId: r.assignedTo,
    propertyId: r.propertyId,
    at: r.createdAt,
    status: r.status,
  }),
  report: (r) => ({
    ownerId: r.authorId,
    propertyId: r.propertyId,
    parentId: r.assignmentId ?? r.alarmId,
    at: r.occurredAt,
    status: r.status,
  }),
  photo: (r) => ({
    ownerId: r.userId,
    parentId: r.reportId ?? r.scanId ?? r.assignmentId,
    at: r.takenAt,
  }),
};

export function keysOf<K extends Kind>(kind: K, record: RecordOf[K]): RecordKeys {
  const keys = KEYS[kind](record);
  return {
    ownerId: keys.ownerId ?? null,
    propertyId: keys.propertyId ?? null,
    parentId: keys.parentId ?? null,
    at: keys.at ?? null,
    status: keys.status ?? null,
  };
}
