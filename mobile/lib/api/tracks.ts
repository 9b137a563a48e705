import {
  officerPosition,
  pointInput,
  type Instant,
  type LocationPoint,
  type OfficerPosition,
} from '@patrol/core';
import { z } from 'zod';
import type { Api } from './client';

const positionsReply = z.array(officerPosition);
const trackReply = z.array(pointInput.extend({ flagged: z.boolean().optional() }));

export const fetchPositions = (api: Api): Promise<OfficerPosition[]> =>
  api.call({ method: 'GET', path: '/positions', reply: positionsReply });

export const fetchTrack = (
  api: Api,
  shiftId: string,
  params: { from?: Instant; to?: Instant },
): Promise<LocationPoint[]> =>
  api.call({
    method: 'GET',
    path: `/shifts/${encodeURIComponent(shiftId)}/points`,
    params,
    reply: trackReply,
  });
