// The process behind startServerProcess.
import { startTestServer } from './testServer';

const server = await startTestServer(JSON.parse(process.argv[2]!));
const stop = () => void server.stop().then(() => process.exit());
process.once('SIGTERM', stop);
// Standard input closes when the parent ends, however it ends.
process.stdin.once('end', stop).resume();
console.log(`Serving at ${server.url}`);
