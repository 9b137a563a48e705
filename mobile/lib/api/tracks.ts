import {
  officerPosition,
  pointInput,
  type Instant,
  type LocationPoint,
  type OfficerPosition,
} from '@patrol/core';
import { z } from 'zod';
import type { Api } from './client';

const PAGE_POINTS = 2000;

const positionsReply = z.array(officerPosition);
const trackReply = z.array(pointInput.extend({ flagged: z.boolean().optional() }));

export const fetchPositions = (api: Api): Promise<OfficerPosition[]> =>
  api.call({ method: 'GET', path: '/positions', reply: positionsReply });

/** In pages, each of which a weak link can carry within a request's time. */
export async function fetchTrack(
  api: Api,
  shiftId: string,
  span: { from?: Instant; to?: Instant },
): Promise<LocationPoint[]> {
  const path = `/shifts/${encodeURIComponent(shiftId)}/points`;
  const points: LocationPoint[] = [];
  for (;;) {
    const last = points.at(-1);
    const params = {
      ...span,
      limit: PAGE_POINTS,
      ...(last && { from: last.recordedAt, after: last.id }),
    };
    const page = await api.call({ method: 'GET', path, params, reply: trackReply });
    points.push(...page);
    if (page.length !== PAGE_POINTS || page.at(-1)?.id === last?.id) return points;
  }
}
