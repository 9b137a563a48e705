import { isAndroid, now, replaceProcess, spend, world } from './state';

/** From Android 16, what expedited jobs may take in a day. Past it, fixes stop with no error. */
const QUOTA_MS = 30 * 60_000;
/** expo-task-manager holds a new runtime's events back for this long. Loading it comes on top. */
const COLD_START_MS = 1000;
const HEADLESS_IDLE_MS = 2000;

/** Resolves once the app waits for nothing but timers and requests that may never be answered. */
export async function untilQuiet(): Promise<void> {
  const { setImmediate } = process.getBuiltinModule('timers/promises');
  do await setImmediate();
  while (world.process.awaited > 0);
}

/** Android destroys a runtime that no screen has used, unless the build's loader keeps it. */
function endIdleRuntime(): void {
  const { headless, idleChecks } = world.process;
  if (!headless || world.device.plugins.lastingRuntime) return;
  if (!idleChecks.some((at) => at <= now())) return;
  replaceProcess();
  jest.resetModules();
}

function startRuntime(): void {
  const { device, process } = world;
  // Under the scene lifecycle React Native starts with a scene, which a relaunch does not get.
  if (!isAndroid && !device.plugins.backgroundLaunch) return;
  process.headless = isAndroid && device.appState === 'background';
  if (process.headless) spend(COLD_START_MS);
  device.entry?.();
}

function execute(name: string, data: unknown, error: unknown): Promise<unknown> | void {
  const { tasks, events } = world.process;
  if (!tasks) return;
  const executor = tasks.get(name);
  if (!executor) return void world.device.registeredTasks.delete(name);
  return new Promise((resolve, reject) => {
    const killed = (): void => resolve(null);
    events.once('killed', killed);
    // The library only logs a task's failure; a test should not pass over one.
    executor({ data, error, executionInfo: { taskName: name, eventId: 'event' } })
      .then(resolve, reject)
      .finally(() => events.off('killed', killed));
  });
}

/**
 * Hands an event to a registered task, starting the app without a screen if it is not running. It
 * resolves when the callback has returned and what it set going has come to rest.
 */
export async function runTask(name: string, data: unknown, error: unknown = null): Promise<void> {
  const { jobs } = world.device;
  if (isAndroid && jobs.spentMs >= QUOTA_MS) return;
  endIdleRuntime();
  const startedAt = now();
  if (!world.process.tasks) startRuntime();
  await execute(name, data, error);
  const { process } = world;
  jobs.count += 1;
  if (world.stoppedAt !== null) jobs.spentMs += now() - startedAt;
  // The library asks only whether an event is under way at that very moment.
  process.idleChecks = [...process.idleChecks.filter((at) => at > now()), now() + HEADLESS_IDLE_MS];
  if (process.headless) {
    for (const held of process.holds) jobs.leftBehind.add(held());
    if (process.awaited > 0) jobs.leftBehind.add('native call');
  }
  await untilQuiet();
}
