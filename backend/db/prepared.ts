import {
  sql,
  type Compilable,
  type CompiledQuery,
  type DialectAdapter,
  type OnConflictBuilder,
  type OperationNodeSource,
  type RawBuilder,
} from 'kysely';
import { inChunks } from './chunks';
import type { Db, Tables } from './tables';

// Building a query costs Kysely more than running it costs SQLite, so busy ones are built once.

type Compiled<Key, Row> = WeakMap<DialectAdapter, Map<Key, CompiledQuery<Row>>>;

function compileOnce<Key, Row>(
  cache: Compiled<Key, Row>,
  db: Db,
  key: Key,
  build: () => Compilable<Row>,
): CompiledQuery<Row> {
  const { adapter } = db.getExecutor();
  const queries = cache.get(adapter) ?? new Map<Key, CompiledQuery<Row>>();
  const query = queries.get(key) ?? build().compile();
  cache.set(adapter, queries.set(key, query));
  return query;
}

class Slot {
  constructor(readonly index: number) {}
}

/** A query whose SQL never varies. `build` gets stand-ins, and may use them only as values. */
export function prepared<Args extends unknown[], Row>(
  build: (db: Db, ...args: Args) => Compilable<Row>,
): (db: Db, ...args: Args) => Promise<Row[]> {
  const cache: Compiled<null, Row> = new WeakMap();
  return async (db, ...args) => {
    const query = compileOnce(cache, db, null, () =>
      build(db, ...(args.map((_, index) => new Slot(index)) as Args)),
    );
    const parameters = query.parameters.map((it) => (it instanceof Slot ? args[it.index] : it));
    return (await db.executeQuery<Row>({ ...query, parameters })).rows;
  };
}

export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The database lacks a row that must be there.');
  return row;
}

/** Inserts any number of rows, many a statement. */
export function inserter<Table extends keyof Tables>(
  table: Table,
  onConflict?: (taken: OnConflictBuilder<Tables, Table>) => OperationNodeSource,
): (db: Db, rows: Tables[Table][]) => Promise<unknown> {
  const cache: Compiled<number, unknown> = new WeakMap();
  let columns: (keyof Tables[Table])[] | undefined;

  return (db, rows) =>
    inChunks(rows, (chunk) => {
      const names = (columns ??= Object.keys(chunk[0] ?? {}) as (keyof Tables[Table])[]);
      const query = compileOnce(cache, db, chunk.length, () => {
        const blank = Object.fromEntries(names.map((name) => [name, 0]));
        const insert = db.insertInto(table).values(chunk.map(() => blank as never));
        return onConflict ? insert.onConflict(onConflict as never) : insert;
      });
      const parameters: unknown[] = [];
      for (const row of chunk) for (const name of names) parameters.push(row[name]);
      return { execute: async () => (await db.executeQuery({ ...query, parameters })).rows };
    });
}

/** The `set` list of an upsert that takes these columns from the new row. */
export const fromNewRow = <Column extends string>(
  ...columns: Column[]
): Record<Column, RawBuilder<never>> =>
  Object.fromEntries(columns.map((name) => [name, sql.raw(`excluded.${name}`)])) as Record<
    Column,
    RawBuilder<never>
  >;
