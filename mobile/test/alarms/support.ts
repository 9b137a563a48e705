import type { Alarm, Property } from '@patrol/core';
import type { Session } from '@/lib/services/phone';
import { ORIGIN, type Account } from '../../../testkit/api/api';
import { startServerProcess, type ServerProcess } from '../../../testkit/server/serverProcess';
import { untilQuiet } from '../fakes/jobs';
import { eventually, killApp, runtime, startApp } from '../support/app';
import { load, phone } from '../support/phone';

/** One real server and one property for the calling file. */
export function openCompany() {
  const company = {} as { server: ServerProcess; property: Property };
  beforeAll(async () => {
    company.server = await startServerProcess();
    const site = { checkpoints: 0, accessNotes: 'Key safe 4411' };
    company.property = (await company.server.api.addSite(site)).property;
  });
  afterAll(async () => {
    killApp();
    await company.server.stop();
  });

  const onServer = async (id: string): Promise<Alarm> =>
    (await company.server.api.all('alarm')).find((alarm) => alarm.id === id)!;
  return {
    get api() {
      return company.server.api;
    },
    get property() {
      return company.property;
    },
    onServer,
    events: async (id: string) => (await onServer(id)).timeline.map(({ type }) => type),
    start: (user: Account, options?: Parameters<typeof startApp>[2]) =>
      startApp(company.server.url, user, options),
    dispatchTo: (officer: Account) => company.server.api.dispatchAlarm(company.property, officer),
  };
}

export const alarmWork = () =>
  load<typeof import('@/lib/services/work/commands/alarms')>('@/lib/services/work/commands/alarms');

export async function goOnShift(session: Session): Promise<void> {
  const shifts = load<typeof import('@/lib/services/work/commands/shifts')>(
    '@/lib/services/work/commands/shifts',
  );
  await shifts.startShift(session);
  await eventually(() => expect(phone.state.registeredTasks.size).toBe(1));
  await session.sync.syncNow();
  await phone.placeAt(ORIGIN);
}

/** The titles of the alerts that have sounded about this alarm. */
export const rings = ({ id }: { id: string }): string[] =>
  phone.state.rung
    .filter(({ content }) => content.data?.id === id)
    .map(({ content }) => content.title ?? '');

/** Lets time pass, then has the app look at its records as its timer would. */
export async function after(ms: number): Promise<void> {
  await phone.passTime(ms);
  await (await runtime()).onFixes([]);
  await untilQuiet();
}

/** No alarm is showing or set to ring. */
export const expectSilence = () =>
  eventually(() => {
    const notices = [...phone.state.tray.values(), ...phone.state.scheduled.values()];
    expect(notices.filter(({ content }) => content.data?.kind === 'alarm')).toEqual([]);
  });
