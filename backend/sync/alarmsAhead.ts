import type { User } from '@patrol/core';
import type { Db } from '../db/tables';
import { parseBody, recordsOf, rowsById, type StoredRow } from '../records/rows';

const NEWEST_ALARMS = 20;

/**
 * The latest changes to alarms that lie beyond a page of the feed, with their properties. They ride on
 * that page, so that a phone which is catching up on history does not keep an alarm waiting.
 */
export async function alarmsAhead(db: Db, user: User, after: number): Promise<StoredRow[]> {
  const changed = recordsOf(db, 'alarm').where('stamp', '>', after);
  const visible = user.role === 'supervisor' ? changed : changed.where('owner_id', '=', user.id);
  const alarms = await visible.orderBy('stamp', 'desc').limit(NEWEST_ALARMS).execute();
  const sites = alarms.flatMap(({ body }) => (body ? parseBody<'alarm'>(body).propertyId : []));
  return [...(await rowsById(db, 'property', sites)), ...alarms];
}
