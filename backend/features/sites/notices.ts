import {
  confirmationInput,
  parseOrRefuse,
  Refusal,
  type Property,
  type PropertyInput,
} from '@patrol/core';
import { eventFlags, notYours, type ChangeRule } from '../../records/rule';
import type { Writer } from '../../records/writer';

/** New words must be read anew. New dates for the same words need not. */
export function noticePosting(
  writer: Writer,
  { notice }: PropertyInput,
  current: Property | null,
): Pick<Property, 'noticePostedAt'> {
  if (!notice) return {};
  const standing = notice.text === current?.notice?.text && current.noticePostedAt;
  return { noticePostedAt: standing || writer.creationTime() };
}

/** It may arrive after the notice was changed or the officer's access ended, and is still true. */
export const changeConfirmation: ChangeRule = async (writer, user, { id, record }) => {
  if (!record) throw new Refusal('forbidden', 'A confirmation cannot be deleted.');
  const current = await writer.get('confirmation', id);
  if (current && current.userId !== user.id) throw notYours('confirmation');
  if (current) return;
  const input = parseOrRefuse(confirmationInput, record);
  await writer.parent('property', input.propertyId);
  writer.put('confirmation', {
    id,
    ...input,
    userId: user.id,
    flags: eventFlags(input, input.readAt, writer.now),
    receivedAt: writer.instant,
    updatedAt: '',
  });
};
