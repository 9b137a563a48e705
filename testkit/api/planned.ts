import type { Assignment, UncoveredVisit } from '@patrol/core';
import type { ListenOptions } from '../server/listen';
import type { Caller } from './caller';
import { startCompany } from './company';

const earliestFirst = <V extends { dueTo: string }>(visits: V[]): V[] => visits.toReversed();

/** The assignments that are not withdrawn. */
export const assignmentsOf = async (caller: Caller, filter = ''): Promise<Assignment[]> =>
  earliestFirst((await caller.ok('GET', `/assignments?limit=500&${filter}`)).assignments);

export const uncoveredOf = async (caller: Caller): Promise<UncoveredVisit[]> =>
  earliestFirst((await caller.ok('GET', '/uncovered?limit=500')).visits);

/** Monday 1 March 2027 at 22:00 in London, with the first officer on a beat that has one schedule. */
export async function startPlanned(fields: object = {}, options: ListenOptions = {}) {
  const company = await startCompany({ timeZone: 'Europe/London', ...options });
  const { supervisor, officer, colleague } = company;
  const beat = await company.addBeat();
  const schedule = await company.addSchedule(beat, fields);
  return {
    ...{ company, supervisor, officer, colleague, beat, schedule },
    visits: (filter?: string) => assignmentsOf(supervisor, filter),
    uncovered: () => uncoveredOf(supervisor),
    edit: (changes: object) => supervisor.ok('PATCH', `/schedules/${schedule.id}`, changes),
  };
}
