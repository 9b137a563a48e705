import assert from 'node:assert/strict';
import {
  ALARM_STATUSES,
  callOff,
  HOUR,
  KINDS,
  keysOf,
  type AnyRecord,
  type Assignment,
  type Kind,
  type RecordOf,
  type User,
} from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { findRecords } from '@/lib/services/store/records';
import type { Device } from './device';
import { find, repeats, type Truth } from './truth';
import { wordsIn, type Witness } from './witness';

const runOf = (patrol: Assignment | undefined, userId: string) =>
  [patrol, ...(patrol?.earlierRuns ?? [])].find((run) => run?.officerId === userId);

/**
 * On one phone nobody conflicts with themselves, except a supervisor who returned their own report
 * and went on to edit it, when a colleague's decision on that version reached the server first.
 */
function mayConflict(
  truth: Truth,
  witness: Witness,
  { id, authorId }: { id: string; authorId: string },
) {
  const overtaken = witness.reviews.some(
    ({ by, read, status }) =>
      read.id === id &&
      by.id === authorId &&
      status === 'returned' &&
      truth.reportHistory.some(
        (decided) =>
          decided.id === id &&
          decided.version === read.version &&
          decided.status !== 'submitted' &&
          decided.reviewedByName !== by.displayName,
      ),
  );
  return overtaken || !witness.usedOnePhone(authorId);
}

/** An author who deletes a photo cannot know that their other phone has saved a list that names it. */
const deletedUnawares = ({ deletedPhotos, drafts }: Witness, reportId: string, photoId: string) =>
  deletedPhotos.some(
    ({ id, seat }) =>
      id === photoId &&
      drafts.some(
        (draft) => draft.id === reportId && draft.seat !== seat && draft.photoIds.includes(id),
      ),
  );

export function nothingLost(truth: Truth, witness: Witness, devices: Device[]) {
  for (const [id, kind] of witness.records) {
    // A patrol whose officer was disabled is kept as an uncovered visit.
    const there =
      find<AnyRecord>([...truth[kind], ...truth.uncovered], id) || witness.deletedReports.has(id);
    assert(there, `lost ${kind} ${id}`);
  }
  for (const id of witness.endedShifts) assert(find(truth.shift, id)?.endedAt, `lost end of ${id}`);
  for (const { patrolId, userId } of witness.finishes) {
    assert(
      runOf(find(truth.assignment, patrolId), userId)?.completedAt,
      `lost finish of ${patrolId}`,
    );
  }
  for (const { patrolId, userId, checkpointId } of witness.skips) {
    const { skips = [] } = runOf(find(truth.assignment, patrolId), userId) ?? {};
    assert(
      skips.some((skip) => skip.checkpointId === checkpointId),
      `lost skip in ${patrolId}`,
    );
  }
  for (const { alarmId, status } of witness.steps) {
    const { timeline = [] } = find(truth.alarm, alarmId) ?? {};
    assert(
      timeline.some(({ type }) => type === status),
      `lost step ${status} of ${alarmId}`,
    );
  }
  for (const [id, [userId, word]] of witness.scanNotes) {
    const kept = find(truth.scan, id)?.note?.includes(word!);
    assert(kept || !witness.usedOnePhone(userId!), `lost note on ${id}`);
  }

  const written = new Set(truth.report.flatMap(({ narrative }) => wordsIn(narrative)));
  for (const word of witness.words) {
    assert(written.has(word) || witness.deletedWords.has(word), `lost text ${word}`);
  }
  for (const { id, authorId, photoIds, version } of truth.report) {
    if (mayConflict(truth, witness, { id, authorId })) continue;
    assert(version > 0 || !witness.submitted.has(id), `lost submission of ${id}`);
    for (const [photoId, reportId] of witness.photosTaken) {
      const kept = reportId !== id || witness.deletedReports.has(id) || photoIds?.includes(photoId);
      assert(kept, `lost photo ${photoId} from the list of ${id}`);
    }
  }
  const skips = truth.assignment.flatMap((p) =>
    [p, ...(p.earlierRuns ?? [])].flatMap((r) => r.skips),
  );
  for (const { id, photoIds } of [...truth.report, ...truth.scan, ...skips]) {
    const missing = photoIds?.filter((photoId) => !find(truth.photo, photoId)) ?? [];
    const lost = missing.filter((photoId) => !deletedUnawares(witness, id, photoId));
    assert.deepEqual(lost, [], `lost photo of ${id}`);
  }

  for (const { db } of devices) {
    for (const body of db.prepare('SELECT body FROM points').pluck().all() as string[]) {
      const { id, shiftId, recordedAt } = JSON.parse(body);
      const { endCause, endedAt } = find(truth.shift, shiftId) ?? {};
      const offDuty = endCause === 'officer' && recordedAt > endedAt!;
      assert(offDuty || truth.pointIds.has(id.replaceAll('-', '')), `lost point ${id}`);
    }
  }
}

