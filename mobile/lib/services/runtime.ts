import { Chores } from '../utils/chores';
import { once } from '../utils/once';
import { singleFlight } from '../utils/singleFlight';
import { isHeadless, onForegroundChange } from './device/appState';
import { onReconnect } from './device/connectivity';
import { forgetRemoteImages } from './device/files';
import { transport } from './device/http';
import { newId } from './device/ids';
import { cancelAllNotices, cancelNotice, scheduleNotice, showNotice } from './device/notifications';
import { photoFiles } from './device/photoFiles';
import { cutRequests } from './device/requests';
import { openConnection } from './device/sqlite';
import { tokenVault } from './device/tokenVault';
import type { DeviceConnection } from './device/types';
import { openUptime } from './device/uptime';
import { HeadlessTask } from './headless';
import { Phone, type Session } from './phone';
import type { DeviceFix } from './ports';
import { storeFixes, switchTracking, trackedShiftId } from './shiftTracking';
import { StallNotice } from './stallNotice';
import { systemClock as clock } from './systemClock';
import { MONITORS } from './monitors';
import { runMonitors, type Notifier, type RunningMonitors } from './monitors/monitor';
import { readinessReports } from './monitors/readiness';
import { savedCarriedShift } from './work/queries/shifts';

const SIGN_IN_NOTICE = 'sign-in';

const notifier: Notifier = { show: showNotice, schedule: scheduleNotice, cancel: cancelNotice };
const report = (error: unknown): void => console.error(error);

/** The app without its screens: the phone's data wired to the device, for as long as it runs. */
export class Runtime {
  private monitors: RunningMonitors | null = null;
  private unsubscribe = (): void => {};
  /** Undefined when the system's task is to be switched even if the shift has not changed. */
  private trackedShift: string | null | undefined;
  private readonly stallNotice = new StallNotice(clock);
  /** Null once the runtime is live: it then syncs and checks by itself, between callbacks too. */
  private headless: HeadlessTask | null = null;
  /** Work that nobody awaits, but that a headless callback must see ended. */
  private readonly chores = new Chores(report);

  constructor(
    readonly phone: Phone,
    connection: DeviceConnection,
  ) {
    if (isHeadless()) {
      this.headless = new HeadlessTask(phone.device, clock, {
        record: (fixes) => this.record(fixes),
        contact: () => this.contact(),
        leave: async () => {
          await this.monitors?.settled();
          await this.chores.settled();
          if (this.headless) await phone.device.read(connection.release);
        },
      });
    }
    phone.state.subscribe(({ session }, before) => {
      this.serve(session);
      this.chores.add(this.announce(session, before.session));
    });
    this.serve(phone.session);
    onReconnect(() => {
      // A request that left on the last network would wait out its timeout, and hold up its lane.
      cutRequests();
      if (this.headless) return this.headless.noteNewLink();
      void phone.session?.sync.syncNow();
      void phone.signOuts.deliver();
    });
    onForegroundChange((active) => {
      if (!active) return;
      if (this.headless) {
        this.headless = null;
        this.serve(phone.session);
      }
      void phone.session?.sync.syncNow();
      void this.restartTracking();
    });
  }

  restartTracking(): Promise<void> {
    this.trackedShift = undefined;
    return this.followShift();
  }

  /** The location task. On Android its time counts against a daily quota, so it is kept short. */
  async onFixes(fixes: DeviceFix[]): Promise<void> {
    if (this.headless) return this.headless.run(fixes);
    await this.record(fixes);
    // A reply needs no timer, so it is heard after the callback has returned.
    void this.phone.session?.sync.poll();
    void this.monitors?.check();
  }

  private async record(fixes: DeviceFix[]): Promise<void> {
    const { session } = this.phone;
    if (!session || session.signInState === 'disabled') return switchTracking(false);
    if (!fixes.length) return;
    await storeFixes(session, fixes);
    // Makes up for a look at the shift that failed.
    if (!this.trackedShift) await this.followShift();
    await this.stallNotice.pushBack().catch(report);
  }

  private async contact(): Promise<void> {
    const { session } = this.phone;
    if (session?.signInState !== 'signedIn') return;
    await session.sync.poll({ files: false });
    let queued = false;
    const stop = session.store.subscribe((topics) => (queued ||= topics.has('queued')));
    await this.monitors?.check().finally(stop);
    // Such as the receipt for an alarm that has just rung.
    if (queued) await session.sync.poll({ files: false });
  }

  private readonly followShift = singleFlight(() =>
    trackedShiftId(this.phone.session)
      .then(async (shiftId) => {
        if (shiftId === this.trackedShift) return;
        this.trackedShift = shiftId;
        await switchTracking(shiftId !== null);
        await this.stallNotice.follow(shiftId);
      })
      .catch(report),
  );

  private serve(session: Session | null): void {
    this.monitors?.stop();
    this.monitors = null;
    this.unsubscribe();
    this.chores.add(this.followShift());
    if (!session) return;
    this.unsubscribe = session.store.subscribe((topics) => {
      if (topics.has('shift') || topics.has(savedCarriedShift.topic)) {
        this.chores.add(this.followShift());
      }
    });
    if (session.signInState !== 'signedIn') return;
    if (!this.headless) session.sync.start();
    const monitors = [...MONITORS, readinessReports];
    this.monitors = runMonitors(session, notifier, monitors, { ticks: !this.headless });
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
  const phone = await Phone.open({ connection, clock: withUptime, ...transport, ...ports });
  return new Runtime(phone, connection);
});
