import { HOUR, type Assignment, type Kind } from '@patrol/core';
import type { DeviceFix } from '@/lib/services/ports';
import { systemClock } from '@/lib/services/systemClock';
import { checkIn } from '@/lib/services/work/commands/patrols';
import { startShift } from '@/lib/services/work/commands/shifts';
import { createUser } from '../../backend/features/accounts/users';
import { Api, SUPERVISOR } from '../../testkit/api/api';
import { startServer } from '../../testkit/server/stillServer';
import { Time } from '../../testkit/time';
import { fixAt, phoneOf } from './rig';

/** An officer with a patrol due within the hour. The phone's and the server's clocks can be set. */
export async function startClocks(phoneErrorMs = 0) {
  const time = new Time();
  const errors = { phone: phoneErrorMs, server: 0 };
  let bootedAt = time.ms - HOUR;
  const server = await startServer({ now: () => time.ms + errors.server, monotonic: time.now });
  const { password, ...person } = SUPERVISOR;
  await createUser(server.deps, { ...person, role: 'supervisor' }, password);
  const api = await Api.signIn(server.url, SUPERVISOR);
  const [officer, site] = [await api.addUser(), await api.addSite()];
  const assign = (fromMs: number) =>
    api.assignPatrol(site.property, officer, {
      dueFrom: time.at(fromMs),
      dueTo: time.at(fromMs + HOUR),
    });
  const patrol = await assign(0);
  const phone = await phoneOf(server.url, officer, {
    ...systemClock,
    now: () => time.ms + errors.phone,
    uptime: () => time.ms - bootedAt,
  });
  const sync = () => phone.session.sync.syncNow().then(() => phone.session.sync.pull());

  async function pass(ms: number, { asleep = false } = {}) {
    time.ms += ms;
    if (asleep) bootedAt += ms;
    await server.sweep();
  }

  return {
    ...{ time, errors, server, api, officer, patrol, phone, assign, sync, pass, ...site },
    stored: async <K extends Kind>(kind: K, id: string) =>
      (await api.all(kind)).find((record) => record.id === id)!,
    reboot: () => ((bootedAt = time.ms), phone.restart()),
    async goOnShift() {
      const shift = await startShift(phone.session);
      await sync();
      return shift;
    },
    async walk({ id }: Assignment = patrol, fix: () => Partial<DeviceFix> = () => ({})) {
      for (const stop of site.checkpoints) {
        await checkIn(phone.session, id, stop.id, { ...fixAt(phone.session, stop), ...fix() });
      }
    },
  };
}
