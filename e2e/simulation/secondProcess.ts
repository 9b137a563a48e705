// The second server process of a simulation on PostgreSQL. Each request tells it the simulated time.
import { openServer } from '../../backend/server';

const [dataDir, databaseUrl] = process.argv.slice(2) as [string, string];
let now = 0;
const server = await openServer({
  dataDir,
  databaseUrl,
  now: () => now,
  cheapHashes: true,
  sweptByHand: true,
});
server.app.addHook('onRequest', async ({ headers }) => {
  now = Number(headers['x-now']);
});

const stop = () => void server.close().then(() => process.exit());
process.once('SIGTERM', stop);
process.stdin.once('end', stop).resume();
console.log(`Serving at ${await server.app.listen({ host: '127.0.0.1', port: 0 })}`);
