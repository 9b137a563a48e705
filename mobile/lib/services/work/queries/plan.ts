import {
  beatsOf,
  COMPANY_ID,
  dateIn,
  DAY,
  DEFAULT_COMPANY,
  toInstant,
  visitsTouchedBy,
  type Company,
  type Retirement,
  type Touched,
} from '@patrol/core';
import { compareNames } from '@/lib/utils/compareNames';
import type { Account } from '../../account';
import type { Tx } from '../../store/database';
import { byId, findRecords, getRecord, type Local, type RecordFilter } from '../../store/records';

export type LocalVisit = Local<'assignment'> | Local<'uncovered'>;

export interface Plan {
  company: Company;
  /** By name. */
  beats: Local<'beat'>[];
  /** In driving order. */
  schedules: Local<'schedule'>[];
  closures: Local<'closure'>[];
  users: Local<'user'>[];
}

/** A schedule that the server has not placed yet comes last. */
export const inBeatOrder = (a: Local<'schedule'>, b: Local<'schedule'>): number =>
  (a.order ?? Number.MAX_SAFE_INTEGER) - (b.order ?? Number.MAX_SAFE_INTEGER) ||
  a.id.localeCompare(b.id);

export const readPlan = async (tx: Tx): Promise<Plan> => ({
  company: (await getRecord(tx, 'company', COMPANY_ID)) ?? DEFAULT_COMPANY,
  beats: (await findRecords(tx, 'beat')).sort((a, b) => compareNames(a.name, b.name)),
  schedules: (await findRecords(tx, 'schedule')).sort(inBeatOrder),
  closures: await findRecords(tx, 'closure'),
  users: await findRecords(tx, 'user'),
});

/** With an officer or without. `from` and `to` bound the end of the window. */
export const readVisits = async (tx: Tx, filter: RecordFilter): Promise<LocalVisit[]> => [
  ...(await findRecords(tx, 'assignment', filter)),
  ...(await findRecords(tx, 'uncovered', filter)),
];

export interface Stranded extends Touched {
  beatNames: string[];
  properties: Record<string, { name: string }>;
  now: number;
}

/** What disabling or retiring this would touch. */
export const findStranded = ({ store, clock }: Account, what: Retirement): Promise<Stranded> =>
  store.read(async (tx) => {
    const now = clock.now();
    const { beats, company } = await readPlan(tx);
    const sites = {
      visits: await readVisits(tx, { from: toInstant(now - DAY) }),
      properties: await findRecords(tx, 'property'),
      checkpoints: await findRecords(tx, 'checkpoint'),
    };
    const theirs = beatsOf(what.id, beats, dateIn(company.timeZone, now));
    return {
      ...visitsTouchedBy(what, sites, now),
      beatNames: theirs.map(({ name }) => name),
      properties: byId(sites.properties),
      now,
    };
  });
