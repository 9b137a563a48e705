import {
  addDays,
  closuresAt,
  datesFrom,
  DAY,
  isAhead,
  isAssignment,
  isPatrol,
  isSkipped,
  officerOn,
  PLANNED_DAYS,
  toInstant,
  zoneOf,
  type Beat,
  type Schedule,
  type Visit,
} from '@patrol/core';
import type { Reader } from '../../records/reader';
import type { Writer } from '../../records/writer';
import { readCompany } from '../company';
import { localDate, resolve } from '../company/zones';
import { activeRoute } from '../sites';
import { expand, placeOf, type Slot, type Terms } from './expand';
import {
  dropVisit,
  isCancelled,
  oweVisit,
  planOf,
  readVisit,
  visitsAt,
  wasDropped,
} from './visits';

/** A window of 24 hours across a change of the clocks can close on the second day after it opened. */
const DAYS_BEHIND = 2;

/** Whether work can be done at a property at all. */
export async function isServed(
  reader: Reader,
  work: { propertyId: string; work?: string },
): Promise<boolean> {
  const property = await reader.parent('property', work.propertyId);
  if (!property.active || !(await reader.parent('client', property.clientId)).active) return false;
  return !isPatrol(work) || (await activeRoute(reader, property.id)).length > 0;
}

async function termsOf(reader: Reader, schedule: Schedule, beat: Beat): Promise<Terms> {
  const property = await reader.parent('property', schedule.propertyId);
  const company = await readCompany(reader);
  const closures = closuresAt(property, await reader.all('closure'));
  return { schedule, beat, company, zone: zoneOf(property, company), closures };
}

const ifActive = async (reader: Reader, id: string | null | undefined): Promise<string | null> =>
  id && (await reader.get('user', id))?.active ? id : null;

interface Round {
  writer: Writer;
  terms: Terms;
  beat: Beat;
  /** A window that closed before this is past, and is neither made nor changed. */
  since: number;
}

/** Brings one visit into line with its slot, but for what a supervisor decided about it alone. */
async function follow(
  { writer, terms, beat, since }: Round,
  slot: Slot,
  current: Visit | null,
): Promise<void> {
  const { propertyId, work } = terms.schedule;
  const alone = current?.alone ?? [];
  // An edit does not put an owed visit into the past.
  const closed = slot.dueTo <= toInstant(since);
  if (closed && (!current || wasDropped(current))) return;
  const { dueFrom, dueTo } = current && (closed || alone.includes('window')) ? current : slot;
  if (dueTo <= toInstant(since)) return;
  const place = placeOf(terms, { dueFrom, dueTo });
  const own = await ifActive(writer, alone.includes('officer') ? current?.officerId : null);
  const plan = {
    ...(current && planOf(current)),
    ...{ id: slot.id, date: slot.date, propertyId, dueFrom, dueTo, ...place },
    ...(alone.length && !own ? { alone: alone.filter((part) => part !== 'officer') } : {}),
    work: current && alone.includes('work') ? planOf(current).work : work,
  };
  await oweVisit(writer, plan, own ?? (await ifActive(writer, officerOn(beat, place.beatDate))));
}

/** One that the schedule no longer has stays only if it was edited alone, and never on a skipped date. */
function outlivesSlot({ schedule, closures, zone }: Terms, visit: Visit): boolean {
  const date = localDate(zone, Date.parse(visit.dueFrom));
  return !!visit.alone?.length && !isSkipped(schedule, closures, date);
}

const isOpenToChange = (visit: Visit, now: number): boolean =>
  wasDropped(visit) && isAssignment(visit)
    ? !visit.startedAt
    : isAhead(visit, now) && !isCancelled(visit);

/**
 * Makes a schedule's visits agree with it, and says when that is next needed. Doing it twice changes
 * nothing. After downtime `since` lies in the past, and what was owed meanwhile is made and is missed.
 */
export async function makeVisits(
  writer: Writer,
  schedule: Schedule,
  since: number = writer.now,
): Promise<number | null> {
  // After a restore its beat may still be on the way, and brings it here again.
  const beat = await writer.get('beat', schedule.beatId);
  if (!beat) return null;
  const terms = await termsOf(writer, schedule, beat);
  const round = { writer, terms, beat, since };
  const served = await isServed(writer, schedule);

  // Long downtime is made up in several rounds, so that none holds the write lock for long.
  const [first, today] = [localDate(terms.zone, since), localDate(terms.zone, writer.now)];
  const behind = Math.min((Date.parse(today) - Date.parse(first)) / DAY, PLANNED_DAYS);
  const reached = addDays(first, behind);
  const dates = datesFrom(addDays(first, -DAYS_BEHIND), DAYS_BEHIND + behind + 1 + PLANNED_DAYS);
  const slots = served ? expand(terms, dates) : [];
  const here = await visitsAt(writer, schedule.propertyId, since - DAYS_BEHIND * DAY);
  const known = here.filter((visit) => visit.scheduleId === schedule.id && !visit.continues);
  const ids = slots.map(({ id }) => id);
  for (const kind of ['assignment', 'uncovered'] as const) await writer.preload(kind, ids);

  const owed = known.filter((visit) => !wasDropped(visit));
  const isCalledOff = (date: string): boolean => {
    const night = owed.filter((visit) => visit.date === date);
    return night.length > 0 && night.every(isCancelled);
  };
  for (const slot of slots) {
    const current = await readVisit(writer, slot.id);
    if (isCalledOff(slot.date) || (current && !isOpenToChange(current, writer.now))) continue;
    await follow(round, slot, current);
  }
  const wanted = new Set(ids);
  for (const visit of reached === today ? known : []) {
    if (wanted.has(visit.id) || !isAhead(visit, writer.now) || isCancelled(visit)) continue;
    if (!served || !outlivesSlot(terms, visit)) await dropVisit(writer, visit.id);
    else await follow(round, { ...planOf(visit), date: visit.date ?? today }, visit);
  }

  const ended = !schedule.active || (schedule.lastDate !== null && schedule.lastDate <= reached);
  return ended ? null : resolve(addDays(reached, 1), '00:00', terms.zone);
}
