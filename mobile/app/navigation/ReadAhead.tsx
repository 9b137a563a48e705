import { MINUTE } from '@patrol/core';
import type { ReactElement } from 'react';
import { useHomeState } from '@/lib/hooks/useHomeState';
import { usePositions } from '@/lib/hooks/usePositions';
import { useDirectoryQuery, useRecords } from '@/lib/hooks/useRecords';

function Reads(): null {
  useDirectoryQuery('property');
  useDirectoryQuery('client');
  useDirectoryQuery('user');
  useRecords('shift', { status: 'active' });
  // Slowly, since nobody is looking at them yet.
  usePositions(MINUTE);
  return null;
}

/**
 * Keeps in the cache what the Map and the long lists are drawn from, so that they open complete and
 * are drawn once. It starts with Home's own lists, and its reads queue behind theirs.
 */
export function ReadAhead(): ReactElement | null {
  return useHomeState()?.awaitsFirstSync === false ? <Reads /> : null;
}
