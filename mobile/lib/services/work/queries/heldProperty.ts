import {
  FOREVER,
  NOTES_AFTER_MS,
  NOTES_BEFORE_MS,
  officersProperty,
  type Property,
  type User,
} from '@patrol/core';
import type { Tx } from '../../store/database';
import { findRecords, getRecord } from '../../store/records';

export interface HeldProperty {
  whole: Property | null;
  withoutNotes: Property | null;
  /** When the user's work there lets them read its access notes. */
  spans: { from: number; until: number }[];
}

/** The server takes access notes back when their time is up, but cannot from a phone with no signal. */
export async function readHeldProperty(tx: Tx, user: User, id: string): Promise<HeldProperty> {
  const whole = await getRecord(tx, 'property', id);
  const own = { ownerId: user.id, propertyId: id };
  const always = { whole, withoutNotes: whole, spans: [{ from: 0, until: FOREVER }] };
  if (!whole || user.role === 'supervisor' || whole.regular) return always;
  if ((await findRecords(tx, 'alarm', own)).some(({ status }) => status !== 'cleared'))
    return always;
  const spans = (await findRecords(tx, 'assignment', own))
    .filter((visit) => !visit.withdrawn && !visit.unplanned && !visit.completedAt && !visit.closed)
    .map(({ dueFrom, dueTo }) => ({
      from: Date.parse(dueFrom) - NOTES_BEFORE_MS,
      until: Date.parse(dueTo) + NOTES_AFTER_MS,
    }));
  const withoutNotes = officersProperty(whole, { user, holds: (scope) => scope !== 'notes' });
  return { whole, withoutNotes, spans };
}

export const propertyAt = (held: HeldProperty, now: number): Property | null =>
  held.spans.some(({ from, until }) => from <= now && now < until) ? held.whole : held.withoutNotes;
