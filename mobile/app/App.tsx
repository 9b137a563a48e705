import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useMapTiles } from '@/components/map';
import { DialogHost, ErrorState, fontAssets, Screen, TapShield, ToastHost } from '@/components/ui';
import { useServerConfig } from '@/lib/hooks/account/useServerConfig';
import { SessionContext } from '@/lib/hooks/account/useSession';
import { useQueryClientFor } from '@/lib/hooks/data/useQueryClientFor';
import { RuntimeContext, useRuntime } from '@/lib/hooks/data/useRuntime';
import { openRuntime, type Runtime } from '@/lib/services/runtime';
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
function Shell(): ReactElement {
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

type Start = { runtime: Runtime } | { error: unknown };

const start = (): Promise<Start> =>
  openRuntime().then(
    (runtime) => ({ runtime }),
    (error: unknown) => ({ error }),
  );

export function App(): ReactElement {
  // A font that fails to load leaves the system's, which is no reason to keep an officer out.
  const fontsSettled = useFonts(fontAssets).some(Boolean);
  const [started, setStarted] = useState<Start | null>(null);
  useEffect(() => void start().then(setStarted), []);

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      {!started || !fontsSettled ? (
        <Screen />
      ) : 'runtime' in started ? (
        <RuntimeContext value={started.runtime}>
          <Shell />
        </RuntimeContext>
      ) : (
        <Screen>
          <ErrorState
            title="Patrol cannot start"
            error={started.error}
            onRetry={() => start().then(setStarted)}
          />
        </Screen>
      )}
      <DialogHost />
      <ToastHost />
      <TapShield />
    </SafeAreaProvider>
  );
}
