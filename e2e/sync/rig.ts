import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Kind, LatLng } from '@patrol/core';
import { onTestFinished } from 'vitest';
import type { Session } from '@/lib/services/phone';
import { readPending } from '@/lib/services/work/queries/pending';
import { findRecords, type RecordFilter } from '@/lib/services/store/records';
import { systemClock } from '@/lib/services/systemClock';
import { actOnAlarm } from '@/lib/services/work/commands/alarms';
import { Api, SUPERVISOR, type Credentials } from '../../testkit/api/api';
import { noisyJpeg } from '../../testkit/jpeg';
import { openNodePhone } from '../../testkit/phone/nodePhone';
import { startStandIn } from '../../testkit/server/standIn';
import { scratchFolder } from '../../testkit/scratch';

/** The real engine, signed in and up to date. It sends only when the test says so. */
export async function phoneOf(url: string, user: Credentials, clock = systemClock) {
  let device = await openNodePhone(scratchFolder(), { clock });
  onTestFinished(() => device.close());
  await (await device.signIn(url, user)).sync.pull();
  return {
    get session() {
      return device.phone.session!;
    },
    restart: async () => void (device = await device.restart()),
    signIn: (who = user) => device.signIn(url, who),
  };
}

/** A server, one site and an officer. `pass` moves the server's and the phones' clocks together. */
export async function startCompany() {
  const server = await startStandIn();
  onTestFinished(() => server.stop());
  const api = await Api.signIn(server.url, SUPERVISOR);
  const clock = { ...systemClock, now: () => server.deps.now() };
  const officer = await api.addUser();
  return {
    ...{ server, api, officer, ...(await api.addSite()) },
    phone: (user: Credentials = officer) => phoneOf(server.url, user, clock),
    pass: (ms: number) => server.advanceClock(ms),
  };
}

export const pendingOn = (session: Session) => session.store.read(readPending);

export const heldOn = <K extends Kind>(session: Session, kind: K, filter?: RecordFilter) =>
  session.store.read((tx) => findRecords(tx, kind, filter));

export const fixAt = (session: Session, { lat, lng }: LatLng) => ({
  ...{ lat, lng, accuracyM: 5, mocked: false },
  timestamp: session.clock.device.now(),
});

export async function shot() {
  const uri = join(scratchFolder(), 'shot.jpg');
  await writeFile(uri, await noisyJpeg());
  return { uri, fix: null };
}

export async function clearAlarm(session: Session, id: string) {
  for (const status of ['acknowledged', 'en_route', 'on_scene', 'cleared'] as const) {
    await actOnAlarm(session, id, 'status', { status, outcome: 'secured', narrative: 'Locked.' });
  }
}
