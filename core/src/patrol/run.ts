import { joinFlags } from '../flags';
import {
  PATROL,
  runInput,
  type Assignment,
  type AssignmentInput,
  type Run,
  type Scan,
  type ScanTally,
} from '../records/patrol';
import { mergeService, serviceDoneAt } from '../service/visit';
import type { Instant } from '../time';

export const unstartedRun = (): Run => runInput.parse({});

export const newAssignment = (id: string, plan: AssignmentInput, now: Instant): Assignment => ({
  id,
  ...plan,
  ...unstartedRun(),
  status: 'assigned',
  tally: { scanned: 0, allScannedAt: null },
  flags: [],
  createdAt: now,
  updatedAt: '',
});

/** Adds what an officer did to what is known. Facts are only ever added, so repeats are harmless. */
export function mergeRun(known: Run, news: Partial<Run>): Run {
  const finish = known.completedAt ? known : news;
  const skipIds = new Set(known.skips.map((skip) => skip.id));
  const [startedAt = null] = [known.startedAt, news.startedAt].filter(Boolean).sort();
  return {
    shiftId: known.shiftId ?? news.shiftId ?? null,
    startedAt,
    checkpointIds: known.checkpointIds ?? news.checkpointIds ?? null,
    skips: [...known.skips, ...(news.skips ?? []).filter((skip) => !skipIds.has(skip.id))],
    completedAt: finish.completedAt ?? null,
    finishReason: finish.completedAt ? (finish.finishReason ?? null) : null,
    clockOffsetMs: known.clockOffsetMs ?? news.clockOffsetMs ?? null,
    ...mergeService(known.service, news.service),
  };
}

/** The patrol as one officer walked it, or null if it was never theirs. */
export function patrolOf(patrol: Assignment, officerId: string): Assignment | null {
  const { earlierRuns, ...current } = patrol;
  if (patrol.officerId === officerId) return current;
  const run = earlierRuns?.find((earlier) => earlier.officerId === officerId);
  if (!run) return null;
  // An excuse speaks of the officer who had the patrol when it was missed.
  delete current.excuse;
  delete current.service;
  return { ...current, ...run, withdrawn: true, flags: joinFlags(run.flags, ['reassigned']) };
}

/** By when a scan was surely made. After a clock was set back, only its arrival shows that. */
const provenAt = ({ scannedAt, receivedAt = scannedAt, flags }: Scan): Instant =>
  flags.includes('clock_set_back') && receivedAt > scannedAt ? receivedAt : scannedAt;

/** The earliest counted scan of each checkpoint by the patrol's own officer. */
export function countedScans(officerId: string, scans: Scan[]): Map<string, Scan> {
  const first = new Map<string, Scan>();
  for (const scan of scans) {
    if (!scan.counted || scan.userId !== officerId) continue;
    const earlier = first.get(scan.checkpointId);
    if (!earlier || provenAt(scan) < provenAt(earlier)) first.set(scan.checkpointId, scan);
  }
  return first;
}

export function tallyScans(
  patrol: Pick<Assignment, 'officerId' | 'checkpointIds' | 'work' | 'service'>,
  scans: Scan[],
): ScanTally {
  if ((patrol.work ?? PATROL) !== PATROL) {
    return { scanned: 0, allScannedAt: serviceDoneAt(patrol.service) };
  }
  const counted = countedScans(patrol.officerId, scans);
  const route = patrol.checkpointIds ?? [];
  const times = route
    .flatMap((id) => counted.get(id) ?? [])
    .map(provenAt)
    .sort();
  return {
    scanned: times.length,
    allScannedAt: times.length === route.length ? (times.at(-1) ?? null) : null,
  };
}
