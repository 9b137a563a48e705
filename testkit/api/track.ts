import { randomUUID } from 'node:crypto';
import { offsetM, type LocationPoint, type Shift } from '@patrol/core';
import { ORIGIN } from './api';
import type { Company } from './company';

/** The track of the company's officer during one shift. */
export class Track {
  constructor(
    private readonly company: Company,
    readonly shift: Shift,
  ) {}

  /** A fix this long from now, and this far north of the property. */
  point(offsetMs: number, northM = 0, fields: Partial<LocationPoint> = {}): LocationPoint {
    const recordedAt = this.company.at(offsetMs);
    const place = offsetM(ORIGIN, northM, 0);
    return {
      id: randomUUID(),
      shiftId: this.shift.id,
      recordedAt,
      accuracyM: 5,
      ...place,
      ...fields,
    };
  }

  async send(...points: LocationPoint[]): Promise<void> {
    const { rejected } = (await this.company.officer.ok('POST', '/sync', { points })).points;
    if (rejected.length) throw new Error(`Points were refused: ${JSON.stringify(rejected)}`);
  }

  shown(): Promise<LocationPoint[]> {
    return this.company.supervisor.ok('GET', `/shifts/${this.shift.id}/points`);
  }
}

export const startTrack = async (company: Company): Promise<Track> =>
  new Track(company, await company.startShift());
