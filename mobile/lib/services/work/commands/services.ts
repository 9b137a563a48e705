import {
  kindOf,
  isServiceRunning,
  MINUTE,
  Refusal,
  reportTitle,
  serviceOf,
  serviceStampInput,
  spanMs,
  STILL_TO_COME,
  submissionIssues,
  type Instant,
  type Report,
  type ServiceDetails,
  type ServiceStamp,
} from '@patrol/core';
import type { Account } from '../../account';
import type { DeviceFix } from '../../ports';
import type { Tx } from '../../store/database';
import { getRecord } from '../../store/records';
import { runningServices } from '../queries/reports';
import { newServiceAt } from '../queries/checklists';
import type { Shot } from './photos';
import {
  addDraft,
  addReportPhoto,
  editableReport,
  editReport,
  mapChecks,
  saveReport,
  type ReportEdit,
} from './reports';
import { whereabouts } from './track';

export type ServiceEdge = 'start' | 'end';
export type ServiceMoment = ServiceEdge | 'round';

function requireService(report: Report): ServiceDetails {
  const service = serviceOf(report);
  if (!service) throw new Refusal('invalid', 'This report is not about a service.');
  return service;
}

/** Two timers for one job would record it, and remind of its rounds, twice. */
async function refuseSecondRun(tx: Tx, report: Report): Promise<void> {
  if (!isServiceRunning(report)) return;
  const title = reportTitle(report);
  const twin = (await runningServices(tx, report.authorId)).some(
    (other) => other.propertyId === report.propertyId && reportTitle(other) === title,
  );
  if (twin) {
    throw new Refusal('invalid', `${title} is already running here. Finish that one, from Home.`);
  }
}

/** A draft of a service that no visit planned. */
export const createServiceReport = (
  account: Account,
  work: string,
  propertyId: string,
): Promise<string> =>
  account.store.write(async (tx) => {
    const service = await newServiceAt(tx, work, propertyId);
    return addDraft(tx, account, { type: 'service', propertyId, service });
  });

function editService(
  account: Account,
  id: string,
  change: (service: ServiceDetails, report: Report) => Partial<ServiceDetails>,
): Promise<void> {
  return editReport(account, id, async (report, tx): Promise<ReportEdit> => {
    const before = requireService(report);
    const service = { ...before, ...change(before, report) };
    if (!isServiceRunning(report)) await refuseSecondRun(tx, { ...report, service });
    if (!service.start) return { service };
    // Lists of a period go by the report's time, so it follows the start.
    const { at: occurredAt, typed: timeTyped, clockOffsetMs } = service.start;
    return { service, occurredAt, timeTyped, clockOffsetMs };
  });
}

/** Saves the time of the tap at once, and adds the position when `locate` has found one. */
export async function stampService(
  account: Account,
  id: string,
  moment: ServiceMoment,
  locate: () => Promise<DeviceFix | null>,
): Promise<void> {
  const stamp = serviceStampInput.parse({ ...account.clock.stamp(), typed: false });
  await editService(account, id, (service) => {
    if (moment === 'round') return { rounds: [...service.rounds, stamp] };
    return { [moment]: service[moment] ?? stamp };
  });

  const fix = await locate();
  if (!fix) return;
  const placed = (other: ServiceStamp): ServiceStamp =>
    other.at === stamp.at ? { ...other, ...whereabouts(fix) } : other;
  await editService(account, id, ({ start, end, rounds }) => ({
    start: start && placed(start),
    end: end && placed(end),
    rounds: rounds.map(placed),
  }));
}

function typedStamp(time: Instant | null): ServiceStamp {
  const stamp = serviceStampInput.safeParse({ at: time, typed: true }).data;
  if (!stamp) throw new Refusal('invalid', 'Choose a date and a time.');
  return stamp;
}

function refuseIssueAt(path: string, report: Report, service: ServiceDetails, now: number): void {
  const issue = submissionIssues({ ...report, service }, now).find((found) => found.path === path);
  if (issue) throw new Refusal('invalid', issue.message);
}

/** Refuses a time that cannot be true, and then leaves the one before it in place. */
export const typeServiceTime = (
  account: Account,
  id: string,
  moment: ServiceMoment,
  time: Instant | null,
): Promise<void> =>
  editService(account, id, (service, report) => {
    const stamp = typedStamp(time);
    const now = account.clock.now();
    if (moment === 'round') {
      if (Date.parse(stamp.at) > now) throw new Refusal('invalid', STILL_TO_COME);
      refuseIssueAt('service.rounds', report, { ...service, rounds: [stamp] }, now);
      return { rounds: [...service.rounds.filter(({ at }) => at !== stamp.at), stamp] };
    }
    // A typed time has no seconds, so a finish in the minute of the start is not before it.
    const started = moment === 'end' && service.start?.at;
    if (started && started > stamp.at && spanMs(stamp.at, started) < MINUTE) stamp.at = started;
    refuseIssueAt(`service.${moment}`, report, { ...service, [moment]: stamp }, now);
    return { [moment]: stamp };
  });

export const clearServiceTime = (account: Account, id: string, edge: ServiceEdge): Promise<void> =>
  editService(account, id, () => ({ [edge]: null }));

export const removeRound = (account: Account, id: string, at: Instant): Promise<void> =>
  editService(account, id, ({ rounds }) => ({ rounds: rounds.filter((round) => round.at !== at) }));

export const addCheckPhoto = (
  account: Account,
  id: string,
  checkKey: string,
  shot: Shot,
): Promise<string> =>
  addReportPhoto(account, id, shot, (report, photoId) =>
    mapChecks(report, (_check, key) => key === checkKey && { photoId }),
  );

/** The Incident about a problem on the checklist, begun from its note if there is none yet. */
export const openLinkedIncident = (
  account: Account,
  id: string,
  checkKey: string,
): Promise<string> =>
  account.store.write(async (tx) => {
    const report = await editableReport(tx, account, id);
    const service = requireService(report);
    const check = service.checklist[checkKey];
    const item = kindOf(service)?.checklist.find(({ key }) => key === checkKey);
    if (!check || !item) throw new Refusal('invalid', 'Mark the item as a problem first.');
    const linked = check.incidentId && (await getRecord(tx, 'report', check.incidentId));
    if (linked) return linked.id;

    const incidentId = await addDraft(tx, account, {
      type: 'incident',
      propertyId: report.propertyId,
      sourceReportId: id,
      narrative: `${reportTitle(report)}, problem with "${item.label}": ${check.note.trim()}`,
    });
    const link = mapChecks(report, (_check, key) => key === checkKey && { incidentId });
    await saveReport(tx, account, { ...report, ...link });
    return incidentId;
  });
