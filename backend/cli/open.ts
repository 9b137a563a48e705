import { existsSync } from 'node:fs';
import pg from 'pg';
import { dataPaths } from '../dataPaths';
import { openServer, type PatrolServer, type ServerOptions } from '../server';
import { CommandError } from './failure';

const cannotConnect = (error: Error): boolean =>
  error instanceof pg.DatabaseError ||
  error instanceof AggregateError ||
  ('syscall' in error && error.syscall === 'connect') ||
  /timeout|SASL|SSL|Invalid URL/.test(error.message);

/** Opens the server, naming DATABASE_URL, though never its value, if that is what failed. */
export function open(options: ServerOptions): Promise<PatrolServer> {
  return openServer(options).catch((error: Error & { code?: string }) => {
    if (!options.databaseUrl || !cannotConnect(error)) throw error;
    const reason = error.message || error.code;
    throw new CommandError(`Cannot use the PostgreSQL database in DATABASE_URL: ${reason}.`);
  });
}

/** So that a mistyped folder is not taken for a new, empty company. */
export function requireDatabase(dataDir: string): void {
  if (!existsSync(dataPaths(dataDir).database)) {
    throw new CommandError(`${dataDir} holds no database. Name the server's folder with --data.`);
  }
}
