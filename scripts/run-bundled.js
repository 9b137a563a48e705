// Runs a TypeScript entry that mixes app and server code. The app's package is CommonJS to Node and
// core is not, so loading them file by file would give two copies of core.
import { spawnSync } from 'node:child_process';
import { buildSync } from 'esbuild';

const [entry, ...args] = process.argv.slice(2);
const outfile = `node_modules/.cache/patrol/${entry}.mjs`;
buildSync({
  entryPoints: [entry],
  outfile,
  bundle: true,
  platform: 'node',
  format: 'esm',
  packages: 'external',
  alias: { '@patrol/core': './core/src/index.ts' },
  tsconfig: 'tsconfig.json',
});
process.exitCode =
  spawnSync(process.execPath, [outfile, ...args], { stdio: 'inherit' }).status ?? 1;
