import { concernStatus } from '../concern/state';
import { mergeRun, patrolOf } from '../patrol/run';
import { openUntil } from '../patrol/state';
import { isDropped, isPatrol } from '../plan/visits';
import { withUnsentSave } from '../report/rules';
import { DAY, toInstant } from '../time';
import type { Alarm } from './alarm';
import type { Confirmation } from './briefing';
import type { Checklist } from './checklist';
import type { Company } from './company';
import type { Concern } from './concern';
import { FOREVER, type KindRow, type RecordKeys } from './kindRow';
import type { Assignment, Scan } from './patrol';
import type { Beat, Closure, Schedule, UncoveredVisit } from './plan';
import type { Readiness } from './readiness';
import { photoInput, type Photo, type Report } from './report';
import type { Shift } from './shift';
import {
  officersCheckpoint,
  officersClient,
  officersProperty,
  wasTagged,
  type Checkpoint,
  type Client,
  type Property,
} from './site';
import type { User } from './user';

export interface RecordOf {
  user: User;
  company: Company;
  client: Client;
  property: Property;
  confirmation: Confirmation;
  checkpoint: Checkpoint;
  checklist: Checklist;
  beat: Beat;
  schedule: Schedule;
  closure: Closure;
  uncovered: UncoveredVisit;
  shift: Shift;
  readiness: Readiness;
  assignment: Assignment;
  scan: Scan;
  alarm: Alarm;
  report: Report;
  photo: Photo;
  concern: Concern;
}
export type Kind = keyof RecordOf;
export type AnyRecord = RecordOf[Kind];

const ALL = { records: 'all', fields: 'all' } as const;
const OWN = { records: 'own', fields: 'all' } as const;

