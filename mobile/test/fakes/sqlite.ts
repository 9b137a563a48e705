import { join } from 'node:path';
import type BetterSqlite from 'better-sqlite3';
import { app, listen, native, requireOutsideJest, world } from './state';

const Database: typeof BetterSqlite = requireOutsideJest('better-sqlite3');

/** Both systems bind whole numbers as integers; better-sqlite3 would bind them as reals. */
function bind(params: unknown[]): unknown[] {
  return params.map((value) => (Number.isSafeInteger(value) ? BigInt(value as number) : value));
}

export const openDatabaseAsync = (name: string) =>
  native(() => {
    const database = new Database(join(world.device.folder, name), { timeout: 0 });
    // better-sqlite3 is built with this on, and expo-sqlite with it off.
    database.pragma('foreign_keys = OFF');
    const describe = (): string => (database.inTransaction ? 'transaction' : 'connection');
    const close = (): void => {
      database.close();
      app.holds.delete(describe);
      for (const ending of endings) ending.remove();
    };
    const endings = [listen('killed', close), listen('sqliteHandleLost', close)];
    app.holds.add(describe);

    function call<Result>(method: string, work: () => Result): Promise<Result> {
      return native(() => {
        const rejected = `Call to function '${method}' has been rejected.\n→ Caused by:`;
        if (!database.open) throw new Error(`${rejected} java.lang.NullPointerException`);
        try {
          return work();
        } catch (error) {
          throw new Error(`${rejected} ${(error as Error).message}`, { cause: error });
        }
      });
    }

    function rows(statement: BetterSqlite.Statement, params: unknown[]): unknown[] {
      // Copied into the test's realm, so that rows are plain objects to `expect`.
      if (statement.reader)
        return Array.from(statement.all(bind(params)), (row) => ({ ...(row as object) }));
      statement.run(bind(params));
      return [];
    }

    return {
      execAsync: (sql: string) => call('NativeDatabase.execAsync', () => void database.exec(sql)),
      prepareAsync: (sql: string) =>
        call('NativeDatabase.prepareAsync', () => {
          const statement = database.prepare(sql);
          return {
            executeAsync: (params: unknown[]) =>
              call('NativeStatement.runAsync', () => {
                const found = rows(statement, params);
                return { getAllAsync: () => native(() => found) };
              }),
            finalizeAsync: () => native(() => {}),
          };
        }),
      closeAsync: () => native(close),
    };
  });
