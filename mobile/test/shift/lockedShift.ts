import { MINUTE, offsetM, SECOND } from '@patrol/core';
import { ORIGIN } from '../../../testkit/api/api';
import type { ServerProcess } from '../../../testkit/server/serverProcess';
import { untilQuiet } from '../fakes/jobs';
import { eventually, killApp, startApp } from '../support/app';
import { phone } from '../support/phone';
import { isTracking, shifts } from './support';

export const north = (metres: number) => offsetM(ORIGIN, metres, 0);

/** An officer on shift with the phone in a pocket. Only the entry file is loaded. */
export async function startLockedShift(server: ServerProcess) {
  const officer = await server.api.addUser();
  const signedIn = await startApp(server.url, officer);
  const shift = await shifts().startShift(signedIn);
  await eventually(() => expect(isTracking()).toBe(true));
  await signedIn.sync.upload();
  await phone.placeAt(ORIGIN);
  phone.lock();
  await untilQuiet();
  return { officer, shift, signedIn };
}

/** The system kills the app and starts it again with no screen; iOS only after some 500 m. */
export async function relaunch(): Promise<void> {
  killApp();
  await phone.passTime(MINUTE);
  await phone.placeAt(north(600));
}

/** Walks and stands by turns, and gives the callbacks' minutes as they would be over 12 hours. */
export async function callbackMinutesPerShift(minutes: number): Promise<number> {
  phone.stopClock();
  const { jobs } = phone.state;
  const [from, here] = [Date.now(), phone.state.position!];
  let spentMs = 0;
  for (let second = 0; Date.now() - from < minutes * MINUTE; second += 1) {
    await phone.passTime(SECOND - ((Date.now() - from) % SECOND));
    // Emptied as it goes, so that the quota does not cut the count short.
    jobs.spentMs = 0;
    const leg = second % 240;
    await phone.placeAt(offsetM(here, 1.4 * Math.max(0, Math.min(leg, 120 - leg)), 0));
    spentMs += jobs.spentMs;
  }
  return (spentMs / (Date.now() - from)) * 12 * 60;
}
