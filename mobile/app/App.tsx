import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, ErrorState, fontAssets, Screen, ToastHost } from '@/components/ui';
import { RuntimeContext } from '@/lib/hooks/data/useRuntime';
import { openRuntime, type Runtime } from '@/lib/services/runtime';
import { Shell } from './Shell';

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
    </SafeAreaProvider>
  );
}
