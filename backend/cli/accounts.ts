import { text } from 'node:stream/consumers';
import { newPasswordField, parseOrRefuse } from '@patrol/core';
import { renewEpoch } from '../auth/restoreGate';
import { ensureSupervisor } from '../features/accounts/operator';
import { CommandError } from './failure';
import { open, requireDatabase } from './open';
import { readDatabaseUrl, type DataSettings } from './settings';

export const describeRestore = (code: string): string =>
  'A supervisor must sign in with the restore code and check the accounts. Then everyone signs in ' +
  `again, and their devices bring back what this database lacks.\nRestore code: ${code}`;

export const describeSignIn = (
  heading: string,
  { email, password }: { email: string; password: string },
): string => `${heading}\n  E-mail:   ${email}\n  Password: ${password}`;

interface NewSupervisor extends DataSettings {
  email: string;
  name: string;
  passwordStdin?: boolean;
}

async function readPassword(): Promise<string> {
  const password = (await text(process.stdin)).replace(/^[\r\n]+|[\r\n]+$/g, '');
  // Nobody could type such a password at sign-in.
  if (/[\p{Cc}\ufffd]/u.test(password)) {
    throw new CommandError('Give the password as one line of UTF-8 text, with no tab in it.');
  }
  return parseOrRefuse(newPasswordField, password);
}

export async function addSupervisor(settings: NewSupervisor): Promise<void> {
  const { email, name, data } = settings;
  const chosen = settings.passwordStdin ? await readPassword() : undefined;
  const databaseUrl = readDatabaseUrl();
  const server = await open({ dataDir: data, databaseUrl });
  try {
    const person = { email, displayName: name };
    const { user, password, existed } = await ensureSupervisor(server.deps, person, chosen);
    const added = existed
      ? `${user.displayName} had this address already, and is now an active supervisor with a new password.`
      : `Added the supervisor ${user.displayName} to ${databaseUrl ? 'PostgreSQL' : data}.`;
    const heading = `${added} The password is shown only this once.`;
    console.log(chosen ? added : describeSignIn(heading, { ...user, password }));
  } finally {
    await server.close();
  }
}

export async function newEpoch({ data }: DataSettings): Promise<void> {
  const databaseUrl = readDatabaseUrl();
  if (!databaseUrl) requireDatabase(data);
  const server = await open({ dataDir: databaseUrl ? null : data, databaseUrl });
  const code = await renewEpoch(server.deps.db, Date.now()).finally(server.close);
  console.log(`The epoch is changed. ${describeRestore(code)}`);
}
