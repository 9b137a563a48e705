// npm run simulate -- [count] [first seed]. One seed alone also prints what happened that night.
import { fork } from 'node:child_process';
import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { noisyJpeg } from '../../testkit/jpeg';
import { Night } from './night';
import { Servers } from './servers';

const [count = 10_000, first = 1, stride = 0] = process.argv.slice(2).map(Number);
const workers = Math.min(Number(process.env.PATROL_WORKERS ?? availableParallelism()), count);
// Every core has a worker, so collecting garbage seldom and on its own thread costs least. The
// stacks of a night's many planned failures are shown only for a seed that runs alone.
const execArgv = ['--min-semi-space-size=32', '--max-semi-space-size=32', '--single-threaded-gc'];
if (count > 1) execArgv.push('--stack-trace-limit=0');

async function runSeeds() {
  const [servers, jpeg] = await Promise.all([Servers.open(), noisyJpeg(8)]);
  for (let seed = first; seed < first + count; seed += stride) {
    const night = new Night(seed, servers, jpeg);
    const failure = await night.run().then(
      () => null,
      (error) => error,
    );
    if (count === 1) console.log(night.log.join('\n'), '\n', failure ?? '');
    process.send!({ seed, failure: failure && String(failure.message).slice(0, 600) });
  }
  await servers.close();
  process.disconnect();
}

async function shareOutSeeds() {
  let [passed, failed] = [0, 0];
  const exits = Array.from({ length: workers }, (_, worker) => {
    const child = fork(
      import.meta.filename,
      [count - worker, first + worker, workers].map(String),
      { execArgv },
    );
    child.on('message', ({ seed, failure }: { seed: number; failure: string | null }) => {
      if (failure) console.log(`Seed ${seed}: ${failure}`);
      if ((failure ? ++failed + passed : ++passed + failed) % 500 === 0)
        console.log(`${passed + failed} run`);
    });
    return once(child, 'exit');
  });
  await Promise.all(exits);
  console.log(`${passed} passed, ${count - passed} failed`);
  process.exitCode = passed === count ? 0 : 1;
}

await (stride ? runSeeds() : shareOutSeeds());
