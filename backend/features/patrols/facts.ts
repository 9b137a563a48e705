import { isDeepStrictEqual } from 'node:util';
import {
  asItWas,
  draftPatrolReport,
  joinFlags,
  judgeScan,
  mergeRun,
  plural,
  Refusal,
  type Assignment,
  type Checkpoint,
  type Flag,
  type Instant,
  type Run,
  type Scan,
} from '@patrol/core';
import type { Writer } from '../../records/writer';
import { eventFlags } from '../../records/rule';
import { lateFlags, generateDraft, reportOn } from '../reports/generated';
import { dutyFlags } from '../shifts/duty';
import { activeRoute } from '../sites';
import { runOf, settled, withRun } from './runs';

/** What had changed at the office by the time the officer's work arrived. */
export async function overtakenFlags(
  writer: Writer,
  patrol: Assignment,
  officerId: string,
): Promise<Flag[]> {
  const flags: Flag[] = [];
  if (patrol.officerId !== officerId) flags.push('reassigned');
  if (patrol.withdrawn) flags.push('withdrawn');
  if (!(await writer.parent('property', patrol.propertyId)).active) flags.push('property_retired');
  return flags;
}

/** Neither added nor brought back from retirement after this place among the server's versions. */
const onRouteSince = ({ createdAt, formerly = [] }: Checkpoint, since: Instant): boolean =>
  createdAt <= since &&
  !formerly.some(({ until, version = until, was }) => version > since && 'active' in was);

/**
 * The checkpoints that a run needs. The phone's list, or else the time of the start, is trusted for
 * what may have changed since the patrol was assigned, but it cannot leave out a checkpoint that was
 * there all along.
 */
async function freezeRoute(
  writer: Writer,
  patrol: Assignment,
  startedAt: Instant,
  listed: string[] | null,
): Promise<{ checkpointIds: string[]; flags: Flag[] }> {
  if (patrol.continues) return { checkpointIds: patrol.continues.checkpointIds, flags: [] };
  const route = await activeRoute(writer, patrol.propertyId);
  const routeIds = route.map(({ id }) => id);
  const atStart = route
    .filter((stop) => stop.createdAt <= startedAt && asItWas(stop, { at: startedAt }).active)
    .map(({ id }) => id);
  const phoneIds = listed ?? atStart;

  const here = new Set(
    (await writer.atProperty('checkpoint', patrol.propertyId)).map(({ id }) => id),
  );
  const required = route.filter((stop) => onRouteSince(stop, patrol.createdAt));
  const needed = new Set([
    ...phoneIds.filter((id) => here.has(id)),
    ...required.map(({ id }) => id),
  ]);
  const inOrder = listed ? [...needed] : routeIds.filter((id) => needed.has(id));
  const checkpointIds = inOrder.length ? inOrder : routeIds;
  const same = [listed ?? routeIds, checkpointIds].every((ids) => isDeepStrictEqual(ids, routeIds));
  return { checkpointIds, flags: same ? [] : ['route_changed'] };
}

/** Also if only the circle or tag that the phone knew let it pass, since its officer was asked no reason. */
const passed = (scan: Scan): boolean =>
  scan.counted ||
  (scan.checkedAgainst !== null &&
    judgeScan(scan, scan.checkedAgainst, scan.tagProof ? 'current' : undefined).counted);

async function requireReason(writer: Writer, walked: Assignment, route: string[]): Promise<void> {
  const scans = await writer.children('scan', walked.id);
  const scanned = new Set(
    scans
      .filter((scan) => scan.userId === walked.officerId && passed(scan))
      .map((scan) => scan.checkpointId),
  );
  const missing = route.filter((id) => !scanned.has(id)).length;
  if (missing) {
    throw new Refusal(
      'reason_required',
      `Give a reason for finishing with ${plural(missing, 'checkpoint')} not scanned.`,
    );
  }
}

/** A run that nobody started in so many words began with its first event. */
function withStart(run: Run): Run {
  const times = [run.completedAt, ...run.skips.map(({ at }) => at)].filter(Boolean).sort();
  return { ...run, startedAt: run.startedAt ?? times[0] ?? null };
}

export function addsFacts(walked: Assignment, news: Partial<Run>): boolean {
  const run = withStart(mergeRun(runOf(walked), news));
  return run.startedAt !== null && !isDeepStrictEqual(run, runOf(walked));
}

/** Adds what an officer did to their run of a patrol. Nothing decided at the office refuses it. */
export async function recordRun(
  writer: Writer,
  patrol: Assignment,
  walked: Assignment,
  news: Partial<Run>,
): Promise<void> {
  const arrived = news.skips?.map((skip) => ({ ...skip, receivedAt: writer.instant }));
  const run = withStart(mergeRun(runOf(walked), { ...news, skips: arrived }));
  if (!run.startedAt) return;
  // An earlier start may turn up from another phone, but not once a report has given the time.
  if (walked.startedAt && run.startedAt !== walked.startedAt) {
    if ((await reportOn(writer, patrol.id, walked.officerId))?.version)
      run.startedAt = walked.startedAt;
  }
  const next = { ...walked, ...run };
  const flags = [walked.flags];

  if (run.startedAt !== walked.startedAt) {
    flags.push(
      await dutyFlags(writer, walked.officerId, run.startedAt, news.shiftId ?? null),
      await overtakenFlags(writer, patrol, walked.officerId),
      eventFlags({ ...news, ...run }, run.startedAt, writer.now),
    );
  }
  if (!walked.startedAt) {
    const route = await freezeRoute(writer, patrol, run.startedAt, run.checkpointIds);
    next.checkpointIds = route.checkpointIds;
    flags.push(route.flags);
  }
  for (const skip of run.skips.slice(walked.skips.length)) {
    flags.push(eventFlags(skip, skip.at, writer.now));
  }
  if (run.completedAt && !walked.completedAt) {
    flags.push(eventFlags(news, run.completedAt, writer.now));
    // The officer answers only for the checkpoints that their phone showed them.
    const shown = news.checkpointIds ?? (walked.flags.includes('route_changed') ? [] : null);
    const route = (next.checkpointIds ?? []).filter((id) => shown?.includes(id) ?? true);
    if (!run.finishReason) await requireReason(writer, next, route);
    await generateDraft(writer, draftPatrolReport(next));
  }

  // A scan that comes after the submission says so itself.
  const { startedAt, completedAt, skips } = walked;
  if (!isDeepStrictEqual(run, { ...run, startedAt, completedAt, skips })) {
    flags.push(await lateFlags(writer, patrol.id, walked.officerId));
  }

  const merged = withRun(patrol, { ...next, flags: joinFlags(...flags) });
  writer.put('assignment', await settled(writer, merged));
}
