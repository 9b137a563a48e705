import { existsSync } from 'node:fs';
import { dataPaths } from '../db/dataPaths';
import { openServer, type PatrolServer, type ServerOptions } from '../server';
import { CommandError } from './failure';

/** Opens the server, naming DATABASE_URL, though never its value, if that is what failed. */
export function open(options: ServerOptions): Promise<PatrolServer> {
  return openServer(options).catch((error: NodeJS.ErrnoException) => {
    // An error with a path is about the photo folder.
    if (!options.databaseUrl || error.path) throw error;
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
