import { z } from 'zod';
import type { Flag } from '../flags';
import { LIMITS } from '../limits';
import { toInstant, type Instant } from '../time';
import {
  boundedText,
  clockFields,
  idField,
  instantField,
  requiredText,
  timestampField,
  type Received,
  type Stored,
} from './fields';

export const MOST_CONTACTS = 10;

const PHONE_NEEDED = 'Enter a telephone number, such as +44 20 7946 0000.';

const contactInput = z.object({
  name: requiredText('a name'),
  phone: z
    .string(PHONE_NEEDED)
    .trim()
    .regex(/^(?=(?:\D*\d){3})\+?[\d ()./-]{3,30}$/, PHONE_NEEDED),
});
export type Contact = z.output<typeof contactInput>;

const noticeInput = z
  .object({
    text: requiredText('the notice', LIMITS.noteCharacters),
    from: instantField,
    until: instantField,
  })
  .refine(({ from, until }) => until > from, {
    path: ['until'],
    error: 'The notice must end after it starts.',
  });
export type SiteNotice = z.output<typeof noticeInput>;

/** It stays absent from a record that never had it. */
const addedText = (max: number): z.ZodOptional<z.ZodNullable<z.ZodString>> =>
  boundedText(max)
    .nullable()
    .overwrite((text) => text?.trim() || null)
    .optional();

/** What a property tells those who work there, beside its access notes and as privately. */
export const briefingFields = {
  /** In the order in which to call them. */
  contacts: z
    .array(contactInput)
    .max(MOST_CONTACTS, `Name at most ${MOST_CONTACTS} contacts.`)
    .optional(),
  keyNumber: addedText(40),
  hazards: addedText(LIMITS.noteCharacters),
  notice: noticeInput.nullish(),
};

export const isInForce = ({ from, until }: SiteNotice, now: number): boolean =>
  from <= toInstant(now) && toInstant(now) < until;

/** "+44 (0)20" is dialled without the zero. */
export const dialString = (phone: string): string =>
  (phone.startsWith('+') ? phone.replace('(0)', '') : phone).replace(/[^\d+]/g, '');

export const confirmationInput = z.object({
  propertyId: idField,
  /** The property's `noticePostedAt`, which names the wording that was read. */
  postedAt: timestampField,
  readAt: instantField,
  ...clockFields,
});

/** An officer's word that they read a property's notice. It holds nothing of the notice. */
export interface Confirmation extends Stored, Received, z.output<typeof confirmationInput> {
  userId: string;
  flags: Flag[];
}

/** Each reader's first confirmation of one wording, earliest first. */
export function readersOf<C extends Confirmation>(all: C[], postedAt: Instant | undefined): C[] {
  return all
    .filter((confirmation) => confirmation.postedAt === postedAt)
    .sort((a, b) => Date.parse(a.readAt) - Date.parse(b.readAt))
    .filter(({ userId }, index, list) => list.findIndex((it) => it.userId === userId) === index);
}
