import { v5 as uuidv5 } from 'uuid';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { countCharacters } from '../text';
import { toInstant, type Instant } from '../time';

export const idField = z.guid('Give a UUID.').toLowerCase();
export const chosenId = (what: string): z.ZodGUID => z.guid(`Choose ${what}.`).toLowerCase();

/** The same name gives the same id wherever and however often a record is made. */
export const derivedId = (name: string): string =>
  uuidv5(name, '7d1c0b52-6f0e-4a57-9c3b-2e8f5a41d6b9');

/** Any short name that its sender never uses twice. */
export const changeIdField = z
  .string('Give a changeId, such as a UUID.')
  .regex(/^[ -~]{1,100}$/, 'Give a changeId of 1 to 100 ASCII characters, such as a UUID.')
  .overwrite((text) => (z.regexes.guid.test(text) ? text.toLowerCase() : text));

const TIME_NEEDED = 'Give a date and time with its zone, such as 2027-01-31T22:00:00Z.';

/** ISO 8601 also allows 22:00, +0100 and +01, and a query string turns a bare plus into a space. */
const writtenInFull = (text: string): string =>
  text
    .replace(/(T\d\d:\d\d)(?!:)/, '$1:00')
    .replace(/ (?=[\d:]+$)/, '+')
    .replace(/(T.+[+-]\d\d)(\d\d)?$/, (_all, start, minutes = '00') => `${start}:${minutes}`);

const isInstant = (text: string): boolean => /\.\d{3}Z$/.test(text);

/** Any moment at all, to compare with: a cursor, a version or the bound of a period. */
export const timestampField = z
  .string(TIME_NEEDED)
  .max(40, { abort: true, error: TIME_NEEDED })
  .overwrite((text) => (isInstant(text) ? text : writtenInFull(text)))
  .check(z.iso.datetime({ offset: true, abort: true, error: TIME_NEEDED }))
  .overwrite((text) => (isInstant(text) ? text : toInstant(Date.parse(text))));

/** The last moment of a period. One given as 23:59 takes in the whole of that minute. */
export const periodEndField = z
  .string(TIME_NEEDED)
  .overwrite((text) => text.replace(/(T\d\d:\d\d)(?!:)/, '$1:59.999'))
  .pipe(timestampField);

/** When something happened or is due. A date in 1970 comes from a clock that was never set. */
export const instantField = timestampField.refine(
  (text) => text >= '1971' && text < '2200',
  'Give a year from 1971 to 2199.',
);

export const dateField = z.iso
  .date('Give a date such as 2027-03-27.')
  .refine((text) => text >= '1971' && text < '2200', 'Give a year from 1971 to 2199.');

const CLOCK_NEEDED = 'Give a time such as 22:00.';
export const localTimeField = z
  .string(CLOCK_NEEDED)
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, CLOCK_NEEDED);

const ZONE_NEEDED = 'Name a time zone, such as Europe/London or UTC.';
/** The shape alone. The server knows which zones there are. */
export const zoneField = z
  .string(ZONE_NEEDED)
  .trim()
  .regex(/^[A-Za-z][\w+/-]{1,63}$/, ZONE_NEEDED);

/** `patrol`, or the key of a kind of service. */
export const workField = z.string('Choose the work.').regex(/^[\w-]{1,40}$/, 'Choose the work.');

const between = (min: number, max: number, message: string): z.ZodNumber =>
  z.number(message).min(min, message).max(max, message);

export const latField = between(-90, 90, 'Latitude must be a number from -90 to 90.');
export const lngField = between(-180, 180, 'Longitude must be a number from -180 to 180.');
export const radiusField = between(
  LIMITS.minRadiusM,
  LIMITS.maxRadiusM,
  `Radius must be from ${LIMITS.minRadiusM} to ${LIMITS.maxRadiusM} m.`,
).int('Radius must be a whole number of metres.');

/** Text kept exactly as typed. */
export const boundedText = (max: number, missing: string = 'Give text.'): z.ZodString =>
  z
    .string(missing)
    .refine(
      (text) => text.length <= max || (text.length <= 2 * max && countCharacters(text) <= max),
      `Use at most ${max} characters.`,
    )
    .meta({ maxLength: max });

export const requiredText = (what: string, max: number = LIMITS.nameCharacters): z.ZodString =>
  boundedText(max, `Enter ${what}.`).trim().min(1, `Enter ${what}.`);

/** Absent and null mean the same. */
export const orNull = <Schema extends z.ZodType>(
  schema: Schema,
): z.ZodDefault<z.ZodNullable<Schema>> => schema.nullable().default(null);

/** Blank text is no text. */
export const optionalText = (
  max: number = LIMITS.noteCharacters,
): z.ZodDefault<z.ZodNullable<z.ZodString>> =>
  orNull(boundedText(max)).overwrite((text) => text?.trim() || null);

export const photoIdsField = z
  .array(idField)
  .overwrite((ids) => [...new Set(ids)])
  .max(LIMITS.photosPerParent, `Attach at most ${LIMITS.photosPerParent} photos.`);

/** What the device knew of its clock when the event happened. */
export const clockFields = {
  /**
   * The server's clock minus the device's. Event times are already corrected by it, so the device's
   * own reading is the event time minus this.
   */
  clockOffsetMs: orNull(z.int()),
  /** The server's time in the last reply that the device had received. */
  heardAt: timestampField.nullish(),
  /** How far the device saw its clock go back since. The event is then dated as early as it can be. */
  setBackMs: z.int().nullish(),
};

export interface Received {
  /** When the server got it. Absent on a phone until then, and from what release 0.1.0 stored. */
  receivedAt?: Instant;
}

/** Where the phone was, for events that do not depend on it. */
export const whereaboutsFields = {
  lat: orNull(latField),
  lng: orNull(lngField),
  accuracyM: orNull(z.number()),
  mocked: orNull(z.boolean()),
};

export interface Stored {
  id: string;
  /** Issued by the server alone. Empty on a phone until the server has the record. */
  updatedAt: Instant;
  /** Proves that the server issued this version, so that a device can bring it back after a restore. */
  seal?: string;
  /** What each edit replaced, oldest first, of the fields that its kind `remembers`. */
  formerly?: FormerValues[];
}

export interface FormerValues {
  /** When they were replaced, by the server's clock. */
  until: Instant;
  /** The `updatedAt` that the edit was given. Unknown for edits under 0.1.0. */
  version?: Instant;
  was: object;
}
