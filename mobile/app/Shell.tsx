import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useMapTiles } from '@/components/map';
import { useQueryClientFor } from '@/lib/hooks/data/useQueryClientFor';
import { useRuntime } from '@/lib/hooks/data/useRuntime';
import { useServerConfig } from '@/lib/hooks/account/useServerConfig';
import { SessionContext } from '@/lib/hooks/account/useSession';
import { dismissDialogs } from '@/lib/stores/dialog';
import { Navigator } from './navigation/Navigator';

function CompanyTiles({ server }: { server: string }): null {
  const tiles = useServerConfig(server)?.tiles;
  useEffect(() => {
    useMapTiles.setState(tiles ?? useMapTiles.getInitialState());
  }, [tiles]);
  return null;
}

/** Gives the screens the signed-in user, and leaves the next user nothing of theirs. */
export function Shell(): ReactElement {
  const session = useStore(useRuntime().phone.state, (state) =>
    state.session?.signInState === 'signedIn' ? state.session : null,
  );
  useEffect(() => dismissDialogs, [session]);
  return (
    <SessionContext value={session}>
      <QueryClientProvider client={useQueryClientFor(session)}>
        {session && <CompanyTiles server={session.api.server} />}
        <Navigator session={session} />
      </QueryClientProvider>
    </SessionContext>
  );
}
