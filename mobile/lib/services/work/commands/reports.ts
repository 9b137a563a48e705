import {
  applyReview,
  isEditable,
  newReport,
  parseOrRefuse,
  Refusal,
  reportInput,
  SECOND,
  serviceInput,
  submissionIssues,
  type Report,
  type ReportInput,
  type ReviewInput,
  type ServiceCheck,
  type ServiceDetails,
} from '@patrol/core';
import { sameData } from '../../../utils/sameData';
import type { Account } from '../../account';
import { refresh } from '../../store/copies';
import type { Tx } from '../../store/database';
import { dropEntries, unsentEntries, type Op } from '../../store/outbox';
import { findRecords, getRecord, requireRecord } from '../../store/records';
import { enqueue, enqueueAction } from '../../sync/enqueue';
import { typedContent } from '../queries/reports';
import { takeNoteRests } from './longNotes';
import {
  attachShot,
  queuePhoto,
  removePhotoFiles,
  unqueuePhotos,
  withPhoto,
  type Shot,
} from './photos';
import { recordVisitFacts } from './visitFacts';

/** Every keystroke is saved on the phone at once; the server gets a draft at most this often. */
const DRAFT_UPLOAD_EVERY_MS = 10 * SECOND;

export type ReportEdit = Partial<Omit<ReportInput, 'authorId' | 'status'>>;

export const mapChecks = (
  { service }: Pick<Report, 'service'>,
  change: (check: ServiceCheck, key: string) => Partial<ServiceCheck> | false,
): Pick<Report, 'service'> => ({
  service: service && {
    ...service,
    checklist: Object.fromEntries(
      Object.entries(service.checklist).map(([key, check]) => [
        key,
        { ...check, ...change(check, key) },
      ]),
    ),
  },
});

/** Queues a save or a deletion in place of any save that the server has not taken. */
async function queueReport(tx: Tx, account: Account, report: Report, op: Op): Promise<void> {
  // A supervisor may have reviewed their own report, which is no version of its text.
  const earlier = (await unsentEntries(tx, [report.id])).filter((e) => e.op.type !== 'action');
  const last = earlier.at(-1);
  const replaced = earlier.filter(({ state }) => state === 'waiting' || state === 'refused');
  await dropEntries(tx, replaced);

  const subject = report.assignmentId ?? report.alarmId;
  const base = last ? last.base : report.updatedAt;
  const neverLeft = !base && !subject && replaced.length === earlier.length;
  if (op.type === 'delete' && neverLeft) {
    return refresh(tx, account.user, [{ kind: 'report', id: report.id }]);
  }
  const typing = op.type === 'put' && report.status !== 'submitted' && (last || report.updatedAt);
  const notBefore = replaced.at(-1)?.notBefore ?? account.clock.now() + DRAFT_UPLOAD_EVERY_MS;
  await enqueue(tx, account, 'report', report, { op, base, notBefore: typing ? notBefore : 0 });
}

export async function saveReport(tx: Tx, account: Account, report: Report): Promise<void> {
  const content = parseOrRefuse(reportInput, { ...report, photoIds: report.photoIds ?? [] });
  const record = { ...report, ...content, syncState: undefined };
  await recordVisitFacts(tx, account, record);
  return queueReport(tx, account, record, { type: 'put', record });
}

/** Makes a patrol's or an alarm's draft, unless it exists. */
export async function ensureDraft(tx: Tx, account: Account, draft: Report): Promise<string> {
  if (!(await getRecord(tx, 'report', draft.id))) await saveReport(tx, account, draft);
  return draft.id;
}

export async function editableReport(tx: Tx, { user }: Account, id: string): Promise<Report> {
  const report = await requireRecord(tx, 'report', id);
  if (report.authorId !== user.id) throw new Refusal('forbidden', 'Only its author can change it.');
  if (report.syncState === 'conflict') {
    throw new Refusal('conflict', 'This report was changed elsewhere. Settle that first.');
  }
  if (!isEditable(report)) throw new Refusal('report_locked', 'A submitted report is locked.');
  return report;
}

export async function addDraft(
  tx: Tx,
  account: Account,
  content: ReportEdit & Pick<ReportInput, 'type' | 'propertyId'>,
): Promise<string> {
  const { at, heardAt, ...clockFacts } = account.clock.stamp();
  // A time that is carried over from earlier work is not held against what has been heard since.
  const moment = content.occurredAt ? {} : { occurredAt: at, heardAt };
  const input = { ...moment, ...clockFacts, ...content, authorId: account.user.id };
  const draft = newReport(account.newId(), parseOrRefuse(reportInput, input));
  await saveReport(tx, account, draft);
  return draft.id;
}

export const createReport = (
  account: Account,
  content: Parameters<typeof addDraft>[2],
): Promise<string> => account.store.write((tx) => addDraft(tx, account, content));

