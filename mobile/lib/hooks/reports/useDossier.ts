import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { fetchDossier } from '@/lib/api/reports';
import type { Topic } from '@/lib/services/store/database';
import { readDossier, type LocalDossier } from '@/lib/services/work/queries/dossier';
import { useSession } from '../account/useSession';
import { useStoreQuery } from '../data/useStoreQuery';

const TOPICS: Topic[] = [
  'report',
  'photo',
  'assignment',
  'scan',
  'alarm',
  'property',
  'client',
  'checkpoint',
  'user',
];

interface DossierResult {
  dossier: LocalDossier | null;
  /** Only a report that the phone holds can be edited. */
  onPhone: boolean;
  error: Error | null;
  retry: () => Promise<unknown>;
}

/** From the phone where it can be, and from the server for a report older than the phone keeps. */
export function useDossier(id: string): DossierResult {
  const { api, clock } = useSession();
  const local = useStoreQuery(['dossier', id], TOPICS, (tx) => readDossier(tx, id, clock.now()));
  const held = local.data ?? null;
  const needsServer = local.isSuccess && !local.isFetching && (held?.partial ?? true);
  const remote = useQuery({
    queryKey: ['dossier', id],
    queryFn: () => fetchDossier(api, id),
    enabled: needsServer,
    staleTime: Infinity,
    gcTime: 0,
    retry: false,
  });

  const dossier = useMemo((): LocalDossier | null => {
    if (!remote.data || held?.partial === false) return held;
    const report = held?.report ?? { ...remote.data.report, syncState: 'synced' };
    return { ...remote.data, report, partial: false };
  }, [held, remote.data]);
  return {
    dossier,
    onPhone: held !== null,
    error: local.error ?? remote.error,
    retry: () => (local.isError ? local.refetch() : remote.refetch()),
  };
}
