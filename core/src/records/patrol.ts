import { z } from 'zod';
import type { Flag } from '../flags';
import { LIMITS } from '../limits';
import type { Instant, LocalDate } from '../time';
import {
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
  radiusField,
  requiredText,
  whereaboutsFields,
  workField,
  type Received,
  type Stored,
} from './fields';
import { serviceInput } from './service';

export const PATROL = 'patrol';

/** What a supervisor decides about a visit. */
export const assignmentInput = z
  .object({
    propertyId: chosenId('a property'),
    officerId: chosenId('an officer'),
    /** A patrol, unless given. */
    work: workField.optional(),
    dueFrom: instantField,
    dueTo: instantField,
    withdrawn: z.boolean().default(false),
  })
  .refine(({ dueFrom, dueTo }) => dueTo > dueFrom, {
    path: ['dueTo'],
    error: 'The window must end after it starts.',
  });
export type AssignmentInput = z.output<typeof assignmentInput>;

/** "Can't check in here": an account of a checkpoint that was not scanned. */
export const skipInput = z.object({
  id: idField,
  checkpointId: idField,
  at: instantField,
  reason: requiredText('a reason', LIMITS.noteCharacters),
  photoIds: photoIdsField.default([]),
  ...clockFields,
  ...whereaboutsFields,
});
export type Skip = z.output<typeof skipInput> & Received;

const serviceRunInput = z.object({
  /** Tapped, never typed. */
  endedAt: orNull(instantField),
  result: serviceInput.shape.result,
});

/** How a service visit ended. It outlives the report's draft. */
export interface ServiceRun extends z.output<typeof serviceRunInput> {
  /** The report's typed end, once the server lets it count. */
  typedEndAt?: Instant;
  /** When the tapped end arrived, if the phone's clock had been set back. */
  provenAt?: Instant;
}

/** What the officer records about a patrol, besides its scans. */
export const runInput = z.object({
  shiftId: orNull(idField),
  startedAt: orNull(instantField),
  /** The route when the run started, in order. */
  checkpointIds: orNull(z.array(idField).max(LIMITS.checkpointsPerProperty)),
  skips: z.array(skipInput).max(LIMITS.checkpointsPerProperty).default([]),
  /** When the officer finished, whether or not every checkpoint was scanned. */
  completedAt: orNull(instantField),
  finishReason: optionalText(),
  service: serviceRunInput.optional(),
  ...clockFields,
});
export type Run = Omit<z.output<typeof runInput>, 'skips' | 'service'> & {
  skips: Skip[];
  service?: ServiceRun;
};

export interface ScanTally {
  /** Checkpoints of the route that have a counted scan. */
  scanned: number;
  /** When the last of them was first scanned, once all are. For a service, when it was Done. */
  allScannedAt: Instant | null;
}

export const excuseInput = z.object({
  reason: requiredText('a reason', LIMITS.noteCharacters),
  changeId: changeIdField.optional(),
});

/** A supervisor's word on why a patrol was missed. */
export interface Excuse {
  reason: string;
  byName: string;
  at: Instant;
}

export type PatrolStatus = 'assigned' | 'in_progress' | 'completed' | 'missed';

/** Where the server puts a visit in the plan. One stored by 0.1.0 has none of this. */
export interface VisitPlace {
  /** Null for a single visit, which also has no beat. */
  scheduleId?: string | null;
  /** The schedule's date that it was made for. */
  date?: LocalDate;
  /** The night that it counts in. */
  night?: LocalDate;
  beatId?: string;
  beatName?: string;
  /** The date of the beat's start, which decides officer and cover. */
  beatDate?: LocalDate;
  beatStartsAt?: Instant;
  /** Its place in the beat's driving order. */
  order?: number;
  /** What a supervisor decided for this visit alone, which no change of plan undoes. */
  alone?: ('officer' | 'window' | 'work')[];
  /** It is what remained of a visit that was handed over, `step` times since the first. */
  continues?: { id: string; firstId: string; step: number; checkpointIds: string[] };
}

export const closeInput = z.object({
  /** Who takes over what remains, if anyone. */
  officerId: orNull(chosenId('an officer')),
  reason: optionalText(),
  changeId: changeIdField.optional(),
});

/** A supervisor's end to a started visit. */
export interface Closing extends Omit<z.output<typeof closeInput>, 'changeId'> {
  byName: string;
  at: Instant;
}

export interface Assignment extends Stored, AssignmentInput, Run, VisitPlace {
  closed?: Closing;
  /** An officer's own extra patrol. It is never missed, and fulfils no planned visit. */
  unplanned?: true;
  /** Withdrawn by the plan, or for want of an officer, and not by a supervisor. */
  dropped?: true;
  status: PatrolStatus;
  /** Of the scans that the server holds. */
  tally: ScanTally;
  flags: Flag[];
  createdAt: Instant;
  excuse?: Excuse;
  /** Supervisors only: who had this patrol before it was moved, and what they still walked of it. */
  earlierRuns?: EarlierRun[];
}

export type EarlierRun = Run & Pick<Assignment, 'officerId' | 'status' | 'tally' | 'flags'>;

export const scanInput = z.object({
  assignmentId: idField,
  checkpointId: idField,
  shiftId: orNull(idField),
  scannedAt: instantField,
  lat: latField,
  lng: lngField,
  accuracyM: orNull(z.number()),
  mocked: orNull(z.boolean()),
  /** What was added to the fix's date, if its receiver gave a wrong one. */
  redatedMs: z.int().nullish(),
  /** The checkpoint as the phone knew it. */
  checkedAgainst: orNull(z.object({ lat: latField, lng: lngField, radiusM: radiusField })),
  ...clockFields,
  note: optionalText(),
  photoIds: photoIdsField.default([]),
});

/** A scan of a tag needs no position. */
export const tagScanInput = scanInput
  .extend({
    ...whereaboutsFields,
    tagProof: z.string().regex(/^[\da-f]{64}$/, 'Give a SHA-256 in lower-case hexadecimal.'),
  })
  .refine(
    ({ lat, lng }) => (lat === null) === (lng === null),
    'Give both lat and lng, or neither.',
  );

export type ScanInput = Omit<z.output<typeof tagScanInput>, 'tagProof'> & { tagProof?: string };

export interface Scan extends Stored, Received, ScanInput {
  userId: string;
  /** Recomputed by the server. */
  distanceM: number | null;
  counted: boolean;
  /** What it was judged by, at a checkpoint with a tag. Elsewhere it is always the position. */
  proof?: 'tag' | 'position';
  /** Its `updatedAt` before other scans or its track changed its flags. */
  stampBeforeMarks?: Instant;
  flags: Flag[];
}
