import { z } from 'zod';
import { LIMITS } from '../limits';
import { idField, optionalText, orNull, requiredText, type Stored } from './fields';

const MOST_ITEMS = 100;
const KEY_NEEDED = 'Give a key of up to 40 letters, digits and _, such as lock_up.';

/** Names a kind of service, an item or a question. Marks are kept in an object by these keys. */
export const serviceKeyField = z
  .string(KEY_NEEDED)
  .regex(/^[a-z]\w{0,39}$/, KEY_NEEDED)
  .refine((key) => !(key in Object.prototype), 'Choose another key.');

export const checklistItemInput = z.object({
  key: serviceKeyField,
  label: requiredText('what is to be checked'),
  demands: z.enum(['photo', 'reading']).nullish(),
  /** Of a reading. */
  unit: optionalText(20).unwrap().optional(),
});
export type ChecklistItem = z.output<typeof checklistItemInput>;

const listedItem = checklistItemInput.extend({ retired: z.boolean().default(false) });
export type ListedItem = z.output<typeof listedItem>;

const listOf = <Item extends z.ZodType<ChecklistItem & { retired?: boolean }>>(
  item: Item,
): z.ZodArray<Item> =>
  z
    .array(item)
    .max(MOST_ITEMS, `A checklist holds at most ${MOST_ITEMS} items, retired ones included.`)
    .refine(
      (items) => new Set(items.map(({ key }) => key)).size === items.length,
      'Give each item a key of its own.',
    )
    .refine(
      (items) =>
        items.filter(({ demands, retired }) => demands === 'photo' && !retired).length <=
        LIMITS.photosPerParent,
      `A report holds ${LIMITS.photosPerParent} photos, so no more items can demand one.`,
    );

/** What a report keeps of the checklist that it began with, and of its kind's name. */
export const checklistCopyInput = z.object({
  name: requiredText('the name of the kind'),
  items: listOf(checklistItemInput),
});

/**
 * The checklist of one kind of service, for the company or at one property. The company's list for
 * a key that is not built in is itself the kind, and names it.
 */
export const checklistInput = z.object({
  work: serviceKeyField,
  propertyId: orNull(idField),
  name: optionalText(60),
  items: listOf(listedItem).default([]),
  /** False brings back the list that it replaced, or retires the company's own kind. */
  active: z.boolean().default(true),
});
export type ChecklistInput = z.output<typeof checklistInput>;

export interface Checklist extends Stored, ChecklistInput {}
