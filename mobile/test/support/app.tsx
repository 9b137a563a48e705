import { cleanup, configure, render, screen } from '@testing-library/react-native';
import type { Session } from '@/lib/services/phone';
import type { Runtime } from '@/lib/services/runtime';
import type { Credentials } from '../../../testkit/api/api';
import { load, phone } from './phone';

/** Only a failing test waits this long. */
export const PATIENCE_MS = 20_000;
configure({ asyncUtilTimeout: PATIENCE_MS });

/** The running app's runtime. It is another one after each kill. */
export const runtime = (): Promise<Runtime> =>
  load<typeof import('@/lib/services/runtime')>('@/lib/services/runtime').openRuntime();

export async function session(): Promise<Session> {
  const current = (await runtime()).phone.session;
  if (!current) throw new Error('Nobody is signed in.');
  return current;
}

/** Ends the app at once, as the system does. A location event or `openApp` starts it again. */
export function killApp(): void {
  phone.kill();
  cleanup();
}

/** A new phone with the app installed but not yet opened. Arrange `phone.state` after this. */
export function installApp(serverUrl: string): void {
  killApp();
  phone.reset();
  phone.state.build.serverUrl = serverUrl;
  phone.state.entry = () => load('@/index');
}

/** Unlocks the phone and runs the entry file if the app is dead. Nothing is rendered. */
export async function openApp(): Promise<Runtime> {
  phone.open();
  return runtime();
}

/** Opens the app and signs in with no screen. It resolves once the first sync is in. */
export async function signIn({ email, password }: Credentials): Promise<Session> {
  const app = await openApp();
  const signedIn = await app.phone.signIn(phone.state.build.serverUrl!, { email, password });
  await signedIn.sync.pull();
  return signedIn;
}

/** Opens the app and mounts its screens, at Home or at the sign-in. */
export async function showApp(): Promise<void> {
  await openApp();
  const { App } = load<typeof import('@/app/App')>('@/app/App');
  // Sync and tracking change the screens at moments of their own, which no `act` can enclose.
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
  render(<App />);
  await screen.findByRole('heading', { name: /^(Home|Patrol)$/ });
}

/** A new phone with everything allowed and this user signed in, with or without screens. */
export async function startApp(
  serverUrl: string,
  user: Credentials,
  { rendered = false, arrange }: { rendered?: boolean; arrange?: () => void } = {},
): Promise<Session> {
  installApp(serverUrl);
  phone.allowEverything();
  arrange?.();
  const signedIn = await signIn(user);
  if (rendered) await showApp();
  return signedIn;
}

/** Repeats the assertions until they hold. Unlike `waitFor`, it needs no screen. */
export async function eventually<T>(check: () => T | Promise<T>): Promise<T> {
  const deadline = process.hrtime.bigint() + BigInt(PATIENCE_MS * 1e6);
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (process.hrtime.bigint() > deadline) throw error;
    }
    await new Promise((resolve) => setTimeout(resolve, 20));
  }
}
