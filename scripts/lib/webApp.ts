import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join, relative } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { ROOT, runTool } from './run';

const NOT_SOURCE = /^(\.expo|node_modules|test|dist|android|ios)$/;
const COMPRESSIBLE = /\.(html|js|css|json|wasm|ttf|svg)$/;

/** Where and how Expo's command runs for the web app. */
export const EXPO_WEB = {
  cwd: join(ROOT, 'mobile'),
  // The web app talks to the server that serves it, whatever address the phones are built with.
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', PATROL_SERVER_URL: '' },
};

function filesUnder(folder: string): string[] {
  return readdirSync(folder, { withFileTypes: true })
    .filter(({ name }) => !NOT_SOURCE.test(name))
    .flatMap((entry) => {
      const path = join(folder, entry.name);
      return entry.isDirectory() ? filesUnder(path) : [path];
    });
}

/** Changes whenever a new build could differ. */
export function webAppFingerprint(): string {
  const hash = createHash('sha256');
  const sources = ['core/src', 'mobile', 'scripts/lib'].flatMap((at) => filesUnder(join(ROOT, at)));
  for (const file of [...sources, join(ROOT, 'package-lock.json')].sort()) {
    hash.update(relative(ROOT, file)).update(readFileSync(file));
  }
  return hash.digest('hex');
}

export function exportWebApp(folder: string): void {
  const isBuild = existsSync(join(folder, '_expo'));
  if (existsSync(folder) && readdirSync(folder).length > 0 && !isBuild) {
    throw new Error(`${folder} holds something other than a web build. Name a new folder.`);
  }
  rmSync(folder, { recursive: true, force: true });
  runTool('expo/bin/cli', ['export', '--platform', 'web', '--output-dir', folder], EXPO_WEB);
}

/** Done once here, so that the server spends no time on it. */
export function precompress(folder: string): void {
  for (const name of readdirSync(folder, { recursive: true, encoding: 'utf8' })) {
    if (!COMPRESSIBLE.test(name)) continue;
    const file = join(folder, name);
    const bytes = readFileSync(file);
    writeFileSync(`${file}.gz`, gzipSync(bytes, { level: 9 }));
    const params = { [constants.BROTLI_PARAM_QUALITY]: 9 };
    writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
  }
}
