import type { ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

/** Found from the working folder, since Jest has no `import.meta` and modules no `__dirname`. */
export function projectRoot(from = process.cwd()): string {
  if (existsSync(join(from, 'testkit'))) return from;
  if (dirname(from) === from) throw new Error('Run this from inside the project.');
  return projectRoot(dirname(from));
}

export interface Listening {
  url: string;
  pid: number;
  /** All that it has printed so far. */
  output(): string;
  /** Resolves with the exit code once the process is gone. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Waits until a server process prints its address. */
export function untilListening(child: ChildProcess): Promise<Listening> {
  let output = '';
  const closed = new Promise<number | null>((resolve) => child.on('close', resolve));
  const stop = (signal: NodeJS.Signals = 'SIGTERM') => {
    child.kill(signal);
    return closed;
  };
  return new Promise((resolve, reject) => {
    let url: string | undefined;
    for (const stream of [child.stdout!, child.stderr!]) {
      stream.on('data', (chunk) => {
        output += chunk;
        url ??= /^Serving at (\S+)\n/m.exec(output)?.[1];
        if (url) resolve({ url, pid: child.pid!, output: () => output, stop });
      });
    }
    child.on('error', reject);
    void closed.then((code) => reject(new Error(`The server ended with ${code}:\n${output}`)));
  });
}