export function nothingDoubled(truth: Truth, witness: Witness) {
  for (const report of witness.conflicts) {
    assert(mayConflict(truth, witness, report), `report ${report.id} conflicts with itself`);
  }
  const scans = truth.scan.filter((scan) => scan.counted && witness.usedOnePhone(scan.userId));
  assert.deepEqual(repeats(scans.map((s) => s.userId + s.assignmentId + s.checkpointId)), []);
  const reports = truth.report.filter((report) => !mayConflict(truth, witness, report));
  assert.deepEqual(repeats(reports.flatMap(({ narrative }) => wordsIn(narrative))), []);
  assert.deepEqual(repeats(truth.report.flatMap(({ number }) => number?.toString() ?? [])), []);
  assert.deepEqual(repeats(truth.shift.flatMap((s) => (s.endedAt ? [] : s.userId))), []);
  for (const { id, version } of truth.report) {
    assert(version <= (witness.submitTaps.get(id) ?? 0), `report ${id} was submitted twice`);
  }
  for (const alarm of truth.alarm) {
    const steps = alarm.timeline.filter(({ type }) => ALARM_STATUSES.includes(type as never));
    const inOrder = ALARM_STATUSES.slice(0, steps.length);
    assert.deepEqual(
      steps.map(({ type }) => type),
      inOrder,
      `steps of alarm ${alarm.id}`,
    );
    assert.deepEqual(repeats(alarm.timeline.map(({ id }) => id)), []);
    assert(!callOff(alarm) || alarm.status === 'cleared', `alarm ${alarm.id} was reopened`);
  }
}

/** The access rules, written a second time and as plainly as possible. */
function visibleTo(user: User, truth: Truth, now: number): Record<Kind, AnyRecord[]> {
  if (user.role === 'supervisor') {
    const users = truth.user.map((u) => (u.id === user.id ? u : { ...u, pushToken: null }));
    const isWalked = (visit: Assignment) =>
      [visit, ...(visit.earlierRuns ?? [])].some((run) => run.startedAt);
    const assignment = truth.assignment.filter((visit) => !visit.dropped || isWalked(visit));
    return { ...truth, user: users, assignment };
  }
  const own = <K extends Kind>(kind: K) =>
    (truth[kind] as RecordOf[K][]).filter((record) => keysOf(kind, record).ownerId === user.id);
  const patrols = truth.assignment.flatMap(({ earlierRuns = [], ...patrol }): Assignment[] => {
    if (patrol.officerId === user.id) return patrol.startedAt || !patrol.withdrawn ? [patrol] : [];
    const run = earlierRuns.find(({ officerId, startedAt }) => officerId === user.id && startedAt);
    if (!run) return [];
    delete patrol.service;
    return [
      {
        ...patrol,
        ...run,
        withdrawn: true,
        flags: [...new Set([...run.flags, 'reassigned' as const])],
      },
    ];
  });
  const isNear = ({ dueFrom, dueTo }: Assignment) =>
    Date.parse(dueFrom) - 18 * HOUR <= now && now < Date.parse(dueTo) + 12 * HOUR;
  const openWork = [
    ...own('assignment')
      .filter(({ withdrawn, completedAt, unplanned }) => !withdrawn && !completedAt && !unplanned)
      .filter(isNear),
    ...own('alarm').filter(({ status }) => status !== 'cleared'),
  ];
  const anyWork = [...patrols, ...own('assignment'), ...own('alarm'), ...own('report')];
  const isAt = (id: string, work: { propertyId: string }[]) =>
    work.some((w) => w.propertyId === id);
  const isRegular = ({ active, regularOfficerIds }: RecordOf['property']) =>
    active && regularOfficerIds?.includes(user.id);
  const routes = [
    ...patrols.filter(({ work = 'patrol' }) => work === 'patrol'),
    ...own('assignment').filter((visit) => !visit.withdrawn && isNear(visit)),
    ...truth.property.filter(isRegular).map(({ id }) => ({ propertyId: id })),
    ...patrols.filter(({ id }) => !find(own('assignment'), id)),
  ];
  return {
    user: own('user'),
    company: truth.company,
    checklist: truth.checklist,
    beat: [],
    schedule: [],
    closure: [],
    uncovered: [],
    confirmation: own('confirmation'),
    concern: [],
    shift: own('shift'),
    readiness: own('readiness'),
    scan: own('scan'),
    alarm: own('alarm'),
    report: own('report'),
    photo: own('photo'),
    assignment: patrols,
    client: truth.client.map(({ contactNote: _, seal: _seal, ...client }) => client),
    checkpoint: truth.checkpoint.filter(({ propertyId }) => isAt(propertyId, routes)),
    property: truth.property
      .filter(({ id, active }) => active || isAt(id, anyWork))
      .map((property) => (isRegular(property) ? { ...property, regular: true as const } : property))
      .map(({ regularOfficerIds, seal: _, ...site }) =>
        isAt(site.id, openWork) || (site.active && regularOfficerIds?.includes(user.id))
          ? site
          : withoutPrivate(site),
      ),
  };
}

const PRIVATE = ['accessNotes', 'contacts', 'keyNumber', 'hazards', 'notice', 'noticePostedAt'];

const withoutPrivate = <Site extends object>(site: Site) =>
  Object.fromEntries(Object.entries(site).filter(([key]) => !PRIVATE.includes(key))) as Site;

export async function holdsExactlyItsShare(session: Session, truth: Truth, now: number) {
  const visible = visibleTo(session.user, truth, now);
  const byId = (records: AnyRecord[]) => Object.fromEntries(records.map((r) => [r.id, r]));
  for (const kind of KINDS) {
    const held = await session.store.read((tx) => findRecords(tx, kind));
    const expected = visible[kind].map((record) => ({ ...record, syncState: 'synced' }));
    assert.deepEqual(
      byId(held),
      byId(expected),
      `${session.user.displayName} holds the wrong ${kind}s`,
    );
  }
}

export function rangOnlyForItsUser({ notices }: Device, truth: Truth) {
  for (const { target, userId = '' } of notices) {
    const alarm = target.kind === 'alarm' && find(truth.alarm, target.id);
    const entitled = !alarm || alarm.assignedTo === userId;
    assert(
      entitled || find(truth.user, userId)?.role === 'supervisor',
      `${target.id} rang for another`,
    );
  }
}
