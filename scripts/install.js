// Installs the libraries if any is missing or outdated. Plain JavaScript, since it runs before
// there is anything to compile TypeScript with.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const INSTALLED = 'node_modules/.package-lock.json';
const packagesOf = (lockfile) => JSON.parse(readFileSync(lockfile, 'utf8')).packages;

function isCurrent() {
  const installed = packagesOf(INSTALLED);
  return Object.entries(packagesOf('package-lock.json'))
    .filter(([path]) => path.includes('node_modules/'))
    .every(([path, { version, optional }]) =>
      path in installed ? installed[path].version === version : optional,
    );
}

const [major, minor] = process.versions.node.split('.').map(Number);
if (major < 20 || (major === 20 && minor < 19)) {
  console.error(`This needs Node.js 20.19 or later, and ${process.version} is running.`);
  process.exit(1);
}

const isFresh = !existsSync(INSTALLED);
if (isFresh || !isCurrent()) {
  console.log('Installing the libraries. The first time, this takes a few minutes.');
  const verb = isFresh ? 'ci' : 'install';
  const { status } = spawnSync(
    `npm ${verb} --include=dev --foreground-scripts --no-audit --no-fund`,
    { shell: true, stdio: 'inherit' },
  );
  process.exit(status ?? 1);
}
