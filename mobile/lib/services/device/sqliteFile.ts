import {
  openDatabaseAsync,
  type SQLiteExecuteAsyncResult,
  type SQLiteStatement,
} from 'expo-sqlite';
import type { SqlConnection, SqlValue } from '../ports';

export interface SqliteFile extends SqlConnection {
  close(): Promise<void>;
}

const KEPT_STATEMENTS = 100;

export async function openSqliteFile(): Promise<SqliteFile> {
  // Android shares one handle between plain opens, and closes it when either is collected.
  const database = await openDatabaseAsync('patrol.db', { useNewConnection: true });
  // Preparing and finalising are a call to native code each. The least recently used comes first.
  const kept = new Map<string, SQLiteStatement>();

  async function execute<Row>(
    sql: string,
    params: SqlValue[],
  ): Promise<SQLiteExecuteAsyncResult<Row>> {
    const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
    kept.delete(sql);
    for (const [oldest, unused] of kept) {
      if (kept.size < KEPT_STATEMENTS) break;
      kept.delete(oldest);
      await unused.finalizeAsync();
    }
    const result = await statement.executeAsync<Row>(params).catch(async (error: unknown) => {
      // It is not kept: a failed statement reports its error once more, here or on its next use.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    });
    kept.set(sql, statement);
    return result;
  }

  return {
    exec: (sql: string): Promise<void> => database.execAsync(sql),
    run: async (sql: string, params: SqlValue[]): Promise<void> =>
      void (await execute(sql, params)),
    all: async <Row>(sql: string, params: SqlValue[]): Promise<Row[]> =>
      (await execute<Row>(sql, params)).getAllAsync(),
    close: (): Promise<void> => database.closeAsync(),
  };
}
