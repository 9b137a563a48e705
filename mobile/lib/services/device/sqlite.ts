import type { SqlConnection, SqlValue } from '../ports';
import { once } from '../../utils/once';
import { openSqliteFile, type SqliteFile } from './sqliteFile';

/** Android lost the handle. Outside a transaction nothing is written, so a retry doubles nothing. */
const HANDLE_LOST = /Native(Database|Statement)\.\w+Async[\s\S]*NullPointerException/;
const BEGINS = /^\s*BEGIN\b/i;
const COMMITS = /(^|;)\s*COMMIT\s*;?\s*$/i;
const ROLLS_BACK = /^\s*ROLLBACK\s*;?\s*$/i;
/** These belong to a connection, not to the file, so a new handle needs them again. */
const CONNECTION_PRAGMAS = /\bPRAGMA\s+(?!user_version)\w+\s*=\s*-?\w+/gi;

async function connect(): Promise<SqlConnection> {
  let file = await openSqliteFile();
  let inTransaction = false;
  const pragmas = new Set<string>();

  async function reopen(): Promise<void> {
    await file.close().catch((error: unknown) => console.warn('Closing a lost database', error));
    const fresh = await openSqliteFile();
    for (const pragma of pragmas) await fresh.exec(pragma);
    file = fresh;
  }

  async function execute<Result>(
    sql: string,
    call: (target: SqliteFile) => Promise<Result>,
  ): Promise<Result> {
    if (ROLLS_BACK.test(sql)) inTransaction = false;
    const result = await call(file).catch(async (error: unknown) => {
      // On a new handle, the rest of a transaction would commit without its first half.
      if (inTransaction || !HANDLE_LOST.test(String(error))) throw error;
      await reopen();
      // The transaction went with the old handle; an empty one gives ROLLBACK something to end.
      if (ROLLS_BACK.test(sql)) await file.exec('BEGIN');
      return call(file);
    });
    if (BEGINS.test(sql)) inTransaction = true;
    if (COMMITS.test(sql)) inTransaction = false;
    for (const pragma of sql.match(CONNECTION_PRAGMAS) ?? []) pragmas.add(pragma);
    return result;
  }

  return {
    exec: (sql: string): Promise<void> => execute(sql, (target) => target.exec(sql)),
    run: (sql: string, params: SqlValue[]): Promise<void> =>
      execute(sql, (target) => target.run(sql, params)),
    all: <Row>(sql: string, params: SqlValue[]): Promise<Row[]> =>
      execute(sql, (target) => target.all<Row>(sql, params)),
  };
}

/** The runtime's one connection, shared by the screens and the background task. */
export const openConnection: () => Promise<SqlConnection> = once(connect);
