import { useId, useMemo, useState } from 'react';
import { getRecord, type Local } from '@/lib/services/store/records';
import { savedNoteRests } from '@/lib/services/work/commands/longNotes';
import {
  readSkipDraft,
  readSkipDrafts,
  savedSkipDrafts,
  type PlacedSkipDraft,
  type SkipDraft,
  type SkipPlace,
} from '@/lib/services/work/commands/skipDrafts';
import { useRecord, useRecords } from '../data/useRecords';
import { useStoreQuery } from '../data/useStoreQuery';

export interface PatrolData {
  assignment: Local<'assignment'>;
  property: Local<'property'> | null;
  checkpoints: Local<'checkpoint'>[];
  scans: Local<'scan'>[];
}

/**
 * A patrol with its site and scans: undefined while loading, null if the phone does not hold it.
 * They are read apart, so that a check-in does not read 500 checkpoints again.
 */
export function usePatrol(id: string): {
  data: PatrolData | null | undefined;
  error: Error | null;
} {
  const patrol = useRecord('assignment', id);
  const propertyId = patrol.data?.propertyId;
  const site = useRecord('property', propertyId);
  const route = useRecords('checkpoint', { propertyId: propertyId ?? [] });
  const visits = useRecords('scan', { parentId: id });
  const data = useMemo(() => {
    if (!patrol.data) return patrol.data;
    if (site.data === undefined || !route.data || !visits.data) return undefined;
    return {
      assignment: patrol.data,
      property: site.data,
      checkpoints: route.data,
      scans: visits.data,
    };
  }, [patrol.data, site.data, route.data, visits.data]);
  return { data, error: patrol.error ?? site.error ?? route.error ?? visits.error };
}

/** Undefined until it has been read afresh, since a field takes its first value only once. */
export function useSkipDraft(place: SkipPlace): SkipDraft | undefined {
  const { data, isFetchedAfterMount, isStale } = useStoreQuery(
    ['skipDraft', place],
    [savedSkipDrafts(place.patrolId).topic],
    (tx) => readSkipDraft(tx, place),
  );
  // Each key that is saved makes it stale again, which must not take the form away.
  const [readFor, setReadFor] = useState<string>();
  const key = `${place.patrolId} ${place.checkpointId}`;
  if (readFor !== key && data && (isFetchedAfterMount || !isStale)) setReadFor(key);
  return readFor === key ? data : undefined;
}

export const useSkipDrafts = (patrolId: string): PlacedSkipDraft[] | undefined =>
  useStoreQuery(['skipDrafts', patrolId], [savedSkipDrafts(patrolId).topic], (tx) =>
    readSkipDrafts(tx, patrolId),
  ).data;

/** A scan's note as it was typed, read afresh for each field that opens on it. */
export const useTypedNote = (id: string): string | undefined =>
  useStoreQuery(['typedNote', id, useId()], [], async (tx) => {
    const scan = await getRecord(tx, 'scan', id);
    const rests = scan && (await savedNoteRests(scan.assignmentId).read(tx));
    return `${scan?.note ?? ''}${rests?.[id] ?? ''}`;
  }).data;
