// Builds dist/: the command, and the web app unless it is up to date.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { bundleCommand } from './lib/command';
import { ROOT } from './lib/run';
import { exportWebApp, precompress, webAppFingerprint } from './lib/webApp';

const web = join(ROOT, 'dist/web');
const stamp = join(ROOT, 'dist/web.sha256');

await bundleCommand(join(ROOT, 'dist/patrol.js'));

const fingerprint = webAppFingerprint();
if (!existsSync(web) || !existsSync(stamp) || readFileSync(stamp, 'utf8') !== fingerprint) {
  console.log('Building the web app. This takes about a minute.');
  for (const path of [stamp, web]) rmSync(path, { recursive: true, force: true });
  exportWebApp(web);
  precompress(web);
  writeFileSync(stamp, fingerprint);
}
