import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../ports';

export interface SqliteFile extends SqlConnection {
  close(): Promise<void>;
}

export async function openSqliteFile(): Promise<SqliteFile> {
  // Android shares one handle between plain opens, and closes it when either is collected.
  const database = await openDatabaseAsync('patrol.db', { useNewConnection: true });
  return {
    exec: (sql: string): Promise<void> => database.execAsync(sql),
    async run(sql: string, params: SqlValue[]): Promise<void> {
      await database.runAsync(sql, params);
    },
    all: <Row>(sql: string, params: SqlValue[]): Promise<Row[]> =>
      database.getAllAsync<Row>(sql, params),
    close: (): Promise<void> => database.closeAsync(),
  };
}
