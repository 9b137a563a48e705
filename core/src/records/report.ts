import { z } from 'zod';
import type { Flag } from '../flags';
import { LIMITS } from '../limits';
import type { Instant } from '../time';
import {
  boundedText,
  changeIdField,
  chosenId,
  clockFields,
  idField,
  instantField,
  latField,
  lngField,
  optionalText,
  orNull,
  photoIdsField,
  timestampField,
  type Received,
  type Stored,
} from './fields';
import { serviceInput } from './service';

export const REPORT_TYPES = ['incident', 'service', 'patrol', 'alarm'] as const;
export type ReportType = (typeof REPORT_TYPES)[number];

export const REPORT_STATUSES = ['draft', 'submitted', 'approved', 'returned'] as const;
export type ReportStatus = (typeof REPORT_STATUSES)[number];

export const reportInput = z.object({
  authorId: idField,
  propertyId: chosenId('a property'),
  type: z.enum(REPORT_TYPES, 'Choose the type of report.'),
  alarmId: orNull(idField),
  assignmentId: orNull(idField),
  narrative: boundedText(LIMITS.narrativeCharacters).default(''),
  occurredAt: instantField,
  status: z.enum(REPORT_STATUSES).default('draft'),
  /** Frozen by submission. Null means no list: up to 10 photos are taken until approval. */
  photoIds: orNull(photoIdsField),
  service: orNull(serviceInput),
  /** The checkpoint or the service report that an incident was started from. */
  checkpointId: orNull(idField),
  sourceReportId: orNull(idField),
  /** True if the author typed `occurredAt` instead of keeping the moment of writing. */
  timeTyped: z.boolean().default(false),
  ...clockFields,
});
export type ReportInput = z.output<typeof reportInput>;

export interface Report extends Stored, Received, ReportInput {
  /** The running number, given at first submission. */
  number: number | null;
  /** How many times it has been submitted. */
  version: number;
  submittedAt: Instant | null;
  /** Its place among the server's versions when it was submitted. It shows no later edit. */
  asOf?: Instant;
  /** The zone that its PDF gives times in, fixed by the first submission. */
  timeZone?: string;
  reviewComment: string | null;
  reviewedAt: Instant | null;
  reviewedByName: string | null;
  flags: Flag[];
}

export const reviewInput = z.object({
  status: z.enum(['approved', 'returned'], 'Approve or return the report.'),
  reviewComment: optionalText(),
  changeId: changeIdField.optional(),
  /** Either of these names what the supervisor read. */
  baseUpdatedAt: timestampField.nullish(),
  version: z.int().optional(),
});
export type ReviewInput = z.output<typeof reviewInput>;

export const photoInput = z
  .object({
    id: idField,
    reportId: orNull(idField),
    scanId: orNull(idField),
    /** For the photo of a checkpoint that could not be scanned. */
    assignmentId: orNull(idField),
    takenAt: instantField,
    lat: orNull(latField),
    lng: orNull(lngField),
  })
  .refine(
    ({ reportId, scanId, assignmentId }) =>
      [reportId, scanId, assignmentId].filter(Boolean).length === 1,
    'Name the one report or scan that the photo belongs to.',
  );
export type PhotoInput = z.output<typeof photoInput>;

export interface Photo extends Stored, PhotoInput {
  userId: string;
  /** The route that serves it. Null on the phone until the server has stored it. */
  remotePath: string | null;
  /** Of the file, so that no other can take its place after a restore. */
  sha256?: string;
}
