import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
  type LinkingOptions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState, type ComponentType, type ReactElement } from 'react';
import { AlarmBanner } from '@/components/alarms/AlarmBanner';
import { DemoPosition } from '@/components/patrol/DemoPosition';
import { ScreenBannerContext } from '@/components/ui';
import { useTheme } from '@/lib/hooks/ui/useTheme';
import { onNoticeTap } from '@/lib/services/device/notifications';
import type { Session } from '@/lib/services/phone';
import { useResumePatrol } from '../patrol/useResumePatrol';
import { SignInScreen } from '../signIn/SignInScreen';
import type { Routes, Screens, StaffRoutes, SupervisorRoutes } from './routes';
import * as staffScreens from './staffScreens';
import * as supervisorScreens from './supervisorScreens';

// The first screen of each is the one that opens.
const { Tabs, ...others } = staffScreens satisfies Screens<StaffRoutes>;
const SCREENS = {
  signedOut: { SignIn: SignInScreen },
  officer: { Tabs, ...others },
  supervisor: { Tabs, ...others, ...(supervisorScreens satisfies Screens<SupervisorRoutes>) },
};

const NOTICE_SCREENS = {
  alarm: 'Alarm',
  assignment: 'PatrolDetail',
  report: 'Report',
  shift: 'ShiftTrail',
} as const;

/** Opens what a tapped notification is about, also when the tap launched the app. */
function useNoticeNavigation(navigation: NavigationContainerRef<Routes> | null): void {
  useEffect(() => {
    if (!navigation) return;
    return onNoticeTap(({ kind, id }) => {
      if (kind === 'home') navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
      else if (kind === 'patrols') navigation.navigate('PatrolBoard');
      else if (kind !== 'signIn') navigation.navigate(NOTICE_SCREENS[kind], { id });
    });
  }, [navigation]);
}

const Stack = createNativeStackNavigator<Routes>();

// Screen names are capitalised, so in a browser their addresses never meet the server's routes.
const LINKING: LinkingOptions<Routes> = {
  prefixes: [],
  config: {
    initialRouteName: 'Tabs',
    // An address is only read back if its screen is listed.
    screens: {
      ...Object.fromEntries(Object.keys(SCREENS.supervisor).map((name) => [name, name])),
      Tabs: {
        path: '',
        screens: { Home: '', Alarms: 'Alarms', Reports: 'Reports', Map: 'Map', Profile: 'Profile' },
      },
    },
  },
};
const BANNER = <AlarmBanner />;

export function Navigator({ session }: { session: Session | null }): ReactElement {
  const { dark, colors } = useTheme();
  const container = useNavigationContainerRef<Routes>();
  const [ready, setReady] = useState(false);
  useNoticeNavigation(ready && session ? container : null);
  useResumePatrol(ready ? container : null, session);

  const { background, text, ink: primary, hairline: border, danger: notification } = colors;
  const palette = { background, card: background, text, primary, border, notification };
  return (
    <NavigationContainer
      ref={container}
      onReady={() => setReady(true)}
      linking={LINKING}
      documentTitle={{ formatter: () => 'Patrol' }}
      theme={{ ...DefaultTheme, dark, colors: palette }}
    >
      <ScreenBannerContext value={session && BANNER}>
        {session && <DemoPosition />}
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          {Object.entries(SCREENS[session?.user.role ?? 'signedOut']).map(([name, screen]) => (
            <Stack.Screen
              key={name}
              name={name as keyof Routes}
              component={screen as ComponentType}
              // A second record gets a screen of its own instead of the first one's state.
              getId={({ params }) => (params && 'id' in params ? params.id : undefined)}
            />
          ))}
        </Stack.Navigator>
      </ScreenBannerContext>
    </NavigationContainer>
  );
}
