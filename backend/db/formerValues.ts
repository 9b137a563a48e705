import { kindsWhere, withPast, type AnyRecord } from '@patrol/core';
import type { Db } from './tables';

/** Gives each record that 0.1.0 saw edited its `formerly`, from the versions that it kept apart. */
export async function fillFormerValues(db: Db): Promise<void> {
  const kinds = kindsWhere(({ remembers }) => remembers);
  const history = db.selectFrom('history').where('kind', 'in', kinds);
  let { stamp } = await db.selectFrom('meta').select('stamp').executeTakeFirstOrThrow();
  for (const { kind, id } of await history.select(['kind', 'id']).distinct().execute()) {
    const edits = await history
      .select(['at', 'body'])
      .where((is) => is.and({ kind, id }))
      .orderBy('stamp')
      .execute();
    const present = await db
      .selectFrom('records')
      .select('body')
      .where((is) => is.and({ kind, id }))
      .executeTakeFirstOrThrow();
    const record = [...edits, present]
      .map(({ body }) => JSON.parse(String(body)) as AnyRecord)
      .reduce((before, after, n) =>
        withPast(kind, before, after, { until: edits[n - 1]?.at ?? '' }),
      );
    if (!record.formerly) continue;
    // A new place in the feed brings it to phones. `updatedAt` stays, for edits that rest on it.
    await db
      .updateTable('records')
      .set({ body: JSON.stringify(record), stamp: ++stamp })
      .where((is) => is.and({ kind, id }))
      .execute();
  }
  await db.updateTable('meta').set({ stamp }).execute();
}
