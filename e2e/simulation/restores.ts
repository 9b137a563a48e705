// What a restore must bring back: first times and numbers, and the later of two edits.
import assert from 'node:assert/strict';
import type { Alarm, AnyRecord, ChangeResult, Kind, Property, Report, User } from '@patrol/core';
import type { Snapshot } from '../../testkit/server/snapshot';
import type { Device } from './device';
import type { Answer, Servers } from './servers';
import { find, matches, readTruth, type Truth } from './truth';

interface Held {
  userId: string;
  kind: Kind;
  record: AnyRecord;
}

/** A version that a supervisor's edit made. It is owed until a restore loses its last copy. */
interface Edit {
  record: Property | User;
  owed: boolean;
}

const copiesOn = ({ db }: Device): Held[] =>
  (
    db
      .prepare(
        `SELECT user_id AS userId, kind, iif(sync_state = 'synced', body, beneath) AS copy
         FROM records JOIN accounts ON accounts.id = account WHERE copy ->> '$.seal' IS NOT NULL`,
      )
      .all() as (Held & { copy: string })[]
  ).map(({ copy, ...rest }) => ({ ...rest, record: JSON.parse(copy) }));

/** The times and numbers of a record that never change once it has them. */
function settledFacts(kind: Kind, record: AnyRecord): Record<string, unknown> {
  if (kind === 'alarm') {
    const { sentAt, statusTimes } = record as Alarm;
    return { sentAt, ...statusTimes, cleared: null };
  }
  if (kind !== 'report') return { start: 'endCause' in record ? record.startedAt : null };
  const { number, version, status, submittedAt, reviewedAt } = record as Report;
  return {
    number,
    [`submission ${version}`]: submittedAt,
    approval: status === 'approved' ? reviewedAt : null,
  };
}

const editedFields = (record: Property | User) =>
  'email' in record
    ? { active: record.active }
    : { name: record.name, active: record.active, regularOfficerIds: record.regularOfficerIds };

export class Restores {
  /** The code that the server printed at the last restore. */
  code: string | undefined;
  private backup: Snapshot | null = null;
  private readonly lost: Truth[] = [];
  private readonly held: Held[] = [];
  private readonly edits: Edit[] = [];
  private readonly versions = new Set<string>();
  /** The properties that the server has now, so that making one is not taken for an edit. */
  private properties = new Set<string>();

  constructor(
    private readonly servers: Servers,
    private readonly devices: Device[],
  ) {}

  get next() {
    return this.backup ? 'restore' : 'backup';
  }

  /** Accounts are owed only from the devices of `keeper`, who is never disabled. */
  async backUpOrRestore(keeper: User) {
    if (!this.backup) return void (this.backup = await this.servers.backup());
    this.lost.push(await readTruth(this.servers));
    const held = this.devices.flatMap(copiesOn);
    this.held.push(...held);
    for (const edit of this.edits) {
      edit.owed &&= held.some(
        ({ userId, kind, record }) =>
          record.updatedAt === edit.record.updatedAt && (kind !== 'user' || userId === keeper.id),
      );
    }
    this.code = await this.servers.restore(this.backup);
    this.backup = null;
    this.properties = new Set((await readTruth(this.servers)).property.map(({ id }) => id));
  }

  /** Hears every answer that the server gives, also those that never arrive. */
  observe(path: string, { status, text }: Answer) {
    if (status !== 200 && status !== 409) return;
    const isAccount = /^\/users\/[^/]+$/.test(path) && status === 200;
    if (!isAccount && (path !== '/sync' || !text.includes('regularOfficerIds'))) return;
    const reply = JSON.parse(text);
    if (isAccount) this.edits.push({ record: reply, owed: true });
    const results = ((reply.results ?? []) as ChangeResult[]).flatMap(({ record, updatedAt }) =>
      record && 'clientId' in record ? [{ record, made: updatedAt === record.updatedAt }] : [],
    );
    for (const { record, made } of results) {
      const isEdit = made && this.properties.has(record.id) && !this.versions.has(record.updatedAt);
      if (isEdit) this.edits.push({ record: record as Property, owed: true });
    }
    for (const { record } of results) {
      this.versions.add(record.updatedAt);
      this.properties.add(record.id);
    }
  }

  auditEdits(records: (Property | User)[]) {
    for (const record of records) {
      const edits = this.edits.filter((edit) => edit.record.id === record.id);
      const owed = edits.filter((edit) => edit.owed).map((edit) => edit.record.updatedAt);
      const stands = edits.some(
        (edit) =>
          owed.every((at) => at <= edit.record.updatedAt) &&
          matches(record, editedFields(edit.record)),
      );
      assert(stands || !owed.length, `an older edit of ${record.id} came back over a newer one`);
    }
  }

  audit(truth: Truth) {
    this.auditEdits(truth.property);
    const numbered = new Map<number, string>();
    for (const { id, number } of [...this.lost, truth].flatMap(({ report }) => report)) {
      if (number === null) continue;
      assert.equal(numbered.get(number) ?? id, id, `number ${number} was given twice`);
      numbered.set(number, id);
    }

    const first = new Map<string, unknown[]>();
    for (const { kind, record } of this.held) {
      for (const [name, value] of Object.entries(settledFacts(kind, record))) {
        const key = `${name} of ${record.id}`;
        if (value) first.set(key, [...(first.get(key) ?? []), value]);
      }
    }
    for (const { kind, record } of this.held) {
      const now = find(truth[kind] as AnyRecord[], record.id);
      for (const [name, value] of Object.entries(now ? settledFacts(kind, now) : {})) {
        const key = `${name} of ${record.id}`;
        assert(first.get(key)?.includes(value) ?? true, `a restore changed the ${key}`);
      }
    }
  }
}
