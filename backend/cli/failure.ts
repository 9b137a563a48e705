import { Refusal } from '@patrol/core';

/** Something that the operator can put right. The message says how. */
export class CommandError extends Error {}

interface SystemError extends Error {
  code?: string;
  syscall?: string;
  path?: string;
  address?: string;
  hostname?: string;
  port?: number;
}

function explainListening({ code, address, port }: SystemError): string | undefined {
  switch (code) {
    case 'EADDRINUSE':
      return `Port ${port} is in use. Stop what is using it, or choose another with --port.`;
    case 'EACCES':
      return `This user may not use port ${port}. Choose one above 1023 with --port.`;
    case 'EADDRNOTAVAIL':
      return `${address} is not an address of this machine. Check --host.`;
  }
}

function explainStorage({ code, path = 'the data folder' }: SystemError): string | undefined {
  switch (code) {
    case 'EACCES':
    case 'EPERM':
    case 'EROFS':
    case 'SQLITE_CANTOPEN':
    case 'SQLITE_READONLY':
    case 'SQLITE_READONLY_DIRECTORY':
      return `This user cannot read or write ${path}. Check its owner, or name another folder.`;
    case 'EEXIST':
    case 'ENOTDIR':
      return `${path} must be a folder, but a file is in the way.`;
    case 'ENOSPC':
    case 'EDQUOT':
    case 'SQLITE_FULL':
      return 'The disk is full. Free some space and try again.';
    case 'SQLITE_NOTADB':
    case 'SQLITE_CORRUPT':
      return 'The database file is damaged. Restore a sound backup with "patrol restore".';
  }
}

/** What to print. Only a failure that nothing explains shows its stack. */
export function describeFailure(error: unknown): string {
  if (error instanceof CommandError || error instanceof Refusal) return error.message;
  if (!(error instanceof Error)) return String(error);
  if (/previously executed migration .* is missing/.test(error.message)) {
    return 'A newer version of patrol has used this database. Install that version.';
  }
  const failure: SystemError = error;
  if (failure.syscall === 'getaddrinfo') return `The host ${failure.hostname} is not known.`;
  const explain = failure.syscall === 'listen' ? explainListening : explainStorage;
  return explain(failure) ?? (failure.code ? error.message : (error.stack ?? error.message));
}
