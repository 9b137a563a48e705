import { z } from 'zod';
import { LIMITS } from '../limits';
import { checklistCopyInput, serviceKeyField as key } from './checklist';
import {
  boundedText,
  clockFields,
  idField,
  instantField,
  orNull,
  whereaboutsFields,
} from './fields';

const note = boundedText(LIMITS.noteCharacters).default('');
const shortText = boundedText(LIMITS.nameCharacters).default('');

/** A moment of a service: stamped by a tap with the phone's position, or typed in. */
export const serviceStampInput = z.object({
  at: instantField,
  typed: z.boolean().default(true),
  ...clockFields,
  ...whereaboutsFields,
});
export type ServiceStamp = z.output<typeof serviceStampInput>;

const SERVICE_RESULTS = ['done', 'partly_done', 'not_done'] as const;
export type ServiceResult = (typeof SERVICE_RESULTS)[number];

const CHECK_STATES = ['ok', 'problem', 'not_applicable'] as const;
export type CheckState = (typeof CHECK_STATES)[number];

const checkInput = z.object({
  state: z.enum(CHECK_STATES),
  note,
  /** One of the report's own photos. */
  photoId: orNull(idField),
  incidentId: orNull(idField),
  /** As typed, for an item that demands one. */
  reading: boundedText(40, 'Give a reading as text, such as "4.5".').nullish(),
});
export type ServiceCheck = z.output<typeof checkInput>;

/** The shape alone: a draft may be unfinished, and is held to its kind's rules at submission. */
export const serviceInput = z.object({
  kind: key,
  /** The checklist that it began with. Without one, its kind's built-in list holds. */
  form: checklistCopyInput.nullish(),
  start: orNull(serviceStampInput),
  end: orNull(serviceStampInput),
  rounds: z.array(serviceStampInput).max(1000, 'Record at most 1000 rounds.').default([]),
  checklist: z.record(key, checkInput).default({}),
  answers: z.record(key, z.union([boundedText(LIMITS.noteCharacters), z.boolean()])).default({}),
  result: orNull(z.enum(SERVICE_RESULTS)),
  resultReason: note,
  requestedBy: shortText,
  clientReference: shortText,
  notified: shortText,
});
export type ServiceDetails = z.output<typeof serviceInput>;
