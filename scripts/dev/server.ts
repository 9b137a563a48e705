// The demo's server, as `npm run dev` runs it. Unlike `patrol serve --demo`, it keeps its data and
// passwords in the folder given, so that a restart signs nobody out.
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { newDemoAccounts, seedDemo, type DemoAccount } from '../../backend/demo/seed';
import { openServer } from '../../backend/server';

const [folder, port] = process.argv.slice(2) as [string, string];
const dataDir = join(folder, 'data');
const accountsFile = join(folder, 'accounts.json');

const isSeeded = existsSync(accountsFile);
const demoAccounts = isSeeded
  ? (JSON.parse(readFileSync(accountsFile, 'utf8')) as DemoAccount[])
  : newDemoAccounts();
// An earlier start may have failed halfway through the seed.
if (!isSeeded) rmSync(dataDir, { recursive: true, force: true });

const server = await openServer({
  dataDir,
  demoAccounts,
  companyName: 'Demo Security',
  logger: { level: 'warn' },
});
if (!isSeeded) {
  await seedDemo(server, demoAccounts);
  writeFileSync(accountsFile, JSON.stringify(demoAccounts));
}
await server.app.listen({ host: '127.0.0.1', port: Number(port) });
console.log('The server is up.');
