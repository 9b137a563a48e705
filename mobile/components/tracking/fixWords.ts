import { describeDistance, knownAccuracy } from '@patrol/core';

export function describeAccuracy(accuracyM: number | null): string {
  const known = knownAccuracy(accuracyM);
  return known === null ? 'accuracy unknown' : `±${describeDistance(Math.max(1, known))}`;
}
