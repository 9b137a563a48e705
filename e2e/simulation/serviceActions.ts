import { findServiceKind, newService, offsetM, serviceOf, type ServiceDetails } from '@patrol/core';
import { createReport, editReport } from '@/lib/services/work/commands/reports';
import { stampService } from '@/lib/services/work/commands/services';
import { ORIGIN } from '../../testkit/api/api';
import type { Action, User } from './user';

/** It has all that a service can have: rounds, a checklist and questions. */
const FIRE_WATCH = findServiceKind('fire_watch')!;

async function ownService(user: User, test: (service: ServiceDetails) => unknown) {
  const { id, service } = await user.ownDraft((r) => serviceOf(r) && test(r.service!));
  return { id, service: service!, reference: service!.clientReference };
}

// prettier-ignore
export const SERVICE_ACTIONS: [number, string, Action][] = [
  [2, 'new service', async (user) => {
    const { id: propertyId } = await user.choose('property', {}, ({ active }) => active);
    const reference = user.witness.newWord();
    const entry = { kind: FIRE_WATCH.key, clientReference: reference };
    const service = { ...newService(entry.kind), ...entry };
    await user.tap(user.witness.serviceEntries, { reference, entry }, async () => {
      user.witness.records.set(await createReport(user.session, { type: 'service', propertyId, service }), 'report');
    });
  }],
  [7, 'stamp service', async (user) => {
    const { id, reference, service: { start, rounds } } = await ownService(user, ({ end }) => !end);
    const moment = !start ? 'start' : rounds.length && user.dice.chance(0.6) ? 'end' : 'round';
    const fix = user.fixAt(offsetM(ORIGIN, user.dice.below(200), 0));
    const stamp = { id, reference, moment, at: user.session.clock.stamp().at, lat: fix.lat } as const;
    await user.tap(user.witness.serviceStamps, stamp, () => stampService(user.session, id, moment, async () => fix));
  }],
  [3, 'fill in service', async (user) => {
    const { id, reference } = await ownService(user, ({ result }) => !result);
    const check = () => ({ state: user.dice.pick(['ok', 'problem'] as const)!, note: user.witness.newWord(), photoId: null, incidentId: null });
    const entry: Partial<ServiceDetails> = {
      checklist: Object.fromEntries(FIRE_WATCH.checklist.map(({ key }) => [key, check()])),
      answers: { interval: '15', reason: 'hot_work', area: user.witness.newWord() },
      result: 'done',
    };
    await user.tap(user.witness.serviceEntries, { reference, entry }, () =>
      editReport(user.session, id, ({ service }) => ({ service: { ...service!, ...entry } })));
  }],
];
