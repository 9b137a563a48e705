import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { LIMITS, type Kind, type LatLng, type PushReply } from '@patrol/core';
import type { Api } from './api';
import type { Dice } from '../dice';
import { proseWriter } from '../prose';

export async function createAll(api: Api, kind: Kind, records: object[]): Promise<string[]> {
  const changes = records.map((record) => {
    return { changeId: randomUUID(), kind, id: randomUUID(), baseUpdatedAt: null, record };
  });
  for (let from = 0; from < changes.length; from += LIMITS.changesPerRequest) {
    const batch = changes.slice(from, from + LIMITS.changesPerRequest);
    const { results } = await api.post<PushReply>('/sync', { changes: batch });
    assert(results.every(({ status }) => status === 'applied'));
  }
  return changes.map(({ id }) => id);
}

export const times = <T>(count: number, make: (index: number) => T): T[] =>
  Array.from({ length: count }, (_, index) => make(index));

/** 50 clients, 500 properties and 5,000 checkpoints. Gives the properties' ids. */
export async function addDirectory(api: Api, dice: Dice): Promise<string[]> {
  const prose = proseWriter(dice);
  const degrees = (from: number): number => Number((from + dice.fraction() / 5).toFixed(7));
  const place = (): LatLng => ({ lat: degrees(51.4), lng: degrees(-0.2) });
  const clients = await createAll(
    api,
    'client',
    times(50, () => ({ name: prose(20) })),
  );
  const property = (): object => ({
    ...{ clientId: dice.pick(clients), name: prose(20), address: prose(40) },
    ...{ accessNotes: prose(60), ...place() },
  });
  const properties = await createAll(api, 'property', times(500, property));
  const checkpoint = (index: number): object => ({
    ...{ propertyId: properties[Math.floor(index / 10)], order: index % 10 },
    ...{ label: prose(16), radiusM: 10 + dice.below(190), ...place() },
  });
  await createAll(api, 'checkpoint', times(5000, checkpoint));
  return properties;
}
