import { joinFlags, mergeRun, patrolOf, type Assignment } from '@patrol/core';
import type { Returned } from '../../records/rule';
import { runOf, settled, toEarlierRun, withRun } from './runs';

const runsOf = (patrol: Assignment): Pick<Assignment, 'officerId' | 'tally'>[] => [
  patrol,
  ...(patrol.earlierRuns ?? []),
];

const scannedOn = (patrol: Assignment): number =>
  runsOf(patrol).reduce((sum, { tally }) => sum + tally.scanned, 0);

export const returnedPatrol: Returned<'assignment'> = {
  names: (patrol) => runsOf(patrol).map(({ officerId }) => officerId),
  /** The later plan, with all that any officer walked under either. */
  join(writer, { first, second, preferred }) {
    let joined = preferred;
    for (const { officerId } of runsOf(preferred === first ? second : first)) {
      const [earlier, later] = [first, second].flatMap((side) => patrolOf(side, officerId) ?? []);
      if (!earlier) continue;
      const walked = patrolOf(joined, officerId);
      const flags = joinFlags(earlier.flags, earlier.startedAt ? [] : (later?.flags ?? []));
      const run = mergeRun(runOf(earlier), later ?? {});
      joined = walked
        ? withRun(joined, { ...walked, ...run, flags })
        : { ...joined, earlierRuns: [...(joined.earlierRuns ?? []), toEarlierRun(earlier)] };
    }
    return settled(writer, joined);
  },
};

export const returnedScan: Returned<'scan'> = {
  join: async (_writer, { first, second }) => ({
    ...first,
    note: second.note?.includes(first.note ?? '')
      ? second.note
      : [first.note, second.note].filter(Boolean).join('\n') || null,
    photoIds: [...new Set([...first.photoIds, ...second.photoIds])],
    flags: joinFlags(first.flags, second.flags),
  }),
  /** The patrol may already count scans that are still to come back, so its tally only rises. */
  async afterwards(writer, { before, after }) {
    if (!after || before) return;
    const patrol = await writer.parent('assignment', after.assignmentId);
    const recounted = await settled(writer, patrol);
    if (scannedOn(recounted) > scannedOn(patrol)) writer.put('assignment', recounted);
  },
};
