import { z } from 'zod';
import type { Instant, LocalDate } from '../time';
import { changeIdField, idField, instantField, optionalText, type Stored } from './fields';

/** Worst first. Each has a row in `concern/types.ts`. */
export const CONCERN_TYPES = [
  'shift_not_started',
  'visits_left',
  'visit_at_risk',
  'visit_missed',
  'uncovered',
] as const;
export type ConcernType = (typeof CONCERN_TYPES)[number];

export const answerInput = z.object({
  /** What the supervisor saw. If left out, the concern as it stands. */
  round: z.int().min(1).optional(),
  causeIds: z.array(idField).max(2000).optional(),
  note: optionalText(500),
  changeId: changeIdField.optional(),
  at: instantField.optional(),
});

export interface Answer {
  round: number;
  /** The causes that nobody had answered before. */
  causeIds: string[];
  note: string | null;
  by: string;
  byName: string;
  at: Instant;
}

/** What a concern is about. Causes of one type that agree in `subjectId` and `userId` make one. */
export interface Subject {
  subjectId: string;
  /** The officer in question. */
  userId: string | null;
  beat?: { id: string; name: string; date: LocalDate };
}

/** Something that a supervisor must act on. Only the server raises one. */
export interface Concern extends Stored, Subject {
  type: ConcernType;
  /** The deadline that keeps it true, such as that of a beat's night. */
  watch: string;
  /** When it last became open. */
  raisedAt: Instant;
  /** Rises when it comes back after it had ended, and then wants a new answer. */
  round: number;
  /** The records, such as visits, that make it so; the most pressing first. */
  causeIds: string[];
  answers: Answer[];
  /** When its last cause ended. */
  endedAt: Instant | null;
}
