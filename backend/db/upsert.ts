import { sql, type RawBuilder } from 'kysely';

/** The `set` list of an upsert that takes these columns from the new row. */
export const fromNewRow = <Column extends string>(
  ...columns: Column[]
): Record<Column, RawBuilder<never>> =>
  Object.fromEntries(columns.map((name) => [name, sql.raw(`excluded.${name}`)])) as Record<
    Column,
    RawBuilder<never>
  >;
