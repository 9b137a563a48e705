import { setImmediate as nextTurn } from 'node:timers/promises';
import { CLOCK_TOLERANCE_MS, isInFuture, KINDS, toInstant } from '@patrol/core';
import { reviewGrants } from '../access/grants';
import type { Place } from '../db/tables';
import type { Deps } from '../deps';
import { readHead } from '../sync/pull';
import { transact } from './transact';
import type { Writer } from './writer';

/** Keeps each turn with the write lock short. */
const BATCH = 200;
/** A clock that reads earlier was never set, and is no time to go back to. */
const EARLIEST = Date.parse('1971');

/** Stamps only rise, so one that is still to come shows what was written while the clock was ahead. */
async function rewind(deps: Deps, now: number): Promise<void> {
  const { db, rules } = deps;
  const ahead = now + CLOCK_TOLERANCE_MS;
  const records = await db
    .selectFrom('records')
    .select(['kind', 'id', 'owner_id', 'property_id'])
    .where('stamp', '>', ahead)
    .where('at', '>', toInstant(now))
    .where(
      'kind',
      'in',
      KINDS.filter((kind) => rules.kinds[kind].whenAhead),
    )
    .execute();
  // The pin moves only to a later fix.
  await db.deleteFrom('positions').where('recorded_at', '>', ahead).execute();
  const grants = db.selectFrom('grants').select(['user_id', 'property_id']);
  const places: Place[] = [
    ...(await grants.where('stamp', '>', ahead).execute()),
    ...records.flatMap(({ owner_id: user_id, property_id }) =>
      property_id ? { user_id, property_id } : [],
    ),
  ];
  const repairs: ((writer: Writer) => Promise<unknown> | undefined)[][] = [
    records.map(
      ({ kind, id }) =>
        (writer) =>
          rules.kinds[kind].whenAhead?.(writer, id),
    ),
    [...new Map(places.map((place) => [place.user_id + place.property_id, place])).values()].map(
      (place) => (writer) => reviewGrants(rules, writer, place),
    ),
  ];
  for (const list of repairs) {
    while (list.length) {
      await transact(deps, async (writer) => {
        for (const repair of list.splice(0, BATCH)) if (writer.now >= now) await repair(writer);
      });
      await nextTurn();
    }
  }
}

/**
 * Gives what undoes the effects of a clock that was ahead, once it has come back: while this process
 * ran, or before it started.
 */
export function rewinder(deps: Deps): () => Promise<void> {
  let latest: number | undefined;
  return async () => {
    const now = deps.now();
    if (now < EARLIEST) return;
    latest ??= (await readHead(deps.db)).stamp;
    if (isInFuture(latest, now)) {
      await rewind(deps, now);
      latest = now;
    } else latest = Math.max(latest, now);
  };
}
