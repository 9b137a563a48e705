import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, type IconName } from '@/components/ui';
import { size, typeScale } from '@/constants/theme';
import { useOpenAlarmCount } from '@/lib/hooks/useOpenAlarmCount';
import { useTheme } from '@/lib/hooks/useTheme';
import { AlarmsScreen } from '../alarms/AlarmsScreen';
import { HomeScreen } from '../home/HomeScreen';
import { MapScreen } from '../map/MapScreen';
import { ProfileScreen } from '../profile/ProfileScreen';
import { ReportsScreen } from '../reports/ReportsScreen';
import type { TabRoutes } from './routes';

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
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        tabBarAccessibilityLabel: route.name,
        tabBarActiveTintColor: colors.text,
        tabBarInactiveTintColor: colors.muted,
        tabBarLabelStyle: typeScale.tab,
        tabBarLabelPosition: 'below-icon',
        tabBarAllowFontScaling: false,
        tabBarStyle: { height: size.tabBar + bottom, borderTopColor: colors.hairline },
        tabBarBadgeStyle: { backgroundColor: colors.danger, color: colors.onDanger },
        tabBarIcon: ({ focused }) => (
          <Icon name={ICONS[route.name]} size={24} tone={focused ? 'text' : 'muted'} />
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
