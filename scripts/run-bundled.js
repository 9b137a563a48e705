// Runs a TypeScript entry that mixes app and server code. The app's package is CommonJS to Node and
// core is not, so loading them file by file would give two copies of core.
import { spawnSync } from 'node:child_process';
import { dirname } from 'node:path';
import { buildSync } from 'esbuild';

const [entry, ...args] = process.argv.slice(2);
const outdir = `node_modules/.cache/patrol/${dirname(entry)}`;
buildSync({
  entryPoints: { main: entry },
  outdir,
  outExtension: { '.js': '.mjs' },
  splitting: true,
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  alias: { '@patrol/core': './core/src/index.ts' },
  tsconfig: 'tsconfig.json',
});
process.exitCode =
  spawnSync(process.execPath, [`${outdir}/main.mjs`, ...args], { stdio: 'inherit' }).status ?? 1;
