import { closeSync, openSync } from 'node:fs';
import Database from 'better-sqlite3';
import { Kysely, SqliteAdapter, SqliteDialect } from 'kysely';
import type { Db } from './tables';

const CACHED_STATEMENTS = 400;

/** SQLite can roll a schema change back, so a migration that is cut short leaves nothing behind. */
class AtomicMigrationAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

class DurableSqliteDialect extends SqliteDialect {
  override createAdapter(): SqliteAdapter {
    return new AtomicMigrationAdapter();
  }
}

/** A null file is a database in memory. */
export function openSqlite(file: string | null): Db {
  // SQLite gives its log files the mode of the database file.
  if (file) closeSync(openSync(file, 'a', 0o600));
  const connection = new Database(file ?? ':memory:');
  connection.pragma('journal_mode = WAL');
  connection.pragma('synchronous = FULL');
  connection.pragma('fullfsync = ON');
  // Pages that many commits in a row rewrite, as the indexes' are, reach the main file less often.
  connection.pragma('wal_autocheckpoint = 16000');
  connection.pragma('foreign_keys = ON');

  const statements = new Map<string, Database.Statement>();
  function prepare(text: string): Database.Statement {
    // On a full disk SQLite rolls back by itself. Doing it again would fail, and hide the cause.
    if (text === 'rollback' && !connection.inTransaction) return prepare('select 1');
    let statement = statements.get(text);
    if (!statement) {
      if (statements.size >= CACHED_STATEMENTS) statements.clear();
      // Every transaction here writes. Locking at once makes it wait for another process, not fail.
      statement = connection.prepare(text === 'begin' ? 'begin immediate' : text);
      statements.set(text, statement);
    }
    return statement;
  }

  const database = { prepare, close: () => connection.close() };
  return new Kysely({ dialect: new DurableSqliteDialect({ database }) });
}
