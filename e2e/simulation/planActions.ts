// Beats, schedules and cover, and answers to the concerns that come of them.
import {
  addDays,
  beatInput,
  HOUR,
  MINUTE,
  scheduleInput,
  toInstant,
  type ScheduleInput,
} from '@patrol/core';
import { enqueue, enqueueAction } from '@/lib/services/sync/enqueue';
import { answerConcern } from '@/lib/services/work/commands/concerns';
import type { Action, User } from './user';

/** The simulated company keeps UTC, and every night begins on this date. */
export const FIRST_DATE = '2027-03-01';

const someDate = ({ dice }: User) => addDays(FIRST_DATE, dice.below(3));

const timeIn = ({ session }: User, ms: number) => toInstant(session.clock.now() + ms).slice(11, 16);

async function addBeat(user: User) {
  const { session, dice } = user;
  const regular = await user.choose('user');
  const officerIds = Array.from({ length: 7 }, () => (dice.chance(0.7) ? regular.id : null));
  const fields = beatInput.parse({ name: 'Beat', startsAt: timeIn(user, -HOUR / 6), officerIds });
  const beat = { id: session.newId(), ...fields, covers: [], updatedAt: '' };
  await session.store.write((tx) => enqueue(tx, session, 'beat', beat));
}

async function addSchedule(user: User) {
  const { session, dice } = user;
  const fields = scheduleInput.parse({
    propertyId: (await user.choose('property', {}, ({ active }) => active)).id,
    beatId: (await user.choose('beat')).id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    from: timeIn(user, 0),
    to: timeIn(user, dice.pick([30 * MINUTE, HOUR, 4 * HOUR])!),
    visits: 1 + dice.below(2),
    firstDate: FIRST_DATE,
    lastDate: addDays(FIRST_DATE, 2),
  });
  const schedule = { id: session.newId(), ...fields, updatedAt: '' };
  await session.store.write((tx) => enqueue(tx, session, 'schedule', schedule));
}

async function editSchedule(user: User) {
  const { session, dice } = user;
  const { syncState: _, ...schedule } = await user.choose('schedule', { syncState: 'synced' });
  const fields = dice.pick<Partial<ScheduleInput>>([
    { visits: 3 - schedule.visits },
    { skipDates: schedule.skipDates.length ? [] : [someDate(user)] },
  ])!;
  await session.store.write((tx) =>
    enqueue(
      tx,
      session,
      'schedule',
      { ...schedule, ...fields },
      { op: { type: 'patch', fields }, base: schedule.updatedAt },
    ),
  );
}

async function cover(user: User) {
  const { session, dice, witness } = user;
  const beat = await user.choose('beat');
  const officerId = dice.chance(0.8) ? (await user.choose('user')).id : null;
  const night = { date: someDate(user), officerId };
  const input = { ...night, at: session.clock.stamp().at, changeId: session.newId() };
  await user.tap(witness.covers, { id: beat.id, ...night }, () =>
    session.store.write((tx) => enqueueAction(tx, session, 'beat.cover', beat, input)),
  );
}

async function answer(user: User) {
  const concern = await user.choose('concern', { status: 'open' });
  const { id, round, causeIds } = concern;
  await user.tap(user.witness.answers, { id, round, causeIds }, () =>
    answerConcern(user.session, concern),
  );
}

export const PLAN_ACTIONS: [number, string, Action][] = [
  [1, 'add beat', addBeat],
  [2, 'add schedule', addSchedule],
  [3, 'edit schedule', editSchedule],
  [8, 'cover', cover],
  [8, 'answer concern', answer],
];

export async function openPlan(user: User) {
  await addBeat(user);
  await addSchedule(user);
}
