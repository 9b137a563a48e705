import type { Kind } from '@patrol/core';
import type { SqlConnection, SqlValue } from '../ports';
import { MIGRATIONS } from './migrations';

/**
 * What a transaction touched. Listeners hear of it after the commit. `outbox` is any change to what
 * waits for upload; `queued` means that there is something new to send, and `urgent` that it cannot wait.
 */
export type Topic = Kind | 'outbox' | 'queued' | 'urgent' | 'points' | `saved:${string}`;
export type Listener = (topics: ReadonlySet<Topic>) => void;

/** One turn at the database, on behalf of one account. */
export interface Tx {
  readonly account: number;
  run(sql: string, ...params: SqlValue[]): Promise<void>;
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
  touch(topic: Topic): void;
  /** True while a write waits for this turn to end. Long work should then stop where it can. */
  holdsUpWrite(): boolean;
}

/** One account's share of the database. Never start a turn from inside another: it would wait forever. */
export interface Store {
  read<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  write<T>(work: (tx: Tx) => Promise<T>): Promise<T>;
  subscribe(listener: Listener): () => void;
}

type Turn = 'read' | 'write';

/**
 * Screens and the background task share one connection, on which an overlapping transaction would
 * roll back another's work, so every read and write waits for its turn here. Writes go first, in
 * their own order: what has not been written is lost in a kill, and a read is only late.
 */
export class Database {
  private readonly waiting: Record<Turn, (() => void)[]> = { write: [], read: [] };
  private taken = false;

  private constructor(private readonly connection: SqlConnection) {}

  static async open(connection: SqlConnection): Promise<Database> {
    await connection.exec(
      'PRAGMA busy_timeout = 5000; PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL; PRAGMA foreign_keys = ON;',
    );
    // A short log is soon written over, which flushes faster than a file that is still growing.
    await connection.exec('PRAGMA wal_autocheckpoint = 200');
    const [row] = await connection.all<{ user_version: number }>('PRAGMA user_version', []);
    const version = row?.user_version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error('This phone holds data from a newer version of the app. Update the app.');
    }
    const database = new Database(connection);
    if (version < MIGRATIONS.length) {
      const steps = MIGRATIONS.slice(version).join('');
      await database.transaction(() =>
        connection.exec(`${steps} PRAGMA user_version = ${MIGRATIONS.length};`),
      );
    }
    return database;
  }

  storeFor(account: number): Store {
    const listeners = new Set<Listener>();
    const txWith = (topics: Set<Topic>): Tx => ({
      account,
      run: (sql, ...params) => this.connection.run(sql, params),
      all: (sql, ...params) => this.connection.all(sql, params),
      touch: (topic) => void topics.add(topic),
      holdsUpWrite: () => this.waiting.write.length > 0,
    });
    return {
      read: (work) => this.inTurn('read', () => work(txWith(new Set()))),
      write: async (work) => {
        const topics = new Set<Topic>();
        const result = await this.inTurn('write', () =>
          this.transaction(() => work(txWith(topics))),
        );
        if (topics.size) listeners.forEach((listener) => listener(topics));
        return result;
      },
      subscribe: (listener) => {
        listeners.add(listener);
        return () => listeners.delete(listener);
      },
    };
  }

  private async inTurn<T>(turn: Turn, work: () => Promise<T>): Promise<T> {
    if (this.taken) await new Promise<void>((begin) => this.waiting[turn].push(begin));
    this.taken = true;
    try {
      return await work();
    } finally {
      const next = this.waiting.write.shift() ?? this.waiting.read.shift();
      this.taken = next !== undefined;
      next?.();
    }
  }

  private async transaction<T>(work: () => Promise<T>): Promise<T> {
    await this.connection.exec('BEGIN IMMEDIATE');
    try {
      const result = await work();
      await this.connection.exec('COMMIT');
      return result;
    } catch (error) {
      // SQLite rolls back by itself on a full disk; the first error is the one to report.
      await this.connection.exec('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}

/** For `column IN ${LIST}`: one bound JSON array, however many values it has. */
export const LIST = '(SELECT value FROM json_each(?))';

/** SQLite plans a statement again at every run if its limit is a bare parameter. */
export const LIMIT = 'LIMIT ? + 0';

const ROWS_PER_STATEMENT = 500;

/** Runs `statement(values)` with many rows at a time, since each call crosses to native code. */
export async function runForRows(
  tx: Tx,
  rows: SqlValue[][],
  statement: (values: string) => string,
): Promise<void> {
  const marks = `(${rows[0]?.map(() => '?').join(',')})`;
  for (let from = 0; from < rows.length; from += ROWS_PER_STATEMENT) {
    const chunk = rows.slice(from, from + ROWS_PER_STATEMENT);
    await tx.run(statement(chunk.map(() => marks).join(',')), ...chunk.flat());
  }
}
