import { randomUUID } from 'node:crypto';
import { pointId, toInstant, type LocationPoint, type PushReply, type Shift } from '@patrol/core';
import { expect } from 'vitest';
import { ORIGIN, type Api } from '../../testkit/api/api';
import { noisyJpeg } from '../../testkit/jpeg';

/** Uploads work, and remembers exactly what the server acknowledged. */
export class Uploads {
  readonly reports = new Map<string, string>();
  readonly photos = new Map<string, Buffer>();
  readonly points: string[] = [];
  private pointsSent = 0;

  private constructor(
    readonly property: { id: string },
    private readonly shift: Shift,
  ) {}

  static async begin(api: Api): Promise<Uploads> {
    const { property } = await api.addSite({ checkpoints: 0 });
    return new Uploads(property, await api.startShift());
  }

  async report(api: Api): Promise<string> {
    const narrative = `Entry ${randomUUID()}`;
    const { id } = await api.addReport(this.property, { narrative });
    this.reports.set(id, narrative);
    return id;
  }

  async photo(api: Api, reportId: string, { id = randomUUID(), side = 128 } = {}): Promise<void> {
    const jpeg = await noisyJpeg(side);
    await api.addPhoto({ id, reportId }, jpeg);
    this.photos.set(id, jpeg);
  }

  async point(api: Api): Promise<void> {
    const { id: shiftId, userId, startedAt } = this.shift;
    const at = Date.parse(startedAt) + ++this.pointsSent;
    const point = { id: pointId(shiftId, at), shiftId, userId, recordedAt: toInstant(at) };
    const reply = await api.post<PushReply>('/sync', { points: [{ ...point, ...ORIGIN }] });
    expect(reply.points).toEqual({ received: 1, rejected: [] });
    this.points.push(point.id);
  }

  async oneOfEach(api: Api): Promise<void> {
    await this.photo(api, await this.report(api));
    await this.point(api);
  }

  /** A check of what has been acknowledged up to now, to be run against a server later. */
  promised(): (api: Api) => Promise<void> {
    const [reports, photos, points] = [[...this.reports], [...this.photos], [...this.points]];
    return async (api) => {
      const narratives = new Map((await api.all('report')).map((r) => [r.id, r.narrative]));
      expect(reports.filter(([id, narrative]) => narratives.get(id) !== narrative)).toEqual([]);

      const track = await api.get<LocationPoint[]>(`/shifts/${this.shift.id}/points`);
      expect(track.map(({ id }) => id)).toEqual(expect.arrayContaining(points));

      // Acknowledged or not, no photo may have a record without a file.
      const files = new Map<string, Buffer>();
      for (const { id } of await api.all('photo')) {
        const { status, bytes } = await api.send(`/photos/${id}`);
        expect(status).toBe(200);
        files.set(id, bytes);
      }
      const lost = photos.filter(([id, jpeg]) => !files.get(id)?.equals(jpeg));
      expect(lost.map(([id]) => id)).toEqual([]);
    };
  }
}
