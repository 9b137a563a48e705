import { believable, type Reading } from '@patrol/core';
import { useState } from 'react';
import type { MapPosition } from './types';

interface Seen {
  given: MapPosition | null;
  last?: Reading;
  believed?: Reading;
}

function follow({ last, believed }: Seen, given: MapPosition | null): Seen {
  if (!given) return { given };
  const fix = { timestamp: 0, ...given };
  const track = [...new Set([believed, last, fix])].flatMap((one) => one ?? []);
  // The first of three can be doubted in hindsight, but the dot needs somewhere to stay.
  return { given, last: fix, believed: believable(track).at(-1) ?? believed };
}

/** The phone's own dot stays put for a fix that cannot be true, and follows two that agree. */
export function useBelievedPosition(given: MapPosition | null = null): MapPosition | null {
  const [seen, setSeen] = useState(() => follow({ given: null }, given));
  if (seen.given !== given) setSeen(follow(seen, given));
  return seen.believed ?? null;
}
