import { DEVICE_HISTORY_MS, HOUR, toInstant, type User } from '@patrol/core';
import { onlyRow, prepared } from '../db/prepared';
import type { Db, Tables } from '../db/tables';
import type { Deps } from '../deps';
import { Allowance } from '../records/allowance';
import { readFeed } from './feed';
import { firstRows, urgentAhead } from './firstPage';
import { toEntries } from './page';

/** A phone stores a page in one turn, for which a check-in may have to wait. */
const PAGE_RECORDS = 1500;

/** Small, so that Home is usable before the history arrives. */
const FIRST_STRETCH_RECORDS = 500;

/** Urgent work that last changed before this can wait its turn. */
const NEWS_MS = HOUR;

export interface Page {
  /** Each is the JSON text of one change. */
  entries: string[];
  cursor: number;
  more: boolean;
  epoch: string;
}

const selectHead = prepared((db) => db.selectFrom('meta').select(['epoch', 'stamp']));

export const readHead = (db: Db): Promise<Pick<Tables['meta'], 'epoch' | 'stamp'>> =>
  selectHead(db).then(onlyRow);

/** One page of what is new to a user since a stamp, or the first page if there is none. */
export async function pull({ db, now }: Deps, user: User, since: number | null): Promise<Page> {
  const { epoch, stamp: head } = await readHead(db);
  if (since !== null) {
    const { rows, cursor } = await readFeed(db, user, { after: since, head, limit: PAGE_RECORDS });
    const more = cursor < head;
    const ahead = more ? await urgentAhead(db, user, Math.max(cursor, now() - NEWS_MS)) : [];
    const entries = await toEntries(db, user, [...ahead, ...rows], 'with removals');
    return { entries, cursor, more, epoch };
  }

  const horizon = now() - DEVICE_HISTORY_MS;
  const allowance = new Allowance(db);
  const first = await firstRows(db, allowance, user, now(), horizon);
  // The feed begins early enough to bring what did not fit.
  const after = Math.min(horizon, allowance.firstOmitted - 1);
  const stretch = { after, head, limit: FIRST_STRETCH_RECORDS };
  const { rows, cursor } = await readFeed(db, user, stretch);
  const entries = await toEntries(db, user, [...first, ...rows], 'without removals');
  return { entries, cursor, more: cursor < head, epoch };
}

/** The JSON of a reply that carries a page beside other fields. As bytes, it waits for a slow link outside the heap. */
export function pageJson({ entries, cursor, more, epoch }: Page, others: object): Buffer {
  const rest = JSON.stringify({ cursor: toInstant(cursor), more, epoch, ...others });
  return Buffer.from(`{"changes":[${entries.join(',')}],${rest.slice(1)}`);
}
