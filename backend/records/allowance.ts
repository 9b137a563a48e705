import type { Db } from '../db/tables';
import { makeWay, Turns } from '../turns';
import { isLarge, rowsById, sparing, type RecordQuery, type SizedRow } from './rows';

/** A page ends with the record that takes it past this. */
const PAGE_BYTES = 4 * 1024 * 1024;

/** Reading no more than this holds up nobody. */
const QUICK_BYTES = 256 * 1024;

const longReads = new Turns();

/** The first of these rows that make a page. */
export function pageOf(rows: SizedRow[]): SizedRow[] {
  let bytes = 0;
  const last = rows.findIndex((row) => (bytes += row.bytes ?? 0) >= PAGE_BYTES);
  return last < 0 ? rows : rows.slice(0, last + 1);
}

/** Fetches the bodies that `sparing` left out. A record that has changed since comes as it is now. */
export async function withBodies(db: Db, rows: SizedRow[]): Promise<SizedRow[]> {
  const large = rows.filter(isLarge);
  async function fetch(): Promise<SizedRow[]> {
    for (const row of large) Object.assign(row, ...(await rowsById(db, row.kind, [row.id])));
    return rows;
  }
  if (large.reduce((sum, { bytes }) => sum + (bytes ?? 0), 0) <= QUICK_BYTES) return fetch();
  return longReads.run(() => makeWay().then(fetch));
}

/** For a reply that is made of many queries: all of them together bring a page of large records at most. */
export class Allowance {
  /** The lowest stamp among the records that did not fit. */
  firstOmitted = Infinity;
  private left = PAGE_BYTES;

  constructor(private readonly db: Db) {}

  async read(query: RecordQuery): Promise<SizedRow[]> {
    return this.admit(await sparing(query).execute());
  }

  admit(rows: SizedRow[]): Promise<SizedRow[]> {
    const fitting = rows.filter((row) => {
      const bytes = isLarge(row) ? (row.bytes ?? 0) : 0;
      const fits = bytes <= this.left;
      if (fits) this.left -= bytes;
      else this.firstOmitted = Math.min(this.firstOmitted, row.stamp);
      return fits;
    });
    return withBodies(this.db, fitting);
  }
}
