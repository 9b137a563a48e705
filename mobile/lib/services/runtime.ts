import { SECOND } from '@patrol/core';
import { once } from '../utils/once';
import { singleFlight } from '../utils/singleFlight';
import { within } from '../utils/within';
import { onForegroundChange } from './device/appState';
import { onReconnect } from './device/connectivity';
import { forgetRemoteImages } from './device/files';
import { transport } from './device/http';
import { newId } from './device/ids';
import { cancelAllNotices, cancelNotice, scheduleNotice, showNotice } from './device/notifications';
import { photoFiles } from './device/photoFiles';
import { openConnection } from './device/sqlite';
import { tokenVault } from './device/tokenVault';
import { openUptime } from './device/uptime';
import { Phone, type Session } from './phone';
import type { DeviceFix } from './ports';
import { storeFixes, switchTracking, trackedShiftId } from './shiftTracking';
import { systemClock as clock } from './systemClock';
import { MONITORS } from './monitors';
import { runMonitors, type Notifier, type RunningMonitors } from './monitors/monitor';
import { savedCarriedShift } from './work/queries/shifts';

/** Android ends a background job at 15 s. */
const TASK_NETWORK_BUDGET_MS = 10 * SECOND;
const SIGN_IN_NOTICE = 'sign-in';

const notifier: Notifier = { show: showNotice, schedule: scheduleNotice, cancel: cancelNotice };
const report = (error: unknown): void => console.error(error);

/** The app without its screens: the phone's data wired to the device, for as long as it runs. */
export class Runtime {
  private monitors: RunningMonitors | null = null;
  private unsubscribe = (): void => {};
  /** Undefined when the system's task is to be switched even if the shift has not changed. */
  private trackedShift: string | null | undefined;
  private awaitingNetwork = false;

  constructor(readonly phone: Phone) {
    phone.state.subscribe(({ session }, before) => {
      this.serve(session);
      this.announce(session, before.session).catch(report);
    });
    this.serve(phone.session);
    onReconnect(() => void phone.session?.sync.syncNow());
    onReconnect(() => void phone.signOuts.deliver());
    onForegroundChange((active) => {
      if (!active) return;
      void phone.session?.sync.syncNow();
      void this.restartTracking();
    });
  }

  restartTracking(): Promise<void> {
    this.trackedShift = undefined;
    return this.followShift();
  }

  /** The location task: stores first, then uses what is left of its time to upload and to listen. */
  async onFixes(fixes: DeviceFix[]): Promise<void> {
    const { session } = this.phone;
    if (!session || session.signInState === 'disabled') return switchTracking(false);
    // Android stops timers after 10 minutes of overlapping callbacks, so none takes over from another.
    const overlaps = this.awaitingNetwork;
    if (fixes.length) await storeFixes(session, fixes);
    if (overlaps || this.awaitingNetwork) return;
    this.awaitingNetwork = true;
    const contact = Promise.all([this.monitors?.check(), session.sync.poll()]).then(() =>
      Promise.all([this.monitors?.check(), this.followShift()]),
    );
    await within(clock, TASK_NETWORK_BUDGET_MS, contact).finally(() => {
      this.awaitingNetwork = false;
    });
  }

  private readonly followShift = singleFlight(() =>
    trackedShiftId(this.phone.session)
      .then((shiftId) => {
        if (shiftId === this.trackedShift) return;
        this.trackedShift = shiftId;
        return switchTracking(shiftId !== null);
      })
      .catch(report),
  );

  private serve(session: Session | null): void {
    this.monitors?.stop();
    this.monitors = null;
    this.unsubscribe();
    void this.followShift();
    if (!session) return;
    this.unsubscribe = session.store.subscribe((topics) => {
      if (topics.has('shift') || topics.has(savedCarriedShift.topic)) void this.followShift();
    });
    if (session.signInState !== 'signedIn') return;
    session.sync.start();
    this.monitors = runMonitors(session, notifier, MONITORS);
  }

  private async announce(session: Session | null, before: Session | null): Promise<void> {
    if (session?.signInState === 'signedIn') return cancelNotice(SIGN_IN_NOTICE);
    await Promise.all([cancelAllNotices(), forgetRemoteImages()]);
    const justExpired = session?.signInState === 'expired' && before?.signInState === 'signedIn';
    if (!justExpired || this.phone.session !== session) return;
    await showNotice({
      id: SIGN_IN_NOTICE,
      title: 'Sign in to receive alarms',
      body: 'Your unsent work is kept on this phone.',
      urgent: false,
      target: { kind: 'signIn', id: session.user.id },
    });
  }
}

/** One for screens and task alike. */
export const openRuntime = once(async (): Promise<Runtime> => {
  const connection = await openConnection();
  const ports = { vault: tokenVault, photos: photoFiles, newId, random: Math.random };
  const withUptime = { ...clock, uptime: await openUptime() };
  return new Runtime(await Phone.open({ connection, clock: withUptime, ...transport, ...ports }));
});
