import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, onTestFinished } from 'vitest';
import { bundleCommand } from '../../scripts/lib/command';
import { Api, type Credentials } from '../../testkit/api/api';
import { projectRoot, untilListening, type Listening } from '../../testkit/server/child';
import { scratchFolder } from '../../testkit/scratch';

interface Launch {
  env?: NodeJS.ProcessEnv;
  stdin?: string;
  /** An open file that takes the output. */
  stdout?: number;
}

export const printedSignIns = (output: string): Credentials[] =>
  [...output.matchAll(/E-mail: +(\S+)\n +Password: (\S+)/g)].map(([, email, password]) => ({
    email: email!,
    password: password!,
  }));

/** Settings of whoever runs the tests must not reach the command, least of all their database. */
const cleanEnvironment = () =>
  Object.fromEntries(
    Object.entries(process.env).filter(([name]) => !/^(PATROL_|DATABASE_URL$)/.test(name)),
  );

/** The command at `file`, else a bundle of the present source. Call it at the top of a test file. */
export function patrolCommand(file?: string) {
  // Inside the checkout, where the bundle finds its dependencies.
  const cache = join(projectRoot(), 'node_modules/.cache');
  let folder: string;
  beforeAll(async () => {
    mkdirSync(cache, { recursive: true });
    folder = mkdtempSync(join(cache, 'patrol-'));
    if (!file) await bundleCommand((file = join(folder, 'patrol.mjs')));
  });
  afterAll(() => rmSync(folder, { recursive: true }));

  function launch(args: string[], { env, stdin, stdout }: Launch): ChildProcess {
    const child = spawn(process.execPath, [file!, ...args], {
      cwd: folder,
      stdio: ['pipe', stdout ?? 'pipe', 'pipe'],
      // A backup that starts by itself would change a folder under a test's eyes.
      env: { ...cleanEnvironment(), PATROL_BACKUP_DAYS: '0', ...env },
    });
    child.stdin!.end(stdin);
    const closed = once(child, 'close');
    onTestFinished(async () => {
      child.kill();
      await closed;
    });
    return child;
  }

  async function run(args: string[], options: Launch = {}) {
    const child = launch(args, options);
    const [stdout, stderr, [code]] = await Promise.all([
      text(child.stdout!),
      text(child.stderr!),
      once(child, 'close'),
    ]);
    return { stdout, stderr, code };
  }

  const serve = (args: string[], options: Launch = {}): Promise<Listening> =>
    untilListening(launch(['serve', '--port', '0', ...args], options));

  /** A first start, with the supervisor that it printed signed in. */
  async function serveNew(options?: Launch) {
    const data = join(scratchFolder(), 'data');
    const server = await serve(['--data', data], options);
    return { data, server, api: await Api.signIn(server.url, printedSignIns(server.output())[0]!) };
  }

  return { launch, run, serve, serveNew };
}

export const restoreCodeIn = (printed: string) => /^Restore code: (\S+)$/m.exec(printed)![1]!;
