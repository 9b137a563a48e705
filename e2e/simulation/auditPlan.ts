// What the plan owes and what is a concern, written a second time and as plainly as possible.
import assert from 'node:assert/strict';
import {
  addDays,
  DAY,
  MINUTE,
  missToldFrom,
  plannedVisitId,
  toInstant,
  type Assignment,
  type Beat,
  type ConcernType,
  type Schedule,
  type Visit,
} from '@patrol/core';
import { find, repeats, type Truth } from './truth';
import type { Tap, Witness } from './witness';

const ms = Date.parse;

const binds = ({ refusedRecords }: Witness, tap: Tap & { id: string }) =>
  tap.confirmed && !refusedRecords.has(`${tap.seat} ${tap.id}`);

function officerOf({ covers, officerIds }: Beat, date: string) {
  const cover = covers.find((night) => night.date === date);
  return cover ? cover.officerId : officerIds[(new Date(date).getUTCDay() + 6) % 7];
}

function slotsOf({ id, firstDate, lastDate, skipDates, from, to, visits }: Schedule) {
  const length = (ms(`${firstDate}T${to}Z`) - ms(`${firstDate}T${from}Z`) + DAY) % DAY;
  const slots = [];
  for (let date = firstDate; date <= lastDate!; date = addDays(date, 1)) {
    for (let slot = 0; slot < visits && !skipDates.includes(date); slot++) {
      const closes = ms(`${date}T${from}Z`) + (length * (slot + 1)) / visits;
      slots.push({ id: plannedVisitId(id, date, slot), date, closes });
    }
  }
  return slots;
}

function auditSchedule(schedule: Schedule, truth: Truth, now: number) {
  const { propertyId, beatId } = schedule;
  const beat = find(truth.beat, beatId)!;
  const served =
    find(truth.property, propertyId)!.active &&
    truth.checkpoint.some((door) => door.propertyId === propertyId && door.active);
  const visits = [...truth.assignment.filter((v) => !v.dropped), ...truth.uncovered].filter(
    ({ scheduleId }) => scheduleId === schedule.id,
  );
  /** No change of plan reaches these. */
  const isFixed = (visit: Partial<Assignment>) =>
    visit.startedAt || visit.withdrawn || visit.alone?.length || ms(visit.dueTo!) <= now;
  const slots = served ? slotsOf(schedule) : [];

  assert.deepEqual(repeats(visits.map(({ id }) => id)), [], 'doubled visit');
  for (const visit of visits) {
    assert(isFixed(visit) || find(slots, visit.id), `doubled or stray visit ${visit.id}`);
  }
  for (const { id, date, closes } of slots.filter((slot) => slot.closes > now)) {
    const night = visits.filter((visit) => visit.date === date);
    const calledOff = night.length && night.every(({ withdrawn }) => withdrawn);
    if (calledOff || find(truth.assignment, id)?.startedAt) continue;
    const visit = find(visits, id);
    assert(visit, `lost visit ${id}`);
    if (isFixed(visit)) continue;
    assert.equal(visit.dueTo, toInstant(closes), `visit ${id} has the wrong window`);
    const beatDate = toInstant(closes - 1 - ms(`1970-01-01T${beat.startsAt}Z`)).slice(0, 10);
    const officer = find(truth.user, officerOf(beat, beatDate) ?? '');
    const officerId = officer?.active ? officer.id : null;
    assert.equal(visit.officerId, officerId, `visit ${id} has the wrong officer`);
  }
}

export function auditPlan(truth: Truth, witness: Witness, now: number) {
  for (const schedule of truth.schedule) auditSchedule(schedule, truth, now);
  // Around a restore the later edit of a beat wins whole, and may not know of a cover.
  for (const cover of truth.restoredAt.length ? [] : witness.covers) {
    const { id, date } = cover;
    const rivals = witness.covers.filter((other) => other.id === id && other.date === date);
    const beat = find(truth.beat, id);
    if (!beat || !binds(witness, cover)) continue;
    const stands = rivals.some(({ officerId }) => officerId === officerOf(beat, date));
    assert(stands, `lost cover of ${id} on ${date}`);
  }
}

/** The concern that a visit still ahead must be in, if any. */
function troubleWith(visit: Assignment, truth: Truth, now: number): ConcernType | null {
  const { officerId, beatStartsAt, dueFrom, dueTo, createdAt } = visit;
  if (visit.completedAt || visit.closed || visit.tally.allScannedAt) return null;
  const ends = truth.shift.filter(({ userId }) => userId === officerId).map((s) => s.endedAt);
  if (!ends.includes(null)) {
    const end = Math.max(0, ...ends.map((at) => ms(at!)));
    const begun = beatStartsAt
      ? ms(beatStartsAt) < end
      : Math.max(ms(dueFrom), ms(createdAt)) <= end;
    if (begun && end <= now) return 'visits_left';
    if (!begun && beatStartsAt && ms(beatStartsAt) + 15 * MINUTE <= now) return 'shift_not_started';
  }
  const warning = Math.min(30 * MINUTE, Math.floor((ms(dueTo) - ms(dueFrom)) / 3));
  return !visit.startedAt && ms(dueTo) - warning <= now ? 'visit_at_risk' : null;
}

/** Each visit's concern, and whether that may be absent: an old miss is told only if it was in time. */
function expectedOf(visit: Visit, truth: Truth, now: number): [ConcernType | null, boolean] {
  const missedAt = 'tally' in visit ? missToldFrom(visit) : ms(visit.dueTo);
  if (visit.withdrawn || ('tally' in visit && visit.unplanned)) return [null, false];
  if (ms(visit.dueTo) <= now) {
    const afterwards = 'tally' in visit && !visit.scheduleId && visit.createdAt >= visit.dueTo;
    if (missedAt === null || missedAt > now || afterwards) return [null, false];
    return ['visit_missed', missedAt <= Math.max(...truth.restoredAt.map(ms), now - DAY)];
  }
  if ('tally' in visit) return [troubleWith(visit, truth, now), false];
  const isNear = ms(visit.dueFrom) - DAY <= now || ms(visit.beatStartsAt ?? '') - DAY <= now;
  // A later one is told together with the first of its night.
  return ['uncovered', !isNear];
}

export function auditConcerns(truth: Truth, witness: Witness, now: number) {
  const told = truth.concern.flatMap(({ type, causeIds, endedAt }) =>
    endedAt ? [] : causeIds.map((id) => `${type} of ${id}`),
  );
  assert.deepEqual(repeats(told), [], 'doubled concern');
  const subjects = truth.concern.map((c) => [c.type, c.watch, c.subjectId, c.userId].join());
  assert.deepEqual(repeats(subjects), [], 'doubled concern');

  const due = new Set<string>();
  for (const visit of [...truth.assignment, ...truth.uncovered]) {
    const [type, optional] = expectedOf(visit, truth, now);
    const name = `${type} of ${visit.id}`;
    due.add(name);
    assert(!type || optional || told.includes(name), `lost concern ${name}`);
  }
  for (const name of told) assert(due.has(name), `concern ${name} outlives its cause`);

  for (const { id, round, causeIds } of witness.answers.filter((tap) => binds(witness, tap))) {
    const answers = find(truth.concern, id)?.answers.filter((one) => one.round === round) ?? [];
    const kept = causeIds.every((cause) => answers.some((one) => one.causeIds.includes(cause)));
    assert(kept, `lost answer to ${id}`);
  }
}
