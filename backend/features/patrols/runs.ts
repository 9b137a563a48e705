import {
  patrolOf,
  patrolState,
  tallyScans,
  unstartedRun,
  type Assignment,
  type EarlierRun,
  type Run,
} from '@patrol/core';
import type { Writer } from '../../records/writer';

export function runOf(source: Run): Run {
  const { shiftId, startedAt, checkpointIds, skips } = source;
  const { completedAt, finishReason, clockOffsetMs, service } = source;
  const run = {
    shiftId,
    startedAt,
    checkpointIds,
    skips,
    completedAt,
    finishReason,
    clockOffsetMs,
  };
  return service ? { ...run, service } : run;
}

export function toEarlierRun(patrol: Assignment): EarlierRun {
  const { officerId, status, tally, flags } = patrol;
  return { ...runOf(patrol), officerId, status, tally, flags };
}

/** Puts back what `patrolOf` took out. */
export function withRun(patrol: Assignment, walked: Assignment): Assignment {
  if (walked.officerId === patrol.officerId) return { ...patrol, ...walked };
  const earlierRuns = patrol.earlierRuns?.map((run) =>
    run.officerId === walked.officerId ? toEarlierRun(walked) : run,
  );
  return { ...patrol, earlierRuns };
}

/** Hands an unstarted patrol to another officer. One who had it before gets their run back. */
export function moveTo(patrol: Assignment, officerId: string): Assignment {
  const runs = patrol.earlierRuns ?? [];
  const fresh = { ...unstartedRun(), checkpointIds: patrol.continues?.checkpointIds ?? null };
  return {
    ...patrol,
    ...(runs.find((run) => run.officerId === officerId) ?? { ...fresh, officerId }),
    earlierRuns: [...runs.filter((run) => run.officerId !== officerId), toEarlierRun(patrol)],
  };
}

/** The patrol with each officer's tally and status worked out afresh. */
export async function settled(writer: Writer, patrol: Assignment): Promise<Assignment> {
  const runs = [patrol, ...(patrol.earlierRuns ?? [])];
  const scans = runs.some((run) => run.startedAt) ? await writer.children('scan', patrol.id) : [];
  let next = patrol;
  for (const { officerId } of runs) {
    const walked = patrolOf(patrol, officerId);
    if (!walked) continue;
    const tally = tallyScans(walked, scans);
    const { status } = patrolState(walked, tally, writer.now);
    next = withRun(next, { ...walked, tally, status });
  }
  return next;
}
