import { sql } from 'kysely';
import {
  isAhead,
  isAssignment,
  type Kind,
  type RecordOf,
  type Schedule,
  type Visit,
} from '@patrol/core';
import { inChunks } from '../../db/chunks';
import type { Write, Writer } from '../../records/writer';
import { settled } from '../patrols/runs';
import { isServed, makeVisits } from './make';
import { dropCalledOff } from './returned';
import { oweVisit, planOf, removeUncovered, visitsAt } from './visits';

/** A schedule's time for the sweeper when it is to be made again at once. */
export const AT_ONCE = 0;

/** So many visits a night are brought into line before the reply. The sweeper does the rest. */
const VISITS_IN_ONE_TURN = 60;

/** What the writes of a transaction bear on. */
interface Reach {
  writer: Writer;
  schedules: Map<string, Schedule>;
}

const differs = <K extends Kind>(
  { before, after }: Write<K>,
  ...keys: (keyof RecordOf[K])[]
): boolean => !!before?.record && keys.some((key) => before.record?.[key] !== after.record?.[key]);

function replan({ schedules }: Reach, more: Schedule[]): void {
  for (const schedule of more) schedules.set(schedule.id, schedule);
}

const isSingle = (visit: Visit): boolean => !visit.scheduleId || !!visit.continues;

/** Its schedules are made again, and single visits that can no longer be done there are withdrawn. */
async function reviewSite(reach: Reach, propertyId: string): Promise<void> {
  const { writer } = reach;
  replan(reach, await writer.atProperty('schedule', propertyId));
  for (const visit of await visitsAt(writer, propertyId, writer.now)) {
    if (!isSingle(visit) || visit.withdrawn || !isAhead(visit, writer.now)) continue;
    if (await isServed(writer, visit)) continue;
    if (!isAssignment(visit)) writer.put('uncovered', { ...visit, withdrawn: true });
    else writer.put('assignment', await settled(writer, { ...visit, withdrawn: true }));
  }
}

async function reviewOfficer(reach: Reach, id: string, active: boolean): Promise<void> {
  const { writer } = reach;
  for (const beat of await writer.all('beat')) {
    const named = [...beat.officerIds, ...beat.covers.map(({ officerId }) => officerId)];
    if (named.includes(id)) replan(reach, await writer.children('schedule', beat.id));
  }
  if (active) return;
  await writer.load('assignment', `open of ${id}`, (all) =>
    all.where('owner_id', '=', id).where('open_until', '>', writer.now),
  );
  for (const visit of writer.known('assignment', ({ officerId }) => officerId === id)) {
    if (visit.withdrawn || !isAhead(visit, writer.now)) continue;
    if (isSingle(visit)) await oweVisit(writer, planOf(visit), null);
    else await reviewScheduleOf(reach, visit);
  }
}

async function reviewScheduleOf(reach: Reach, { scheduleId }: Visit): Promise<void> {
  replan(reach, await reach.writer.getAll('schedule', scheduleId ? [scheduleId] : []));
}

async function whenPutBack(reach: Reach, write: Write<'assignment' | 'uncovered'>): Promise<void> {
  const visit = write.after.record;
  if (!visit || visit.withdrawn) return;
  // One that a device brings back may follow a plan that has since been changed.
  if (differs(write, 'withdrawn') || (write.cameBack && isAhead(visit, reach.writer.now)))
    await reviewScheduleOf(reach, visit);
}

const CONSEQUENCES: { [K in Kind]?: (reach: Reach, write: Write<K>) => Promise<void> } = {
  async company(reach, write) {
    if (differs(write, 'timeZone', 'dayEndsAt')) replan(reach, await reach.writer.all('schedule'));
  },
  async user(reach, write) {
    if (differs(write, 'active'))
      await reviewOfficer(reach, write.id, !!write.after.record?.active);
  },
  async client(reach, write) {
    if (!differs(write, 'active')) return;
    for (const { id } of await reach.writer.children('property', write.id))
      await reviewSite(reach, id);
  },
  async property(reach, write) {
    if (differs(write, 'active', 'clientId', 'timeZone')) await reviewSite(reach, write.id);
  },
  async checkpoint(reach, write) {
    const { before, after } = write;
    if (after.record && (!before || differs(write, 'active'))) {
      await reviewSite(reach, after.record.propertyId);
    }
  },
  beat: async (reach, { id }) => replan(reach, await reach.writer.children('schedule', id)),
  schedule: async (reach, { id }) => replan(reach, await reach.writer.getAll('schedule', [id])),
  async closure(reach, { before, after }) {
    const { writer } = reach;
    for (const { clientId, propertyId } of [before?.record ?? [], after.record ?? []].flat()) {
      if (propertyId) replan(reach, await writer.atProperty('schedule', propertyId));
      else if (!clientId) replan(reach, await writer.all('schedule'));
      for (const { id } of clientId ? await writer.children('property', clientId) : []) {
        replan(reach, await writer.atProperty('schedule', id));
      }
    }
  },
  async assignment(reach, write) {
    const [before, visit] = [write.before?.record, write.after.record];
    // Its officer did it offline after it lost them, or a device brought it back after a restore.
    const arrived = visit?.dropped
      ? visit.startedAt && !before?.startedAt
      : !before || before.dropped;
    if (visit && arrived) await removeUncovered(reach.writer, visit.id);
    await whenPutBack(reach, write);
  },
  async uncovered(reach, write) {
    // After a restore a device can bring back one that has since been given an officer.
    const assignment = write.after.record && (await reach.writer.get('assignment', write.id));
    if (assignment && (!assignment.dropped || assignment.startedAt))
      await removeUncovered(reach.writer, write.id);
    await whenPutBack(reach, write);
  },
};

/** Keeps the visits in step with whatever a transaction changed, by whichever route it came. */
export async function followWrites(writer: Writer): Promise<void> {
  const reach: Reach = { writer, schedules: new Map() };
  const writes = [...writer.writes];
  for (const write of writes) {
    const consequence = CONSEQUENCES[write.kind] as (reach: Reach, write: Write) => Promise<void>;
    await consequence?.(reach, write);
  }
  await dropCalledOff(writer, writes, [...reach.schedules.values()]);
  const later: string[] = [];
  let visits = 0;
  for (const schedule of reach.schedules.values()) {
    if (visits >= VISITS_IN_ONE_TURN) later.push(schedule.id);
    else if ((await makeVisits(writer, schedule)) !== null) visits += schedule.visits;
  }
  // One that is overdue keeps its time, from which its missed visits are still to be made.
  await inChunks(later, (ids) =>
    writer.db
      .updateTable('records')
      .set({ review_at: AT_ONCE })
      .where('kind', '=', sql.lit('schedule'))
      .where('id', 'in', ids)
      .where((is) => is('review_at', 'is', null).or('review_at', '>', writer.now)),
  );
}
