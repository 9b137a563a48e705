import { MINUTE } from '@patrol/core';
import { useEffect, type ReactElement } from 'react';
import { useHomeState } from '@/lib/hooks/home/useHomeState';
import { usePositions } from '@/lib/hooks/tracking/usePositions';
import { useDirectoryQuery, useRecords } from '@/lib/hooks/data/useRecords';

interface ReadAheadProps {
  /** Everything has been read. Only a supervisor is given positions, so an officer never gets there. */
  onRead: () => void;
}

function Reads({ onRead }: ReadAheadProps): null {
  const read = [
    useDirectoryQuery('property'),
    useDirectoryQuery('client'),
    useDirectoryQuery('user'),
    useRecords('shift', { status: 'active' }),
    // Slowly, since nobody is looking at them yet.
    usePositions(MINUTE),
  ].every(({ isSuccess }) => isSuccess);
  useEffect(() => {
    if (read) onRead();
  }, [read, onRead]);
  return null;
}

/**
 * Keeps in the cache what the Map and the long lists are drawn from, so that they open complete and
 * are drawn once. It starts with Home's own lists, and its reads queue behind theirs.
 */
export function ReadAhead(props: ReadAheadProps): ReactElement | null {
  return useHomeState()?.awaitsFirstSync === false ? <Reads {...props} /> : null;
}
