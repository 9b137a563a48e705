import { randomUUID } from 'node:crypto';
import { COMPANY_ID, type Kind } from '@patrol/core';
import { creation, type Caller } from './caller';
import { type Company } from './company';
import { jpeg } from '../jpeg';

/** One record of every kind. Those that have an owner are the first officer's. */
export async function oneOfEach(company: Company): Promise<Record<Kind, { id: string }>> {
  const { officer, client, property } = company;
  const shift = await company.startShift();
  const check = { shiftId: shift.id, checkedAt: company.at(), faults: [], appVersion: '1.0.0' };
  const readiness = await officer.apply(creation('readiness', check));
  const assignment = await company.assign();
  const scan = await officer.apply(company.scan(assignment, 0));
  const alarm = await company.dispatch();
  const report = await officer.apply(company.report());
  const fields = { id: randomUUID(), reportId: report.id, takenAt: company.at() };
  const { body: photo } = await officer.upload(fields, await jpeg());
  const read = { propertyId: property.id, postedAt: company.at(), readAt: company.at() };
  const confirmation = await officer.apply(creation('confirmation', read));
  const checkpoint = company.checkpoints[0]!;
  const checklist = await company.supervisor.ok('POST', '/checklists', { work: 'unlock' });
  const beat = await company.addBeat(null);
  const schedule = await company.addSchedule(beat, { weekdays: [2, 5] });
  const holiday = { type: 'holiday', firstDate: '2027-12-25' };
  const closure = await company.supervisor.ok('POST', '/closures', holiday);
  const { visits } = await company.supervisor.ok('GET', '/uncovered');
  const { concerns } = await company.supervisor.ok('GET', '/concerns');
  return {
    user: officer.user,
    company: { id: COMPANY_ID },
    client,
    property,
    confirmation,
    checkpoint,
    checklist,
    beat,
    schedule,
    closure,
    uncovered: visits[0],
    concern: concerns[0],
    shift,
    readiness,
    assignment,
    scan,
    alarm,
    report,
    photo,
  };
}

const KIND_AT: Record<string, Kind> = {
  users: 'user',
  clients: 'client',
  properties: 'property',
  checkpoints: 'checkpoint',
  checklists: 'checklist',
  beats: 'beat',
  schedules: 'schedule',
  closures: 'closure',
  uncovered: 'uncovered',
  concerns: 'concern',
  shifts: 'shift',
  assignments: 'assignment',
  alarms: 'alarm',
  reports: 'report',
  photos: 'photo',
};

export const kindAt = (route: string): Kind | undefined => KIND_AT[route.split('/')[1] ?? ''];

/** The method and path with which to call a route, such as `GET /photos/{id}`, on these records. */
export function aim(route: string, records: Record<Kind, { id: string }>): [string, string] {
  const [method = '', path = ''] = route.split(' ');
  const kind = kindAt(route);
  return [method, kind ? path.replace('{id}', records[kind].id) : path];
}

export async function documentedRoutes(caller: Caller): Promise<string[]> {
  const { paths } = await caller.ok('GET', '/openapi.json');
  return Object.entries<object>(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map((method) => `${method.toUpperCase()} ${path}`),
  );
}
