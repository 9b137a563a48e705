import assert from 'node:assert/strict';
import type { Report, ServiceDetails } from '@patrol/core';
import { find, matches, type Truth } from './truth';
import type { Witness } from './witness';

type Stamp = Witness['serviceStamps'][number];

const stampsOf = (service: ServiceDetails, { moment, at }: Pick<Stamp, 'moment' | 'at'>) =>
  (moment === 'round' ? service.rounds : [service[moment]]).filter((stamp) => stamp?.at === at);

/** Only the server gives a report that is about no patrol or alarm a derived id. */
const isKeptAfterRestore = ({ id, ...report }: Report, witness: Witness) =>
  id[14] === '5' && !report.assignmentId && !witness.usedOnePhone(report.authorId);

/** Each service holds what was entered and stamped, once. A conflict may have split it into copies. */
export function auditServices(truth: Truth, witness: Witness) {
  const services = truth.report.flatMap(({ id, service }) => (service ? { id, ...service } : []));
  const copiesOf = (reference: string) => services.filter((s) => s.clientReference === reference);
  const owed = (tap: { confirmed: boolean; reference: string }) =>
    tap.confirmed && !witness.deletedWords.has(tap.reference);
  const tapsLike = (reference: string, { moment, at }: Pick<Stamp, 'moment' | 'at'>) =>
    witness.serviceStamps.filter((tap) => matches(tap, { reference, moment, at }));

  for (const { reference, entry } of witness.serviceEntries.filter(owed)) {
    const kept = copiesOf(reference).some((service) => matches(service, entry));
    assert(kept, `lost entry in service ${reference}`);
  }
  for (const tap of witness.serviceStamps.filter(owed)) {
    const { reference, moment, seat, id } = tap;
    // Stamps of one millisecond differ in nothing, since they all take the last one's position.
    const sameInstant = witness.serviceStamps.filter((t) => matches(t, { reference, at: tap.at }));
    const made = tapsLike(reference, tap).filter((t) => matches(t, { seat, id, confirmed: true }));
    const kept = copiesOf(reference).some((service) => {
      const placed = stampsOf(service, tap).filter((stamp) =>
        sameInstant.some(({ lat }) => Math.abs(lat - stamp!.lat!) < 1e-6),
      );
      return placed.length >= made.length;
    });
    assert(kept, `lost ${moment} of service ${reference}`);
  }
  for (const service of services) {
    const reference = service.clientReference;
    for (const { at } of service.rounds) {
      const round = { moment: 'round', at } as const;
      const once = stampsOf(service, round).length <= tapsLike(reference, round).length;
      assert(once, `doubled round of service ${reference}`);
    }
    const conflicts = witness.conflicts.filter(
      (report) => report.service?.clientReference === reference,
    );
    // Two phones' edits on either side of a restore are a conflict that the server settles.
    const settled = copiesOf(reference).filter(({ id }) =>
      isKeptAfterRestore(find(truth.report, id)!, witness),
    );
    assert(
      copiesOf(reference).length - settled.length <= 1 + conflicts.length,
      `doubled service ${reference}`,
    );
  }
}
