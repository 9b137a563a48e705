import { spawnSync, type SpawnSyncOptions } from 'node:child_process';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Runs a program in view, and ends this script if it fails. */
export function run(program: string, args: string[], options: SpawnSyncOptions = {}): void {
  const { status, error } = spawnSync(program, args, { cwd: ROOT, stdio: 'inherit', ...options });
  if (error) throw error;
  if (status !== 0) process.exit(status ?? 1);
}

export const toolPath = (module: string): string => fileURLToPath(import.meta.resolve(module));

/** Runs a library's command through Node itself, which needs no shell on any platform. */
export function runTool(module: string, args: string[], options?: SpawnSyncOptions): void {
  run(process.execPath, [toolPath(module), ...args], options);
}
