import { DAY } from './time';

export const LIMITS = {
  changesPerRequest: 500,
  pointsPerRequest: 5000,
  jsonBytes: 16 * 1024 * 1024,
  photoBytes: 10 * 1024 * 1024,
  photoPixels: 50_000_000,
  photosPerParent: 10,
  checkpointsPerProperty: 500,
  narrativeCharacters: 5000,
  noteCharacters: 2000,
  nameCharacters: 200,
  minRadiusM: 10,
  maxRadiusM: 200,
  waitSeconds: 55,
} as const;

/** How long a phone keeps finished work that the server already has. */
export const RETENTION_MS = 35 * DAY;
