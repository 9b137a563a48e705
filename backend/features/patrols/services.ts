import {
  acceptedTypedEnd,
  isEditable,
  joinFlags,
  mergeRun,
  patrolOf,
  serviceFactsOf,
  serviceOf,
  workOf,
  type Assignment,
  type Flag,
  type Report,
  type Run,
} from '@patrol/core';
import { eventFlags } from '../../records/rule';
import type { Writer } from '../../records/writer';
import { reportOn } from '../reports/generated';
import { overtakenFlags } from './facts';
import { runOf, settled, withRun } from './runs';

/** Adds to an officer's run of a service visit. Like its report, it is taken outside a shift too. */
async function addFacts(
  writer: Writer,
  visit: Assignment,
  walked: Assignment,
  news: Partial<Run>,
  report: Report | null,
): Promise<void> {
  const run = mergeRun(runOf(walked), { ...news, checkpointIds: null, skips: [] });
  run.startedAt = walked.startedAt ?? run.startedAt ?? run.service?.endedAt ?? run.completedAt;
  if (!run.startedAt) return;
  const flags: Flag[][] = [walked.flags];
  if (!walked.startedAt) flags.push(await overtakenFlags(writer, visit, walked.officerId));

  if (run.service) {
    const { endedAt, result } = run.service;
    let { provenAt } = run.service;
    if (endedAt && endedAt !== walked.service?.endedAt) {
      const doubts = eventFlags(news, endedAt, writer.now);
      flags.push(doubts);
      provenAt = doubts.includes('clock_set_back') ? writer.instant : undefined;
    }
    const typedEndAt = acceptedTypedEnd(walked, report, writer.now);
    run.service = {
      endedAt,
      result,
      ...(provenAt && { provenAt }),
      ...(typedEndAt && { typedEndAt }),
    };
  }
  const merged = withRun(visit, { ...walked, ...run, flags: joinFlags(...flags) });
  writer.put('assignment', await settled(writer, merged));
}

/** Facts that a phone sends by themselves. They cannot undo what a submitted report says. */
export async function recordService(
  writer: Writer,
  visit: Assignment,
  walked: Assignment,
  news: Partial<Run>,
): Promise<void> {
  const report = (await reportOn(writer, visit.id, walked.officerId)) ?? null;
  const result = report && !isEditable(report) && serviceOf(report)?.result;
  const service = news.service && result ? { ...news.service, result } : news.service;
  await addFacts(writer, visit, walked, { ...news, service }, report);
}

/** Keeps a service visit in step with its report, once that is written, decided on or deleted. */
export async function followServiceReport(writer: Writer, last: Report): Promise<void> {
  const service = serviceOf(last);
  if (!last.assignmentId || !service) return;
  const visit = await writer.get('assignment', last.assignmentId);
  const walked = visit && patrolOf(visit, last.authorId);
  if (!visit || !walked || workOf(visit) !== service.kind) return;
  const report = await writer.get('report', last.id);
  const facts = report && serviceFactsOf(report, writer.instant);
  const { clockOffsetMs, heardAt, setBackMs } = service.end ?? {};
  await addFacts(writer, visit, walked, { ...facts, clockOffsetMs, heardAt, setBackMs }, report);
}