/** `edit` sees the report as it stands in this turn, so quick edits never overwrite each other. */
export async function editReport(
  account: Account,
  id: string,
  edit: (report: Report, tx: Tx) => ReportEdit | Promise<ReportEdit>,
): Promise<void> {
  const dropped = await account.store.write(async (tx) => {
    const before = await editableReport(tx, account, id);
    const after = { ...before, ...(await edit(before, tx)) };
    const gone = (before.photoIds ?? []).filter((photoId) => !after.photoIds?.includes(photoId));
    await saveReport(tx, account, after);
    await unqueuePhotos(tx, account, gone);
    return gone;
  });
  await removePhotoFiles(account, dropped);
}

/** `edit` can note the new photo elsewhere in the report, in the same transaction. */
export function addReportPhoto(
  account: Account,
  reportId: string,
  shot: Shot,
  edit?: (report: Report, photoId: string) => ReportEdit,
): Promise<string> {
  return attachShot(account, shot, async (tx, kept) => {
    const report = await editableReport(tx, account, reportId);
    const photoIds = withPhoto(report.photoIds, kept.id);
    await saveReport(tx, account, { ...report, ...edit?.(report, kept.id), photoIds });
    await queuePhoto(tx, account, kept, { reportId });
  });
}

export const removeReportPhoto = (account: Account, id: string, photoId: string): Promise<void> =>
  editReport(account, id, (report) => ({
    ...mapChecks(report, (check) => check.photoId === photoId && { photoId: null }),
    photoIds: (report.photoIds ?? []).filter((kept) => kept !== photoId),
  }));

export async function submitIn(tx: Tx, account: Account, id: string): Promise<void> {
  const report = await editableReport(tx, account, id);
  const [issue] = submissionIssues(report, account.clock.now());
  if (issue) throw new Refusal('invalid', issue.message);
  await typedContent(id).write(tx, null);
  const narrative = await takeNoteRests(tx, report);
  const submittedAt = account.clock.stamp().at;
  await saveReport(tx, account, { ...report, narrative, status: 'submitted', submittedAt });
}

export const submitReport = (account: Account, id: string): Promise<void> =>
  account.store.write((tx) => submitIn(tx, account, id));

/** A service must not go on naming an incident that no longer exists. */
async function unlinkIncident(tx: Tx, account: Account, incident: Report): Promise<void> {
  const source =
    incident.sourceReportId && (await getRecord(tx, 'report', incident.sourceReportId));
  if (!source || !isEditable(source) || source.syncState === 'conflict') return;
  const unlinked = mapChecks(source, (c) => c.incidentId === incident.id && { incidentId: null });
  await saveReport(tx, account, { ...source, ...unlinked });
}

export async function deleteReport(account: Account, id: string): Promise<void> {
  const photoIds = await account.store.write(async (tx) => {
    const report = await editableReport(tx, account, id);
    if (report.status !== 'draft')
      throw new Refusal('report_locked', 'Only a Draft can be deleted.');
    await queueReport(tx, account, report, { type: 'delete' });
    await typedContent(id).write(tx, null);
    await unlinkIncident(tx, account, report);
    await unqueuePhotos(tx, account, report.photoIds ?? []);
    return report.photoIds ?? [];
  });
  await removePhotoFiles(account, photoIds);
}

const isBlank = (service: ServiceDetails): boolean =>
  sameData(
    serviceInput.parse(service),
    serviceInput.parse({ kind: service.kind, form: service.form }),
  );

/** Drops a draft that was opened and left with nothing in it. */
export const discardIfEmpty = (account: Account, id: string): Promise<void> =>
  account.store.write(async (tx) => {
    const report = await getRecord(tx, 'report', id);
    if (report?.status !== 'draft' || report.syncState === 'conflict') return;
    const filled = report.narrative.trim() || report.photoIds?.length || report.timeTyped;
    if (filled || (report.service && !isBlank(report.service))) return;
    if (await typedContent(id).read(tx)) return;
    await queueReport(tx, account, report, { type: 'delete' });
  });

/** The incidents of a service's checklist are about the same property, while they can be edited. */
export async function moveLinkedIncidents(tx: Tx, account: Account, source: Report): Promise<void> {
  const { propertyId, service } = source;
  const id = Object.values(service?.checklist ?? {}).flatMap(({ incidentId }) => incidentId ?? []);
  for (const incident of await findRecords(tx, 'report', { id })) {
    if (!isEditable(incident) || incident.syncState === 'conflict') continue;
    await saveReport(tx, account, { ...incident, propertyId });
  }
}

/** `read` is the report as the supervisor saw it: the decision holds for that version only. */
export const reviewReport = (
  account: Account,
  read: Report,
  decision: Pick<ReviewInput, 'status' | 'reviewComment'>,
): Promise<void> =>
  account.store.write(async (tx) => {
    const current = await requireRecord(tx, 'report', read.id);
    if (current.syncState !== 'synced' && current.authorId === account.user.id) {
      throw new Refusal('conflict', 'This report has not reached the server yet.');
    }
    const reviewComment = decision.reviewComment?.trim() || null;
    const review = { status: decision.status, reviewComment, version: read.version };
    const { at } = account.clock.stamp();
    applyReview(current, review, account.user, at);
    const input = { ...review, at, changeId: account.newId() };
    await enqueueAction(tx, account, 'report.review', current, input);
  });
