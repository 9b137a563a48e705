import {
  patrolRows,
  type Checkpoint,
  type CheckpointRow,
  type OpenStop,
  type WalkedPatrol,
} from '@patrol/core';
import { timeOfDay } from './dates';

/** A checkpoint of one patrol's route, with what has happened there. */
export interface Stop
  extends
    OpenStop,
    Pick<Checkpoint, 'label' | 'instruction' | 'tag'>,
    Pick<CheckpointRow, 'state' | 'visits'> {
  /** From 1. */
  position: number;
}

export function routeStops(patrol: WalkedPatrol): Stop[] {
  const places = new Map(patrol.checkpoints.map((checkpoint) => [checkpoint.id, checkpoint]));
  return patrolRows(patrol, timeOfDay).flatMap(({ checkpointId, position, state, visits }) => {
    const place = places.get(checkpointId);
    if (!place || position === null) return [];
    return { ...place, position, state, visits, skipped: state === 'skipped' };
  });
}

export const stopName = ({ position, label }: Stop): string => `${position}. ${label}`;
