import {
  HOUR,
  isOffTrack,
  joinFlags,
  MINUTE,
  pairFlags,
  placeScan,
  toInstant,
  TRACK_WINDOW_MS,
  type Flag,
  type PlacedScan,
  type Scan,
} from '@patrol/core';
import { prepared } from '../../db/prepared';
import type { Reader } from '../../records/reader';
import type { Writer } from '../../records/writer';
import { shiftsAround } from '../shifts/duty';
import { LIVE_MS } from '../shifts/pin';
import { FIX_COLUMNS, packId, readingOf } from '../shifts/pointRows';

/** By then the live points around a scan are in. Those that come later ask for a new look themselves. */
export const TRACK_SETTLES_MS = LIVE_MS + MINUTE;
/** Ten minutes at one fix a second. */
const MOST_FIXES = 600;

const fixesBetween = prepared((db, shift: Buffer, from: number, to: number) =>
  db
    .selectFrom('points')
    .select(FIX_COLUMNS)
    .where('shift_id', '=', shift)
    .where('recorded_at', '>=', from)
    .where('recorded_at', '<=', to)
    .orderBy('recorded_at')
    .limit(MOST_FIXES),
);

/** With no track to go by, a scan keeps what it had: the points may have been deleted for their age. */
async function flagsByTrack(reader: Reader, scan: Scan): Promise<Flag[]> {
  const { userId, scannedAt, flags } = scan;
  const shiftId =
    scan.shiftId ??
    (await shiftsAround(reader, userId, scannedAt)).findLast((it) => it.startedAt <= scannedAt)?.id;
  if (!shiftId) return flags;
  const at = Date.parse(scannedAt);
  const [from, to] = [at - TRACK_WINDOW_MS, at + TRACK_WINDOW_MS];
  const track = await fixesBetween(reader.db, packId(shiftId), from, to);
  const off = isOffTrack(await placed(reader, scan), track.map(readingOf));
  if (off === null) return flags;
  return off ? joinFlags(flags, ['off_track']) : flags.filter((flag) => flag !== 'off_track');
}

/** The officer's other scans of this patrol, and of any patrol within the hour. */
async function neighboursOf(reader: Reader, scan: Scan): Promise<Scan[]> {
  const at = Date.parse(scan.scannedAt);
  // Whole hours, so that a backlog of scans shares its queries.
  const [from, to] = [toInstant(at - (at % HOUR) - HOUR), toInstant(at - (at % HOUR) + 2 * HOUR)];
  await reader.load('scan', `of ${scan.userId} around ${from}`, (all) =>
    all.where('owner_id', '=', scan.userId).where('at', '>=', from).where('at', '<=', to),
  );
  await reader.children('scan', scan.assignmentId);
  const [earliest, latest] = [toInstant(at - HOUR), toInstant(at + HOUR)];
  return reader.known(
    'scan',
    ({ id, userId, assignmentId, scannedAt }) =>
      id !== scan.id &&
      userId === scan.userId &&
      (assignmentId === scan.assignmentId || (scannedAt >= earliest && scannedAt <= latest)),
  );
}

const placed = async (reader: Reader, scan: Scan): Promise<PlacedScan> =>
  placeScan(scan, scan.checkedAgainst ?? (await reader.parent('checkpoint', scan.checkpointId)));

/** A new stamp must not make the scan look as if it had only just arrived. */
function remark(writer: Writer, scan: Scan, flags: Flag[]): void {
  if (flags.length === scan.flags.length) return;
  writer.put('scan', { ...scan, flags, stampBeforeMarks: scan.stampBeforeMarks ?? scan.updatedAt });
}

/** A new scan with its marks. The scans that it contradicts get theirs. None changes what counts. */
export async function withDoubts(writer: Writer, scan: Scan): Promise<Scan> {
  let flags = await flagsByTrack(writer, scan);
  const here = await placed(writer, scan);
  for (const other of await neighboursOf(writer, scan)) {
    const shared = pairFlags(here, await placed(writer, other));
    if (!shared.length) continue;
    flags = joinFlags(flags, shared);
    remark(writer, other, joinFlags(other.flags, shared));
  }
  return { ...scan, flags };
}

export async function holdAgainstTrack(writer: Writer, id: string): Promise<void> {
  const scan = await writer.found('scan', id);
  remark(writer, scan, await flagsByTrack(writer, scan));
}
