import { recordReply, type Checkpoint } from '@patrol/core';
import type { Api } from './client';

export const postTag = (
  api: Api,
  id: string,
  body: { changeId: string; remove: boolean },
): Promise<Checkpoint> =>
  api.call({
    method: 'POST',
    path: `/checkpoints/${encodeURIComponent(id)}/tag`,
    body,
    reply: recordReply.transform((record) => record as Checkpoint),
  });

export const tagSheetPath = (propertyId: string, checkpointId?: string): string =>
  `/properties/${propertyId}/tags${checkpointId ? `?checkpointId=${checkpointId}` : ''}`;