const KIND_TABLE: { [K in Kind]: KindRow<RecordOf[K], Kind> } = {
  user: {
    noun: 'user',
    titles: ['Notification set-up', 'Notification set-up'],
    keys: (user) => ({ ownerId: user.id }),
    seenBy: {
      supervisor: {
        records: 'all',
        fields: (other, { user }) => (other.id === user.id ? other : { ...other, pushToken: null }),
      },
      officer: OWN,
    },
    remembers: ['displayName'],
    isShownInPart: () => true,
    keep: 'always',
    comesFirst: true,
    lane: 'bulk',
    automatic: true,
  },
  company: {
    noun: 'company',
    titles: ['Change to the company', 'Change to the company'],
    keys: () => ({}),
    seenBy: { supervisor: ALL, officer: ALL },
    keep: 'always',
    comesFirst: true,
    lane: 'bulk',
  },
  client: {
    noun: 'client',
    titles: ['New client', 'Change to a client'],
    keys: () => ({}),
    seenBy: { supervisor: ALL, officer: { records: 'all', fields: officersClient } },
    remembers: ['name'],
    keep: 'always',
    lane: 'bulk',
  },
  property: {
    noun: 'property',
    titles: ['New property', 'Change to a property'],
    keys: ({ id, clientId }) => ({ propertyId: id, parentId: clientId }),
    parents: ['client'],
    seenBy: {
      supervisor: ALL,
      officer: { records: 'all', fields: officersProperty, variesWith: ['notes', 'retired'] },
    },
    remembers: ['clientId', 'name', 'address', 'lat', 'lng'],
    keep: 'always',
    lane: 'bulk',
  },
  confirmation: {
    noun: 'confirmation',
    titles: ['Notice read', 'Notice read'],
    keys: ({ userId, propertyId, readAt }) => ({ ownerId: userId, propertyId, at: readAt }),
    seenBy: { supervisor: ALL, officer: OWN },
    keep: 'always',
    lane: 'bulk',
    fieldwork: true,
  },
  checkpoint: {
    noun: 'checkpoint',
    titles: ['New checkpoint', 'Change to a checkpoint'],
    keys: ({ propertyId }) => ({ propertyId }),
    seenBy: { supervisor: ALL, officer: { records: 'route', fields: officersCheckpoint } },
    remembers: ['label', 'lat', 'lng', 'radiusM', 'active'],
    isShownInPart: wasTagged,
    keep: 'always',
    lane: 'bulk',
  },
  checklist: {
    noun: 'checklist',
    titles: ['New checklist', 'Change to a checklist'],
    keys: ({ propertyId }) => ({ propertyId }),
    // An officer can begin a service at any property, with no signal.
    seenBy: { supervisor: ALL, officer: ALL },
    keep: 'always',
    lane: 'bulk',
  },
  beat: {
    noun: 'beat',
    titles: ['New beat', 'Change to a beat'],
    keys: () => ({}),
    seenBy: { supervisor: ALL },
    keep: 'always',
    lane: 'bulk',
  },
  schedule: {
    noun: 'schedule',
    titles: ['New schedule', 'Change to a schedule'],
    keys: ({ propertyId, beatId }) => ({ propertyId, parentId: beatId }),
    parents: ['beat'],
    seenBy: { supervisor: ALL },
    keep: 'always',
    lane: 'bulk',
  },
  closure: {
    noun: 'holiday or suspension',
    titles: ['New holiday or suspension', 'Change to a holiday or suspension'],
    keys: ({ propertyId, clientId }) => ({ propertyId, parentId: clientId }),
    parents: ['client'],
    seenBy: { supervisor: ALL },
    keep: 'always',
    lane: 'bulk',
  },
  uncovered: {
    noun: 'uncovered visit',
    titles: ['Uncovered visit', 'Change to an uncovered visit'],
    keys: ({ propertyId, dueTo, withdrawn }) => ({
      propertyId,
      at: dueTo,
      status: withdrawn ? 'withdrawn' : 'uncovered',
      openUntil: withdrawn ? null : Date.parse(dueTo),
    }),
    seenBy: { supervisor: ALL },
    keep: 'recent',
    isPressing: ({ dueFrom }, now) => dueFrom <= toInstant(now + DAY),
    lane: 'bulk',
  },
  shift: {
    noun: 'shift',
    titles: ['Start of shift', 'End of shift'],
    keys: ({ userId, startedAt, endedAt, status }) => ({
      ownerId: userId,
      at: startedAt,
      status,
      openUntil: endedAt ? null : FOREVER,
    }),
    seenBy: { supervisor: ALL, officer: OWN },
    keep: 'recent',
    lane: 'bulk',
    enclosesWork: true,
    fieldwork: true,
    withFields: (shift, fields) => (shift.status === 'ended' ? shift : { ...shift, ...fields }),
  },
  readiness: {
    noun: 'phone check',
    titles: ['Check of the phone', 'Check of the phone'],
    keys: ({ userId, shiftId, checkedAt }) => ({
      ownerId: userId,
      parentId: shiftId,
      at: checkedAt,
    }),
    parents: ['shift'],
    seenBy: { supervisor: ALL, officer: OWN },
    keep: 'withParent',
    lane: 'bulk',
    automatic: true,
  },
  assignment: {
    noun: 'patrol',
    titles: ['Patrol assignment', 'Change to a patrol'],
    keys: (patrol) => ({
      ownerId: patrol.officerId,
      propertyId: patrol.propertyId,
      at: patrol.dueTo,
      status: patrol.withdrawn && !patrol.startedAt ? 'withdrawn' : patrol.status,
      type: isPatrol(patrol) ? null : patrol.work,
      openUntil: openUntil(patrol),
    }),
    seenBy: {
      supervisor: { records: 'all', fields: (visit) => (isDropped(visit) ? null : visit) },
      officer: {
        records: 'own',
        alsoThrough: 'patrol',
        fields(patrol, { user }) {
          const own = patrolOf(patrol, user.id);
          return own && (own.startedAt || !own.withdrawn) ? own : null;
        },
      },
    },
    remembers: ['dueFrom', 'dueTo', 'work'],
    isShownInPart: ({ earlierRuns }) => !!earlierRuns,
    keep: 'recent',
    isPressing: ({ startedAt, dueFrom }, now) => !!startedAt || dueFrom <= toInstant(now + DAY),
    needs: ['checkpoint'],
    lane: 'bulk',
    withFields: (patrol, fields) => ({ ...patrol, ...fields, ...mergeRun(patrol, fields) }),
  },
  scan: {
    noun: 'scan',
    titles: ['Check-in', 'Note or photo of a check-in'],
    keys: (scan) => ({ ownerId: scan.userId, parentId: scan.assignmentId, at: scan.scannedAt }),
    parents: ['assignment'],
    seenBy: { supervisor: ALL, officer: OWN },
    keep: 'withParent',
    lane: 'bulk',
    followsParent: true,
    fieldwork: true,
    // A refused scan stays in sight, and proves nothing.
    withSave: (server, mine, verdict) =>
      server ?? (verdict === 'refused' ? { ...mine, counted: false } : mine),
  },
  alarm: {
    noun: 'alarm',
    titles: ['Alarm dispatch', 'Change to an alarm'],
    keys: ({ assignedTo, propertyId, createdAt, status }) => ({
      ownerId: assignedTo,
      propertyId,
      at: createdAt,
      status,
      openUntil: status === 'cleared' ? null : FOREVER,
    }),
    seenBy: { supervisor: ALL, officer: OWN },
    remembers: ['type'],
    keep: 'recent',
    lane: 'urgent',
  },
  report: {
    noun: 'report',
    titles: ['Report', 'Deletion of a draft'],
    keys: (report) => ({
      ownerId: report.authorId,
      propertyId: report.propertyId,
      parentId: report.assignmentId ?? report.alarmId,
      at: report.occurredAt,
      status: report.status,
      type: report.type,
    }),
    parents: ['assignment', 'alarm'],
    seenBy: { supervisor: ALL, officer: OWN },
    keep: 'recent',
    awaits: { owner: ['draft', 'returned'], supervisor: ['submitted'] },
    keepsParent: true,
    lane: 'bulk',
    followsParent: true,
    fieldwork: true,
    savedWhole: { supersededIn: ['draft', 'returned'] },
    withSave: withUnsentSave,
  },
  photo: {
    noun: 'photo',
    titles: ['Photo', 'Removal of a photo'],
    keys: (photo) => ({
      ownerId: photo.userId,
      parentId: photo.reportId ?? photo.scanId ?? photo.assignmentId,
      at: photo.takenAt,
    }),
    parents: ['report', 'scan', 'assignment'],
    seenBy: { supervisor: ALL, officer: OWN },
    keep: 'withParent',
    lane: 'file',
    form: { path: '/photos', fields: Object.keys(photoInput.shape) },
    fieldwork: true,
    // Its file is gone, or its draft was deleted on another device.
    isLost: ({ reportId }, error) =>
      error === 'photo_missing' || (reportId !== null && error === 'unknown_parent'),
  },
  concern: {
    noun: 'concern',
    titles: ['Concern', 'Change to a concern'],
    keys: (concern) => ({
      at: concern.raisedAt,
      status: concernStatus(concern),
      type: concern.watch,
      openUntil: concernStatus(concern) === 'open' ? FOREVER : null,
    }),
    seenBy: { supervisor: ALL },
    keep: 'recent',
    lane: 'bulk',
  },
};

export const KINDS = Object.keys(KIND_TABLE) as [Kind, ...Kind[]];

export const kindRow = <K extends Kind>(kind: K): KindRow<RecordOf[K], Kind> => KIND_TABLE[kind];

export const kindsWhere = (test: (row: KindRow<AnyRecord, Kind>) => unknown): Kind[] =>
  KINDS.filter((kind) => test(kindRow(kind)));

export function keysOf<K extends Kind>(kind: K, record: RecordOf[K]): RecordKeys {
  const keys = KIND_TABLE[kind].keys(record);
  return {
    ownerId: keys.ownerId ?? null,
    propertyId: keys.propertyId ?? null,
    parentId: keys.parentId ?? null,
    at: keys.at ?? null,
    status: keys.status ?? null,
    type: keys.type ?? null,
    openUntil: keys.openUntil ?? null,
  };
}

/** Changes in one sequence, such as a patrol with its scans and its report, apply in the order made. */
export const sequenceOf = <K extends Kind>(kind: K, record: RecordOf[K]): string =>
  (KIND_TABLE[kind].followsParent && keysOf(kind, record).parentId) || record.id;
