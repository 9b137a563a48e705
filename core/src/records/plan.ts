import { z } from 'zod';
import type { Instant, LocalDate } from '../time';
import {
  changeIdField,
  chosenId,
  dateField,
  idField,
  localTimeField,
  optionalText,
  orNull,
  requiredText,
  workField,
  type Stored,
} from './fields';
import type { VisitPlace } from './patrol';

export const MOST_VISITS = 24;
export const MOST_DATES = 400;

export const beatInput = z.object({
  name: requiredText('a name'),
  /** In the company's zone. */
  startsAt: localTimeField,
  officerIds: z
    .array(idField.nullable(), 'Give seven officers or nulls, Monday first.')
    .length(7, 'Give seven officers or nulls, Monday first.')
    .default(() => Array<null>(7).fill(null)),
  active: z.boolean().default(true),
});
export type BeatInput = z.output<typeof beatInput>;

export interface Beat extends Stored, BeatInput {
  /** The nights that differ from `officerIds`, by the date on which the beat starts. */
  covers: { date: LocalDate; officerId: string | null }[];
}

export const coverInput = z.object({
  date: dateField,
  /** Null leaves the night uncovered. */
  officerId: chosenId('an officer').nullable(),
  /** Also hands over what remains of the night's visits that are under way. */
  handOver: z.boolean().optional(),
  changeId: changeIdField.optional(),
});

const WEEKDAYS_NEEDED = 'Choose weekdays, from 1 (Monday) to 7.';
const VISITS_NEEDED = `Give from 1 to ${MOST_VISITS} visits.`;

const ascending = <T extends string | number>(values: T[]): T[] => [...new Set(values)].sort();

export const scheduleInput = z
  .object({
    propertyId: chosenId('a property'),
    beatId: chosenId('a beat'),
    work: workField.default('patrol'),
    /** Of the dates on which the window opens. */
    weekdays: z
      .array(z.int(WEEKDAYS_NEEDED).min(1, WEEKDAYS_NEEDED).max(7, WEEKDAYS_NEEDED))
      .min(1, WEEKDAYS_NEEDED)
      .overwrite(ascending),
    from: localTimeField,
    /** On the next day, unless it is later than `from`. */
    to: localTimeField,
    visits: z.int(VISITS_NEEDED).min(1, VISITS_NEEDED).max(MOST_VISITS, VISITS_NEEDED).default(1),
    firstDate: dateField,
    lastDate: orNull(dateField),
    skipDates: z
      .array(dateField)
      .max(MOST_DATES, `Skip at most ${MOST_DATES} dates.`)
      .overwrite(ascending)
      .default([]),
    /** False for work that goes on through holidays. A suspension stops it all the same. */
    skipsHolidays: z.boolean().default(true),
    /** Its place in the beat's driving order. If left out, the last. */
    order: orNull(z.number('Give the place in the beat as a number.')),
    active: z.boolean().default(true),
  })
  .refine(({ firstDate, lastDate }) => !lastDate || lastDate >= firstDate, {
    path: ['lastDate'],
    error: 'The last date cannot be before the first.',
  });
export type ScheduleInput = z.output<typeof scheduleInput>;

export interface Schedule extends Stored, ScheduleInput {}

/** Dates on which no visit is owed at one property, at a client's, or with neither named, anywhere. */
export const closureInput = z
  .object({
    type: z.enum(['holiday', 'suspension'], 'Choose holiday or suspension.'),
    name: optionalText(200),
    clientId: orNull(idField),
    propertyId: orNull(idField),
    firstDate: dateField,
    /** Left out, a holiday is one day and a suspension lasts until it is lifted. */
    lastDate: orNull(dateField),
    active: z.boolean().default(true),
  })
  .refine(({ firstDate, lastDate }) => !lastDate || lastDate >= firstDate, {
    path: ['lastDate'],
    error: 'The last date cannot be before the first.',
  })
  .refine(({ clientId, propertyId }) => !clientId || !propertyId, {
    path: ['propertyId'],
    error: 'Name a client or a property, not both.',
  });
export type ClosureInput = z.output<typeof closureInput>;

export interface Closure extends Stored, ClosureInput {}

/** What a supervisor can do to one uncovered visit: give it to someone, or cancel it. */
export const uncoveredInput = z.object({
  officerId: orNull(chosenId('an officer')),
  withdrawn: z.boolean().default(false),
});

/** A visit that is owed and has no officer. With one it becomes the assignment of the same id. */
export interface UncoveredVisit extends Stored, VisitPlace, z.output<typeof uncoveredInput> {
  propertyId: string;
  work: string;
  dueFrom: Instant;
  dueTo: Instant;
}
