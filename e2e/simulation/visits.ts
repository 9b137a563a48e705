import assert from 'node:assert/strict';
import {
  HOUR,
  isPatrol,
  MINUTE,
  toInstant,
  type Assignment,
  type Instant,
  type ServiceResult,
} from '@patrol/core';
import { editReport } from '@/lib/services/work/commands/reports';
import { stampService } from '@/lib/services/work/commands/services';
import { createSetup } from '@/lib/services/work/commands/setup';
import * as visits from '@/lib/services/work/commands/visits';
import { getRecord } from '@/lib/services/store/records';
import { readUnplannedPlaces } from '@/lib/services/work/queries/night';
import { readRoutineDrafts } from '@/lib/services/work/queries/routineDrafts';
import { find, type Truth } from './truth';
import { NothingToDo, type Action, type User } from './user';
import type { Witness } from './witness';

// Service visits and unplanned patrols. Once made, the night's other actions work on them too.

/** The kind that `serviceActions.ts` knows how to stamp and fill in. */
const WORK = 'fire_watch';

interface Seen {
  ends: { visitId: string; userId: string; at: Instant }[];
  /** Taps that start an unplanned patrol, with its id once the app has confirmed it. */
  unplanned: { propertyId: string; userId: string; id?: string }[];
}
const seen = new WeakMap<Witness, Seen>();
const seenBy = (witness: Witness): Seen =>
  seen.get(witness) ?? seen.set(witness, { ends: [], unplanned: [] }).get(witness)!;

async function openVisit(user: User) {
  const isOpen = (visit: Assignment) => visit.work === WORK && !visit.completedAt;
  const visit = await user.choose('assignment', { ownerId: user.id }, isOpen);
  const clientReference = user.witness.newWord();
  const id = await visits.openServiceReport(user.session, visit.id, { clientReference });
  user.witness.records.set(id, 'report');
  return { id, visitId: visit.id };
}

// prettier-ignore
export const VISIT_ORDERS: [number, string, Action][] = [
  [6, 'assign service visit', async (user) => {
    const { id: propertyId } = await user.choose('property', {}, ({ active }) => active);
    const { id: officerId } = await user.choose('user');
    const now = user.session.clock.now();
    const due = { dueFrom: toInstant(now), dueTo: toInstant(now + MINUTE + user.dice.below(HOUR)) };
    const plan = { propertyId, officerId, work: WORK, ...due };
    await user.tap(user.witness.plans, plan, async () => {
      user.witness.records.set(await createSetup(user.session, 'assignment', plan), 'assignment');
    });
  }],
];

// prettier-ignore
export const VISIT_ACTIONS: [number, string, Action][] = [
  [2, 'open service visit', openVisit],
  [4, 'do service visit', async (user) => {
    const { session, dice, witness } = user;
    const { id } = await openVisit(user);
    const report = await user.ownDraft((draft) => draft.id === id && !draft.service?.result && !draft.service?.end);
    for (const moment of ['start', 'end'] as const) await stampService(session, id, moment, async () => null);
    const result = dice.pick<ServiceResult>(['done', 'done', 'partly_done', 'not_done'])!;
    await editReport(session, id, ({ service }) => ({ service: { ...service!, result } }));
    const end = (await session.store.read((tx) => getRecord(tx, 'report', id)))?.service?.end;
    const visit = await session.store.read((tx) => getRecord(tx, 'assignment', report.assignmentId!));
    if (end && visit) seenBy(witness).ends.push({ visitId: visit.id, userId: user.id, at: end.at });
  }],
  [2, 'unplanned patrol', async ({ id: userId, session, dice, witness }) => {
    const place = dice.pick(await session.store.read((tx) => readUnplannedPlaces(tx, session)));
    if (!place || place.underWayId) throw new NothingToDo();
    const tap: Seen['unplanned'][number] = { propertyId: place.property.id, userId };
    seenBy(witness).unplanned.push(tap);
    tap.id = await visits.startUnplannedPatrol(session, tap.propertyId);
  }],
  [2, 'submit routine reports', async (user) => {
    const { session, witness } = user;
    const ids = (await session.store.read((tx) => readRoutineDrafts(tx, session))).map(({ id }) => id);
    for (const id of ids) {
      await user.ownDraft((draft) => draft.id === id);
      witness.submitTaps.set(id, (witness.submitTaps.get(id) ?? 0) + 1);
    }
    const submitted = await visits.submitRoutineDrafts(session, ids);
    if (submitted === ids.length) ids.forEach((id) => witness.submitted.add(id));
  }],
];

const runsOf = (visit: Assignment | undefined) =>
  visit ? [visit, ...(visit.earlierRuns ?? [])] : [];

/** No tapped end is lost, whatever became of its draft, and only Done in time is completed. */
function auditServiceVisits(truth: Truth, witness: Witness) {
  const runOf = (visitId: string, userId: string) =>
    runsOf(find(truth.assignment, visitId)).find(({ officerId }) => officerId === userId);
  for (const { visitId, userId, at } of seenBy(witness).ends) {
    const { service, completedAt } = runOf(visitId, userId) ?? {};
    assert(
      completedAt && service?.result && service.endedAt! >= at,
      `lost end of visit ${visitId}`,
    );
  }
  for (const { id, assignmentId, authorId, service, status } of truth.report) {
    if (!assignmentId || !service || !['submitted', 'approved'].includes(status)) continue;
    const result = runOf(assignmentId, authorId)?.service?.result;
    assert.equal(result, service.result, `report ${id} and its visit differ in their result`);
  }
  for (const visit of truth.assignment.filter((one) => !isPatrol(one))) {
    for (const { service, status } of runsOf(visit)) {
      const doneAt = service?.result === 'done' && (service.provenAt ?? service.endedAt);
      const inTime = Boolean(doneAt && doneAt <= visit.dueTo);
      assert.equal(status === 'completed', inTime, `wrong status of visit ${visit.id}`);
    }
  }
}

function auditUnplanned(truth: Truth, witness: Witness) {
  const taps = seenBy(witness).unplanned;
  const stored = truth.assignment.filter(({ unplanned }) => unplanned);
  for (const { id, propertyId, userId } of taps.filter((tap) => tap.id)) {
    const patrol = find(stored, id!);
    const kept = patrol?.officerId === userId && patrol.propertyId === propertyId;
    assert(kept && patrol.startedAt, `lost unplanned patrol ${id}`);
  }
  assert(stored.length <= taps.length, 'doubled unplanned patrol');
  for (const { id, status } of stored) assert(status !== 'missed', `unplanned ${id} was missed`);
}

export function auditVisits(truth: Truth, witness: Witness) {
  auditServiceVisits(truth, witness);
  auditUnplanned(truth, witness);
}
