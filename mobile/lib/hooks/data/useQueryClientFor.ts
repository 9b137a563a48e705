import { QueryClient } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { ServerRefusal } from '@/lib/api/errors';
import type { Session } from '@/lib/services/phone';
import type { Topic } from '@/lib/services/store/database';

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: { topics?: Topic[] };
  }
}

function createClient(_owner: Session | null): QueryClient {
  return new QueryClient({
    defaultOptions: {
      // Offline is normal here, and most queries read the phone's own database.
      queries: {
        networkMode: 'always',
        retry: (failures, error) => failures < 2 && !(error instanceof ServerRefusal),
      },
      mutations: { networkMode: 'always' },
    },
  });
}

/** A fresh cache for each sign-in, whose queries are read again when their topics change. */
export function useQueryClientFor(session: Session | null): QueryClient {
  const client = useMemo(() => createClient(session), [session]);
  useEffect(() => {
    const unsubscribe = session?.store.subscribe((topics) => {
      void client.invalidateQueries({
        predicate: ({ meta }) => meta?.topics?.some((topic) => topics.has(topic)) ?? false,
      });
    });
    return () => {
      unsubscribe?.();
      client.clear();
    };
  }, [client, session]);
  return client;
}
