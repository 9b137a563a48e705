import {
  createBottomTabNavigator,
  type BottomTabNavigationOptions,
} from '@react-navigation/bottom-tabs';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui';
import { radius, size, typeScale } from '@/constants/theme';
import { useOpenAlarmCount } from '@/lib/hooks/alarms/useAlarms';
import { useAtDesk } from '@/lib/hooks/ui/useAtDesk';
import { useOnScreen } from '@/lib/hooks/ui/useOnScreen';
import { makeStyles, useTheme } from '@/lib/hooks/ui/useTheme';
import { AlarmsScreen } from '../alarms/AlarmsScreen';
import { HomeScreen } from '../home/HomeScreen';
import { MapScreen } from '../map/MapScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import type { TabRoutes } from './routes';

/** In a browser the other tabs lie beneath the open one, where the Tab key would still reach them. */
function TabScene({ children }: { children: ReactNode }): ReactElement {
  const reach = { inert: !useOnScreen() };
  return (
    <View style={useStyles().scene} {...reach}>
      {children}
    </View>
  );
}

const Tab = createBottomTabNavigator<TabRoutes>();

const ICONS: Record<keyof TabRoutes, IconName> = {
  Home: 'shield',
  Alarms: 'notifications-active',
  Reports: 'description',
  Map: 'map',
  Profile: 'person',
};

export function Tabs(): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const openAlarms = useOpenAlarmCount();
  const styles = useStyles();
  const atDesk = useAtDesk();
  const layout: BottomTabNavigationOptions = atDesk
    ? {
        tabBarPosition: 'left',
        tabBarLabelPosition: 'beside-icon',
        tabBarLabelStyle: typeScale.strong,
        tabBarActiveBackgroundColor: colors.tint,
        tabBarStyle: { minWidth: size.sideTabs, borderRightColor: colors.hairline },
      }
    : {
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: typeScale.tab,
        tabBarStyle: { height: size.tabBar + bottom, borderTopColor: colors.hairline },
      };
  return (
    <Tab.Navigator
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={({ route }) => ({
        ...layout,
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarAllowFontScaling: false,
        tabBarBadgeStyle: { backgroundColor: colors.danger, color: colors.onDanger },
        tabBarIcon: ({ focused }) => (
          <View style={focused && !atDesk && styles.current}>
            <Icon name={ICONS[route.name]} size={24} tone={focused ? 'text' : 'muted'} />
          </View>
        ),
      })}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen
        name="Alarms"
        component={AlarmsScreen}
        options={
          openAlarms
            ? { tabBarBadge: openAlarms, tabBarAccessibilityLabel: `Alarms, ${openAlarms} open` }
            : {}
        }
      />
      <Tab.Screen name="Reports" component={ReportsScreen} />
      <Tab.Screen name="Map" component={MapScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}

const useStyles = makeStyles((colors) => ({
  scene: { flex: 1 },
  // Black against grey alone is too faint a sign of the open tab.
  current: {
    width: 52,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.tint,
  },
}));
