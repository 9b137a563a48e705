import type { SqlValue } from '../ports';
import { once } from '../../utils/once';
import { openSqliteFile, type SqliteFile } from './sqliteFile';
import type { DeviceConnection } from './types';

/** Android lost the handle. Outside a transaction nothing is written, so a retry doubles nothing. */
const HANDLE_LOST = /Native(Database|Statement)\.\w+Async[\s\S]*NullPointerException/;
const BEGINS = /^\s*BEGIN\b/i;
const COMMITS = /(^|;)\s*COMMIT\s*;?\s*$/i;
const ROLLS_BACK = /^\s*ROLLBACK\s*;?\s*$/i;
/** These belong to a connection, not to the file, so a new handle needs them again. */
const CONNECTION_PRAGMAS = /\bPRAGMA\s+(?!user_version)\w+\s*=\s*-?\w+/gi;

async function connect(): Promise<DeviceConnection> {
  let file: SqliteFile | null = await openSqliteFile();
  let inTransaction = false;
  const pragmas = new Set<string>();

  async function release(): Promise<void> {
    const closing = file?.close();
    file = null;
    await closing?.catch((error: unknown) => console.warn('Closing the database', error));
  }

  async function reopen(): Promise<SqliteFile> {
    await release();
    const fresh = await openSqliteFile();
    await fresh.exec([...pragmas].join(';'));
    return (file = fresh);
  }

  async function execute<Result>(
    sql: string,
    call: (target: SqliteFile) => Promise<Result>,
  ): Promise<Result> {
    if (ROLLS_BACK.test(sql)) inTransaction = false;
    const result = await call(file ?? (await reopen())).catch(async (error: unknown) => {
      // On a new handle, the rest of a transaction would commit without its first half.
      if (inTransaction || !HANDLE_LOST.test(String(error))) throw error;
      const fresh = await reopen();
      // The transaction went with the old handle; an empty one gives ROLLBACK something to end.
      if (ROLLS_BACK.test(sql)) await fresh.exec('BEGIN');
      return call(fresh);
    });
    if (BEGINS.test(sql)) inTransaction = true;
    if (COMMITS.test(sql)) inTransaction = false;
    for (const pragma of sql.match(CONNECTION_PRAGMAS) ?? []) pragmas.add(pragma);
    return result;
  }

  return {
    release,
    exec: (sql: string): Promise<void> => execute(sql, (target) => target.exec(sql)),
    run: (sql: string, params: SqlValue[]): Promise<void> =>
      execute(sql, (target) => target.run(sql, params)),
    all: <Row>(sql: string, params: SqlValue[]): Promise<Row[]> =>
      execute(sql, (target) => target.all<Row>(sql, params)),
  };
}

/** The runtime's one connection, shared by the screens and the background task. */
export const openConnection: () => Promise<DeviceConnection> = once(connect);
