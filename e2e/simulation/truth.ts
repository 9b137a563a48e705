import { isDeepStrictEqual } from 'node:util';
import { KINDS, type Kind, type RecordOf, type Report } from '@patrol/core';
import type { Servers } from './servers';

export type Truth = { [K in Kind]: RecordOf[K][] } & {
  pointIds: Set<string>;
  /** Each submission of a report and each decision on it, oldest first. */
  reportHistory: Report[];
  epoch: string;
  /** When the server was restored in this night. */
  restoredAt: string[];
};

/** All that the server holds, read from its tables and not through its feed. */
export async function readTruth({ deps: { db }, restoredAt }: Servers): Promise<Truth> {
  const rows = await db.selectFrom('records').select(['kind', 'body']).execute();
  const points = await db.selectFrom('points').select('id').execute();
  const history = await db
    .selectFrom('history')
    .select('body')
    .where('kind', '=', 'report')
    .orderBy('stamp')
    .execute();
  const { epoch } = await db.selectFrom('meta').select('epoch').executeTakeFirstOrThrow();
  const ofKind = (kind: Kind) =>
    rows.flatMap((row) => (row.kind === kind && row.body ? [JSON.parse(row.body)] : []));
  const records = Object.fromEntries(KINDS.map((kind) => [kind, ofKind(kind)]));
  return {
    ...records,
    pointIds: new Set(points.map(({ id }) => id.toString('hex'))),
    reportHistory: history.map(({ body }) => JSON.parse(body)),
    epoch,
    restoredAt,
  } as Truth;
}

export const find = <T extends { id: string }>(records: T[], id: string) =>
  records.find((r) => r.id === id);

export const repeats = (values: string[]) =>
  values.filter((value, i) => values.indexOf(value) !== i);

/** True if the record has each of these fields. */
export const matches = <T extends object>(record: T | undefined, fields: Partial<T>) =>
  Object.entries(fields).every(([key, value]) =>
    isDeepStrictEqual(record?.[key as keyof T], value),
  );
